import { v7 } from 'uuid';

/** SQLite binds no booleans, so both engines store 0 or 1. */
export type Bit = 0 | 1;

export function bit(value: boolean): Bit {
  return value ? 1 : 0;
}

/** Time-ordered, so that ids sort by age and new rows land at the end of each index. */
export function newId(): string {
  return v7();
}

/** Sorts before every id that was made from this instant on. */
export function firstIdAt(instant: Date): string {
  return v7({ msecs: instant.getTime(), seq: 0, random: new Uint8Array(16) });
}

export interface ShopRow {
  id: string;
  shop_id: string;
}

export interface Authored {
  created_by: string;
  created_at: string;
}
