import type { Migration } from './migration';

const asJson = (column: string): string =>
  `'"${column}":' || coalesce(cast(${column} as text), 'null')`;

/** The implied pair: every line but contact lenses and solutions, under the order's own id. */
const FORM_PAIRS = `
  update order_lines set pair = 0
  where not exists (
    select 1 from inventory_items as items
    where items.id = item_id and category in ('contact_lens', 'solution')
  ) and order_id in (
    select id from orders
    where prescription_id is not null or coalesce(r_fitting_height, l_fitting_height) is not null
    union select order_id from order_lines where eye is not null
  );
  update orders set pairs_to_send = 1, pairs = '[{"id":"' || id || '",'
    || ${asJson('r_fitting_height')} || ',' || ${asJson('l_fitting_height')} || '}]'
  where id in (select order_id from order_lines where pair = 0);
  update orders set ready_at = (
    select max(created_at) from status_events where order_id = orders.id and to_status = 'ready'
  ) where status = 'ready';`;

/** Pairs with their lab steps, contact lenses on an order, lenses as items, and undoing a status. */
export const pairs: Migration = async ({ run, rewriting, types: { key }, progress }) => {
  await run(`
    alter table shops add column prescription_tax_rate_id ${key};

    alter table inventory_items add column made_to_order integer not null default 0;
    alter table inventory_items add column sph double precision;
    alter table inventory_items add column cyl double precision;
    alter table inventory_items add column days_of_wear integer;
    create index items_in_category on inventory_items
      (shop_id, category, id, quantity, cost, reorder_level, active, made_to_order);

    alter table orders add column pairs text not null default '[]';
    alter table orders add column pairs_to_send integer not null default 0;
    alter table orders add column pairs_at_lab integer not null default 0;
    alter table orders add column lab_due ${key};
    alter table orders add column prescription_tax_rate_id ${key};
    alter table orders add column contact_prescription_id ${key}
      constraint orders_contact_prescription references prescriptions (id);
    alter table orders add column contact_prescription text;
    alter table orders add column contact_prescription_changed integer not null default 0;
    alter table orders add column shop_note text;
    alter table orders add column remake_pair integer;
    alter table orders add column ready_at ${key};
    alter table orders add column told_at ${key};
    alter table order_lines add column pair integer;
    alter table order_lines add column made_to_order integer not null default 0;
    alter table status_events add column reason text;`);

  progress('Forming the pairs of stored orders');
  await rewriting(['orders', 'order_lines'], () => run(FORM_PAIRS));
  await run(`
    drop index orders_open;
    create index orders_open
      on orders (shop_id, due_date, status, pairs_to_send, pairs_at_lab, lab_due, told_at)
      where segment = 'pending';
    create index orders_of_contact_prescription on orders (contact_prescription_id)
      where contact_prescription_id is not null;
    analyze orders;`);
};
