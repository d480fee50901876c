import { expect, onTestFinished, test } from 'vitest';
import { createPostgresDatabase, ENGINES } from '../../backend/testing/postgres';
import { canStartPostgres, startOwnPostgres } from './own-postgres';
import { startServer, tempFolder } from '../support/program';
import { openTills } from './tills';

test.each(ENGINES)('on %s, killing the server during saves loses nothing', async (engine) => {
  const database = engine === 'postgres' ? await createPostgresDatabase() : undefined;
  const options = { dataDir: tempFolder(), env: { DATABASE_URL: database?.url ?? '' } };
  let server = await startServer(options);
  onTestFinished(async () => {
    await server.stop();
    await database?.drop();
  });
  const tills = await openTills(server);

  for (const sales of [1, 9, 4, 23, 2, 14]) {
    const failures = await tills.sellThrough(server, sales, () => server.stop('SIGKILL'));
    expect(failures.map(({ status }) => status)).toEqual(failures.map(() => 0));
    server = await startServer(options);
    await tills.expectRecovery(server);
  }
});

test.runIf(canStartPostgres)('a restart of PostgreSQL is reported, and survived', async () => {
  const postgres = await startOwnPostgres();
  onTestFinished(() => postgres.stop('immediate'));
  const server = await startServer({ env: { DATABASE_URL: postgres.url } });
  onTestFinished(() => server.stop());
  const tills = await openTills(server);

  for (const mode of ['fast', 'immediate'] as const) {
    const failures = await tills.sellThrough(server, 10, () => postgres.stop(mode));
    const whileDown = [await tills.at(server).get('/health'), await tills.at(server).get('/home')];
    await postgres.start();
    for (const answer of [...failures, ...whileDown])
      expect(answer).toMatchObject({ status: 503, body: { code: 'database_unavailable' } });
    await tills.expectRecovery(server);
  }
});
