// What is known about the backups. It is kept beside the database, which a restore takes back.
import { readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import type { Settings } from '../installation/settings';

const recordSchema = z
  .object({
    /** Tells this server's files from another's in a folder that they share. */
    server_id: z.string(),
    /** Where the daily backups last went. */
    folder: z.object({ path: z.string(), on_other_disk: z.boolean() }),
    newest_at: z.string(),
    left_disk_at: z.string(),
    repaired_at: z.string(),
  })
  .partial();
export type BackupRecord = z.output<typeof recordSchema>;

const recordFile = ({ dataDir }: Settings): string => join(dataDir, 'backups.json');

/** A record that is missing or spoiled starts afresh: it must never stop a backup. */
export function readRecord(settings: Settings): BackupRecord {
  try {
    return recordSchema.parse(JSON.parse(readFileSync(recordFile(settings), 'utf8')));
  } catch {
    return {};
  }
}

export function updateRecord(settings: Settings, change: BackupRecord): void {
  const file = recordFile(settings);
  const draft = `${file}.${process.pid}`;
  writeFileSync(draft, JSON.stringify({ ...readRecord(settings), ...change }, null, 2));
  renameSync(draft, file);
}

/** Notes a good backup, unless a later one is known. A time still to come was a fast clock's. */
export function noteBackup(settings: Settings, at: string, leftDisk: boolean): void {
  const record = readRecord(settings);
  const now = new Date().toISOString();
  const later = (known = ''): string => (known > at && known <= now ? known : at);
  updateRecord(settings, {
    newest_at: later(record.newest_at),
    ...(leftDisk && { left_disk_at: later(record.left_disk_at) }),
  });
}
