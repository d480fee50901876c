import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';
import { openEmptyDatabase } from '../testing/database';
import { migrate, pendingMigrations } from './migrate';
import { MIGRATIONS } from './migrations';
import { TABLES } from './tables';

async function opened() {
  const database = await openEmptyDatabase();
  onTestFinished(() => database.close());
  const ask = async (text) => (await sql.raw(text).execute(database.db)).rows;
  return { database, ask };
}

const first = ({ run }) =>
  run(`
    create table parents (
      id text not null primary key,
      size integer not null constraint parents_size check (size < 10),
      note text
    );
    create unique index parents_note on parents (note);
    create table children (parent_id text not null references parents (id));
    insert into parents values ('a', 1, 'one;
      two'), ('b', 2, 'other');
    insert into children values ('a');`);

const allowLarger = ({ replaceChecks }) =>
  replaceChecks('parents', {
    drop: { parents_size: 'size < 10' },
    add: { parents_larger: 'size < 100' },
  });

test('a check is replaced, and the rows, indexes and foreign keys stay', async () => {
  const { database, ask } = await opened();
  await migrate(database, { migrations: { a: first } });
  const before = await ask('select * from parents order by id');
  await migrate(database, { migrations: { a: first, b: allowLarger } });

  expect(await ask('select * from parents order by id')).toEqual(before);
  await ask("insert into parents values ('c', 50, null)");
  await expect(ask("insert into parents values ('d', 100, null)")).rejects.toThrow(
    /parents_larger/,
  );
  await expect(ask("insert into parents values ('d', 1, 'other')")).rejects.toThrow(/unique/i);
  await expect(ask("delete from parents where id = 'a'")).rejects.toThrow(/foreign key/i);
});

test.each([
  ['throws', () => Promise.reject(new Error('The sums differ'))],
  ['leaves an orphan', ({ run }) => run("delete from parents where id = 'a'")],
  [
    'drops a check that is not there',
    ({ replaceChecks }) => replaceChecks('parents', { drop: { no: 'no' } }),
  ],
])('a step that %s undoes the steps before it too', async (_, last) => {
  const { database, ask } = await opened();
  await migrate(database, { migrations: { a: first } });
  const migrations = { a: first, b: allowLarger, c: last };
  await expect(migrate(database, { migrations })).rejects.toThrow();

  expect(await ask('select name from kysely_migration')).toEqual([{ name: 'a' }]);
  expect(await ask('select id from parents')).toHaveLength(2);
  await expect(ask("insert into parents values ('c', 50, null)")).rejects.toThrow(/parents_size/);
  await expect(ask("insert into children values ('z')")).rejects.toThrow(/foreign key/i);
});

test('the list of tables, which move-to-postgres copies, has every table', async () => {
  const { database, ask } = await opened();
  await migrate(database);
  expect(await pendingMigrations(database)).toEqual([]);
  const tables = await ask(
    database.engine === 'sqlite'
      ? "select name from pragma_table_list where type = 'table'"
      : 'select tablename as name from pg_tables where schemaname = current_schema()',
  );
  const ours = tables.map(({ name }) => name).filter((name) => !/^(kysely|sqlite)_/.test(name));
  expect(ours.sort()).toEqual([...TABLES].sort());
});

describe.runIf(process.env.TEST_ENGINE === 'sqlite')('as SQLite keeps the schema', () => {
  test('every check, unique and foreign key since the first format has a name', async () => {
    const { database, ask } = await opened();
    const unnamed = async () =>
      (await ask("select name, sql from sqlite_schema where type = 'table'")).flatMap((table) =>
        [
          ...table.sql.matchAll(
            /(constraint \w+\s+)?\b(foreign key \(.*?\)\s+references|check|unique|references)\b( \w+| \([^()]*)?/g,
          ),
        ]
          .filter(([, name]) => !name)
          .map(([constraint]) => `${table.name}: ${constraint}`),
      );
    await migrate(database, { migrations: { '0001': MIGRATIONS['0001'] } });
    const released = await unnamed();
    await migrate(database);
    const added = await unnamed();
    for (const old of released) if (added.includes(old)) added.splice(added.indexOf(old), 1);
    expect(released).toContain('orders: check (balance >= 0');
    expect(added).toEqual([]);
  });
});
