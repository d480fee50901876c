import type { Order } from '@optical-shop/domain/orders';
import { AUTHOR, shownName } from '../db/authors';
import type { Db } from '../db/database';
import { preparedQuery, type Parameter } from '../db/prepared-query';

const returnsOfOrder = preparedQuery((db, parameter: Parameter<{ id: string }>) =>
  db
    .selectFrom('order_returns as entries')
    .innerJoin('users', 'users.id', 'entries.created_by')
    .leftJoin('users as undoers', 'undoers.id', 'entries.undone_by')
    .selectAll('entries')
    .select([
      ...AUTHOR,
      'undoers.email as undone_by_email',
      shownName('undoers').$castTo<string | null>().as('undone_by_name'),
    ])
    .where('entries.order_id', '=', parameter('id'))
    .orderBy('entries.id'),
);

/** An order's returns and its credits, each oldest first. Undone ones stay, and are marked. */
export async function readReturns(
  db: Db,
  orderId: string,
): Promise<Pick<Order, 'returns' | 'credits'>> {
  const { rows } = await returnsOfOrder(db, { id: orderId });
  if (rows.length === 0) return { returns: [], credits: [] };
  const lines = await db
    .selectFrom('returned_lines as back')
    .innerJoin('order_lines', 'order_lines.id', 'back.line_id')
    .selectAll('back')
    .where('order_id', '=', orderId)
    .where('back.qty', '>', 0)
    .orderBy('position')
    .execute();
  return {
    credits: rows
      .filter(({ kind }) => kind === 'credit')
      .map((row) => ({ ...row, for_payer: row.for_payer === 1 })),
    returns: rows
      .filter(({ kind }) => kind === 'return')
      .map((row) => ({
        ...row,
        restock: row.restock === 1,
        lines: lines.filter((line) => line.return_id === row.id),
      })),
  };
}
