import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { backendForSuite } from '../testing/suite';
import { insertRows } from './insert-rows';
import { COLUMN_TYPES } from './migrations/column-types';

const backend = backendForSuite({ log: false });

test('every kind of value is stored as it was given', async () => {
  const { db, engine } = backend.database;
  await sql
    .raw(
      `create table given (n bigint, figure double precision, words text,
        bytes ${COLUMN_TYPES[engine].bytes}, blank text default 'unused')`,
    )
    .execute(db);
  const texts = ['007', '1e3', 'null', '[1]', '"a"\\\n\u0001\'?', 'Łucja 👓', '', null];
  const rows = Array.from({ length: 10_001 }, (_, index) => ({
    n: 2 ** 52 + index,
    figure: (index - 1000) / (index % 2 ? 100 : 1000),
    words: texts[index % texts.length],
    bytes: index === 1 ? Buffer.from([0, 255]) : null,
    blank: null,
  }));
  await insertRows(db, engine, 'given', rows);
  expect((await sql`select * from given order by n`.execute(db)).rows).toEqual(rows);
});
