import type { SchemaChange } from '../column-types';

export const inventory: SchemaChange = ({ key }) => `
create table inventory_items (
  id ${key} not null primary key,
  shop_id ${key} not null references shops (id),
  sku text not null,
  sku_key ${key} not null,
  barcode text,
  barcode_key ${key},
  name text not null,
  sort_key ${key} not null,
  search_key ${key} not null,
  category text not null,
  brand text,
  cost bigint not null check (cost >= 0),
  price bigint not null check (price >= 0),
  quantity bigint not null check (quantity >= 0),
  reorder_level bigint not null,
  active integer not null,
  created_at ${key} not null,
  unique (shop_id, id)
);
create unique index items_sku on inventory_items (shop_id, sku_key);
create unique index items_barcode on inventory_items (shop_id, barcode_key);
create index items_a_to_z on inventory_items (shop_id, sort_key, id, search_key, category, active);
create index items_low_stock on inventory_items (shop_id, sort_key, id)
  where quantity <= reorder_level;
`;
