import type { Engine } from '../db/database';

/**
 * Longer steps write each page of an index less often. On SQLite a sale may wait for any step and
 * its commit, and on PostgreSQL only for one that changes a record.
 */
const STEP_MS: Record<Engine, number> = { sqlite: 23, postgres: 55 };
const [FEWEST_ROWS, MOST_ROWS] = [100, 1000];

/** How many rows this machine can write in one step. */
export class Pace {
  rows = 250;

  constructor(private readonly engine: Engine) {}

  async timed(rows: number, write: () => Promise<void>): Promise<void> {
    const start = performance.now();
    await write();
    const fitting = (rows * STEP_MS[this.engine]) / (performance.now() - start);
    const next = Math.round((3 * this.rows + Math.min(fitting, 2 * this.rows)) / 4);
    this.rows = Math.min(Math.max(next, FEWEST_ROWS), MOST_ROWS);
  }
}
