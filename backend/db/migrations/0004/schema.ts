import type { MigrationTools } from '../migration';

/** What the sums by order point at. SQLite cannot add a constraint, and takes an index for one. */
const WITH_CUSTOMER = {
  sqlite: 'create unique index orders_with_customer on orders (id, customer_id)',
  postgres: 'alter table orders add constraint orders_with_customer unique (id, customer_id)',
};

export async function addTables(tools: MigrationTools): Promise<void> {
  const { key } = tools.types;
  await tools.run(`
    drop index returns_by_day;
    ${WITH_CUSTOMER[tools.engine]};

    alter table shops add column next_credit_note_no bigint not null default 1;
    alter table orders add column issued text;
    alter table order_lines add column restocked_qty integer not null default 0;
    alter table order_lines add column returned_net bigint not null default 0;
    alter table order_lines add column returned_tax bigint not null default 0;
    alter table order_returns add column kind text not null default 'return';
    alter table order_returns add column undone_at ${key};
    alter table order_returns add column undone_by ${key}
      constraint returns_undoer references users (id);
    alter table order_returns add column undo_reason text;
    alter table returned_lines add column net bigint not null default 0;
    alter table returned_lines add column tax bigint not null default 0;

    create table book_entries (
      posting_id ${key} not null,
      position integer not null,
      shop_id ${key} not null,
      order_id ${key} not null constraint entries_order references orders (id),
      order_day ${key} not null,
      day ${key} not null,
      kind text not null,
      item_id ${key},
      tax_rate double precision not null,
      doctor_id ${key},
      commission_pct double precision not null,
      orders integer not null,
      units integer not null,
      net bigint not null,
      tax bigint not null,
      cost bigint not null,
      discount bigint not null,
      constraint entries_key primary key (posting_id, position)
    );

    create table sums_by_day (
      shop_id ${key} not null constraint day_sums_shop references shops (id),
      day ${key} not null,
      tax_rate double precision not null,
      taken_by ${key} not null,
      orders bigint not null,
      revenue bigint not null,
      changes bigint not null,
      returned bigint not null,
      net bigint not null,
      tax bigint not null,
      discounts bigint not null,
      item_net bigint not null,
      cost bigint not null,
      constraint day_sums_key primary key (shop_id, day, tax_rate, taken_by)
    );

    create table sums_by_order (
      posting_id ${key} not null,
      position integer not null,
      shop_id ${key} not null,
      order_id ${key} not null,
      customer_id ${key} not null,
      day ${key} not null,
      kind text not null,
      doctor_id ${key} constraint order_sums_doctor references doctors (id),
      commission_pct double precision not null,
      orders integer not null,
      amount bigint not null,
      constraint order_sums_key primary key (posting_id, position),
      constraint order_sums_order foreign key (order_id, customer_id)
        references orders (id, customer_id) on update cascade
    );

    create table credit_notes (
      id ${key} not null constraint notes_key primary key,
      shop_id ${key} not null constraint notes_shop references shops (id),
      order_id ${key} not null constraint notes_order references orders (id),
      number bigint not null,
      day ${key} not null,
      cause text not null,
      total bigint not null,
      lines text not null,
      created_by ${key} not null constraint notes_author references users (id),
      created_at ${key} not null
    );

    create table order_events (
      id ${key} not null constraint order_events_key primary key,
      shop_id ${key} not null constraint order_events_shop references shops (id),
      order_id ${key} not null constraint order_events_order references orders (id),
      kind text not null,
      details text not null,
      created_by ${key} not null constraint order_events_author references users (id),
      created_at ${key} not null
    );`);
  await tools.replaceChecks('returned_lines', {
    drop: { returned_lines_qty_check: 'qty > 0' },
    add: { returned_lines_units: 'qty >= 0' },
  });
}

/** Built once the rows are in, which is quicker. */
export function addIndexes({ run }: MigrationTools): Promise<void> {
  return run(`
    create index entries_of_item on book_entries (item_id, day, units, net, cost)
      where item_id is not null;
    create index sums_of_order on sums_by_order (order_id);
    create index sums_of_customer on sums_by_order (customer_id, day, orders, amount);
    create index sums_in_range on sums_by_order (shop_id, day, customer_id, orders, amount);
    create index sums_of_doctor
      on sums_by_order (shop_id, doctor_id, commission_pct, day, orders, amount)
      where doctor_id is not null;
    create unique index notes_number on credit_notes (shop_id, number);
    create index notes_of_order on credit_notes (order_id);
    create index history_of_order on order_events (order_id);
    create index orders_unpaid_by_day on orders (shop_id, day, balance) where balance > 0;
    analyze book_entries;
    analyze sums_by_order;
    analyze orders;`);
}
