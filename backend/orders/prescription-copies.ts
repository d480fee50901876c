import {
  parseCopy,
  PRESCRIPTION_KINDS,
  prescriptionValuesSchema,
  type PrescriptionKind,
} from '@optical-shop/domain/prescriptions';
import { isDeepStrictEqual } from 'node:util';
import { bit } from '../db/columns';
import { preparedQuery, type Parameter } from '../db/prepared-query';
import { found, invalidField } from '../http/refusal';
import type { Scope } from '../http/scope';
import type { OrderRow } from './tables';

/** The column of an order's copy of each kind. Its id and its flag are named after it. */
export const COPY_COLUMN = {
  glasses: 'prescription',
  contact_lenses: 'contact_prescription',
} as const;

type Copy<Kind extends PrescriptionKind> = Pick<
  OrderRow,
  `${(typeof COPY_COLUMN)[Kind]}${'' | '_id' | '_changed'}`
>;

// Read under a lock: a correction under way must either be copied or see this order.
const lockPrescription = preparedQuery(
  (db, parameter: Parameter<{ id: string; shop_id: string }>) =>
    db
      .updateTable('prescriptions')
      .set((prescription) => ({ notes: prescription.ref('notes') }))
      .where('id', '=', parameter('id'))
      .where('shop_id', '=', parameter('shop_id'))
      .returningAll(),
);

export async function prescriptionCopy<Kind extends PrescriptionKind>(
  { db, shop }: Scope,
  kind: Kind,
  id: string | null,
  customerId: string,
): Promise<Copy<Kind>> {
  const column = COPY_COLUMN[kind];
  const field = `${column}_id`;
  const columns = (copy: string | null): Copy<Kind> =>
    ({ [field]: id, [column]: copy, [`${column}_changed`]: 0 }) as Copy<Kind>;
  if (id === null) return columns(null);
  const row = found((await lockPrescription(db, { id, shop_id: shop.id })).rows[0], field);
  if (row.customer_id !== customerId) throw invalidField(field, { key: 'prescription_of_another' });
  if (row.kind !== kind) throw invalidField(field, { key: `prescription_not_for_${kind}` });
  return columns(JSON.stringify(prescriptionValuesSchema.parse(row)));
}

/** The kinds whose correction nobody has yet decided about. */
export function changedPrescriptions(
  order: Pick<OrderRow, keyof typeof NOTHING_TO_DECIDE>,
): PrescriptionKind[] {
  return PRESCRIPTION_KINDS.filter((kind) => order[`${COPY_COLUMN[kind]}_changed`]);
}

export const NOTHING_TO_DECIDE = {
  prescription_changed: 0,
  contact_prescription_changed: 0,
} as const;

/** The order's prescriptions of these kinds, as they read today. */
export async function freshCopies(
  scope: Scope,
  order: OrderRow,
  kinds: readonly PrescriptionKind[],
): Promise<Partial<OrderRow>> {
  const columns = {};
  for (const kind of kinds) {
    const id = order[`${COPY_COLUMN[kind]}_id`];
    Object.assign(columns, await prescriptionCopy(scope, kind, id, order.customer_id));
  }
  return columns;
}

export function haveSameCopy(kind: PrescriptionKind, one: OrderRow, other: OrderRow): boolean {
  const column = COPY_COLUMN[kind];
  return isDeepStrictEqual(parseCopy(one[column]), parseCopy(other[column]));
}

/** A closed order hears of no correction, so one that opens again must look for itself. */
export async function flagsOnReopening(scope: Scope, order: OrderRow): Promise<Partial<OrderRow>> {
  const fresh = { ...order, ...(await freshCopies(scope, order, PRESCRIPTION_KINDS)) };
  return {
    prescription_changed: bit(!haveSameCopy('glasses', order, fresh)),
    contact_prescription_changed: bit(!haveSameCopy('contact_lenses', order, fresh)),
  };
}
