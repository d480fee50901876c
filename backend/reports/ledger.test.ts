import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { packClosedDays } from '../books/pack-days';
import { diceFor } from '../testing/dice';
import { add, balance, dayOf, expectedReports, isLive, isOpen, remaining } from '../testing/ledger';
import { cashOn, closeTill, customerBalance, payerBalance } from '../testing/ledger-money';
import { changeTerms, counterSteps } from '../testing/ledger-steps';
import { addCustomer, addDoctor, addItem, addTaxRate } from '../testing/records';
import { backendForSuite, setClock } from '../testing/suite';

const backend = backendForSuite();
const [DAYS, STEPS_A_DAY] = [12, 36];
const rangeOf = (first, last) => `from=${dayOf(first)}&to=${dayOf(last)}`;

/** All that must never change about a day once it is over. */
async function closedFigures(owner, shop, index) {
  const read = (path) => owner.ok.get(`${path}?${rangeOf(index, index)}`);
  const { totals, taxes, discounts, changes } = await read('/reports/sales');
  const { sales, margin } = await read('/reports/inventory');
  return {
    figures: [
      totals.orders,
      totals.revenue,
      totals.returned,
      taxes,
      discounts,
      changes,
      sales,
      margin,
    ],
    doctors: await read('/reports/doctors'),
    statement: await read(`/reports/doctors/${shop.doctors[0].id}`),
    counts: (await read('/reports/inventory/breakdown')).counts,
    customers: (await read('/reports/customers')).rows,
    book: await read('/exports/sales-book'),
  };
}

async function trade(seed) {
  const dice = diceFor(seed, DAYS * STEPS_A_DAY * 40);
  const owner = await backend.openShop({ tax_rate: 8.875, time_zone: 'America/New_York' });
  const shop = {
    items: [],
    doctors: [],
    customers: [],
    orders: [],
    evenings: [],
    closed: [],
    cash: [],
    closings: [],
  };
  for (const rate of [0, 21]) await addTaxRate(owner, { rate });
  shop.rates = (await owner.ok.get('/tax-rates')).items;
  for (const [index, cost] of [333, 1250, 4999, 70].entries()) {
    const tax_rate_id = shop.rates[index]?.id;
    shop.items.push(await addItem(owner, { cost, tax_rate_id, quantity: 300, reorder_level: 260 }));
  }
  for (const commission_pct of [7.5, 12.25])
    shop.doctors.push(await addDoctor(owner, { commission_pct }));
  const steps = counterSteps(owner, shop, dice);
  for (let index = 0; index < DAYS; index++) {
    // Late evening in New York, which is the next day in UTC, across a change of the clocks.
    setClock(`${dayOf(index + 1)}T03:30:00Z`);
    // Not every day, so that reports meet days with packs and days without.
    if (index % 3 === 1) await packClosedDays(backend.database);
    shop.customers.push(await addCustomer(owner));
    await changeTerms(owner, shop, dice, index);
    for (let step = 0; step < STEPS_A_DAY; step++) await dice.pick(steps)(dayOf(index));
    await closeTill(owner, shop, dice, dayOf(index));
    shop.evenings.push(structuredClone(shop.orders));
    shop.closed.push(await closedFigures(owner, shop, index));
  }
  return { owner, shop };
}

async function compareRange(owner, shop, first, last) {
  const { taxes, discounts, ...expected } = expectedReports(shop, first, last);
  const reports = {};
  for (const [name, rows] of Object.entries(expected)) {
    reports[name] = await owner.ok.get(`/reports/${name}?${rangeOf(first, last)}`);
    expect(reports[name].rows).toHaveLength(rows.length);
    for (const row of rows) expect(reports[name].rows).toContainEqual(expect.objectContaining(row));
    if (name === 'customers') continue;
    for (const [column, figure] of Object.entries(reports[name].totals))
      expect(figure, column).toBe(add(rows, (row) => Number(row[column])));
  }
  const { customers, sales, inventory } = reports;
  expect(sales).toMatchObject({ taxes, discounts, tax: add(taxes, ({ tax }) => tax) });
  for (const name of ['sales', 'margin'])
    expect(inventory[name]).toBe(add(expected.inventory, (row) => row[name]));
  const breakdown = await owner.ok.get(`/reports/inventory/breakdown?${rangeOf(first, last)}`);
  const booked = shop.differences.filter(({ day }) => day >= dayOf(first) && day <= dayOf(last));
  const corrected = (sign, name) => add(booked, (row) => Math.max(sign * row[name], 0));
  expect(breakdown.counts).toEqual({
    lost_units: corrected(-1, 'units'),
    lost_value: corrected(-1, 'value'),
    found_units: corrected(1, 'units'),
    found_value: corrected(1, 'value'),
  });
  for (const sellers of [breakdown.brands, breakdown.suppliers])
    expect(add(sellers, ({ margin }) => margin)).toBe(inventory.margin);
  expect(customers.totals.new_customers).toBe(last - first + 1);
  const kept = sales.totals.revenue - sales.totals.returned;
  expect(customers.buyers.new.spend + customers.buyers.returning.spend).toBe(kept);
  expect(customers.buyers.new.customers + customers.buyers.returning.customers).toBe(
    expected.customers.length,
  );
  expect(add(Object.values(customers.owed), Number)).toBe(add(shop.orders, customerBalance));
  expect(add(sales.methods, ({ collected }) => collected)).toBe(sales.totals.collected);

  const csv = await owner.ok.get(`/exports/sales-book?${rangeOf(first, last)}`);
  const book = parse(csv, { bom: true, columns: true });
  const cents = (rows, column) => add(rows, (row) => Math.round(row[column] * 100));
  expect(cents(book, 'total')).toBe(kept);
  for (const { rate, net, tax } of taxes) {
    const rows = book.filter((row) => Number(row.rate) === rate);
    expect([cents(rows, 'net'), cents(rows, 'tax')]).toEqual([net, tax]);
  }
  return book;
}

async function compareMoney(owner, shop) {
  const payers = ['Acme', 'Mutual'].flatMap((name) => {
    const owed = shop.orders.filter((order) => order.payer?.name === name && payerBalance(order));
    const since = owed[0]?.day;
    return since ? { name, orders: owed.length, balance: add(owed, payerBalance), since } : [];
  });
  expect(payers).not.toEqual([]);
  expect((await owner.ok.get('/payments/payers')).items).toEqual(payers);
  const closings = shop.closings.map((count) => ({
    ...count,
    difference: count.counted - count.expected,
    changed_since: count.float + cashOn(shop, count.day) - count.expected,
  }));
  expect(closings.some(({ changed_since }) => changed_since !== 0)).toBe(true);
  const { items } = await owner.ok.get(`/till-closings?${rangeOf(0, DAYS - 1)}`);
  expect(items).toMatchObject(closings);
}

test.each([11, 12])(
  'reports, Home and Payments agree with a ledger kept apart (seed %i)',
  async (seed) => {
    const { owner, shop } = await trade(seed);
    for (const part of ['credits', 'refunds'])
      expect(shop.orders.flatMap((order) => order[part]).length).toBeGreaterThan(3);

    expect(Math.min(shop.deliveries, shop.differences.length)).toBeGreaterThan(3);
    for (const { id, cost, on_order } of shop.items)
      expect(await owner.ok.get(`/inventory-items/${id}`)).toMatchObject({ cost, on_order });

    await compareMoney(owner, shop);
    await compareRange(owner, shop, 4, 8);
    const book = await compareRange(owner, shop, 0, DAYS - 1);
    expect(new Set(book.map(({ kind }) => kind))).toEqual(
      new Set(['invoice', 'credit_note', 'debit_note']),
    );
    const series = (prefix) => [
      ...new Set(
        book.flatMap(({ number }) => (number.startsWith(prefix) ? Number(number.slice(-6)) : [])),
      ),
    ];
    expect(series('INV')).toEqual(shop.orders.map((_, index) => index + 1));
    expect(series('CN')).toEqual(series('CN').map((_, index) => index + 1));
    for (const [index, figures] of shop.closed.entries())
      expect(await closedFigures(owner, shop, index)).toEqual(figures);

    for (const { id } of shop.customers) {
      const own = shop.orders.filter((order) => order.customer_id === id && isLive(order));
      expect(await owner.ok.get(`/customers/${id}`)).toMatchObject({
        order_count: own.length,
        total_spent: add(own, remaining),
        balance_due: add(own, customerBalance),
      });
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
