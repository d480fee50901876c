import {
  CompiledQuery,
  Kysely,
  SqliteAdapter,
  SqliteDriver,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type Driver,
} from 'kysely';
import type { Database, Db } from './database';
import { sharingCommits } from './shared-commits';
import { connectSqlite } from './sqlite-connection';
import { readerDriver } from './sqlite-reader-driver';
import { analyseGrownTables } from './sqlite-statistics';
import { steppingOn } from './sqlite-steps';
import type { Tables } from './tables';

/** A deferred transaction fails, rather than waits, when another process writes first. */
class ImmediateDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

/** Kysely assumes that SQLite cannot roll a migration back. It can. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

function kyselyOn(driver: Driver): Db {
  return new Kysely<Tables>({
    dialect: {
      createDriver: () => driver,
      createAdapter: () => new TransactionalAdapter(),
      createQueryCompiler: () => new SqliteQueryCompiler(),
      createIntrospector: (db) => new SqliteIntrospector(db),
    },
  });
}

export function openSqlite(file: string, readerScript?: URL): Database {
  const connection = connectSqlite(file, 'write');
  const db = kyselyOn(new ImmediateDriver({ database: connection }));
  const openReader = (idleMs?: number): Db | undefined =>
    readerScript && kyselyOn(readerDriver(file, readerScript, { idleMs }));
  // Starting a thread would double a report's time, and is nothing to an export.
  const [reader, exporter] = [openReader(), openReader(1000)];
  const write = sharingCommits(db, connection);
  return {
    engine: 'sqlite',
    db,
    write,
    inSteps: readerScript
      ? steppingOn(db, connection, file, () =>
          kyselyOn(readerDriver(file, readerScript, { access: 'write' })),
        )
      : (_, work) => work(write),
    snapshot: (work) => (reader ?? db).transaction().execute(work),
    longSnapshot: (work) => (exporter ?? db).transaction().execute(work),
    runScript: async (_, script) => connection.exec(script),
    refreshStatistics: () => analyseGrownTables(db),
    async close() {
      await Promise.all([reader?.destroy(), exporter?.destroy()]);
      await db.destroy();
      connection.close();
    },
  };
}
