import type { BackupFailure, BackupStatus } from '@optical-shop/domain/backups';
import type { Settings } from '../installation/settings';
import { readRecord, type BackupRecord } from './record';

const HOUR_MS = 3_600_000;
const OVERDUE_HOURS = 48;
/** One download, long ago, must not quiet the warning for good. */
const ONE_DISK_HOURS = 30 * 24;

const hoursSince = (instant: string): number => (Date.now() - Date.parse(instant)) / HOUR_MS;

function warningFor({ newest_at, left_disk_at }: BackupRecord): BackupStatus['warning'] {
  if (newest_at && hoursSince(newest_at) > OVERDUE_HOURS) return 'overdue';
  return left_disk_at && hoursSince(left_disk_at) <= ONE_DISK_HOURS ? null : 'one_disk';
}

export function statusOf(
  record: BackupRecord,
  failure: BackupFailure | undefined,
  can_download: boolean,
): BackupStatus {
  const { newest_at = null, left_disk_at = null, repaired_at = null } = record;
  const warning = failure ?? warningFor(record);
  return { automatic: true, newest_at, left_disk_at, repaired_at, warning, can_download };
}

export function describeBackups(settings: Settings): string {
  const { newest_at } = readRecord(settings);
  if (!newest_at) return `daily, in ${settings.backupDir}; there is none yet`;
  const hours = Math.floor(hoursSince(newest_at));
  const [count, unit] = hours < 48 ? [hours, 'hour'] : [Math.floor(hours / 24), 'day'];
  const age = count < 1 ? 'under an hour' : `${count} ${unit}${count > 1 ? 's' : ''}`;
  return `daily, in ${settings.backupDir}; the newest is ${age} old`;
}
