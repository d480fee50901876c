import type { SchemaChange } from '../column-types';

export const reports: SchemaChange = () => `
create index customers_new on customers (shop_id, new_on, id);
create index orders_counted
  on orders (shop_id, day, total, balance, discount, tax, commission_pct, customer_id, doctor_id)
  where status <> 'cancelled';
`;
