import type { Role } from '@optical-shop/domain/accounts';
import type { Language } from '@optical-shop/domain/messages';
import type { Shop } from '@optical-shop/domain/shops';
import { newId, type Authored, type ShopRow } from '../db/columns';
import type { Db } from '../db/database';
import { invalidField } from './refusal';

/** What every operation receives: the transaction, together with whose it is and when. */
export interface Scope {
  db: Db;
  shop: Shop;
  user: { id: string; email: string; name: string | null; role: Role };
  /** One instant for the whole request, and the shop's day at that instant. */
  now: string;
  today: string;
  language: Language;
}

/** The columns that every new entry in the books starts with. */
export function newEntry({ shop, user, now }: Scope): ShopRow & Authored {
  return { id: newId(), shop_id: shop.id, created_by: user.id, created_at: now };
}

export function refuseFutureDay(scope: Scope, field: string, day: string | null | undefined): void {
  if (day && day > scope.today) throw invalidField(field, { key: 'day_in_future' });
}
