import type { NewCredit } from '@optical-shop/domain/books';
import {
  creditForAmount,
  creditForReturn,
  creditTotal,
  latestStanding,
  type LineCredit,
} from '@optical-shop/domain/credits';
import type { NewReturn } from '@optical-shop/domain/order-requests';
import { takesReturns } from '@optical-shop/domain/order-status';
import type { Order } from '@optical-shop/domain/orders';
import { postingDay } from '../books/post';
import { bit, type Bit } from '../db/columns';
import { insertRow } from '../db/prepared-query';
import { found, Refusal } from '../http/refusal';
import { newEntry, type Scope } from '../http/scope';
import { refuseAbove, requirePayer } from '../payments/payments';
import { changeOrder } from './change-order';
import { putBackOnShelf, takeOffShelf } from './lines';
import { barredBy } from './status';
import type { LineRow, OrderRow, ReturnRow } from './tables';

/** Credits goods that came back. The order's lines and total stay as they were sold. */
export function recordReturn(scope: Scope, id: string, request: NewReturn): Promise<Order> {
  const fields = {
    kind: 'return',
    restock: bit(request.restock),
    for_payer: 0,
    reason: request.reason,
  } as const;
  return enterCredit(scope, id, fields, (_, lines) => {
    const units = unitsComingBack(lines, request);
    return creditForReturn(lines, (lineId) => units.get(lineId) ?? 0);
  });
}

/** Goodwill with the goods kept, or a debt written off. */
export function creditAmount(scope: Scope, id: string, request: NewCredit): Promise<Order> {
  const for_payer = bit(request.for_payer ?? false);
  const fields = { kind: 'credit', restock: 0, for_payer, reason: request.reason } as const;
  return enterCredit(scope, id, fields, (order, lines) => {
    refuseAbove(scope, request.amount, order.total - order.returned, 'exceeds_remaining');
    if (for_payer) {
      requirePayer(order, 'for_payer');
      refuseAbove(scope, request.amount, order.payer_amount, 'exceeds_payer_share');
    }
    return creditForAmount(lines, request.amount);
  });
}

function enterCredit(
  scope: Scope,
  order_id: string,
  fields: Pick<ReturnRow, 'kind' | 'restock' | 'for_payer' | 'reason'>,
  creditsFor: (order: OrderRow, lines: readonly LineRow[]) => LineCredit[],
): Promise<Order> {
  const { db, shop } = scope;
  const entry = { ...newEntry(scope), order_id, ...fields };
  async function decide(order: OrderRow, lines: readonly LineRow[]): Promise<Partial<OrderRow>> {
    if (!takesReturns(order.status)) throw barredBy(scope, order.status);
    const credits = creditsFor(order, lines);
    const amount = creditTotal(credits);
    await insertRow(db, 'order_returns', { ...entry, amount, day: postingDay(scope, order) });
    for (const credit of credits)
      await insertRow(db, 'returned_lines', { shop_id: shop.id, return_id: entry.id, ...credit });
    await applyCredits(scope, entry, lines, credits, 1);
    return {
      returned: order.returned + amount,
      payer_amount: order.payer_amount - amount * fields.for_payer,
    };
  }
  return changeOrder(scope, order_id, decide, entry);
}

/** Only the latest that stands, since each was worked out from what the earlier ones left. */
export async function undoCredit(
  scope: Scope,
  kind: ReturnRow['kind'],
  id: string,
  undo_reason: string,
): Promise<Order> {
  const { db, shop, user, now } = scope;
  const returns = db.selectFrom('order_returns').selectAll();
  const entry = found(
    await returns
      .where('id', '=', id)
      .where('shop_id', '=', shop.id)
      .where('kind', '=', kind)
      .executeTakeFirst(),
  );
  async function decide(order: OrderRow, lines: readonly LineRow[]): Promise<Partial<OrderRow>> {
    const ofOrder = await returns.where('order_id', '=', order.id).execute();
    if (ofOrder.some((other) => other.id === id && other.undone_at)) {
      throw new Refusal(409, 'already_undone');
    }
    if (latestStanding(ofOrder)?.id !== id) throw new Refusal(409, 'not_latest');
    await db
      .updateTable('order_returns')
      .set({ undone_at: now, undone_by: user.id, undo_reason })
      .where('id', '=', id)
      .execute();
    const credits = await db
      .selectFrom('returned_lines')
      .selectAll()
      .where('return_id', '=', id)
      .execute();
    await applyCredits(scope, entry, lines, credits, -1);
    const payerOwesAgain = order.payer_name === null ? 0 : entry.amount * entry.for_payer;
    return {
      returned: order.returned - entry.amount,
      payer_amount: Math.min(order.payer_amount + payerOwesAgain, order.total),
    };
  }
  return changeOrder(scope, entry.order_id, decide, { kind: 'undo' });
}

/** A line's columns once a credit is taken off it or, with a `sign` of -1, is undone. */
export function creditedColumns(
  line: LineRow,
  credit: LineCredit,
  restock: Bit,
  sign: 1 | -1,
): Pick<LineRow, 'returned_qty' | 'restocked_qty' | 'returned_net' | 'returned_tax'> {
  return {
    returned_qty: line.returned_qty + sign * credit.qty,
    restocked_qty: line.restocked_qty + sign * (line.made_to_order ? 0 : credit.qty * restock),
    returned_net: line.returned_net + sign * credit.net,
    returned_tax: line.returned_tax + sign * credit.tax,
  };
}

async function applyCredits(
  scope: Scope,
  { order_id, restock }: Pick<ReturnRow, 'order_id' | 'restock'>,
  lines: readonly LineRow[],
  credits: readonly LineCredit[],
  sign: 1 | -1,
): Promise<void> {
  const goods = [];
  for (const credit of credits) {
    const line = found(lines.find(({ id }) => id === credit.line_id));
    goods.push({ ...line, qty: credit.qty });
    await scope.db
      .updateTable('order_lines')
      .set(creditedColumns(line, credit, restock, sign))
      .where('id', '=', line.id)
      .execute();
  }
  if (!restock) return;
  if (sign === 1) await putBackOnShelf(scope, order_id, goods, 'return');
  else await takeOffShelf(scope, order_id, goods);
}

/** A line that is named twice is added up before it is checked. */
function unitsComingBack(lines: readonly LineRow[], request: NewReturn): Map<string, number> {
  const units = new Map<string, number>();
  request.lines.forEach(({ line_id, qty }, index) => {
    const line = found(
      lines.find(({ id }) => id === line_id),
      `lines.${index}.line_id`,
    );
    const wanted = (units.get(line_id) ?? 0) + qty;
    const left = line.qty - line.returned_qty;
    if (wanted > left) {
      throw new Refusal(409, 'exceeds_sold', {
        values: { left, item: line.description },
        fields: [`lines.${index}.qty`],
      });
    }
    units.set(line_id, wanted);
  });
  return units;
}
