import type { Migration } from './migration';

export const imports: Migration = async ({ run, engine, types: { key } }) => {
  await run(`
create table changed_lenses (
  item_id ${key} not null constraint changed_lenses_key primary key
    constraint changed_lenses_item references inventory_items (id) on delete cascade,
  shop_id ${key} not null constraint changed_lenses_shop references shops (id)
)`);
  // An import spent most of its time emptying a shorter list.
  if (engine === 'postgres')
    await run('alter index if exists customers_trigrams set (gin_pending_list_limit = 512)');
};
