import type { Migration } from './migration';

/** Payers, corrected payments, voided refunds, the till, and the shop's names for two methods. */
export const counter: Migration = async ({ run, types: { key } }) => {
  await run(`
    alter table shops add column transfer_name text;
    alter table shops add column other_method_name text;

    alter table orders add column payer_name text;
    alter table orders add column payer_key ${key};
    alter table orders add column payer_reference text;
    alter table orders add column payer_amount bigint not null default 0;
    alter table orders add column payer_paid bigint not null default 0;
    alter table orders add column payer_balance bigint not null default 0;
    alter table orders add column customer_balance bigint not null default 0;
    update orders set customer_balance = balance where balance > 0;
    create index orders_owed_by_customer on orders (customer_id, customer_balance)
      where customer_balance > 0;
    create index orders_owed_by_payer on orders (shop_id, payer_key, day, number)
      where payer_balance > 0;
    create index orders_with_payer on orders (shop_id, payer_key, payer_name)
      where payer_key is not null;

    alter table order_returns add column for_payer integer not null default 0;
    alter table payments add column from_payer integer not null default 0;
    alter table payments add column replaces ${key};
    alter table refunds add column to_payer integer not null default 0;
    alter table refunds add column entered_on ${key} not null default '';
    alter table refunds add column voided_at ${key};
    alter table refunds add column voided_by ${key} constraint refunds_voider references users (id);
    alter table refunds add column void_reason text;
    update refunds set entered_on = paid_at;

    create table cash_movements (
      id ${key} not null constraint cash_key primary key,
      shop_id ${key} not null constraint cash_shop references shops (id),
      entered_on ${key} not null,
      amount bigint not null constraint cash_amount check (amount <> 0),
      reason text not null,
      voided_at ${key},
      voided_by ${key} constraint cash_voider references users (id),
      void_reason text,
      created_by ${key} not null constraint cash_author references users (id),
      created_at ${key} not null
    );
    create index cash_by_day on cash_movements (shop_id, entered_on);

    create table till_closings (
      id ${key} not null constraint closings_key primary key,
      shop_id ${key} not null constraint closings_shop references shops (id),
      day ${key} not null,
      opening_float bigint not null,
      counted bigint not null,
      figures text not null,
      pieces text not null,
      note text,
      created_by ${key} not null constraint closings_author references users (id),
      created_at ${key} not null
    );
    create index closings_by_day on till_closings (shop_id, day, id);`);
};
