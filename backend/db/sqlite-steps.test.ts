import { mkdtempSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Kysely, sql, SqliteDialect } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { connectSqlite, USUAL_LOG } from './sqlite-connection';
import { steppingOn } from './sqlite-steps';

function open() {
  const folder = mkdtempSync(join(tmpdir(), 'optical-shop-'));
  const file = join(folder, 'shop.sqlite');
  const kyselyOn = (database) => new Kysely({ dialect: new SqliteDialect({ database }) });
  const connection = connectSqlite(file, 'write');
  connection.exec('create table pages (content blob)');
  onTestFinished(() => {
    connection.close();
    rmSync(folder, { recursive: true });
  });
  const db = kyselyOn(connection);
  const inSteps = steppingOn(
    db,
    connection,
    file,
    () => kyselyOn(connectSqlite(file, 'write')),
    1000,
  );
  return { db, file, inSteps };
}

const valueOf = async (db, query) => Object.values((await sql.raw(query).execute(db)).rows[0])[0];
const syncOf = (db) => valueOf(db, 'select * from pragma_synchronous');

test('a sale that comes during a step is synced, also when that step fails', async () => {
  const { db, inSteps } = open();
  let [sale, ofStep] = [];
  const failing = inSteps('work', (write) =>
    write(async (step) => {
      sale = db.transaction().execute(syncOf);
      ofStep = await syncOf(step);
      throw new Error('Refused');
    }),
  );
  await expect(failing).rejects.toThrow('Refused');
  expect([ofStep, await sale]).toEqual([1, 2]);
  expect(await valueOf(db, 'pragma wal_autocheckpoint')).toBe(USUAL_LOG);
});

test('the log stays short, however much is written', async () => {
  const { db, file, inSteps } = open();
  await inSteps('work', async (write) => {
    for (let step = 0; step < 16; step++)
      await write((on) => sql`insert into pages values (zeroblob(1000000))`.execute(on));
  });
  expect(statSync(`${file}-wal`).size).toBeLessThan(6e6);
  expect(statSync(file).size).toBeGreaterThan(12e6);
  expect(await valueOf(db, 'select count(*) from pages')).toBe(16);
});
