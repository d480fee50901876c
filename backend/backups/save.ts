import { join } from 'node:path';
import { databaseFile } from '../installation/data-folder';
import { print } from '../installation/output';
import type { Settings } from '../installation/settings';
import { isSound, refuseForeign } from './checks';
import { copyIfSound, datedName, removeDatabase } from './copies';
import { BackupError } from './failures';
import { localFolder, prepareFolder } from './folder';
import { updateRecord } from './record';
import { repairIndexes } from './repair';

async function saveSoundCopy(settings: Settings, target: string): Promise<void> {
  const file = databaseFile(settings);
  if (copyIfSound(file, target)) return;
  if (isSound(file)) {
    throw new BackupError(
      'other',
      `The database is sound, but ${target} read back damaged. Use another disk.`,
    );
  }
  if (await repairIndexes(file)) {
    updateRecord(settings, { repaired_at: new Date().toISOString() });
    print(`An index in ${file} was damaged, and has been rebuilt. Have its disk checked.`);
    if (copyIfSound(file, target)) return;
  }
  throw new BackupError(
    'damaged',
    `${file} is damaged, and rebuilding its indexes does not mend it. No copy was saved, and no ` +
      'earlier one removed. Stop the server, have its disk checked, and restore the newest backup.',
  );
}

/** Leaves a copy at `target` only if `restore` would accept it. */
export async function saveBackup(settings: Settings, target: string): Promise<void> {
  await saveSoundCopy(settings, target);
  try {
    refuseForeign(target);
  } catch (error) {
    removeDatabase(target);
    throw error;
  }
}

/** Answers where it went. A full or unplugged stick does not hold an update up. */
export async function saveBeforeMigration(settings: Settings, migration: string): Promise<string> {
  async function saveIn(folder: string): Promise<string> {
    const target = join(folder, datedName(`before-migration-${migration}`));
    prepareFolder(settings, folder);
    await saveSoundCopy(settings, target);
    return target;
  }
  return saveIn(settings.backupDir).catch(() => saveIn(localFolder(settings)));
}
