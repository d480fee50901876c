import { sql } from 'kysely';
import type { Database, Db } from './database';

/**
 * Turns SQLite's foreign keys off around `work`, which it allows only outside a transaction.
 * The transaction in `work` must end with `checkForeignKeys`.
 */
export async function withoutForeignKeys<Result>(
  { engine, db }: Database,
  work: () => Promise<Result>,
): Promise<Result> {
  if (engine !== 'sqlite') return work();
  await sql`pragma foreign_keys = off`.execute(db);
  return work().finally(() => sql`pragma foreign_keys = on`.execute(db));
}

export async function checkForeignKeys({ engine }: Database, db: Db): Promise<void> {
  if (engine !== 'sqlite') return;
  const check = sql<{ table: string }>`select "table" from pragma_foreign_key_check limit 1`;
  const [orphan] = (await check.execute(db)).rows;
  if (orphan) throw new Error(`A row of ${orphan.table} points at a row that does not exist`);
}
