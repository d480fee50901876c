import Sqlite from 'better-sqlite3';
import { MIGRATION_NAMES } from '../db/migrate';
import { OperatorError } from '../installation/operator-error';
import { withFile } from '../installation/sqlite-file';

/** Whether SQLite blames what is in the file, and not the disk or a lock. */
export function isDamage(error: unknown): boolean {
  return (
    error instanceof Sqlite.SqliteError && /^SQLITE_(CORRUPT|NOTADB|CONSTRAINT)/.test(error.code)
  );
}

/** Reads every page, and holds every index against its table. */
export function isSound(file: string): boolean {
  try {
    return withFile(
      file,
      'read',
      (copy) => copy.pragma('integrity_check(1)', { simple: true }) === 'ok',
    );
  } catch (error) {
    if (isDamage(error)) return false;
    throw error;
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

function unusable(file: string, cause: string): OperatorError {
  return new OperatorError(`${file} is not a usable backup (${cause}). Nothing was changed.`);
}

/** Refuses a file that is not one of our databases, or is too new. */
export function refuseForeign(file: string): void {
  withFile(file, 'read', (source) => {
    const ours = "select 1 from sqlite_schema where name in ('kysely_migration', 'order_lines')";
    if (source.prepare(ours).all().length < 2) throw unusable(file, 'it holds no optical shop');
    const applied = source.prepare<[], { name: string }>('select name from kysely_migration');
    refuseNewerRelease(file, applied.all());
  });
}

export function checkBackup(file: string): void {
  try {
    if (!isSound(file)) throw unusable(file, 'it is damaged, or is not a database');
    refuseForeign(file);
  } catch (error) {
    throw error instanceof Sqlite.SqliteError ? unusable(file, error.message) : error;
  }
}
