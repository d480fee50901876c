import { usualPaperIn, type NewShop, type Shop } from '@optical-shop/domain/shops';
import { STANDARD_RATE } from '@optical-shop/domain/tax-rates';
import { bit, newId } from '../db/columns';
import type { Db } from '../db/database';
import type { Caller } from '../http/guard';
import { Refusal } from '../http/refusal';
import { rateGone } from '../taxes/tax-rates';
import { replaceLogo } from './logo';
import { refuseUnknownCountry } from './regions';

export async function openShop(
  db: Db,
  { user_id, email }: Caller,
  { logo, ...details }: NewShop,
  created_at: string,
): Promise<Shop> {
  refuseUnknownCountry(details.country);
  if ((details.prescription_tax_rate_id ?? STANDARD_RATE) !== STANDARD_RATE)
    throw rateGone('prescription_tax_rate_id');
  const shop = {
    tax_id: null,
    prescription_tax_rate_id: null,
    prices_include_tax: false,
    tax_name: null,
    tax_first_half: null,
    tax_second_half: null,
    paper: usualPaperIn(details.country),
    invoice_footer: null,
    transfer_name: null,
    other_method_name: null,
    next_invoice_no: 1,
    ...details,
    id: newId(),
    logo_url: null,
    created_at,
  };
  await db
    .insertInto('shops')
    .values({ ...shop, prices_include_tax: bit(shop.prices_include_tax) })
    .execute();
  const joined = await db
    .insertInto('members')
    .values({
      user_id,
      shop_id: shop.id,
      role: 'owner',
      active: 1,
      invited_email: email,
      created_at,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('user_id')
    .executeTakeFirst();
  if (!joined) throw new Refusal(409, 'has_shop');
  return logo ? { ...shop, logo_url: await replaceLogo(db, shop.id, logo) } : shop;
}
