import { Migrator, sql, type Kysely, type Migration as KyselyMigration } from 'kysely';
import type { Database, Db } from './database';
import { checkForeignKeys, withoutForeignKeys } from './foreign-keys';
import { MIGRATIONS } from './migrations';
import { COLUMN_TYPES } from './migrations/column-types';
import type { MigrationTools } from './migrations/migration';
import { rebuildTable, replaceChecks } from './migrations/replace-checks';
import { withIndexesAside } from './set-aside';

export const MIGRATION_NAMES = Object.keys(MIGRATIONS);

const TIME_AND_ROOM = `
  set local statement_timeout = 0;
  set local idle_in_transaction_session_timeout = 0;
  set local work_mem = '64MB';
  set local jit = off`;

interface Options {
  progress?: MigrationTools['progress'];
  migrations?: typeof MIGRATIONS;
}

async function migratorFor(
  database: Database,
  { progress = () => undefined, migrations = MIGRATIONS }: Options = {},
): Promise<Migrator> {
  const { engine } = database;
  const steps = Object.entries(migrations).map(
    ([name, migration], index, all): [string, KyselyMigration] => [
      name,
      {
        async up(db: Db) {
          if (engine === 'postgres') await database.runScript(db, TIME_AND_ROOM);
          progress(`Step ${index + 1} of ${all.length}`);
          await migration({
            db: db as unknown as Kysely<unknown>,
            engine,
            types: COLUMN_TYPES[engine],
            run: (script) => database.runScript(db, script),
            replaceChecks: (table, changes) => replaceChecks(database, db, table, changes),
            rebuildTable: (table, edit) => rebuildTable(database, db, table, edit),
            // SQLite has its foreign keys off, and touches only the indexes of changed columns.
            rewriting: (tables, work) =>
              engine === 'sqlite' ? work() : withIndexesAside(db, engine, work, tables),
            progress,
          });
          if (index === all.length - 1) await checkForeignKeys(database, db);
        },
      },
    ],
  );
  return new Migrator({
    db: database.db,
    provider: { getMigrations: () => Promise.resolve(Object.fromEntries(steps)) },
    // Kysely orders what has run by the clock, and a step that ran in 1970 would bar every later one.
    allowUnorderedMigrations: true,
    migrationTableSchema: await ownSchema(database),
  });
}

/** Kysely would otherwise take a migration table in any other schema for ours. */
async function ownSchema({ db, engine }: Database): Promise<string | undefined> {
  if (engine === 'sqlite') return undefined;
  const { rows } = await sql<{ name: string }>`select current_schema() as name`.execute(db);
  return rows[0]?.name;
}

export async function pendingMigrations(database: Database): Promise<string[]> {
  const all = await (await migratorFor(database)).getMigrations();
  return all.filter(({ executedAt }) => !executedAt).map(({ name }) => name);
}

/** Runs every pending step in one transaction, so a crash leaves the old format whole. */
export async function migrate(database: Database, options?: Options): Promise<void> {
  const migrator = await migratorFor(database, options);
  const isSqlite = database.engine === 'sqlite';
  // Sorting a whole table for an index would not fit a small machine's memory.
  if (isSqlite) await sql`pragma temp_store = file`.execute(database.db);
  const { error } = await withoutForeignKeys(database, () => migrator.migrateToLatest());
  if (error) throw error as Error;
  // A large shop's update leaves a log of hundreds of megabytes, which SQLite would keep.
  if (isSqlite)
    await database.runScript(
      database.db,
      'pragma wal_checkpoint(truncate); pragma temp_store = memory',
    );
}
