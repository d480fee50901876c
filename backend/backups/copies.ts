import { mkdirSync, renameSync, rmSync } from 'node:fs';
import { dirname } from 'node:path';
import Sqlite from 'better-sqlite3';
import { OperatorError } from '../installation/operator-error';
import { MIGRATION_NAMES } from '../db/migrate';

/** Such as `daily-2030-01-15T09-30-00.000Z.sqlite`: names sort by age, and suit any file system. */
export function datedName(label: string): string {
  return `${label}-${new Date().toISOString().replaceAll(':', '-')}.sqlite`;
}

function reading<Result>(file: string, read: (source: Sqlite.Database) => Result): Result {
  const source = new Sqlite(file, { readonly: true, fileMustExist: true });
  try {
    return read(source);
  } finally {
    source.close();
  }
}

/** One moment's state of a database that may be in use. `target` appears whole or not at all. */
export function copyDatabase(file: string, target: string): void {
  const partial = `${target}.partial`;
  mkdirSync(dirname(target), { recursive: true });
  rmSync(partial, { force: true });
  try {
    reading(file, (source) => {
      source.pragma('synchronous = full');
      source.prepare('vacuum into ?').run(partial);
    });
    renameSync(partial, target);
  } finally {
    rmSync(partial, { force: true });
  }
}

export function refuseNewerRelease(subject: string, applied: readonly { name: string }[]): void {
  const unknown = applied.find(({ name }) => !MIGRATION_NAMES.includes(name));
  if (!unknown) return;
  throw new OperatorError(
    `${subject} is from a newer release of Optical Shop (migration ${unknown.name}). ` +
      'Install that release or a later one. Nothing was changed.',
  );
}

/** Refuses a file that is damaged, is not one of our databases, or is too new. */
export function checkBackup(file: string): void {
  const unusable = (cause: string): OperatorError =>
    new OperatorError(`${file} is not a usable backup (${cause}). Nothing was changed.`);
  try {
    reading(file, (backup) => {
      if (backup.pragma('integrity_check(1)', { simple: true }) !== 'ok') {
        throw unusable('it is damaged');
      }
      const ours = "select 1 from sqlite_schema where name in ('kysely_migration', 'order_lines')";
      if (backup.prepare(ours).all().length < 2) throw unusable('it holds no optical shop');
      const applied = backup.prepare<[], { name: string }>('select name from kysely_migration');
      refuseNewerRelease(file, applied.all());
    });
  } catch (error) {
    throw error instanceof Sqlite.SqliteError ? unusable(error.message) : error;
  }
}
