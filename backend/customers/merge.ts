import type { Customer, CustomerProfile } from '@optical-shop/domain/customers';
import type { MergedDetail, MergePreview } from '@optical-shop/domain/duplicates';
import { bit } from '../db/columns';
import { count } from '../db/sums';
import { invalidField, Refusal } from '../http/refusal';
import type { Scope } from '../http/scope';
import { noteEyeTestDue } from '../prescriptions/write-prescriptions';
import { noteLensSupplies } from '../recalls/lens-supplies';
import { lockShop } from '../shops/lock-shop';
import { lockCustomer, passPhoneOn } from './family';
import { mergeDetails } from './merged-details';
import { readCustomer, readProfile } from './read-customers';
import { keyedColumns } from './rows';
import type { CustomerRow } from './tables';

/** Tables whose rows pass to the customer who stays. `sums_by_order` follows its orders. */
const MOVED_TABLES = ['orders', 'prescriptions', 'quotes', 'customer_contacts'] as const;

async function readBoth(scope: Scope, id: string, fromId: string): Promise<[Customer, Customer]> {
  const stays = await readCustomer(scope, id);
  const leaves = await readCustomer(scope, fromId, 'from_id');
  if (id === fromId) throw invalidField('from_id', { key: 'merged_with_itself' });
  if ([id, fromId].includes(scope.shop.id)) throw new Refusal(409, 'walk_in_fixed');
  return [stays, leaves];
}

export async function previewMerge(
  scope: Scope,
  id: string,
  fromId: string,
): Promise<MergePreview> {
  const [stays, leaves] = await readBoth(scope, id, fromId);
  async function rowsIn(table: (typeof MOVED_TABLES)[number]): Promise<number> {
    const rows = scope.db.selectFrom(table).where('customer_id', '=', fromId);
    return (await rows.select(count().as('count')).executeTakeFirstOrThrow()).count;
  }
  const { family } = await readProfile(scope, fromId);
  return {
    stays,
    leaves,
    ...mergeDetails(scope, stays, leaves),
    moved: {
      orders: await rowsIn('orders'),
      prescriptions: await rowsIn('prescriptions'),
      family: family.filter((member) => member.contact_id === fromId && member.id !== id).length,
    },
    total_spent: stays.total_spent + leaves.total_spent,
    balance_due: stays.balance_due + leaves.balance_due,
  };
}

/** Invoices keep their numbers and their own copy of the buyer. */
export async function mergeCustomers(
  scope: Scope,
  id: string,
  fromId: string,
): Promise<CustomerProfile> {
  const { db, shop } = scope;
  // No sale can then be under way for the one who leaves.
  await lockShop(scope);
  const rows = [await lockCustomer(scope, id), await lockCustomer(scope, fromId, 'from_id')];
  const [stays, leaves] = await readBoth(scope, id, fromId);
  const { filled, notes } = mergeDetails(scope, stays, leaves);
  const details: Partial<Record<MergedDetail, string>> = Object.fromEntries(
    filled.map(({ field, value }) => [field, value]),
  );
  const source = {
    phone: details.phone ?? stays.phone,
    contact_id: details.phone ? null : stays.contact_id,
  };

  const customers = db.updateTable('customers');
  // A phone is one customer's at a time.
  await customers.set({ phone_key: null }).where('id', '=', fromId).execute();
  await customers
    .set({
      ...details,
      ...keyedColumns(stays.name, source, shop.country),
      ...standingOf(rows),
      notes,
      updated_at: scope.now,
    })
    .where('id', '=', id)
    .execute();
  await customers.set({ contact_id: id }).where('contact_id', '=', fromId).execute();
  await passPhoneOn(scope, id, source.phone);
  for (const table of MOVED_TABLES) {
    await db.updateTable(table).set('customer_id', id).where('customer_id', '=', fromId).execute();
  }
  await noteEyeTestDue(scope, id);
  await noteLensSupplies(scope, [id, fromId]);
  await db.deleteFrom('customers').where('id', '=', fromId).execute();
  return readProfile(scope, id);
}

type Standing = Pick<CustomerRow, 'active' | 'do_not_contact' | 'new_on' | 'created_at'>;

/** The person has been a customer since their first record, and what they asked of either holds. */
function standingOf(rows: readonly Standing[]): Partial<Standing> {
  const newOn = rows.map(({ new_on }) => new_on);
  return {
    active: bit(rows.some(({ active }) => active)),
    do_not_contact: bit(rows.some(({ do_not_contact }) => do_not_contact)),
    new_on: newOn.includes(null) ? null : newOn.sort()[0],
    created_at: rows.map(({ created_at }) => created_at).sort()[0],
  };
}
