import { setTimeout as pause } from 'node:timers/promises';

/** A sale may wait for one step and its commit. Longer steps write each page of an index less often. */
const STEP_MS = 25;
const [FEWEST_ROWS, MOST_ROWS] = [100, 750];

/** Between two steps. A sale takes several turns of the event loop, and should get them all now. */
export function letSalesIn(): Promise<void> {
  return pause(2);
}

/** How many rows this machine can write in one step. */
export class Pace {
  rows = 250;

  async timed(rows: number, write: () => Promise<void>): Promise<void> {
    const start = performance.now();
    await write();
    const fitting = (rows * STEP_MS) / (performance.now() - start);
    const next = Math.round((3 * this.rows + Math.min(fitting, 2 * this.rows)) / 4);
    this.rows = Math.min(Math.max(next, FEWEST_ROWS), MOST_ROWS);
  }
}
