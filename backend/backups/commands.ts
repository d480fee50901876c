import { existsSync, mkdirSync, renameSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';
import { Kysely, SqliteDialect } from 'kysely';
import { openDatabase } from '../db/open';
import type { Tables } from '../db/tables';
import { claimDataFolder, databaseFile, existingDatabaseFile } from '../installation/data-folder';
import { refuseMoved } from '../installation/moved';
import { OperatorError } from '../installation/operator-error';
import type { Settings } from '../installation/settings';
import { openFile } from '../installation/sqlite-file';
import { carryOver, readLeaving, type Leaving } from './carry-over';
import { checkBackup } from './checks';
import { copyIfSound, datedName, removeDatabase, renameDurably } from './copies';
import { isOnOtherDisk } from './folder';
import { noteBackup } from './record';
import { saveBackup } from './save';

function refusePostgres({ databaseUrl }: Settings, tool: string): void {
  if (!databaseUrl) return;
  throw new OperatorError(`DATABASE_URL is set, so the shop is on PostgreSQL. Use ${tool}.`);
}

export async function backUp(settings: Settings, file: string): Promise<string> {
  refusePostgres(settings, 'pg_dump');
  refuseMoved(existingDatabaseFile(settings));
  const target = resolve(file);
  if (existsSync(target)) throw new OperatorError(`${target} exists already. Choose a new name.`);
  mkdirSync(dirname(target), { recursive: true });
  const at = new Date().toISOString();
  await saveBackup(settings, target);
  noteBackup(settings, at, isOnOtherDisk(settings, target));
  return `Backup saved as ${target}`;
}

/** Read-only, since writing to a damaged file can make it worse. */
async function readReplaced(file: string): Promise<Leaving> {
  const dialect = new SqliteDialect({ database: async () => openFile(file, 'read') });
  const db = new Kysely<Tables>({ dialect });
  return readLeaving(db).finally(() => db.destroy());
}

/** Readies a copy of the backup beside the database. Answers what to print. */
async function stage(backup: string, staged: string, leaving: Leaving): Promise<string[]> {
  removeDatabase(staged);
  if (!copyIfSound(backup, staged)) {
    throw new OperatorError(`The copy of ${backup} came out damaged. Nothing was changed.`);
  }
  const database = await openDatabase({ engine: 'sqlite', file: staged });
  return carryOver(database, leaving).finally(() => database.close());
}

export async function restore(settings: Settings, file: string): Promise<string> {
  refusePostgres(settings, 'pg_restore');
  const [backup, live] = [resolve(file), databaseFile(settings)];
  if (!existsSync(backup)) throw new OperatorError(`There is no file ${backup}`);
  claimDataFolder(settings, 'alone');
  refuseMoved(live);
  refuseMoved(backup);
  checkBackup(backup);

  const staged = `${live}.restoring`;
  const replaced = existsSync(live) && join(settings.dataDir, datedName('replaced'));
  const report = await stage(backup, staged, replaced ? await readReplaced(live) : {});
  // It is moved, not copied, since it may be too damaged to read. Its log holds its last commits.
  if (replaced) {
    renameSync(live, replaced);
    if (existsSync(`${live}-wal`)) renameSync(`${live}-wal`, `${replaced}-wal`);
  }
  removeDatabase(live);
  renameDurably(staged, live);
  return [
    `Restored ${backup}`,
    ...report,
    ...(replaced ? [`The database it replaced is kept as ${replaced}`] : []),
  ].join('\n');
}
