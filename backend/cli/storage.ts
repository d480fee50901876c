import { statSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { copyDatabase, datedName, refuseNewerRelease } from '../backups/copies';
import { dailyBackups } from '../backups/daily';
import type { Database } from '../db/database';
import { openDatabase } from '../db/open';
import { migrate, MIGRATION_NAMES, pendingMigrations } from '../db/migrate';
import { claimDataFolder, databaseFile } from '../installation/data-folder';
import { OperatorError } from '../installation/operator-error';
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
  const [newest] = dailyBackups(settings.backupDir);
  if (!newest) return;
  throw new OperatorError(
    `${databaseFile(settings)} is missing or empty, but it has backups.\n` +
      `Bring the newest back with: optical-shop restore "${newest.file}" --data "${settings.dataDir}"\n` +
      `To start an empty shop instead, move ${settings.backupDir} away.`,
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
  const { database, pending } = await connect(settings);

  if (pending.length < MIGRATION_NAMES.length) {
    const applied = sql<{ name: string }>`select name from kysely_migration`;
    refuseNewerRelease('This database', (await applied.execute(database.db)).rows);
  }
  if (pending.length === 0) return database;
  if (hadData) {
    const copy = join(settings.backupDir, datedName(`before-migration-${pending[0]}`));
    copyDatabase(file, copy);
    console.log(`Updating the database. A copy from before is kept as ${copy}`);
  }
  const isUpgrade = pending.length < MIGRATION_NAMES.length;
  await migrate(database, { progress: isUpgrade ? (step) => console.log(`  ${step}`) : undefined });
  if (isUpgrade) await database.refreshStatistics();
  return database;
}

export async function withStorage<Result>(
  settings: Settings,
  work: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = await openStorage(settings);
  return work(database).finally(() => database.close());
}
