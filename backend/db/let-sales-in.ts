import { setTimeout as pause } from 'node:timers/promises';

/** Between two steps. A sale takes several turns of the event loop, and should get them all now. */
export function letSalesIn(): Promise<void> {
  return pause(2);
}
