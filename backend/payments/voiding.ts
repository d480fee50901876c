import { mayVoid } from '@optical-shop/domain/order-status';
import type { Tables } from '../db/tables';
import { found, Refusal } from '../http/refusal';
import { newEntry, type Scope } from '../http/scope';
import type { VoidableRow } from './tables';

type Voidable = 'payments' | 'refunds' | 'cash_movements' | 'doctor_payouts';

export function standingEntry(scope: Scope, amount: number): VoidableRow {
  const standing = { voided_at: null, voided_by: null, void_reason: null };
  return { amount, entered_on: scope.today, ...newEntry(scope), ...standing };
}

/** An entry that the caller has the right to void. */
export async function ownEntry<Table extends Voidable>(
  { db, shop, user, today }: Scope,
  table: Table,
  id: string,
): Promise<Tables[Table]> {
  const entry = found(
    await db
      .selectFrom(table as Voidable)
      .selectAll()
      .where('id', '=', id)
      .where('shop_id', '=', shop.id)
      .executeTakeFirst(),
  );
  if (!mayVoid(entry, user, today)) throw new Refusal(403, 'void_not_yours');
  return entry as unknown as Tables[Table];
}

export async function markVoid(
  { db, user, now }: Scope,
  table: Voidable,
  id: string,
  reason: string,
): Promise<void> {
  const { numUpdatedRows } = await db
    .updateTable(table)
    .set({ voided_at: now, voided_by: user.id, void_reason: reason })
    .where('id', '=', id)
    .where('voided_at', 'is', null)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) throw new Refusal(409, 'already_voided');
}
