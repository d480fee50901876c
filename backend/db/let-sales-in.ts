import { setTimeout as pause } from 'node:timers/promises';
import type { Database, Db } from './database';

/** Between two steps. A sale takes several turns of the event loop, and should get them all now. */
export function letSalesIn(): Promise<void> {
  return pause(2);
}

/** Writes so many at a time, each lot in a transaction of its own. */
export async function writeInLots<One>(
  write: Database['write'],
  all: readonly One[],
  size: number,
  step: (db: Db, lot: One[]) => Promise<unknown>,
): Promise<void> {
  for (let start = 0; start < all.length; start += size) {
    await write((db) => step(db, all.slice(start, start + size)));
    await letSalesIn();
  }
}
