import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';
import { openEmptyDatabase } from '../testing/database';
import { migrate, pendingMigrations } from './migrate';

async function migratedAfter(preparation) {
  const database = await openEmptyDatabase();
  onTestFinished(() => database.close());
  await database.runScript(database.db, preparation);
  const said = [];
  await migrate(database, { progress: (line) => said.push(line) });
  expect(await pendingMigrations(database)).toEqual([]);
  const { rows } =
    await sql`select tablename from pg_indexes where indexdef like '%gin_trgm_ops%' order by 1`.execute(
      database.db,
    );
  return { indexed: rows.map(({ tablename }) => tablename), said: said.join('\n') };
}

describe.runIf(process.env.TEST_ENGINE === 'postgres')('pg_trgm', () => {
  test.each([
    ['is created', 'select 1'],
    ['is in another schema', 'create schema tools; create extension pg_trgm schema tools'],
  ])('indexes the searches where it %s', async (_, preparation) => {
    expect((await migratedAfter(preparation)).indexed).toEqual(['customers', 'inventory_items']);
  });

  test('is done without where it cannot be created', async () => {
    const { indexed, said } = await migratedAfter(
      `create function show_limit() returns real language sql as 'select 1'`,
    );
    expect(indexed).toEqual([]);
    expect(said).toContain('Searches will go without');
  });
});
