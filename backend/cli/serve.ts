import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import type { FastifyInstance } from 'fastify';
import { keepBackups } from '../backups/keeper';
import { describeBackups } from '../backups/status';
import { holdWritesOnLateClock } from '../clock/clock';
import { buildServer } from '../server/build-server';
import { serveWebApp } from '../server/web-app';
import { createMailer } from '../mail/mailer';
import { serveHelp } from '../support/help';
import type { Database } from '../db/database';
import { openPostgres } from '../db/postgres';
import { originsOf } from '../network/addresses';
import { isLoopback } from '../network/local-names';
import { print } from '../installation/output';
import { databaseFile } from '../installation/data-folder';
import { OperatorError } from '../installation/operator-error';
import type { Settings } from '../installation/settings';
import { openStorage } from './storage';

export interface Listening {
  host: string;
  port: number;
  plainHttp?: boolean;
}

/** How long requests under way get to finish once the server is told to stop. */
const GRACE_MS = 5000;

export async function serve(
  settings: Settings,
  { host, port, plainHttp }: Listening,
): Promise<{ greeting: string; stop: () => Promise<void> }> {
  const database = await openForServing(settings);
  const ownHttps = !plainHttp && !isLoopback(host);
  const backups = settings.databaseUrl ? undefined : keepBackups(settings, database.db);
  const outboxDir = join(settings.dataDir, 'outbox');
  const origins = (): [string, ...string[]] => originsOf(listener, ownHttps);

  const server = await buildServer({
    database,
    backups,
    importScript: new URL('./import-job.js', import.meta.url),
    mailer: createMailer({
      smtpUrl: settings.smtpUrl,
      from: settings.mailFrom,
      outboxDir,
      announce: print,
    }),
    publicUrl: () => settings.publicUrl ?? origins()[0],
    keepsToOneShop: Boolean(settings.smtpUrl) && !settings.openSignUp,
    trustsFirstAccount: !settings.smtpUrl && !settings.publicUrl && isLoopback(host),
    trustProxy: 'loopback',
    log: true,
  });
  holdWritesOnLateClock(server, database.db);
  await serveWebApp(server, fileURLToPath(new URL('../web', import.meta.url)));
  serveHelp(server, fileURLToPath(new URL('../../docs/guide', import.meta.url)));
  const describeHttps =
    ownHttps &&
    (await (await import('../network/own-https')).secureNetwork(server, settings, host));
  await listen(server, { host, port });
  const listener = server.server.address() as AddressInfo;
  const forTablets = describeHttps ? await describeHttps() : [];
  backups?.start();

  async function stop(): Promise<void> {
    setTimeout(() => server.server.closeAllConnections(), GRACE_MS).unref();
    // A connection stuck in its TLS handshake is not yet the HTTP server's to close.
    await Promise.race([server.close(), pause(GRACE_MS + 1000)]);
    await backups?.stop(GRACE_MS);
    await database.close();
  }

  const greeting = [
    `Optical Shop is running at ${origins().join(' and ')}`,
    ...(settings.publicUrl ? [`Public:   ${settings.publicUrl}`] : []),
    ...forTablets,
    `Data:     ${settings.dataDir}`,
    `Database: ${settings.databaseUrl ? 'PostgreSQL' : databaseFile(settings)}`,
    `Backups:  ${backups ? describeBackups(settings) : 'none are made here; use pg_dump'}`,
    `Mail:     ${settings.smtpUrl ? 'sent by SMTP' : `kept in ${outboxDir}; links are shown here`}`,
    `Stop:     Ctrl+C, or end process ${process.pid}`,
  ].join('\n');
  return { greeting, stop };
}

/** PostgreSQL is brought up to date with no time limits, and then opened again with them. */
async function openForServing(settings: Settings): Promise<Database> {
  const database = await openStorage(settings);
  if (!settings.databaseUrl) return database;
  await database.close();
  return openPostgres(settings.databaseUrl, 'serving');
}

async function listen(server: FastifyInstance, { host, port }: Listening): Promise<void> {
  const notHere = `This machine has no address ${host}. Try --host 0.0.0.0 for all that it has.`;
  const causes: Record<string, string> = {
    EADDRINUSE: `Port ${port} is in use. Stop what is using it, or choose another with --port.`,
    EACCES: `Port ${port} needs administrator rights. Choose one above 1023 with --port.`,
    EADDRNOTAVAIL: notHere,
    ENOTFOUND: notHere,
    EAI_AGAIN: notHere,
  };
  try {
    await server.listen({ host, port });
  } catch (error) {
    const cause = causes[(error as NodeJS.ErrnoException).code ?? ''];
    throw cause ? new OperatorError(cause) : error;
  }
}
