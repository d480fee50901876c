import { sql } from 'kysely';
import type { Db } from './database';
import { letSalesIn } from './let-sales-in';

/** What `pragma optimize` does, an index at a time: a large table's would hold up the tills. */
export async function analyseGrownTables(db: Db): Promise<void> {
  // 0x10003 names every table that has outgrown its statistics, and analyses none.
  const { rows } = await sql<{ optimize: string }>`pragma optimize = 0x10003`.execute(db);
  for (const { optimize } of rows) {
    const table = optimize.split('"').at(-2);
    const indexes = await sql<{ name: string }>`
      select name from sqlite_schema where type = 'index' and tbl_name = ${table}
        and not (select wr from pragma_table_list(${table}))`.execute(db);
    if (indexes.rows.length === 0) await sql.raw(optimize).execute(db);
    for (const { name } of indexes.rows) {
      await sql`analyze ${sql.id(name)}`.execute(db);
      await letSalesIn();
    }
  }
}
