import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import { openDatabase, type Database } from '../db/database';
import { migrate } from '../db/migrate';

/** An empty, migrated database: in memory, or a schema of its own when TEST_ENGINE is postgres. */
export async function openTestDatabase(): Promise<Database> {
  if (process.env.TEST_ENGINE !== 'postgres') {
    const database = await openDatabase({ engine: 'sqlite', file: ':memory:' });
    await migrate(database);
    return database;
  }
  const schema = `test_${randomBytes(8).toString('hex')}`;
  const url = new URL(process.env.TEST_DATABASE_URL ?? '');
  url.searchParams.set('options', `-c search_path=${schema} -c synchronous_commit=off`);
  const database = await openDatabase({ engine: 'postgres', url: url.href });
  await sql`create schema ${sql.id(schema)}`.execute(database.db);
  await migrate(database);
  return {
    ...database,
    async close() {
      await sql`drop schema ${sql.id(schema)} cascade`.execute(database.db);
      await database.close();
    },
  };
}
