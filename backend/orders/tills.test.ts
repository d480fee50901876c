import { sumOf } from '@optical-shop/domain/money';
import { expect, test } from 'vitest';
import { diceFor } from '../testing/dice';
import { addCustomer, addItem, lineOf } from '../testing/records';
import { backendForSuite } from '../testing/suite';

const backend = backendForSuite();
const [TILLS, STEPS] = [6, 70];

/** Each till works from the copies it last saw, which the other tills keep outdating. */
function nextRequest({ below, pick }, { customer, items, orders }) {
  const lines = Array.from({ length: 1 + below(3) }, () => lineOf(pick(items), 1 + below(3)));
  const money = { amount: 1 + below(4000), method: 'cash' };
  const sale = { customer_id: customer.id, due_date: '2030-01-01', lines };
  if (orders.size < 3 || below(4) === 0)
    return [
      'order',
      'POST',
      '/orders',
      { ...sale, advance: { ...money, amount: 500 }, deliver_now: below(3) === 0 },
    ];
  const order = pick([...orders.values()].slice(-8));
  const path = `/orders/${order.id}`;
  return pick([
    ['edit', 'PUT', path, { ...sale, version: order.version }],
    ['move', 'POST', `${path}/status`, { to: pick(['ready', 'delivered', 'cancelled']) }],
    ['payment', 'POST', `${path}/payments`, money],
    ['refund', 'POST', `${path}/refunds`, { ...money, amount: 1 + below(400) }],
    ['void', 'POST', `/payments/${pick(order.payments).id}/void`, { reason: 'Mistyped' }],
    [
      'return',
      'POST',
      `${path}/returns`,
      { lines: [{ line_id: pick(order.lines).id, qty: 1 }], restock: true, reason: 'Loose' },
    ],
    [
      'delivery',
      'POST',
      '/stock-movements',
      { item_id: pick(items).id, delta: 12, reason: 'purchase' },
    ],
  ]);
}

async function workTill(till, seed, shop, effects) {
  const dice = diceFor(seed, STEPS * 30);
  for (let step = 0; step < STEPS; step++) {
    const [kind, ...request] = nextRequest(dice, shop);
    const send = () => till.send(...request, { 'idempotency-key': `${seed}-${step}` });
    // A double tap sends both at once; after a lost reply, the retry follows.
    const answers = await Promise.all(dice.below(4) === 0 ? [send(), send()] : [send()]);
    if (dice.below(4) === 0) answers.push(await send());
    for (const { status, body } of answers)
      expect([200, 201, 404, 409], JSON.stringify(body)).toContain(status);

    const accepted = answers.filter(({ status }) => status < 300).map(({ body }) => body);
    if (accepted.length === 0) continue;
    for (const body of accepted) expect(body).toEqual(accepted[0]);
    effects[kind]++;
    if (kind !== 'delivery') shop.orders.set(accepted[0].id, accepted[0]);
  }
}

test.each([1, 2])(
  'the books balance after tills race, retry and lose replies (seed %i)',
  async (seed) => {
    const owner = await backend.openShop();
    const items = [];
    for (const price of [1005, 2999, 10075, 850])
      items.push(await addItem(owner, { price, quantity: 30 }));
    const shop = { customer: await addCustomer(owner), items, orders: new Map() };
    const effects = {
      order: 0,
      edit: 0,
      move: 0,
      payment: 0,
      refund: 0,
      void: 0,
      return: 0,
      delivery: 0,
    };
    await Promise.all(
      Array.from({ length: TILLS }, async (_, till) =>
        workTill(await backend.addMember(owner.shop, 'owner'), seed * 100 + till, shop, effects),
      ),
    );

    const { items: listed } = await owner.ok.get('/orders?limit=200');
    const orders = await Promise.all(listed.map(({ id }) => owner.ok.get(`/orders/${id}`)));
    expect(orders.map(({ order_no }) => Number(order_no.slice(4))).reverse()).toEqual(
      Array.from({ length: effects.order }, (_, index) => index + 1),
    );
    const all = (part) => orders.flatMap((order) => order[part]);
    expect(all('payments')).toHaveLength(effects.order + effects.payment);
    expect(all('payments').filter(({ voided_at }) => voided_at)).toHaveLength(effects.void);
    expect([all('refunds').length, all('returns').length]).toEqual([
      effects.refund,
      effects.return,
    ]);
    for (const order of orders) {
      expect(order.paid).toBe(
        sumOf(order.payments.map(({ amount, voided_at }) => (voided_at ? 0 : amount))),
      );
      expect(order.refunded).toBe(sumOf(order.refunds.map(({ amount }) => amount)));
    }

    const movements = await backend.database.db
      .selectFrom('stock_movements')
      .selectAll()
      .where('shop_id', '=', owner.shop.id)
      .orderBy('id')
      .execute();
    expect(movements.filter(({ reason }) => reason === 'purchase')).toHaveLength(
      items.length + effects.delivery,
    );
    const sold = orders.flatMap(({ status, lines }) => (status === 'cancelled' ? [] : lines));
    for (const { id } of items) {
      const history = movements.filter(({ item_id }) => item_id === id);
      let stock = 0;
      for (const { delta } of history) expect((stock += delta)).toBeGreaterThanOrEqual(0);
      expect((await owner.ok.get(`/inventory-items/${id}`)).quantity).toBe(stock);
      const out = sumOf(
        sold.map((line) => (line.item_id === id ? line.qty - line.returned_qty : 0)),
      );
      expect(
        sumOf(history.map(({ reason, delta }) => (reason === 'purchase' ? delta : 0))) - out,
      ).toBe(stock);
    }
  },
);
