import { sql } from 'kysely';
import type { Migration } from './migration';

/** On PostgreSQL, indexes customers and items by every three letters, if pg_trgm can be had. */
export const searchIndex: Migration = async ({ db, engine, run, progress }) => {
  if (engine !== 'postgres') return;
  await run('savepoint search_index');
  try {
    await run('create extension if not exists pg_trgm');
    // It may be there already, in a schema that is not on the path.
    const { rows } = await sql<{ schema: string }>`
      select extnamespace::regnamespace::text as schema
      from pg_extension where extname = 'pg_trgm'`.execute(db);
    // Every search reads the pending list, and a write that fills it waits, so it is kept short.
    for (const table of ['customers', 'inventory_items']) {
      await run(`
        create index ${table}_trigrams on ${table}
        using gin (search_key ${rows[0]?.schema}.gin_trgm_ops) with (gin_pending_list_limit = 64)`);
    }
  } catch (failure) {
    await run('rollback to savepoint search_index');
    progress(`Searches will go without pg_trgm's index: ${(failure as Error).message}`);
  }
};
