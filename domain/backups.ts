import { z } from 'zod';
import { credentialsSchema } from './accounts';

const failure = z.enum(['disk_full', 'disk_missing', 'damaged', 'other']);
export type BackupFailure = z.output<typeof failure>;

export const backupStatusSchema = z.object({
  /** False on PostgreSQL, whose own tools make the backups. */
  automatic: z.boolean(),
  newest_at: z.string().nullable(),
  /** When a copy last went to another disk, or was downloaded. */
  left_disk_at: z.string().nullable(),
  /** When a damaged index was last rebuilt. */
  repaired_at: z.string().nullable(),
  /** The gravest of what the owner should act on. */
  warning: z.enum([...failure.options, 'overdue', 'one_disk']).nullable(),
  can_download: z.boolean(),
});
export type BackupStatus = z.output<typeof backupStatusSchema>;

export const backupDownloadSchema = credentialsSchema.pick({ password: true });

export const BACKUP_MEDIA_TYPE = 'application/vnd.sqlite3';

export const downloadName = (day: string): string => `optical-shop-${day}.sqlite`;
