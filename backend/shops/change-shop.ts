import { decimalsOf, MAX_AMOUNT } from '@optical-shop/domain/money';
import {
  HIGHEST_INVOICE_NO_SET,
  unnamedHalf,
  type Shop,
  type ShopChange,
} from '@optical-shop/domain/shops';
import { findRate } from '@optical-shop/domain/tax-rates';
import { sql, type RawBuilder } from 'kysely';
import { rekeyPhones } from '../customers/rekey-phones';
import { bit } from '../db/columns';
import { invalidField, Refusal } from '../http/refusal';
import type { Scope } from '../http/scope';
import { rateGone, taxRatesOf } from '../taxes/tax-rates';
import { lockShop } from './lock-shop';
import { replaceLogo } from './logo';
import { refuseUnknownCountry } from './regions';

export async function changeShop(scope: Scope, { logo, ...change }: ShopChange): Promise<Shop> {
  if (change.country) refuseUnknownCountry(change.country);
  const before = await lockShop(scope);
  const after = { ...before, ...change };
  if (after.next_invoice_no < before.next_invoice_no) {
    const values = { next: before.next_invoice_no };
    throw invalidField('next_invoice_no', { key: 'invoice_no_lowered', values });
  }
  const half = unnamedHalf(after);
  if (half) throw invalidField(half, { key: 'both_halves' });
  if (after.next_invoice_no > Math.max(before.next_invoice_no, HIGHEST_INVOICE_NO_SET))
    throw invalidField('next_invoice_no', {
      key: 'at_most',
      values: { limit: HIGHEST_INVOICE_NO_SET },
    });
  const rateId = change.prescription_tax_rate_id;
  if (rateId && !findRate(await taxRatesOf(scope), rateId))
    throw rateGone('prescription_tax_rate_id');
  if (after.currency !== before.currency)
    await changeCurrency(scope, before.currency, after.currency);
  await scope.db
    .updateTable('shops')
    .set({ ...change, prices_include_tax: bit(after.prices_include_tax) })
    .where('id', '=', before.id)
    .execute();
  if (after.country !== before.country) await rekeyPhones(scope, after.country);
  if (logo !== undefined) after.logo_url = await replaceLogo(scope.db, before.id, logo);
  return after;
}

/** Prices keep their face value: 120.00 euros become 120 yen, so minor units are rescaled. */
async function changeCurrency({ db, shop }: Scope, from: string, currency: string): Promise<void> {
  for (const table of ['orders', 'cash_movements', 'till_closings'] as const) {
    const money = db.selectFrom(table).select('id').where('shop_id', '=', shop.id).limit(1);
    if (await money.executeTakeFirst())
      throw new Refusal(409, 'currency_locked', { fields: ['currency'] });
  }

  const quote = await db
    .selectFrom('quotes')
    .select('id')
    .where('shop_id', '=', shop.id)
    .limit(1)
    .executeTakeFirst();
  if (quote)
    throw new Refusal(409, 'currency_locked', {
      key: 'currency_locked_by_quotes',
      fields: ['currency'],
    });

  const decimals = decimalsOf(currency);
  const gained = decimals - decimalsOf(from);
  if (gained === 0) return;
  // Literals, since SQLite would bind a number as a float.
  const factor = sql.lit(10 ** Math.abs(gained));
  const rescaled = (column: string): RawBuilder<number> =>
    sql`${sql.ref(column)} ${sql.raw(gained > 0 ? '*' : '/')} ${factor}`;
  const misfit = (column: string): RawBuilder<boolean> =>
    gained > 0
      ? sql`${rescaled(column)} > ${sql.lit(MAX_AMOUNT)}`
      : sql`${sql.ref(column)} % ${factor} <> 0`;

  const item = await db
    .selectFrom('inventory_items')
    .select('name')
    .where('shop_id', '=', shop.id)
    .where(({ or }) => or([misfit('price'), misfit('cost')]))
    .limit(1)
    .executeTakeFirst();
  if (item) {
    const values = { item: item.name, currency, decimals };
    throw new Refusal(409, 'price_does_not_fit', { values, fields: ['currency'] });
  }
  await db
    .updateTable('inventory_items')
    .set({ price: rescaled('price'), cost: rescaled('cost') })
    .where('shop_id', '=', shop.id)
    .execute();
  for (const table of ['supplier_order_lines', 'stock_movements', 'counted_items'] as const) {
    const costs = db.updateTable(table).set({ unit_cost: rescaled('unit_cost') });
    await costs.where('shop_id', '=', shop.id).execute();
  }
}
