// The ledger's payers, corrections and till, kept from the requests alone like the rest of it.
import { add, balance, creditParts, isLive, paid, refunded, total } from './ledger';

const standing = (entries) => entries.filter(({ voided }) => !voided);
const sumOf = (entries, test) => add(standing(entries).filter(test), ({ amount }) => amount);

export const payerPaid = (order) =>
  sumOf(order.payments, (entry) => entry.from_payer) -
  sumOf(order.refunds, (entry) => entry.to_payer);
export const customerPaid = (order) => paid(order) - refunded(order) - payerPaid(order);
export const payerBalance = (order) =>
  Math.min(balance(order), Math.max((order.payer?.amount ?? 0) - payerPaid(order), 0));
export const customerBalance = (order) => balance(order) - payerBalance(order);

/** What a day's cash comes to, above its float. */
export function cashOn(shop, day) {
  const inCash = (part) =>
    sumOf(
      shop.orders.flatMap((order) => order[part]),
      ({ method, paid_at }) => method === 'cash' && paid_at === day,
    );
  return inCash('payments') - inCash('refunds') + sumOf(shop.cash, (entry) => entry.day === day);
}

export async function closeTill(owner, shop, { below }, day) {
  const count = { float: 100 * below(200), counted: below(50000) };
  await owner.ok.post('/till-closings', count);
  shop.closings.unshift({ day, ...count, expected: count.float + cashOn(shop, day) });
}

export function moneySteps(owner, shop, { below, pick }, onOne) {
  const reason = 'A slip';
  const setPayer = onOne(
    (order) => isLive(order) && balance(order) > 0,
    async (order) => {
      const path = `/orders/${order.id}/payer`;
      order.payer = below(8)
        ? { name: pick(['Acme', 'Mutual']), amount: 1 + below(total(order)) }
        : null;
      await (order.payer ? owner.ok.put(path, order.payer) : owner.ok.delete(path));
    },
  );
  const remit = onOne(payerBalance, async (order, day) => {
    const owed = payerBalance(order);
    const amount = 1 + below(owed);
    const shortfall = pick([null, 'customer', order.status === 'delivered' ? 'write_off' : null]);
    const orders = [{ order_id: order.id, amount, shortfall }];
    await owner.ok.post('/payments/remittances', {
      name: order.payer.name,
      method: 'transfer',
      orders,
    });
    const { payments, credits } = await owner.ok.get(`/orders/${order.id}`);
    const { id } = payments.at(-1);
    order.payments.push({ id, amount, method: 'transfer', paid_at: day, from_payer: true });
    const rest = owed - amount;
    if (rest > 0 && shortfall === 'customer') order.payer.amount = payerPaid(order);
    if (rest > 0 && shortfall === 'write_off') {
      const parts = creditParts(order, rest);
      order.credits.push({ address: `/credits/${credits.at(-1).id}`, parts, forPayer: rest });
      order.payer.amount -= rest;
    }
  });
  const correct = onOne(paid, async (order) => {
    const old = pick(standing(order.payments));
    const mayFall = Math.min(
      old.amount - 1,
      old.from_payer ? payerPaid(order) : customerPaid(order),
    );
    const mayRise = isLive(order) ? balance(order) : Math.max(total(order) - paid(order), 0);
    const amount = old.amount + pick([0, -below(mayFall + 1), below(mayRise + 1)]);
    const change = { amount, method: pick(['cash', 'card']) };
    const { payments } = await owner.ok.post(`/payments/${old.id}/correct`, { reason, ...change });
    order.payments.push({ ...old, ...change, id: payments.at(-1).id });
    old.voided = true;
  });
  const voidRefund = onOne(refunded, async (order) => {
    const refund = pick(standing(order.refunds));
    await owner.ok.post(`/refunds/${refund.id}/void`, { reason });
    refund.voided = true;
  });
  async function moveCash(day) {
    const wrong = below(3) ? undefined : pick(standing(shop.cash));
    if (wrong) {
      await owner.ok.post(`/cash-movements/${wrong.id}/void`, { reason });
      wrong.voided = true;
      return;
    }
    const amount = pick([1, -1]) * (1 + below(3000));
    const { id } = await owner.ok.post('/cash-movements', { amount, reason: 'Petty cash' });
    shop.cash.push({ id, amount, day });
  }
  return [setPayer, setPayer, remit, correct, voidRefund, moveCash];
}
