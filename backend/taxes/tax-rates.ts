import { foldText } from '@optical-shop/domain/folding';
import { say } from '@optical-shop/domain/messages';
import {
  findRate,
  MAX_TAX_RATES,
  STANDARD_RATE,
  type NewTaxRate,
  type TaxRate,
  type TaxRateChange,
} from '@optical-shop/domain/tax-rates';
import { newId } from '../db/columns';
import { found, invalidField, Refusal } from '../http/refusal';
import type { Scope } from '../http/scope';
import { lockShop } from '../shops/lock-shop';

/** The standard rate, and then the others from the oldest. */
export async function taxRatesOf({ db, shop, language }: Scope): Promise<TaxRate[]> {
  const others = await db
    .selectFrom('tax_rates')
    .select(['id', 'name', 'rate'])
    .where('shop_id', '=', shop.id)
    .orderBy('id')
    .execute();
  const name = say(language, 'standard_rate');
  return [
    { id: STANDARD_RATE, name, rate: shop.tax_rate, standard: true },
    ...others.map((rate) => ({ ...rate, standard: false })),
  ];
}

/** The rates as they are now, which last until the commit. */
async function lockRates(scope: Scope): Promise<TaxRate[]> {
  return taxRatesOf({ ...scope, shop: await lockShop(scope) });
}

export function rateGone(field: string): Refusal {
  return new Refusal(404, 'not_found', { key: 'rate_deleted', fields: [field] });
}

/** What an item stores for the rate that a request names: null for the standard one. */
export async function storedRateId(
  scope: Scope,
  rateId: string | null | undefined,
): Promise<string | null> {
  if (!rateId || rateId === STANDARD_RATE) return null;
  if (!findRate(await taxRatesOf(scope), rateId)) throw rateGone('tax_rate_id');
  return rateId;
}

/** An import finds a rate by its name, so no two may read alike. */
function refuseNamesake(others: readonly TaxRate[], name: string): void {
  const twin = others.find((rate) => foldText(rate.name) === foldText(name));
  if (!twin) return;
  throw new Refusal(409, 'duplicate_rate', { values: { name: twin.name }, fields: ['name'] });
}

export async function addTaxRate(scope: Scope, fields: NewTaxRate): Promise<TaxRate> {
  const rates = await lockRates(scope);
  refuseNamesake(rates, fields.name);
  if (rates.length > MAX_TAX_RATES) {
    throw new Refusal(409, 'too_many_rates', { values: { limit: MAX_TAX_RATES } });
  }
  const row = { id: newId(), shop_id: scope.shop.id, ...fields };
  await scope.db.insertInto('tax_rates').values(row).execute();
  return { ...row, standard: false };
}

/** Every item that has the rate follows. Orders keep their own copy of the figure. */
export async function changeTaxRate(
  scope: Scope,
  id: string,
  change: TaxRateChange,
): Promise<TaxRate> {
  const { db, shop } = scope;
  const rates = await lockRates(scope);
  const before = found(findRate(rates, id));
  const { name = before.name, rate = before.rate } = change;
  if (before.standard) {
    if (name !== before.name) throw invalidField('name', { key: 'standard_rate_named' });
    await db.updateTable('shops').set({ tax_rate: rate }).where('id', '=', shop.id).execute();
  } else {
    const others = rates.filter((other) => other !== before);
    if (name !== before.name) refuseNamesake(others, name);
    await db.updateTable('tax_rates').set({ name, rate }).where('id', '=', id).execute();
  }
  return { ...before, name, rate };
}

/** A remembered service that had the rate goes back to the standard one. */
export async function deleteTaxRate(scope: Scope, id: string): Promise<void> {
  const { db } = scope;
  const shop = await lockShop(scope);
  const { standard } = found(findRate(await taxRatesOf(scope), id));
  if (standard) throw new Refusal(409, 'in_use', { key: 'standard_rate_stays' });
  if (shop.prescription_tax_rate_id === id)
    throw new Refusal(409, 'in_use', { key: 'rate_for_prescriptions' });
  const item = await db
    .selectFrom('inventory_items')
    .select('name')
    .where('tax_rate_id', '=', id)
    .limit(1)
    .executeTakeFirst();
  if (item) throw new Refusal(409, 'in_use', { values: { item: item.name } });
  await db.deleteFrom('tax_rates').where('id', '=', id).execute();
}
