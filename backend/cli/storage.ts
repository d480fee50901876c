import { chmodSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { openDatabase, type Database } from '../db/database';
import { migrate } from '../db/migrate';
import type { Settings } from './settings';

export function databaseFile({ dataDir }: Settings): string {
  return join(dataDir, 'shop.sqlite');
}

/** The shop's database, brought up to this release's schema. */
export async function openStorage(settings: Settings): Promise<Database> {
  mkdirSync(settings.dataDir, { recursive: true });
  chmodSync(settings.dataDir, 0o700);
  const database = await openDatabase(
    settings.databaseUrl
      ? { engine: 'postgres', url: settings.databaseUrl }
      : {
          engine: 'sqlite',
          file: databaseFile(settings),
          readerScript: new URL('./sqlite-reader.js', import.meta.url),
        },
  );
  await migrate(database);
  return database;
}

export async function withStorage<Result>(
  settings: Settings,
  work: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = await openStorage(settings);
  return work(database).finally(() => database.close());
}
