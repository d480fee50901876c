import type { Db } from './database';

/**
 * Makes rival transactions wait until this one ends. It is for being first in an empty table,
 * which has no row to lock, so they queue on the server's secret.
 */
export async function oneAtATime(db: Db): Promise<void> {
  await db
    .updateTable('server_secrets')
    .set((row) => ({ value: row.ref('value') }))
    .execute();
}
