import type { Migration } from './migration';

/** Suppliers and what is ordered from them, counts, and the value of each adjustment. */
export const supplies: Migration = ({ run, types: { key } }) =>
  run(`
create table suppliers (
  id ${key} not null constraint suppliers_key primary key,
  shop_id ${key} not null constraint suppliers_shop references shops (id),
  name text not null,
  name_key ${key} not null,
  phone text,
  email text,
  constraint suppliers_name unique (shop_id, name_key)
);
alter table inventory_items add column supplier_id ${key}
  constraint items_supplier references suppliers (id) on delete set null;
alter table inventory_items add column on_order bigint not null default 0;
create index items_of_supplier on inventory_items (supplier_id) where supplier_id is not null;

alter table shops add column next_supplier_order_no bigint not null default 1;
create table supplier_orders (
  id ${key} not null constraint supplier_orders_key primary key,
  shop_id ${key} not null constraint supplier_orders_shop references shops (id),
  number bigint not null,
  supplier_id ${key} not null constraint supplier_orders_supplier references suppliers (id),
  day ${key} not null,
  status text not null,
  note text,
  created_by ${key} not null constraint supplier_orders_author references users (id),
  created_at ${key} not null,
  constraint supplier_orders_number unique (shop_id, number)
);
create table supplier_order_lines (
  shop_id ${key} not null,
  supplier_order_id ${key} not null constraint supplier_lines_order references supplier_orders (id),
  item_id ${key} not null constraint supplier_lines_item references inventory_items (id),
  position integer not null,
  qty bigint not null,
  unit_cost bigint not null,
  received bigint not null,
  constraint supplier_lines_key primary key (supplier_order_id, item_id)
);
create index supplier_lines_of_item on supplier_order_lines (item_id);

create table stock_counts (
  id ${key} not null constraint counts_key primary key,
  shop_id ${key} not null constraint counts_shop references shops (id),
  category text,
  status text not null,
  uncounted_are_gone integer not null,
  finished_at ${key},
  created_by ${key} not null constraint counts_author references users (id),
  created_at ${key} not null
);
create table counted_items (
  shop_id ${key} not null,
  count_id ${key} not null constraint counted_count references stock_counts (id),
  item_id ${key} not null constraint counted_item references inventory_items (id) on delete cascade,
  counted bigint,
  expected bigint not null,
  entry_id ${key} not null,
  booked bigint,
  unit_cost bigint,
  constraint counted_key primary key (item_id, count_id)
);
create index counted_latest on counted_items (count_id, entry_id);

alter table stock_movements add column unit_cost bigint;
alter table stock_movements add column count_id ${key};
create index adjustments_by_time on stock_movements (shop_id, created_at)
  where reason = 'adjustment';
update stock_movements set unit_cost = (select cost from inventory_items where id = item_id)
  where reason = 'adjustment';
`);
