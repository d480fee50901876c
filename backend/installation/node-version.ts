import { OperatorError } from './operator-error';

/**
 * These abort when the garbage collector frees a statement of a better-sqlite3 that was compiled
 * for them: nodejs/node#65446, brought in by nodejs/node#63642.
 */
const ABORTING = /^24\.(19|20|21)\./;

export function refuseAbortingNode(): void {
  const { node } = process.versions;
  if (!ABORTING.test(node)) return;
  throw new OperatorError(
    `Node.js ${node} has a fault that can stop the server in the middle of a sale ` +
      '(24.19 to 24.21 have it). Install Node.js 24.24 or later. Nothing was changed.',
  );
}
