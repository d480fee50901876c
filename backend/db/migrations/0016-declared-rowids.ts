import type { Migration } from './migration';

const OLD_KEY = 'id text not null primary key';

function withDeclaredRowid(table: string, definition: string): string {
  if (!definition.includes(OLD_KEY)) throw new Error(`No column (${OLD_KEY})`);
  return definition.replace(
    OLD_KEY,
    `rowid integer primary key,\n  id text not null constraint ${table}_id unique`,
  );
}

/**
 * Packed days and the search index name rows by rowid. SQLite promises to keep one, through `vacuum`
 * and `.dump`, only if it is a declared primary key. A count's summary also gets an index.
 */
export const declaredRowids: Migration = async ({ engine, run, rebuildTable }) => {
  if (engine === 'sqlite') {
    for (const table of ['customers', 'doctors', 'inventory_items'])
      await rebuildTable(table, (definition) => withDeclaredRowid(table, definition));
  }
  await run(`
    create index counted_figures on counted_items
      (count_id, item_id, counted, expected, booked, unit_cost)`);
};
