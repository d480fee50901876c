import type { NewReturn } from '@optical-shop/domain/order-requests';
import { takesReturns } from '@optical-shop/domain/order-status';
import type { Order } from '@optical-shop/domain/orders';
import { returnedCredit } from '@optical-shop/domain/totals';
import { bit } from '../db/columns';
import { found, Refusal } from '../http/refusal';
import { newEntry, type Scope } from '../http/scope';
import { changeOrder } from './change-order';
import { linesOf, putBackOnShelf } from './lines';
import { barredBy } from './status';
import type { LineRow } from './tables';

/** Credits goods that came back. The order's lines and total stay as they were sold. */
export function recordReturn(scope: Scope, id: string, request: NewReturn): Promise<Order> {
  const { db, shop } = scope;
  return changeOrder(scope, id, async (order) => {
    if (!takesReturns(order.status)) throw barredBy(scope, order.status);
    const lines = await linesOf(scope, id);
    const units = unitsComingBack(lines, request);
    const after = lines.map((line) => ({
      ...line,
      returned_qty: line.returned_qty + (units.get(line) ?? 0),
    }));
    const returned = returnedCredit(order, after);

    const entry = {
      ...newEntry(scope),
      order_id: id,
      day: scope.today,
      amount: returned - order.returned,
      restock: bit(request.restock),
      reason: request.reason,
    };
    await db.insertInto('order_returns').values(entry).execute();
    for (const [line, qty] of units) {
      await db
        .insertInto('returned_lines')
        .values({ shop_id: shop.id, return_id: entry.id, line_id: line.id, qty })
        .execute();
      await db
        .updateTable('order_lines')
        .set({ returned_qty: line.returned_qty + qty })
        .where('id', '=', line.id)
        .execute();
    }
    if (request.restock) {
      const goods = [...units].map(([{ item_id }, qty]) => ({ item_id, qty }));
      await putBackOnShelf(scope, id, goods, 'return');
    }
    return { returned };
  });
}

/** A line that is named twice is added up before it is checked. */
function unitsComingBack(lines: readonly LineRow[], request: NewReturn): Map<LineRow, number> {
  const units = new Map<LineRow, number>();
  request.lines.forEach(({ line_id, qty }, index) => {
    const line = found(
      lines.find(({ id }) => id === line_id),
      `lines.${index}.line_id`,
    );
    const wanted = (units.get(line) ?? 0) + qty;
    const left = line.qty - line.returned_qty;
    if (wanted > left) {
      throw new Refusal(409, 'exceeds_sold', {
        values: { left, item: line.description },
        fields: [`lines.${index}.qty`],
      });
    }
    units.set(line, wanted);
  });
  return units;
}
