import type { Migration } from './migration';

/** A customer's quotes are deleted with them. */
export const quotes: Migration = ({ run, types: { key } }) =>
  run(`
alter table shops add column next_quote_no bigint not null default 1;
create table quotes (
  id ${key} not null constraint quotes_key primary key,
  shop_id ${key} not null constraint quotes_shop references shops (id),
  number bigint not null,
  customer_id ${key} not null constraint quotes_customer references customers (id) on delete cascade,
  day ${key} not null,
  valid_until ${key} not null,
  offer text not null,
  order_id ${key} constraint quotes_order references orders (id),
  version integer not null,
  created_by ${key} not null constraint quotes_author references users (id),
  created_at ${key} not null,
  constraint quotes_number unique (shop_id, number)
);
create index quotes_of_customer on quotes (customer_id, number);
create index open_quotes on quotes (shop_id, number) where order_id is null;
`);
