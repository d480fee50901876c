import { expect, test } from 'vitest';
import { diceFor } from '../testing/dice';
import { addCustomer, addDoctor, addItem } from '../testing/records';
import { backendForSuite, setClock } from '../testing/suite';

// The ledger here is kept from the requests alone. It shares no arithmetic with the product.
const backend = backendForSuite();
const [DAYS, STEPS_A_DAY] = [12, 25];
const dayOf = (index) => `2027-03-${10 + index}`;
const add = (rows, figure) => rows.reduce((total, row) => total + figure(row), 0);
const halfUp = (top, bottom) =>
  Math.sign(top) * Math.floor((2 * Math.abs(top) + bottom) / (2 * bottom));

const subtotal = (order) => add(order.lines, (line) => line.qty * line.unit_price);
const total = (order) =>
  subtotal(order) - order.discount + halfUp((subtotal(order) - order.discount) * 8875, 100_000);
const paid = (order) => add(order.payments, (payment) => (payment.voided ? 0 : payment.amount));
const refunded = (order) => add(order.refunds, ({ amount }) => amount);
const returned = (order) => add(order.returns, ({ amount }) => amount);
const owing = (order) =>
  (order.status === 'cancelled' ? 0 : total(order) - returned(order)) -
  paid(order) +
  refunded(order);
const balance = (order) => Math.max(owing(order), 0);
const isOpen = (order) => ['pending', 'ready'].includes(order.status);

function counter(owner, shop, { below, pick }) {
  const basket = () => ({
    lines: Array.from({ length: 1 + below(3) }, () => ({
      ...(below(4) ? { item_id: pick(shop.items).id } : { description: 'Coating' }),
      qty: 1 + below(3),
      unit_price: 500 + below(9000),
    })),
    discount: below(400),
    due_date: dayOf(below(DAYS + 3)),
  });
  const post = (order, part, body) => owner.ok.post(`/orders/${order.id}/${part}`, body);
  const onOne = (test, act) => async (day) => {
    const order = pick(shop.orders.filter(test));
    if (order) await act(order, day);
  };
  const move = async (order, to) => {
    await post(order, 'status', { to });
    order.status = to;
  };

  async function sell(day) {
    const doctor = pick([undefined, ...shop.doctors]);
    const body = { ...basket(), customer_id: pick(shop.customers).id, doctor_id: doctor?.id };
    const { id } = await owner.ok.post('/orders', body);
    shop.orders.push({
      ...body,
      id,
      day,
      pct: doctor?.commission_pct,
      status: 'pending',
      payments: [],
      refunds: [],
      returns: [],
    });
  }
  const pay = onOne(balance, async (order, day) => {
    const payment = {
      amount: below(2) ? balance(order) : 1 + below(balance(order)),
      method: pick(['cash', 'card']),
      paid_at: below(4) ? day : dayOf(0),
    };
    order.payments.push({
      ...payment,
      id: (await post(order, 'payments', payment)).payments.at(-1).id,
    });
  });
  const advance = onOne(isOpen, (order) =>
    move(order, order.status === 'pending' ? 'ready' : 'delivered'),
  );
  return [
    sell,
    sell,
    sell,
    pay,
    pay,
    pay,
    advance,
    advance,
    advance,
    onOne(isOpen, (order) => move(order, 'cancelled')),
    onOne(isOpen, async (order) => {
      const { version } = await owner.ok.get(`/orders/${order.id}`);
      Object.assign(order, basket());
      await owner.ok.put(`/orders/${order.id}`, { ...order, version });
    }),
    onOne(
      (order) => paid(order) > 0 && refunded(order) === 0,
      async (order) => {
        const payment = pick(order.payments.filter(({ voided }) => !voided));
        await owner.ok.post(`/payments/${payment.id}/void`, { reason: 'Mistyped' });
        payment.voided = true;
      },
    ),
    onOne(
      (order) => owing(order) < 0,
      async (order, day) => {
        const refund = { amount: 1 + below(-owing(order)), method: 'cash', paid_at: day };
        await post(order, 'refunds', refund);
        order.refunds.push(refund);
      },
    ),
    onOne(
      (order) => order.status === 'delivered',
      async (order, day) => {
        const index = below(order.lines.length);
        const line = order.lines[index];
        if (order.returns.filter((entry) => entry.line === line).length === line.qty) return;
        const { lines } = await owner.ok.get(`/orders/${order.id}`);
        const restock = below(2) === 0;
        await post(order, 'returns', {
          lines: [{ line_id: lines[index].id, qty: 1 }],
          restock,
          reason: 'Loose',
        });
        const value = add(order.returns, (entry) => entry.line.unit_price) + line.unit_price;
        order.returns.push({
          day,
          line,
          restock,
          amount: halfUp(total(order) * value, subtotal(order)) - returned(order),
        });
      },
    ),
  ];
}

async function trade(seed) {
  const dice = diceFor(seed, DAYS * STEPS_A_DAY * 30);
  const owner = await backend.openShop({ tax_rate: 8.875, time_zone: 'America/New_York' });
  const shop = { items: [], doctors: [], customers: [], orders: [] };
  for (const cost of [333, 1250, 4999, 70])
    shop.items.push(await addItem(owner, { cost, quantity: 300, reorder_level: 255 }));
  for (const commission_pct of [7.5, 12.25])
    shop.doctors.push(await addDoctor(owner, { commission_pct }));
  const steps = counter(owner, shop, dice);
  for (let index = 0; index < DAYS; index++) {
    // Late evening in New York, which is the next day in UTC, across a change of the clocks.
    setClock(`${dayOf(index + 1)}T03:30:00Z`);
    shop.customers.push({ ...(await addCustomer(owner)), day: dayOf(index) });
    const doctor = dice.pick(shop.doctors);
    doctor.commission_pct = dice.pick([7.5, 10, 12.25]);
    await owner.ok.patch(`/doctors/${doctor.id}`, { commission_pct: doctor.commission_pct });
    for (let step = 0; step < STEPS_A_DAY; step++) await dice.pick(steps)(dayOf(index));
  }
  return { owner, shop };
}

function expectedReports({ orders, items, doctors, customers }, first, last) {
  const days = Array.from({ length: last - first + 1 }, (_, index) => dayOf(first + index));
  const live = orders.filter(({ status }) => status !== 'cancelled');
  const made = live.filter(({ day }) => days.includes(day));
  const everyReturn = orders.flatMap((order) =>
    order.returns.map((entry) => ({ ...order, ...entry })),
  );
  const back = everyReturn.filter(({ day }) => days.includes(day));
  const net = (test) => ({
    orders: made.filter(test).length,
    amount: add(made.filter(test), total) - add(back.filter(test), ({ amount }) => amount),
  });
  const money = (part, day) =>
    add(
      orders.flatMap((order) => order[part]),
      (entry) => (entry.paid_at === day && !entry.voided ? entry.amount : 0),
    );
  const units = (some, item) =>
    add(
      some.flatMap(({ lines }) => lines),
      (line) => (line.item_id === item.id ? line.qty : 0),
    );

  return {
    sales: days.map((day) => {
      const ofDay = made.filter((order) => order.day === day);
      return {
        day,
        orders: ofDay.length,
        revenue: add(ofDay, total),
        outstanding: add(ofDay, balance),
        returned: add(back, (entry) => (entry.day === day ? entry.amount : 0)),
        collected: money('payments', day),
        refunded: money('refunds', day),
      };
    }),
    inventory: items.map((item) => {
      const ofItem = ({ line }) => line.item_id === item.id;
      const quantity =
        300 -
        units(live, item) +
        everyReturn.filter(ofItem).filter(({ restock }) => restock).length;
      return {
        item_id: item.id,
        quantity,
        stock_value: quantity * item.cost,
        units_sold: units(made, item) - back.filter(ofItem).length,
        low_stock: quantity <= 255,
      };
    }),
    doctors: doctors.map(({ id }) => {
      const { orders, amount } = net(({ doctor_id }) => doctor_id === id);
      const commission = add([7.5, 10, 12.25], (rate) =>
        halfUp(
          net(({ doctor_id, pct }) => doctor_id === id && pct === rate).amount * rate * 100,
          10_000,
        ),
      );
      return { doctor_id: id, orders, revenue: amount, commission };
    }),
    customers: customers.flatMap(({ id }) => {
      const { orders, amount } = net(({ customer_id }) => customer_id === id);
      return orders > 0 || amount !== 0 ? [{ customer_id: id, orders, spend: amount }] : [];
    }),
  };
}

test.each([11, 12])(
  'reports, Home and Payments agree with a ledger kept apart (seed %i)',
  async (seed) => {
    const { owner, shop } = await trade(seed);
    for (const part of ['returns', 'refunds'])
      expect(shop.orders.flatMap((order) => order[part]).length).toBeGreaterThan(3);

    for (const [first, last] of [
      [0, DAYS - 1],
      [4, 8],
    ]) {
      const reports = {};
      for (const [name, rows] of Object.entries(expectedReports(shop, first, last))) {
        reports[name] = await owner.ok.get(
          `/reports/${name}?from=${dayOf(first)}&to=${dayOf(last)}`,
        );
        expect(reports[name].rows).toHaveLength(rows.length);
        for (const row of rows)
          expect(reports[name].rows).toContainEqual(expect.objectContaining(row));
        if (name === 'customers') continue;
        for (const [column, figure] of Object.entries(reports[name].totals))
          expect(figure, column).toBe(add(rows, (row) => Number(row[column])));
      }
      const { customers, sales } = reports;
      expect(customers.totals.new_customers).toBe(last - first + 1);
      expect(customers.buyers.new.spend + customers.buyers.returning.spend).toBe(
        sales.totals.revenue - sales.totals.returned,
      );
      expect(add(Object.values(customers.owed), Number)).toBe(add(shop.orders, balance));
      expect(add(sales.methods, ({ collected }) => collected)).toBe(sales.totals.collected);
    }

    const open = shop.orders.filter(isOpen);
    expect(await owner.ok.get('/home')).toMatchObject({
      pending_orders: open.length,
      due_today: open.filter(({ due_date }) => due_date === dayOf(DAYS - 1)).length,
      unpaid_total: add(shop.orders, balance),
      week: expectedReports(shop, DAYS - 7, DAYS - 1).sales.map(({ day, revenue }) => ({
        day,
        revenue,
      })),
    });
    const unpaid = shop.orders.filter(balance).sort((a, b) => a.due_date.localeCompare(b.due_date));
    expect((await owner.ok.get('/payments/outstanding?limit=200')).items).toMatchObject(
      unpaid.map((order) => ({ id: order.id, balance: balance(order) })),
    );
  },
);
