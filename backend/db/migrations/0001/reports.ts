import type { SchemaChange } from '../column-types';

export const reports: SchemaChange = () => `
create index customers_new on customers (shop_id, new_on, id);
create index orders_counted
  on orders (shop_id, day, total, balance, discount, tax, customer_id, status)
  where status <> 'cancelled';
create index orders_referred on orders (shop_id, doctor_id, commission_pct, day, total, status)
  where doctor_id is not null and status <> 'cancelled';
`;
