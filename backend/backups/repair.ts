import { openFile, withFile } from '../installation/sqlite-file';
import { isDamage, isSound } from './checks';
import { removeDatabase } from './copies';

const REBUILDS = `
  select format('reindex "%w"', name) from sqlite_schema where type = 'index'
  union all
  select format('insert into "%w" ("%w") values (''rebuild'')', name, name)
  from sqlite_schema where sql like 'create virtual table % using fts5%'`;

/** One transaction for each, so that the tills get their turn in between. */
function rebuildIndexes(file: string): void {
  withFile(file, 'write', (database) => {
    for (const rebuild of database.prepare<[], string>(REBUILDS).pluck().all()) {
      database.exec(rebuild);
    }
  });
}

/** Page for page, damage and all. In one step, since every sale would make it start over. */
async function copyAsItIs(file: string, target: string): Promise<void> {
  const source = openFile(file, 'read');
  await source
    .backup(target, { progress: ({ totalPages }) => totalPages })
    .finally(() => source.close());
}

/**
 * Rebuilds the indexes, if that makes the database sound. It is rehearsed on a copy, because
 * writing to a file with deeper damage can destroy what could still be saved.
 */
export async function repairIndexes(file: string): Promise<boolean> {
  const rehearsal = `${file}.rehearsal`;
  removeDatabase(rehearsal);
  try {
    await copyAsItIs(file, rehearsal);
    rebuildIndexes(rehearsal);
    if (!isSound(rehearsal)) return false;
  } catch (error) {
    if (isDamage(error)) return false;
    throw error;
  } finally {
    removeDatabase(rehearsal);
  }
  rebuildIndexes(file);
  return true;
}
