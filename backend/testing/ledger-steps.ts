// What happens at the counter: each step is sent to the server, and noted in the ledger.
import { balance, creditParts, dayOf, isOpen, owing, paid, priced } from './ledger';
import { refunded, remaining, rests, returnParts, total } from './ledger';
import { stockSteps } from './ledger-stock';
import { customerPaid, moneySteps, payerPaid } from './ledger-money';

export function counterSteps(owner, shop, { below, pick }) {
  const post = (order, part, body) => owner.ok.post(`/orders/${order.id}/${part}`, body);
  const onOne = (test, act) => async (day) => {
    const order = pick(shop.orders.filter(test));
    if (order) await act(order, day);
  };
  const move = async (order, to) => {
    await post(order, 'status', { to });
    order.status = to;
  };
  const isDelivered = ({ status }) => status === 'delivered';

  /** Gives the order new contents, at the costs, rates and commission that it has met before. */
  function fill(order) {
    const sent = Array.from({ length: 1 + below(3) }, () => ({
      ...(below(4) ? { item_id: pick(shop.items).id } : { description: 'Coating' }),
      qty: 1 + below(3),
      unit_price: 900 + below(9000),
      discount: below(3) ? 0 : below(400),
      tax_rate_id: below(4) ? null : pick(shop.rates).id,
    }));
    const lines = sent.map((line) => {
      const item = shop.items.find(({ id }) => id === line.item_id);
      const kept = order.lines.find(({ item_id }) => item_id === line.item_id);
      const { id, rate } =
        shop.rates.find((at) => at.id === (line.tax_rate_id ?? item?.tax_rate_id)) ?? shop.rates[0];
      order.rates[id] ??= Math.round(rate * 1000);
      return { ...line, rate: order.rates[id], unit_cost: kept?.unit_cost ?? item?.cost ?? 0 };
    });
    const doctor = pick([undefined, ...shop.doctors]);
    if (doctor?.id !== order.doctor_id) order.pct = doctor?.commission_pct;
    const contents = { discount: below(400), due_date: dayOf(below(15)), doctor_id: doctor?.id };
    Object.assign(order, contents, { lines: priced(lines, contents.discount, order.isIncluded) });
    return {
      ...contents,
      lines: sent,
      customer_id: order.customer_id,
      expected_total: total(order),
    };
  }

  async function sell(day) {
    const order = { day, status: 'pending', customer_id: pick(shop.customers).id, rates: {} };
    Object.assign(order, {
      isIncluded: shop.isIncluded,
      lines: [],
      payments: [],
      refunds: [],
      credits: [],
    });
    order.id = (await owner.ok.post('/orders', fill(order))).id;
    shop.orders.push(order);
  }
  const pay = onOne(balance, async (order, day) => {
    const payment = {
      amount: below(2) ? balance(order) : 1 + below(balance(order)),
      method: pick(['cash', 'card']),
      paid_at: below(4) ? day : dayOf(0),
    };
    const { payments } = await post(order, 'payments', payment);
    order.payments.push({ ...payment, id: payments.at(-1).id });
  });
  const advance = onOne(isOpen, (order) =>
    move(order, order.status === 'pending' ? 'ready' : 'delivered'),
  );
  const takeBack = onOne(isDelivered, async (order) => {
    const units = rests(order).map(({ qty }) => below(qty + 1));
    const lines = (await owner.ok.get(`/orders/${order.id}`)).lines
      .map(({ id }, index) => ({ line_id: id, qty: units[index] }))
      .filter(({ qty }) => qty > 0);
    if (lines.length === 0) return;
    const restock = below(2) === 0;
    const { returns } = await post(order, 'returns', { lines, restock, reason: 'Loose' });
    const parts = returnParts(order, units, restock);
    order.credits.push({ address: `/returns/${returns.at(-1).id}`, parts });
  });

  return [
    ...[sell, pay, advance].flatMap((step) => [step, step, step]),
    ...stockSteps(owner, shop, { below, pick }, sell),
    ...moneySteps(owner, shop, { below, pick }, onOne),
    advance,
    takeBack,
    takeBack,
    onOne(isOpen, (order) => move(order, 'cancelled')),
    onOne(isOpen, async (order) => {
      const { version } = await owner.ok.get(`/orders/${order.id}`);
      await owner.ok.put(`/orders/${order.id}`, { ...fill(order), version });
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
        const to_payer = customerPaid(order) === 0 || (payerPaid(order) > 0 && below(2) === 0);
        const most = Math.min(-owing(order), to_payer ? payerPaid(order) : customerPaid(order));
        const refund = { amount: 1 + below(most), method: 'cash', paid_at: day, to_payer };
        const { refunds } = await post(order, 'refunds', refund);
        order.refunds.push({ ...refund, id: refunds.at(-1).id });
      },
    ),
    onOne(
      (order) => isDelivered(order) && remaining(order) > 0,
      async (order) => {
        const amount = 1 + below(remaining(order));
        const { credits } = await post(order, 'credits', { amount, reason: 'Late' });
        const parts = creditParts(order, amount);
        order.credits.push({ address: `/credits/${credits.at(-1).id}`, parts });
      },
    ),
    onOne(
      (order) => order.credits.length > 0,
      async (order) => {
        const { address, forPayer = 0 } = order.credits.pop();
        await owner.ok.post(`${address}/undo`, { reason: 'A slip' });
        if (order.payer) order.payer.amount = Math.min(order.payer.amount + forPayer, total(order));
      },
    ),
  ];
}

/** What the owner changes before opening: a commission, a cost, a rate and the switch. */
export async function changeTerms(owner, shop, { below, pick }, index) {
  const [doctor, item, rate] = [pick(shop.doctors), pick(shop.items), pick(shop.rates)];
  doctor.commission_pct = pick([7.5, 10, 12.25]);
  const commission_from = below(3) ? undefined : dayOf(below(index + 1));
  await owner.ok.patch(`/doctors/${doctor.id}`, { ...doctor, commission_from });
  for (const order of shop.orders)
    if (order.doctor_id === doctor.id && order.day >= commission_from)
      order.pct = doctor.commission_pct;

  item.cost = below(5000);
  await owner.ok.patch(`/inventory-items/${item.id}`, { cost: item.cost });
  rate.rate = pick([0, 5.5, 8.875, 21]);
  await owner.ok.patch(`/tax-rates/${rate.id}`, { rate: rate.rate });
  shop.isIncluded = below(2) === 0;
  await owner.ok.patch('/shops/current', { prices_include_tax: shop.isIncluded });
}
