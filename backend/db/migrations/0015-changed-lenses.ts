import type { Migration } from './migration';

export const changedLenses: Migration = ({ run, types: { key } }) =>
  run(`
create table changed_lenses (
  item_id ${key} not null constraint changed_lenses_key primary key
    constraint changed_lenses_item references inventory_items (id) on delete cascade,
  shop_id ${key} not null constraint changed_lenses_shop references shops (id)
)`);
