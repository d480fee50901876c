import { sql } from 'kysely';
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { openSqlite } from './sqlite';

// Time stands still, so that a slow machine does not split a group.
beforeEach(() => void vi.useFakeTimers({ toFake: ['performance'] }));
afterEach(() => void vi.useRealTimers());

async function notebook() {
  const database = openSqlite(':memory:');
  onTestFinished(() => database.close());
  await database.runScript(
    database.db,
    `create table notes (word text primary key,
       follows text references notes deferrable initially deferred)`,
  );
  const note = (word, andThen = () => word) =>
    database.write(async (db) => {
      await sql`insert into notes (word) values (${word})`.execute(db);
      return andThen(db);
    });
  const kept = async () =>
    (await sql`select word from notes order by word`.execute(database.db)).rows.map(
      ({ word }) => word,
    );
  return { note, kept };
}

const outcomesOf = async (writes) =>
  (await Promise.allSettled(writes)).map(({ value, reason }) => value ?? reason.message);
const refuse = () => Promise.reject(new Error('refused'));

test.each([0, 1, 2])(
  'of three writes at once, a refusal of no. %i spares the others',
  async (at) => {
    const { note, kept } = await notebook();
    const words = ['a', 'b', 'c'];
    const writes = words.map((word, index) => note(word, index === at ? refuse : undefined));
    expect(await outcomesOf(writes)).toEqual(words.with(at, 'refused'));
    expect(await kept()).toEqual(words.toSpliced(at, 1));
  },
);

test('a write sees those before it', async () => {
  const { note, kept } = await notebook();
  expect(await outcomesOf([note('a'), note('a'), note('b')])).toEqual([
    'a',
    expect.stringContaining('UNIQUE'),
    'b',
  ]);
  expect(await kept()).toEqual(['a', 'b']);
});

test('when the commit fails, none is told that it was saved, and the next write works', async () => {
  const { note, kept } = await notebook();
  const dangle = (db) => sql`update notes set follows = 'nothing'`.execute(db);
  expect(await outcomesOf([note('a'), note('b', dangle), note('c')])).toEqual(
    Array(3).fill('FOREIGN KEY constraint failed'),
  );
  await note('d');
  expect(await kept()).toEqual(['d']);
});

test('when SQLite gives the transaction up, those in it fail and those behind it go on', async () => {
  const { note, kept } = await notebook();
  const giveUp = (db) => sql`insert or rollback into notes (word) values ('a')`.execute(db);
  const failure = expect.stringContaining('UNIQUE');
  expect(await outcomesOf([note('a'), note('b', giveUp), note('c')])).toEqual([
    failure,
    failure,
    'c',
  ]);
  expect(await kept()).toEqual(['c']);
});

test('a long write is committed before the next begins', async () => {
  const { note } = await notebook();
  const happened = [];
  await Promise.all([
    note('a', () => vi.advanceTimersByTime(50)).then(() => happened.push('first answered')),
    note('b', () => happened.push('second begun')),
  ]);
  expect(happened).toEqual(['first answered', 'second begun']);
});
