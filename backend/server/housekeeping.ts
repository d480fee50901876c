import type { FastifyInstance } from 'fastify';
import { forgetExpiredTokens } from '../accounts/pruning';
import { packClosedDays, WHILE_SERVING } from '../books/pack-days';
import type { Database } from '../db/database';
import { forgetOldKeys } from '../http/idempotency';
import { followAllChangedLenses } from '../recalls/changed-lenses';

const EVERY_MS = 3_600_000;

/** Chores for a listening server: once at its start, then hourly. */
export function startHousekeeping(server: FastifyInstance, database: Database): void {
  let timer: NodeJS.Timeout | undefined;
  const closing = new AbortController();

  async function tidy(): Promise<void> {
    try {
      await forgetOldKeys(database.db);
      await forgetExpiredTokens(database.db);
      // PostgreSQL keeps its own statistics fresh.
      if (database.engine === 'sqlite') await database.refreshStatistics();
    } catch (error) {
      logFailure(error);
    }
    // Not waited for, since a shop that was just restored may have years to pack.
    packClosedDays(database, { ...WHILE_SERVING, signal: closing.signal }).catch(logFailure);
    followAllChangedLenses(database).catch(logFailure);
  }

  function logFailure(error: unknown): void {
    if (closing.signal.aborted) return;
    server.log.error({ chore: 'housekeeping', code: (error as NodeJS.ErrnoException).code });
  }

  server.addHook('onListen', async () => {
    timer = setInterval(() => void tidy(), EVERY_MS);
    await tidy();
  });
  server.addHook('onClose', () => {
    clearInterval(timer);
    closing.abort();
  });
}
