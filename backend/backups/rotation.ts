import { hash, randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Settings } from '../installation/settings';
import { readRecord, updateRecord } from './record';

export interface Daily {
  file: string;
  /** From its name, since copying a folder changes its files' own dates. */
  at: string;
  /** Whose it is. The first release's files have none. */
  tag?: string;
}

const DAILY = /^daily-([\d-]+T\d\d)-(\d\d)-([\d.]+Z)(?:-(\w{8}))?\.sqlite$/;
const WEEK_MS = 7 * 86_400_000;

/** The newest copy is kept of each of the last so many periods that have one. */
const KEPT: { periods: number; periodOf: (at: string) => string | number }[] = [
  { periods: 14, periodOf: (at) => at },
  { periods: 8, periodOf: (at) => Math.floor(Date.parse(at) / WEEK_MS) },
  { periods: 12, periodOf: (at) => at.slice(0, 7) },
];

/** The data folder is part of it, so that a copy of that folder is another server. */
export function ownTag(settings: Settings): string {
  const known = readRecord(settings).server_id;
  const server_id = known ?? randomUUID();
  if (!known) updateRecord(settings, { server_id });
  return hash('sha256', server_id + settings.dataDir).slice(0, 8);
}

/** A folder that is missing or unreadable must not stop the shop. The next backup reports it. */
function namesIn(folder: string): string[] {
  try {
    return readdirSync(folder);
  } catch {
    return [];
  }
}

/** Any server's, newest first. */
export function dailyBackups(...folders: string[]): Daily[] {
  return folders
    .flatMap((folder) =>
      namesIn(folder).flatMap((name) => {
        const [, hour, minute, second, tag] = DAILY.exec(name) ?? [];
        return hour ? { file: join(folder, name), at: `${hour}:${minute}:${second}`, tag } : [];
      }),
    )
    .sort((one, other) => other.at.localeCompare(one.at));
}

/**
 * Which of these, newest first, may go. The last from before a repair stays: had the fault been
 * in a record and not in its index, that copy has the true one.
 */
export function outdated(backups: Daily[], repairedAt = ''): Daily[] {
  const kept = new Set([backups.find(({ at }) => at < repairedAt)]);
  for (const { periods, periodOf } of KEPT) {
    const newest = backups.filter(
      ({ at }, index) => index === backups.findIndex((one) => periodOf(one.at) === periodOf(at)),
    );
    for (const backup of newest.slice(0, periods)) kept.add(backup);
  }
  return backups.filter((backup) => !kept.has(backup));
}
