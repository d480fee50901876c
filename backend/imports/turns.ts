import type { ImportProgress } from '@optical-shop/domain/imports';
import { Refusal } from '../http/refusal';

/** Each one that waits holds its file in memory. */
const MOST_IN_LINE = 3;

interface Line {
  length: number;
  last: Promise<unknown>;
  progress: ImportProgress;
}

const lines = new Map<string, Line>();
const idle = (): ImportProgress => ({ done: 0, rows: 0 });

/** Runs a shop's imports one at a time, so that each sees what the one before it added. */
export async function inTurn<Result>(
  shopId: string,
  work: (progress: ImportProgress) => Promise<Result>,
): Promise<Result> {
  const line = lines.get(shopId) ?? { length: 0, last: Promise.resolve(), progress: idle() };
  if (line.length >= MOST_IN_LINE) throw new Refusal(409, 'import_under_way');
  lines.set(shopId, line);
  line.length++;
  const turn = line.last.then(() => work((line.progress = idle())));
  line.last = turn.catch(() => undefined);
  try {
    return await turn;
  } finally {
    if (--line.length === 0) lines.delete(shopId);
  }
}

export function progressOf(shopId: string): ImportProgress {
  return lines.get(shopId)?.progress ?? idle();
}
