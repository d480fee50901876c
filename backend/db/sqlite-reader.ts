// A worker thread that runs long reads and checkpoints, because better-sqlite3 blocks the thread it runs on.
import { parentPort, workerData } from 'node:worker_threads';
import { connectSqlite } from './sqlite-connection';

/** A statement to run whole, one whose rows will be fetched in turns, or the size of a turn. */
export type ReaderQuestion =
  { sql: string; parameters: readonly unknown[]; inTurns?: true } | { fetch: number };
export type ReaderAnswer = { rows: unknown[] } | { failure: { message: string; code?: string } };

const connection = connectSqlite(...(workerData as Parameters<typeof connectSqlite>));
let cursor: Iterator<unknown> | undefined;

function fetchRows(count: number): unknown[] {
  const rows = [];
  while (cursor && rows.length < count) {
    const next = cursor.next();
    if (next.done) break;
    rows.push(next.value);
  }
  return rows;
}

function rowsFor(question: ReaderQuestion): unknown[] {
  if ('fetch' in question) return fetchRows(question.fetch);
  // A cursor that was given up half-way would keep the connection busy.
  cursor?.return?.();
  cursor = undefined;
  const statement = connection.prepare(question.sql);
  if (question.inTurns) cursor = statement.iterate(question.parameters);
  else if (statement.reader) return statement.all(question.parameters);
  else statement.run(question.parameters);
  return [];
}

function answer(question: ReaderQuestion): ReaderAnswer {
  try {
    return { rows: rowsFor(question) };
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    return { failure: { message, code } };
  }
}

parentPort?.on('message', (question: ReaderQuestion | 'close') => {
  if (question !== 'close') return parentPort?.postMessage(answer(question));
  cursor?.return?.();
  connection.close();
  parentPort?.close();
});
