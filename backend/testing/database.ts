import type { Database } from '../db/database';
import { openDatabase } from '../db/open';
import { migrate } from '../db/migrate';
import { createPostgresDatabase } from './postgres';

/**
 * A database with no tables: in memory, or on PostgreSQL when TEST_ENGINE says so. A schema
 * would not do, since Kysely's migrator reads every schema and fails if one is dropped meanwhile.
 */
export async function openEmptyDatabase(): Promise<Database> {
  const postgres = process.env.TEST_ENGINE === 'postgres' ? await createPostgresDatabase() : null;
  const database = await openDatabase(
    postgres ? { engine: 'postgres', url: postgres.url } : { engine: 'sqlite', file: ':memory:' },
  );
  return {
    ...database,
    async close() {
      await database.close();
      await postgres?.drop();
    },
  };
}

export async function openTestDatabase(): Promise<Database> {
  const database = await openEmptyDatabase();
  await migrate(database);
  return database;
}
