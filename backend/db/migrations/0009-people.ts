import type { Migration } from './migration';

/** Commission paid to doctors, recalls with their contacts, and orders found by their frame. */
export const people: Migration = ({ run, types: { key } }) =>
  run(`
    create table doctor_payouts (
      id ${key} not null constraint payouts_key primary key,
      shop_id ${key} not null constraint payouts_shop references shops (id),
      doctor_id ${key} not null constraint payouts_doctor references doctors (id),
      amount bigint not null constraint payouts_amount check (amount > 0),
      paid_at ${key} not null,
      note text,
      entered_on ${key} not null,
      voided_at ${key},
      voided_by ${key} constraint payouts_voider references users (id),
      void_reason text,
      created_by ${key} not null constraint payouts_author references users (id),
      created_at ${key} not null
    );
    create index payouts_of_doctor on doctor_payouts (shop_id, doctor_id, paid_at, id);

    create table customer_contacts (
      id ${key} not null constraint contacts_key primary key,
      shop_id ${key} not null constraint contacts_shop references shops (id),
      customer_id ${key} not null constraint contacts_customer references customers (id),
      about text not null,
      note text,
      day ${key} not null,
      created_by ${key} not null constraint contacts_author references users (id),
      created_at ${key} not null
    );
    create index contacts_of_customer on customer_contacts (customer_id, about, day);

    create table lens_supplies (
      customer_id ${key} not null constraint supplies_key primary key
        constraint supplies_customer references customers (id),
      shop_id ${key} not null constraint supplies_shop references shops (id),
      order_id ${key} not null constraint supplies_order references orders (id),
      runs_out_on ${key} not null,
      due_on ${key} not null
    );
    create index supplies_due on lens_supplies (shop_id, due_on, customer_id);

    alter table customers add column do_not_contact integer not null default 0;
    create index customers_to_recall on customers (shop_id, eye_test_due, id)
      where active = 1 and do_not_contact = 0 and eye_test_due is not null;

    create index lines_of_item on order_lines (item_id, order_id) where item_id is not null;
    create index frames_by_words on inventory_items (shop_id, search_key, id)
      where category = 'frame';
    analyze customers;
    analyze order_lines;
    analyze inventory_items;`);
