import { statSync } from 'node:fs';
import { dirname } from 'node:path';
import { sql } from 'kysely';
import { refuseNewerRelease } from '../backups/checks';
import { localFolder } from '../backups/folder';
import { dailyBackups, ownTag } from '../backups/rotation';
import { saveBeforeMigration } from '../backups/save';
import { packClosedDays } from '../books/pack-days';
import type { Database } from '../db/database';
import { openDatabase } from '../db/open';
import { migrate, MIGRATION_NAMES, pendingMigrations } from '../db/migrate';
import { claimDataFolder, databaseFile } from '../installation/data-folder';
import { refuseMoved } from '../installation/moved';
import { OperatorError } from '../installation/operator-error';
import { print } from '../installation/output';
import type { Settings } from '../installation/settings';

/** Opens the database, and answers which migrations it still lacks. */
export async function connect(
  settings: Settings,
): Promise<{ database: Database; pending: string[] }> {
  const { databaseUrl: url } = settings;
  const file = databaseFile(settings);
  const readerScript = new URL('./sqlite-reader.js', import.meta.url);
  try {
    const database = await openDatabase(
      url ? { engine: 'postgres', url } : { engine: 'sqlite', file, readerScript },
    );
    return { database, pending: await pendingMigrations(database) };
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    const where = url ? `PostgreSQL at ${new URL(url).host}` : file;
    throw new OperatorError(`${where} could not be opened: ${message || code}`);
  }
}

/** An empty shop in its place would, in two weeks, push every good backup out. */
function refuseLostDatabase(settings: Settings): void {
  const backups = dailyBackups(settings.backupDir, localFolder(settings));
  const ours = ownTag(settings);
  const newest = backups.find(({ tag }) => tag === ours) ?? backups[0];
  if (!newest) return;
  throw new OperatorError(
    `${databaseFile(settings)} is missing or empty, but it has backups.\n` +
      `Bring the newest back with: optical-shop restore "${newest.file}" --data "${settings.dataDir}"\n` +
      `To start an empty shop instead, move ${dirname(newest.file)} away, or give it another BACKUP_DIR.`,
  );
}

/** The shop's database, brought up to this release's schema. */
export async function openStorage(
  settings: Settings,
  use: 'shared' | 'alone' = 'shared',
): Promise<Database> {
  claimDataFolder(settings, use);
  const file = databaseFile(settings);
  const hadData = !settings.databaseUrl && statSync(file, { throwIfNoEntry: false })?.size;
  if (!settings.databaseUrl && !hadData) refuseLostDatabase(settings);
  if (hadData) refuseMoved(file);
  const { database, pending } = await connect(settings);

  if (pending.length < MIGRATION_NAMES.length) {
    const applied = sql<{ name: string }>`select name from kysely_migration`;
    refuseNewerRelease('This database', (await applied.execute(database.db)).rows);
  }
  const [first] = pending;
  if (!first) return database;
  if (hadData) {
    const copy = await saveBeforeMigration(settings, first);
    print(`Updating the database. A copy from before is kept as ${copy}`);
  }
  const isUpgrade = pending.length < MIGRATION_NAMES.length;
  await migrate(database, { progress: isUpgrade ? (step) => print(`  ${step}`) : undefined });
  if (!isUpgrade) return database;
  await database.refreshStatistics();
  print('  Adding up each day for the reports');
  await packClosedDays(database);
  return database;
}

export async function withStorage<Result>(
  settings: Settings,
  work: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = await openStorage(settings);
  return work(database).finally(() => database.close());
}
