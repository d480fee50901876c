import {
  namesInRange,
  powersOfGrid,
  type AddedRange,
  type LensRange,
} from '@optical-shop/domain/lens-ranges';
import { newId } from '../db/columns';
import type { Scope } from '../http/scope';
import { holdCurrency } from '../shops/lock-shop';
import { holdSupplier } from '../suppliers/suppliers';
import { storedRateId } from '../taxes/tax-rates';
import { itemKeys } from './item-keys';
import { moveStock } from './move-stock';
import { refuseOverstock } from './stock-limits';
import type { ItemRow } from './tables';

/** A SKU that the shop has is left as it is, so a range can be widened by adding it again. */
export async function addRange(scope: Scope, range: LensRange): Promise<AddedRange> {
  await holdCurrency(scope);
  await holdSupplier(scope, range.supplier_id);
  refuseOverstock('cost', range);
  const { category, cost, price, reorder_level, quantity, brand = null } = range;
  const { tax_code = null, supplier_id = null, days_of_wear = null } = range;
  const tax_rate_id = await storedRateId(scope, range.tax_rate_id);
  const rows = powersOfGrid(range).map((powers): ItemRow => {
    const labels = { ...namesInRange(range, powers), brand, barcode: null };
    return {
      ...{ id: newId(), shop_id: scope.shop.id, created_at: scope.now, active: 1 },
      ...{ category, cost, price, tax_rate_id, tax_code, supplier_id, days_of_wear },
      ...{ reorder_level, quantity: 0, on_order: 0, made_to_order: 0 },
      ...labels,
      ...itemKeys(labels),
      ...powers,
    };
  });
  const added = await scope.db
    .insertInto('inventory_items')
    .values(rows)
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .execute();
  await moveStock(
    scope,
    added.map(({ id }) => ({ item_id: id, delta: quantity, reason: 'purchase' })),
  );
  return { added: added.length, skipped: rows.length - added.length };
}
