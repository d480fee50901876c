import { MAX_SUPPLIERS, type Supplier, type SupplierFields } from '@optical-shop/domain/suppliers';
import { newId } from '../db/columns';
import { foldedKey } from '../db/searching';
import { found, invalidField, Refusal } from '../http/refusal';
import type { Scope } from '../http/scope';
import { lockShop } from '../shops/lock-shop';

const SHOWN = ['id', 'name', 'phone', 'email'] as const;

export function listSuppliers({ db, shop }: Scope): Promise<Supplier[]> {
  return db
    .selectFrom('suppliers')
    .select(SHOWN)
    .where('shop_id', '=', shop.id)
    .orderBy('name_key')
    .execute();
}

export async function readSupplier(
  { db, shop }: Scope,
  id: string,
  field?: string,
): Promise<Supplier> {
  const supplier = db.selectFrom('suppliers').select(SHOWN).where('id', '=', id);
  return found(await supplier.where('shop_id', '=', shop.id).executeTakeFirst(), field);
}

/** Checks the supplier that an item is given, and keeps it from being deleted until the commit. */
export async function holdSupplier(scope: Scope, id: string | null | undefined): Promise<void> {
  if (!id) return;
  await lockShop(scope);
  await readSupplier(scope, id, 'supplier_id');
}

function refuseTwin(others: readonly Supplier[], name: string): void {
  if (others.some((other) => foldedKey(other.name) === foldedKey(name)))
    throw new Refusal(409, 'duplicate_supplier', { fields: ['name'] });
}

export async function createSupplier(scope: Scope, fields: SupplierFields): Promise<Supplier> {
  await lockShop(scope);
  const others = await listSuppliers(scope);
  refuseTwin(others, fields.name);
  if (others.length >= MAX_SUPPLIERS)
    throw invalidField('name', { key: 'too_many_suppliers', values: { limit: MAX_SUPPLIERS } });
  const supplier = { id: newId(), phone: null, email: null, ...fields };
  await scope.db
    .insertInto('suppliers')
    .values({ ...supplier, shop_id: scope.shop.id, name_key: foldedKey(fields.name) })
    .execute();
  return readSupplier(scope, supplier.id);
}

export async function changeSupplier(
  scope: Scope,
  id: string,
  changes: Partial<SupplierFields>,
): Promise<Supplier> {
  await lockShop(scope);
  const before = await readSupplier(scope, id);
  const name = changes.name ?? before.name;
  const others = (await listSuppliers(scope)).filter((other) => other.id !== id);
  refuseTwin(others, name);
  await scope.db
    .updateTable('suppliers')
    .set({ ...changes, name_key: foldedKey(name) })
    .where('id', '=', id)
    .execute();
  return readSupplier(scope, id);
}

/** Its items are left without a supplier. */
export async function deleteSupplier(scope: Scope, id: string): Promise<void> {
  await lockShop(scope);
  const { name } = await readSupplier(scope, id);
  const order = await scope.db
    .selectFrom('supplier_orders')
    .select('id')
    .where('shop_id', '=', scope.shop.id)
    .where('supplier_id', '=', id)
    .executeTakeFirst();
  if (order) throw new Refusal(409, 'has_orders', { key: 'supplier_has_orders', values: { name } });
  await scope.db.deleteFrom('suppliers').where('id', '=', id).execute();
}
