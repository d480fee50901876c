import { onTestFinished, vi } from 'vitest';
import type { Database } from '../db/database';

/** Runs `meanwhile` just before the nth step that is written from now. */
export function beforeStep(
  database: Database,
  nth: number,
  meanwhile: () => Promise<unknown>,
): void {
  const { inSteps } = database;
  let count = 0;
  const spy = vi.spyOn(database, 'inSteps').mockImplementation((name, work) =>
    inSteps(name, (write) =>
      work(async (step) => {
        if (++count === nth) await meanwhile();
        return write(step);
      }),
    ),
  );
  onTestFinished(() => spy.mockRestore());
}
