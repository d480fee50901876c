import { sql } from 'kysely';

/** Selections for a query that has `customers` and, joined on `contact_id`, `contacts`. */
export const CUSTOMER_ON_ORDER = [
  'customers.name as customer_name',
  sql<string | null>`coalesce(customers.phone, contacts.phone)`.as('customer_phone'),
  sql<string | null>`coalesce(customers.phone_key, contacts.phone_key)`.as('phone_key'),
] as const;
