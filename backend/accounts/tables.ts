import type { Role } from '@optical-shop/domain/accounts';
import type { Shop } from '@optical-shop/domain/shops';
import type { Generated } from 'kysely';
import type { Bit } from '../db/columns';

export interface AccountTables {
  shops: Shop & { is_sample: Generated<Bit> };
  shop_logos: { shop_id: string; media_type: string; content: Buffer };
  users: {
    id: string;
    /** In lower case. */
    email: string;
    password_hash: string | null;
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
  /** One row for each signed-in device. Deleting it signs that device out. */
  sign_ins: { id: string; user_id: string; created_at: string };
}

/** Each after the tables it points at. */
export const ACCOUNT_TABLES = ['shops', 'shop_logos', 'users', 'members', 'sign_ins'] as const;
