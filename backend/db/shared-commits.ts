// A sync to the disk costs about as much for ten sales as for one. Writes that are waiting at the
// same moment therefore share a commit, and none of them is answered before it.
import { setImmediate } from 'node:timers/promises';
import type { Database, Db } from './database';
import type { SqliteConnection } from './sqlite-connection';

/** No further write joins a transaction of this age, so that the first is not kept waiting. */
const JOINING_MS = 20;

interface Write {
  work(db: Db): Promise<unknown>;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

export function sharingCommits(db: Db, connection: SqliteConnection): Database['write'] {
  const waiting: Write[] = [];
  let isWriting = false;

  /** A write that fails takes back only its own changes. Answers how to tell it the outcome. */
  async function join(transaction: Db, { work, resolve, reject }: Write): Promise<() => void> {
    connection.prepare('savepoint joined').run();
    try {
      const result = await work(transaction);
      connection.prepare('release joined').run();
      return () => resolve(result);
    } catch (error) {
      // After some failures, such as a full disk, SQLite has rolled everything back.
      if (!connection.inTransaction) throw error;
      connection.exec('rollback to joined; release joined');
      return () => reject(error);
    }
  }

  async function commitFrom(first: Write): Promise<void> {
    const taken = [first];
    try {
      const outcomes = await db.transaction().execute(async (transaction) => {
        const closes = performance.now() + JOINING_MS;
        const result = await first.work(transaction);
        const told = [() => first.resolve(result)];
        while (performance.now() < closes) {
          const next = waiting.shift();
          if (!next) break;
          taken.push(next);
          told.push(await join(transaction, next));
        }
        return told;
      });
      for (const tell of outcomes) tell();
    } catch (error) {
      for (const { reject } of taken) reject(error);
    }
  }

  async function writeAll(): Promise<void> {
    isWriting = true;
    while (waiting.length > 0) {
      // Lets the requests that have arrived meanwhile be read.
      await setImmediate();
      const first = waiting.shift();
      if (first) await commitFrom(first);
    }
    isWriting = false;
  }

  return (work) =>
    new Promise((resolve, reject) => {
      waiting.push({ work, resolve, reject });
      if (!isWriting) void writeAll();
    });
}
