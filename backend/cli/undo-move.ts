import { carryOver, readLeaving, type Leaving } from '../backups/carry-over';
import { claimDataFolder, existingDatabaseFile } from '../installation/data-folder';
import { movedTo, unmarkMoved } from '../installation/moved';
import { OperatorError } from '../installation/operator-error';
import type { Settings } from '../installation/settings';
import { connect } from './storage';

async function readPostgres(settings: Settings, url: string): Promise<Leaving> {
  const { database } = await connect({ ...settings, databaseUrl: url }).catch((error: Error) => {
    throw new OperatorError(`${error.message}\nIf it is gone for good, leave the URL out.`);
  });
  return readLeaving(database.db).finally(() => database.close());
}

/** Puts a moved file back in use, as a restore of the moment of the move. */
export async function undoMove(settings: Settings, url: string | undefined): Promise<string> {
  const file = existingDatabaseFile(settings);
  claimDataFolder(settings, 'alone');
  if (!movedTo(file)) throw new OperatorError(`${file} has not been moved. Nothing was changed.`);
  const leaving = url ? await readPostgres(settings, url) : {};

  const { database } = await connect({ ...settings, databaseUrl: undefined });
  const report = await carryOver(database, leaving);
  await unmarkMoved(database.db);
  await database.close();
  return [
    `${file} is in use again, as it was at the move. What was entered since stays in PostgreSQL.`,
    ...report,
    'Stop every server on that database, unset DATABASE_URL, and start the server.',
  ].join('\n');
}
