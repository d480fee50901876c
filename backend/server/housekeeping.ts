import type { FastifyInstance } from 'fastify';
import { forgetExpiredTokens } from '../accounts/pruning';
import type { Database } from '../db/database';
import { forgetOldKeys } from '../http/idempotency';

const EVERY_MS = 3_600_000;

/** Chores for a listening server: once at its start, then hourly. */
export function startHousekeeping(server: FastifyInstance, database: Database): void {
  let timer: NodeJS.Timeout | undefined;

  async function tidy(): Promise<void> {
    try {
      await forgetOldKeys(database.db);
      await forgetExpiredTokens(database.db);
      // PostgreSQL keeps its own statistics fresh.
      if (database.engine === 'sqlite') await database.refreshStatistics();
    } catch (error) {
      server.log.error({ chore: 'housekeeping', code: (error as NodeJS.ErrnoException).code });
    }
  }

  server.addHook('onListen', async () => {
    timer = setInterval(() => void tidy(), EVERY_MS);
    await tidy();
  });
  server.addHook('onClose', () => clearInterval(timer));
}
