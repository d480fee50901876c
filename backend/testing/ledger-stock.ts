// What happens in the stockroom, each time with a sale under way at a till. The ledger notes what
// came and went in each item's `quantity`, from which the orders' goods are taken off.
import { add, halfUp, isLive, rests } from './ledger';
import { deliver, orderGoods, startCount } from './supplies';

export function stockSteps(owner, shop, { below, pick }, sell) {
  const onShelf = (item) =>
    item.quantity -
    add(shop.orders.filter(isLive).flatMap(rests), (line) =>
      line.item_id === item.id ? line.away : 0,
    );
  let [order, count] = [null, null];
  Object.assign(shop, { differences: [], deliveries: 0 });

  async function costOfSales(item, day) {
    const { rows } = await owner.ok.get(`/reports/inventory?from=${day}&to=${day}`);
    const { sales, margin } = rows.find(({ item_id }) => item_id === item.id);
    return sales - margin;
  }

  async function receive(day) {
    const item = order?.item ?? pick(shop.items);
    const [qty, unit_cost] = [1 + below(9), below(5000)];
    const [held, oldCost, earlier] = [onShelf(item), item.cost, new Set(shop.orders)];
    const spent = await costOfSales(item, day);
    const [{ items }] = await Promise.all([
      deliver(owner.ok, [[item, qty, unit_cost]], order),
      sell(day),
    ]);
    const raced = shop.orders
      .find((sale) => !earlier.has(sale))
      .lines.filter(({ item_id }) => item_id === item.id);
    // Either may come first. The answer's quantity tells which, and all else must follow from that.
    const soldFirst = items[0].quantity < held + qty;
    const before = held - (soldFirst ? add(raced, (line) => line.qty) : 0);
    item.cost = halfUp(before * oldCost + qty * unit_cost, before + qty);
    // A sale that waited for the delivery may have read the cost before it. No third cost will do.
    const atOldCost =
      (await costOfSales(item, day)) - spent === oldCost * add(raced, ({ qty }) => qty);
    for (const line of raced) line.unit_cost = soldFirst || atOldCost ? oldCost : item.cost;
    item.quantity += qty;
    shop.deliveries++;
    if (!order) return;
    item.on_order = Math.max(item.on_order - qty, 0);
    if (item.on_order === 0) order = null;
  }

  async function reorder() {
    if (order) return;
    const item = pick(shop.items);
    item.on_order = 1 + below(15);
    order = { ...(await orderGoods(owner, [[item, item.on_order]])), item };
  }

  async function countOne() {
    count ??= { ...(await startCount(owner)), seen: new Map() };
    const [item, difference] = [pick(shop.items), below(7) - 3];
    await count.set(item, onShelf(item) + difference);
    count.seen.set(item, difference);
  }

  async function finishCount(day) {
    if (!count) return;
    await Promise.all([count.finish(), sell(day)]);
    for (const [item, units] of count.seen) {
      item.quantity += units;
      shop.differences.push({ day, units, value: units * item.cost });
    }
    count = null;
  }
  return [receive, reorder, countOne, finishCount];
}
