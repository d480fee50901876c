import { sql } from 'kysely';
import { existingDatabaseFile } from '../installation/data-folder';
import { markMoved, unmarkMoved } from '../installation/moved';
import { OperatorError } from '../installation/operator-error';
import type { Settings } from '../installation/settings';
import { openStorage, connect } from './storage';
import { packClosedDays } from '../books/pack-days';
import { bulkLoad, type InsertRows } from '../db/bulk-load';
import type { Db } from '../db/database';
import { migrate } from '../db/migrate';
import { TABLES } from '../db/tables';

type Table = (typeof TABLES)[number];
type Tally = Record<string, number>;

const ROWS_AT_ONCE = 5000;

export async function moveToPostgres(settings: Settings, url: string): Promise<string> {
  existingDatabaseFile(settings);
  // Alone, because a sale made during the copy would be left behind.
  const source = await openStorage({ ...settings, databaseUrl: undefined }, 'alone');
  const { database: target } = await connect({ ...settings, databaseUrl: url });
  await refuseUnlessEmpty(target.db);
  await migrate(target);

  const report = await bulkLoad(target, async (insert, db) => {
    // A server that was merely started there has made a secret. Ours keeps everyone signed in.
    await db.deleteFrom('server_secrets').execute();
    const lines: string[] = [];
    for (const table of TABLES) {
      // Packs name rows by rowid, and PostgreSQL gives its own.
      if (table === 'packed_days') continue;
      await copyTable(source.db, table, insert);
      lines.push(`${String(await compareTable(source.db, db, table)).padStart(9)} ${table}`);
    }
    // Before the commit, so that no crash leaves both in use.
    await markMoved(source.db, url);
    return lines;
  }).catch(async (error: unknown) => {
    await unmarkMoved(source.db);
    throw error;
  });
  await packClosedDays(target);
  await Promise.all([source.close(), target.close()]);
  return [
    ...report,
    'Every count and sum agrees. Set DATABASE_URL to that database and start the server.',
    'The SQLite file is kept, and marked so that nothing serves it by mistake.',
  ].join('\n');
}

/** Our own tables with nobody in them count as empty: a move that failed leaves those. */
async function refuseUnlessEmpty(db: Db): Promise<void> {
  const { rows } = await sql<{ name: string }>`
    select tablename as name from pg_tables
    where schemaname = current_schema() and tablename not like 'kysely_migration%'`.execute(db);
  for (const { name } of rows) {
    if (name === 'server_secrets') continue;
    const table = TABLES.find((ours) => ours === name);
    if (table && !(await db.selectFrom(table).selectAll().limit(1).executeTakeFirst())) continue;
    throw new OperatorError(`That database is not empty (table ${name}). Nothing was changed.`);
  }
}

async function copyTable(source: Db, table: Table, insert: InsertRows): Promise<void> {
  let rows = [];
  for await (const row of source.selectFrom(table).selectAll().stream()) {
    // PostgreSQL gives its own.
    if ('rowid' in row) delete row.rowid;
    if (rows.push(row) < ROWS_AT_ONCE) continue;
    await insert(table, rows);
    rows = [];
  }
  await insert(table, rows);
}

/** Answers the number of rows, once it and the sum of every whole-number column agree. */
async function compareTable(source: Db, target: Db, table: Table): Promise<number> {
  const { rows: columns } = await sql<{ name: string }>`
    select name from pragma_table_info(${table}) 
    where type like '%int%' and name <> 'rowid'`.execute(source);
  const sums = columns.map(({ name }) => sql`sum(${sql.id(name)}) as ${sql.id(name)}`);
  const tally = sql<Tally>`
    select ${sql.join([sql`count(*) as row_count`, ...sums])} from ${sql.table(table)}`;
  const [before = {}] = (await tally.execute(source)).rows;
  const [after = {}] = (await tally.execute(target)).rows;
  const differing = Object.keys(before).find((name) => before[name] !== after[name]);
  if (differing) {
    throw new OperatorError(`The copy differs in ${table}.${differing}, so it was taken back.`);
  }
  return before.row_count ?? 0;
}
