import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { openSqlite } from './sqlite';

const TABLES = `
  create table keyed (id text primary key, kind integer);
  create index keyed_by_kind on keyed (kind);
  create table clustered (id text primary key, kind integer) without rowid;
  create index clustered_by_kind on clustered (kind);
  with recursive counted (n) as (select 1 union all select n + 1 from counted limit 5000)
    insert into keyed select n, n % 2 from counted;
  insert into clustered select * from keyed`;

async function statisticsAfter(refresh) {
  const database = openSqlite(':memory:');
  await database.runScript(database.db, TABLES);
  await refresh(database);
  const { rows } = await sql`select * from sqlite_stat1 order by idx`.execute(database.db);
  await database.close();
  return rows;
}

test('statistics taken an index at a time are those of the whole tables', async () => {
  const whole = await statisticsAfter(({ db }) => sql`analyze`.execute(db));
  expect(whole).toHaveLength(4);
  expect(await statisticsAfter((database) => database.refreshStatistics())).toEqual(whole);
});
