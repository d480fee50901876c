import { Kysely, PostgresDialect, sql } from 'kysely';
import type { Database } from './database';
import type { Tables } from './tables';

export async function openPostgres(url: string): Promise<Database> {
  const { default: pg } = await import('pg');
  const { default: cursor } = await import('pg-cursor');
  // Amounts and their sums arrive as text unless told otherwise.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);

  const pool = new pg.Pool({ connectionString: url, types, connectionTimeoutMillis: 10_000 });
  // A restart of PostgreSQL breaks every connection. The query under way reports it, and the pool
  // reconnects; an error event that nobody hears would end the process.
  const ignore = (): void => undefined;
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));

  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool, cursor }) });
  return {
    engine: 'postgres',
    db,
    write: (work) => db.transaction().execute(work),
    snapshot: (work) =>
      db
        .transaction()
        .setIsolationLevel('repeatable read')
        .setAccessMode('read only')
        .execute(work),
    async runScript(transaction, script) {
      await sql.raw(script).execute(transaction);
    },
    async refreshStatistics() {
      await sql`analyze`.execute(db);
    },
    close: () => db.destroy(),
  };
}
