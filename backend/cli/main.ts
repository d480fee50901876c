#!/usr/bin/env node
import { Command, InvalidArgumentError, Option } from 'commander';
import envPaths from 'env-paths';
import { description, version } from '../../package.json';
import { refuseAbortingNode } from '../installation/node-version';
import { isExplained } from '../installation/operator-error';
import type { Listening } from './serve';
import { postgresUrl, readSettings } from '../installation/settings';
import type { TicketRequest } from './tickets';

interface Data {
  data: string;
}

const SETTINGS_HELP = `
Settings, read from the environment:
  DATABASE_URL  a PostgreSQL database; unset means SQLite in the data folder
  SMTP_URL      the mail server; unset means that mail is kept in the data folder
  MAIL_FROM     the sender of that mail
  PUBLIC_URL    the address in mailed links; by default the one that serve prints
  OPEN_SIGN_UP  1 lets a server with SMTP_URL take more shops after its first
  BACKUP_DIR    where daily backups go; by default inside the data folder`;

function wholeNumber(least: number, most: number): (text: string) => number {
  return (text) => {
    if (/^\d+$/.test(text) && Number(text) >= least && Number(text) <= most) return Number(text);
    throw new InvalidArgumentError(`It must be a whole number from ${least} to ${most}.`);
  };
}

function notEmpty(text: string): string {
  if (text.trim() === '') throw new InvalidArgumentError('It cannot be empty.');
  return text;
}

const program = new Command('optical-shop')
  .description(description)
  .version(version)
  .addHelpText('afterAll', SETTINGS_HELP)
  .showHelpAfterError('Add --help to see the commands and flags.');

function command(usage: string, summary: string): Command {
  const data = new Option('--data <dir>', 'the data folder')
    .default(envPaths('optical-shop', { suffix: '' }).data)
    .argParser(notEmpty);
  return program.command(usage).description(summary).addOption(data);
}

command('serve', 'serve the API and the web app')
  .option('--port <port>', 'the port; 0 takes any free one', wholeNumber(0, 65_535), 4280)
  .option('--host <host>', "0.0.0.0 lets the shop's other devices in", notEmpty, '127.0.0.1')
  .option('--plain-http', 'serve the network unencrypted, for a proxy on another machine')
  .option('--demo', 'serve a small sample shop from a folder of its own')
  .action(async ({ data, ...flags }: Data & Listening & { demo?: true }) => {
    const { serveOnThread } = await import('./serve-on-thread');
    await serveOnThread({ ...flags, settings: readSettings(data) });
  });

command('demo', 'add a sample shop with five years of orders')
  .requiredOption('--orders <count>', 'how many orders', wholeNumber(1, 1_000_000))
  .option('--seed <number>', 'the same seed makes the same choices', wholeNumber(0, 2 ** 32 - 1))
  .action(async ({ data, orders, seed }: Data & { orders: number; seed?: number }) => {
    const { addDemo } = await import('./demo');
    const { withStorage } = await import('./storage');
    console.log(await withStorage(readSettings(data), (shop) => addDemo(shop, orders, seed)));
  });

command('backup <file>', 'write a consistent copy of the database, while the shop works').action(
  async (file: string, { data }: Data) => {
    const { backUp } = await import('../backups/commands');
    console.log(await backUp(readSettings(data), file));
  },
);

command('restore <file>', 'check a backup and put it in place of the database').action(
  async (file: string, { data }: Data) => {
    const { restore } = await import('../backups/commands');
    console.log(await restore(readSettings(data), file));
  },
);

command('move-to-postgres <url>', 'copy everything into an empty PostgreSQL database').action(
  async (url: string, { data }: Data) => {
    const { moveToPostgres } = await import('./move-to-postgres');
    console.log(await moveToPostgres(readSettings(data), postgresUrl('The URL', url)));
  },
);

command('undo-move [url]', 'go back to the SQLite file, as it was when it was moved').action(
  async (url: string | undefined, { data }: Data) => {
    const { undoMove } = await import('./undo-move');
    console.log(await undoMove(readSettings(data), url && postgresUrl('The URL', url)));
  },
);

command('tickets [id]', 'list support tickets, or answer or close one')
  .option('--reply <text>', 'answer the ticket')
  .option('--close', 'close the ticket')
  .option('--all', 'list closed tickets too')
  .action(async (id: string | undefined, { data, ...request }: Data & TicketRequest) => {
    const { runTickets } = await import('./tickets');
    const { withStorage } = await import('./storage');
    const { existingDatabaseFile } = await import('../installation/data-folder');
    const settings = readSettings(data);
    if (!settings.databaseUrl) existingDatabaseFile(settings);
    console.log(await withStorage(settings, (shop) => runTickets(shop, { id, ...request })));
  });

// The books, mail and backups are for this user's eyes only.
process.umask(0o077);

try {
  refuseAbortingNode();
  await program.parseAsync();
} catch (error) {
  console.error(isExplained(error) ? `error: ${error.message}` : error);
  process.exit(1);
}
