import { closeSync, fsyncSync, openSync, renameSync, rmSync } from 'node:fs';
import { dirname } from 'node:path';
import { withFile } from '../installation/sqlite-file';
import { isDamage, isSound } from './checks';

/** Such as `daily-2030-01-15T09-30-00.000Z.sqlite`: names sort by age, and suit any file system. */
export function datedName(label: string, ending = ''): string {
  return `${label}-${new Date().toISOString().replaceAll(':', '-')}${ending}.sqlite`;
}

export function removeDatabase(file: string): void {
  for (const suffix of ['', '-wal', '-shm', '-journal']) rmSync(file + suffix, { force: true });
}

/** A new name outlives a power cut, or a pulled stick, only once its folder is synced too. */
export function renameDurably(from: string, to: string): void {
  renameSync(from, to);
  const folder = openSync(dirname(to), 'r');
  try {
    fsyncSync(folder);
  } catch {
    // Windows and some network shares cannot sync a folder.
  } finally {
    closeSync(folder);
  }
}

/**
 * One moment's state of a database that may be in use. `target` appears whole and checked, or not
 * at all: the answer is false if the database is damaged.
 */
export function copyIfSound(file: string, target: string): boolean {
  const partial = `${target}.partial`;
  removeDatabase(partial);
  try {
    withFile(file, 'read', (source) => source.prepare('vacuum into ?').run(partial));
    if (!isSound(partial)) return false;
    renameDurably(partial, target);
    return true;
  } catch (error) {
    if (isDamage(error)) return false;
    throw error;
  } finally {
    removeDatabase(partial);
  }
}
