import { readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import type { Settings } from '../installation/settings';
import { datedName } from './copies';
import { kindOf } from './failures';
import { isOnOtherDisk, localFolder, prepareFolder } from './folder';
import { noteBackup, readRecord } from './record';
import { dailyBackups, outdated, ownTag, type Daily } from './rotation';
import { saveBackup } from './save';

const HOUR_MS = 3_600_000;

const hoursOld = ({ at }: Daily): number => (Date.now() - Date.parse(at)) / HOUR_MS;

async function backUpIfDue(settings: Settings, folder: string): Promise<void> {
  prepareFolder(settings, folder);
  const tag = ownTag(settings);
  // One dated by a clock that ran fast must not put off the backups until then.
  const ours = (): Daily[] =>
    dailyBackups(folder).filter((daily) => daily.tag === tag && hoursOld(daily) > -1);
  const leavesDisk = isOnOtherDisk(settings, folder);

  const [newest] = ours();
  if (newest && hoursOld(newest) < 24) return noteBackup(settings, newest.at, leavesDisk);

  for (const name of readdirSync(folder)) {
    if (name.includes(`-${tag}.sqlite.partial`)) rmSync(join(folder, name));
  }
  const at = new Date().toISOString();
  const target = join(folder, datedName('daily', `-${tag}`));
  await saveBackup(settings, target);
  noteBackup(settings, at, leavesDisk);
  for (const { file } of outdated(ours(), readRecord(settings).repaired_at)) rmSync(file);
  console.log(`Backup saved as ${target}`);
}

/** While BACKUP_DIR fails, the day's copy goes to the data folder, and it still counts as failed. */
export async function backUpDaily(settings: Settings): Promise<void> {
  try {
    await backUpIfDue(settings, settings.backupDir);
  } catch (error) {
    const local = localFolder(settings);
    if (settings.backupDir !== local && kindOf(error as Error) !== 'damaged') {
      await backUpIfDue(settings, local);
    }
    throw error;
  }
}
