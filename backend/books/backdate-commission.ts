import type { Scope } from '../http/scope';
import type { LineRow } from '../orders/tables';
import { postToBooks } from './post';
import { countedLines } from './posting';

/**
 * Gives the commission to a doctor's orders from a day on. Their own days stay as they were: the
 * difference is posted today. The caller holds the shop's lock.
 */
export async function backdateCommission(
  scope: Scope,
  doctorId: string,
  from: string,
  commission_pct: number,
): Promise<void> {
  const { db } = scope;
  const affected = db
    .selectFrom('orders')
    .where('doctor_id', '=', doctorId)
    .where('day', '>=', from)
    .where('commission_pct', '<>', commission_pct);
  const ids = affected.select('id');
  const lines = await db
    .selectFrom('order_lines')
    .selectAll()
    .where('order_id', 'in', ids)
    .execute();
  const linesOf = new Map<string, LineRow[]>();
  for (const line of lines)
    linesOf.set(line.order_id, [...(linesOf.get(line.order_id) ?? []), line]);

  for (const order of await affected.selectAll().execute()) {
    const before = countedLines(order, linesOf.get(order.id) ?? []);
    const after = before.map((line) => ({ ...line, commission_pct }));
    await postToBooks(scope, order, { kind: 'commission' }, before, after);
  }
  await db.updateTable('orders').set({ commission_pct }).where('id', 'in', ids).execute();
}
