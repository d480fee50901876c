import { existsSync, renameSync, rmSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { claimDataFolder, databaseFile, existingDatabaseFile } from '../installation/data-folder';
import { OperatorError } from '../installation/operator-error';
import type { Settings } from '../installation/settings';
import { checkBackup, copyDatabase, datedName } from './copies';

function refusePostgres({ databaseUrl }: Settings, tool: string): void {
  if (!databaseUrl) return;
  throw new OperatorError(`DATABASE_URL is set, so the shop is on PostgreSQL. Use ${tool}.`);
}

export function backUp(settings: Settings, file: string): string {
  refusePostgres(settings, 'pg_dump');
  const target = resolve(file);
  if (existsSync(target)) throw new OperatorError(`${target} exists already. Choose a new name.`);
  copyDatabase(existingDatabaseFile(settings), target);
  return `Backup saved as ${target}`;
}

export function restore(settings: Settings, file: string): string {
  refusePostgres(settings, 'pg_restore');
  const backup = resolve(file);
  if (!existsSync(backup)) throw new OperatorError(`There is no file ${backup}`);
  claimDataFolder(settings, 'alone');
  checkBackup(backup);

  const live = databaseFile(settings);
  const staged = `${live}.restoring`;
  copyDatabase(backup, staged);
  const replaced = existsSync(live) && join(settings.dataDir, datedName('replaced'));
  // It is moved, not copied, since it may be too damaged to read. Its log holds its last commits.
  if (replaced) {
    renameSync(live, replaced);
    if (existsSync(`${live}-wal`)) renameSync(`${live}-wal`, `${replaced}-wal`);
  }
  for (const suffix of ['-wal', '-shm']) rmSync(live + suffix, { force: true });
  renameSync(staged, live);
  return `Restored ${backup}${replaced ? `\nThe database it replaced is kept as ${replaced}` : ''}`;
}
