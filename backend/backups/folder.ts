import { existsSync, mkdirSync, statSync } from 'node:fs';
import { dirname, join } from 'node:path';
import type { Settings } from '../installation/settings';
import { BackupError } from './failures';
import { readRecord, updateRecord } from './record';

/** The usual folder, which also stands in while BACKUP_DIR cannot be written. */
export function localFolder({ dataDir }: Settings): string {
  return join(dataDir, 'backups');
}

export function isOnOtherDisk({ dataDir }: Settings, path: string): boolean {
  return statSync(path).dev !== statSync(dataDir).dev;
}

/** An unplugged disk leaves nothing, or an empty folder on the shop's own disk, in its place. */
function isUnplugged(settings: Settings, path: string): boolean {
  const { folder } = readRecord(settings);
  const before = folder?.path === path ? folder : undefined;
  if (existsSync(path)) return Boolean(before?.on_other_disk) && !isOnOtherDisk(settings, path);
  const parent = dirname(path);
  return !existsSync(parent) || (before !== undefined && !isOnOtherDisk(settings, parent));
}

/** Makes the folder if need be, but never in place of a disk that has gone. */
export function prepareFolder(settings: Settings, path: string): void {
  const isLocal = path === localFolder(settings);
  if (!isLocal && isUnplugged(settings, path)) {
    throw new BackupError(
      'disk_missing',
      `${path} is missing, or its disk is not plugged in. Put it back, or change BACKUP_DIR.`,
    );
  }
  mkdirSync(path, { recursive: true });
  if (isLocal) return;
  updateRecord(settings, { folder: { path, on_other_disk: isOnOtherDisk(settings, path) } });
}
