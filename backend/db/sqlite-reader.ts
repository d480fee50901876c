// A worker thread that answers long reads, because better-sqlite3 blocks the thread it runs on.
import { parentPort, workerData } from 'node:worker_threads';
import { connectSqlite } from './sqlite-connection';

export interface ReaderQuestion {
  sql: string;
  parameters: readonly unknown[];
}
export type ReaderAnswer = { rows: unknown[] } | { failure: { message: string; code?: string } };

const connection = connectSqlite(workerData as string, 'read');

function answer({ sql, parameters }: ReaderQuestion): ReaderAnswer {
  try {
    const statement = connection.prepare(sql);
    if (statement.reader) return { rows: statement.all(parameters) };
    statement.run(parameters);
    return { rows: [] };
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    return { failure: { message, code } };
  }
}

parentPort?.on('message', (question: ReaderQuestion | 'close') => {
  if (question !== 'close') return parentPort?.postMessage(answer(question));
  connection.close();
  parentPort?.close();
});
