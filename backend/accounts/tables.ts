import type { LinkPurpose, Role } from '@optical-shop/domain/accounts';
import type { SharedDevice } from '@optical-shop/domain/shared-devices';
import type { Ticket } from '@optical-shop/domain/support';
import type { Generated } from 'kysely';
import type { Bit } from '../db/columns';
import type { StoredShop } from '../db/stored-shop';

export interface LinkRow {
  id: string;
  token_hash: string;
  purpose: LinkPurpose;
  email: string;
  /** A sign-up's password, which counts only once this very link is confirmed. */
  password_hash: string | null;
  /** These three are set for an invitation. */
  shop_id: string | null;
  role: Role | null;
  created_by: string | null;
  created_at: string;
  expires_at: string;
}

export interface AccountTables {
  shops: StoredShop & {
    is_sample: Generated<Bit>;
    orders_taken: Generated<number>;
    next_credit_note_no: Generated<number>;
    next_supplier_order_no: Generated<number>;
    next_quote_no: Generated<number>;
    /** What the clock is held against. It lags the shop's last write by a few minutes at most. */
    newest_entry_at: Generated<string | null>;
  };
  shop_logos: { shop_id: string; media_type: string; content: Buffer };
  users: {
    id: string;
    /** In lower case. */
    email: string;
    name: Generated<string | null>;
    /** Until the address is verified, it only tells a wrong password from a missing confirmation. */
    password_hash: string | null;
    /** Tells a restore which of two passwords is the later. */
    password_set_at: Generated<string | null>;
    verified_at: string | null;
    created_at: string;
  };
  members: {
    user_id: string;
    shop_id: string;
    role: Role;
    active: Bit;
    invited_email: string;
    created_at: string;
  };
  pins: { user_id: string; pin_hash: string; digits: number; wrong_tries: number };
  /** Deleting a row withdraws the device, and ends the sign-in on it. */
  shared_devices: SharedDevice & { shop_id: string; token_hash: string };
  /** One row for each signed-in device. Deleting it signs that device out. */
  sign_ins: {
    id: string;
    user_id: string;
    created_at: string;
    /** Both are set on a shared device only. */
    device_id: Generated<string | null>;
    locks_at: Generated<string | null>;
  };
  refresh_tokens: {
    token_hash: string;
    sign_in_id: string;
    generation: number;
    created_at: string;
  };
  mailed_links: LinkRow;
  /** `app_info` is JSON. */
  support_tickets: Omit<Ticket, 'app_info' | 'email'> & { app_info: string };
}
