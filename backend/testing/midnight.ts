import { setTimeout as pause } from 'node:timers/promises';

const DAY_MS = 86_400_000;
const LONGEST_TEST_MS = 45_000;

/** Test shops keep UTC days, and a test expects one "today". So none starts just before midnight. */
export async function keepClearOfMidnight() {
  const left = DAY_MS - (Date.now() % DAY_MS);
  if (left < LONGEST_TEST_MS) await pause(left + 100);
}
