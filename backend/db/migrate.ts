import { Migrator, sql, type Migration } from 'kysely';
import type { Database } from './database';
import { firstRelease } from './migrations/0001';
import { COLUMN_TYPES, type SchemaChange } from './migrations/column-types';

/** A released migration never changes: add the next number instead. */
const CHANGES: Record<string, SchemaChange> = { '0001': firstRelease };
export const MIGRATION_NAMES = Object.keys(CHANGES);

function migratorFor({ db, engine }: Database, schema?: string): Migrator {
  const migrationOf = (change: SchemaChange): Migration => ({
    async up(transaction) {
      const statements = change(COLUMN_TYPES[engine], engine).split(/;\s*$/m);
      for (const statement of statements.filter((part) => part.trim() !== '')) {
        await sql.raw(statement).execute(transaction);
      }
    },
  });
  const migrations = Object.fromEntries(
    Object.entries(CHANGES).map(([name, change]) => [name, migrationOf(change)]),
  );
  const provider = { getMigrations: () => Promise.resolve(migrations) };
  return new Migrator({ db, provider, migrationTableSchema: schema });
}

/** Kysely would otherwise take a migration table in any other schema for ours. */
async function ownSchema({ db, engine }: Database): Promise<string | undefined> {
  if (engine === 'sqlite') return undefined;
  const { rows } = await sql<{ name: string }>`select current_schema() as name`.execute(db);
  return rows[0]?.name;
}

export async function pendingMigrations(database: Database): Promise<string[]> {
  const all = await migratorFor(database, await ownSchema(database)).getMigrations();
  return all.filter(({ executedAt }) => !executedAt).map(({ name }) => name);
}

export async function migrate(database: Database): Promise<void> {
  const { error } = await migratorFor(database, await ownSchema(database)).migrateToLatest();
  if (error) throw error as Error;
}
