import type { SchemaChange } from '../column-types';

export const orders: SchemaChange = ({ key }) => `
create table orders (
  id ${key} not null primary key,
  shop_id ${key} not null references shops (id),
  number bigint not null,
  order_no ${key} not null,
  status text not null check (status in ('pending', 'ready', 'delivered', 'cancelled')),
  segment text not null,
  customer_id ${key} not null references customers (id),
  doctor_id ${key} references doctors (id),
  commission_pct double precision not null,
  day ${key} not null,
  due_date ${key} not null,
  subtotal bigint not null,
  discount bigint not null check (discount between 0 and subtotal),
  tax_rate double precision not null,
  tax bigint not null,
  total bigint not null check (total = subtotal - discount + tax),
  paid bigint not null,
  returned bigint not null check (returned between 0 and total),
  refunded bigint not null check (refunded between 0 and paid),
  balance bigint not null check (balance >= 0),
  refund_due bigint not null check (refund_due >= 0),
  version bigint not null,
  prescription_id ${key} references prescriptions (id),
  prescription_changed integer not null,
  prescription text,
  notes text,
  r_fitting_height double precision,
  l_fitting_height double precision,
  remake_of ${key} references orders (id),
  remake_reason text,
  created_by ${key} not null references users (id),
  created_at ${key} not null,
  completed_at ${key}
);
create unique index orders_number on orders (shop_id, number);
create index orders_newest on orders (shop_id, day, number);
create index orders_newest_in_segment on orders (shop_id, segment, day, number, customer_id);
create index orders_of_customer on orders (customer_id, day, number, segment);
create index orders_of_doctor on orders (doctor_id, day, number) where doctor_id is not null;
create index orders_of_prescription on orders (prescription_id) where prescription_id is not null;
create index orders_remade on orders (remake_of) where remake_of is not null;
create index orders_open on orders (shop_id, due_date, status) where segment = 'pending';
create index orders_unpaid on orders (shop_id, due_date, number, balance) where balance > 0;
create index orders_to_refund on orders (shop_id, due_date, number, refund_due)
  where refund_due > 0;

create table order_lines (
  id ${key} not null primary key,
  shop_id ${key} not null references shops (id),
  order_id ${key} not null references orders (id),
  position integer not null,
  item_id ${key},
  description text not null,
  qty integer not null check (qty between 1 and 999),
  unit_price bigint not null check (unit_price >= 0),
  line_total bigint not null check (line_total = qty * unit_price),
  net_total bigint not null,
  unit_cost bigint not null,
  eye text,
  returned_qty integer not null check (returned_qty between 0 and qty),
  sold_on ${key},
  foreign key (shop_id, item_id) references inventory_items (shop_id, id)
);
create index lines_of_order on order_lines (order_id, position);
create index lines_of_item on order_lines (item_id, sold_on, qty, net_total, unit_cost)
  where item_id is not null;

create table services (
  shop_id ${key} not null references shops (id),
  search_key ${key} not null,
  description text not null,
  unit_price bigint not null,
  last_sold_at ${key} not null,
  primary key (shop_id, search_key)
);

create table status_events (
  id ${key} not null primary key,
  shop_id ${key} not null references shops (id),
  order_id ${key} not null references orders (id),
  from_status text not null,
  to_status text not null,
  created_by ${key} not null references users (id),
  created_at ${key} not null
);
create index events_of_order on status_events (order_id);

create table stock_movements (
  id ${key} not null primary key,
  shop_id ${key} not null references shops (id),
  item_id ${key} not null references inventory_items (id),
  delta bigint not null check (delta <> 0),
  reason text not null check (reason in ('purchase', 'sale', 'return', 'adjustment', 'cancel')),
  order_id ${key} references orders (id),
  note text,
  created_by ${key} not null references users (id),
  created_at ${key} not null
);
create index movements_of_item on stock_movements (item_id, id);

create table payments (
  id ${key} not null primary key,
  shop_id ${key} not null references shops (id),
  order_id ${key} not null references orders (id),
  amount bigint not null check (amount > 0),
  method text not null,
  paid_at ${key} not null,
  note text,
  entered_on ${key} not null,
  voided_at ${key},
  voided_by ${key} references users (id),
  void_reason text,
  created_by ${key} not null references users (id),
  created_at ${key} not null
);
create index payments_of_order on payments (order_id);
create index payments_by_day on payments (shop_id, paid_at, method, voided_at, amount);

create table refunds (
  id ${key} not null primary key,
  shop_id ${key} not null references shops (id),
  order_id ${key} not null references orders (id),
  amount bigint not null check (amount > 0),
  method text not null,
  paid_at ${key} not null,
  note text,
  created_by ${key} not null references users (id),
  created_at ${key} not null
);
create index refunds_of_order on refunds (order_id);
create index refunds_by_day on refunds (shop_id, paid_at);

create table order_returns (
  id ${key} not null primary key,
  shop_id ${key} not null references shops (id),
  order_id ${key} not null references orders (id),
  day ${key} not null,
  amount bigint not null check (amount >= 0),
  restock integer not null,
  reason text not null,
  created_by ${key} not null references users (id),
  created_at ${key} not null
);
create index returns_of_order on order_returns (order_id);
create index returns_by_day on order_returns (shop_id, day);

create table returned_lines (
  shop_id ${key} not null references shops (id),
  return_id ${key} not null references order_returns (id),
  line_id ${key} not null references order_lines (id),
  qty integer not null check (qty > 0),
  primary key (return_id, line_id)
);
create index returns_of_line on returned_lines (line_id);
`;
