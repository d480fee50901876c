import { Refusal } from './refusal';

// SQLite's codes, PostgreSQL's SQLSTATEs, and the system's own.
const DISK_FULL = /^(SQLITE_(FULL|IOERR_(WRITE|FSYNC|SHMSIZE))|53100|ENOSPC|EDQUOT)/;
const UNAVAILABLE = /^(SQLITE_(BUSY|IOERR|CANTOPEN|READONLY)|08|25P03|53|57|ECONN|EPIPE|ETIMEDOUT)/;
const LOST_CONNECTION = /^Connection terminated|not queryable|timeout exceeded when trying/;
const LOST_RACE = /^(SQLITE_CONSTRAINT_(UNIQUE|PRIMARYKEY|FOREIGNKEY)|2350[35]|40P01|40001)/;

/** The answer for a failure of the database that is no fault in our code, if it is one. */
export function refusalForFailure(error: { code?: unknown; message: string }): Refusal | null {
  const code = String(error.code);
  if (DISK_FULL.test(code)) return new Refusal(507, 'disk_full');
  if (UNAVAILABLE.test(code) || LOST_CONNECTION.test(error.message)) {
    return new Refusal(503, 'database_unavailable');
  }
  return LOST_RACE.test(code) ? new Refusal(409, 'changed_meanwhile') : null;
}
