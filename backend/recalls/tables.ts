import type { Contact } from '@optical-shop/domain/recalls';
import type { Authored, ShopRow } from '../db/columns';

export interface RecallTables {
  customer_contacts: ShopRow & Authored & Pick<Contact, 'customer_id' | 'about' | 'note' | 'day'>;
  /** Follows from a customer's orders, and is stored so that the list has an index. */
  lens_supplies: Record<'customer_id' | 'shop_id' | 'order_id' | 'runs_out_on' | 'due_on', string>;
  /** Items that an import has changed, whose buyers' supplies are yet to be worked out again. */
  changed_lenses: Record<'shop_id' | 'item_id', string>;
}
