import { execFile } from 'node:child_process';
import { readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import type { Settings } from '../installation/settings';
import { datedName } from './copies';

const HOUR_MS = 3_600_000;
const KEPT = 14;
const DAILY = /^daily-([\d-]+T\d\d)-(\d\d)-([\d.]+Z)\.sqlite$/;

/** A folder that is missing or unreadable must not stop the shop. The next backup reports it. */
function namesIn(folder: string): string[] {
  try {
    return readdirSync(folder);
  } catch {
    return [];
  }
}

/** Newest first. Dated by name, since copying a folder changes its files' own dates. */
export function dailyBackups(folder: string): { file: string; hoursOld: number }[] {
  return (
    namesIn(folder)
      .filter((name) => DAILY.test(name))
      .map((name) => ({
        file: join(folder, name),
        hoursOld: (Date.now() - Date.parse(name.replace(DAILY, '$1:$2:$3'))) / HOUR_MS,
      }))
      // One dated by a clock that ran fast must not put off the backups until then.
      .filter(({ hoursOld }) => hoursOld > -1)
      .sort((one, other) => one.hoursOld - other.hoursOld)
  );
}

export function describeBackups({ backupDir }: Settings): string {
  const hoursOld = dailyBackups(backupDir)[0]?.hoursOld;
  if (hoursOld === undefined) return `daily, in ${backupDir}; there is none yet`;
  const hours = Math.floor(hoursOld);
  const [count, unit] = hours < 48 ? [hours, 'hour'] : [Math.floor(hours / 24), 'day'];
  const age = count < 1 ? 'under an hour' : `${count} ${unit}${count > 1 ? 's' : ''}`;
  return `daily, in ${backupDir}; the newest is ${age} old`;
}

async function backUpIfDue({ dataDir, backupDir }: Settings, signal: AbortSignal): Promise<void> {
  if ((dailyBackups(backupDir)[0]?.hoursOld ?? Infinity) < 24) return;
  // In a process of its own, so that the tills do not wait for the copy.
  const cli = fileURLToPath(new URL('./cli.js', import.meta.url));
  const args = [cli, 'backup', join(backupDir, datedName('daily')), '--data', dataDir];
  const env = { ...process.env, DATABASE_URL: '' };
  const { stdout } = await promisify(execFile)(process.execPath, args, { env, signal });

  const unfinished = readdirSync(backupDir).filter((name) => /^daily-.*\.partial/.test(name));
  for (const name of unfinished) rmSync(join(backupDir, name));
  for (const { file } of dailyBackups(backupDir).slice(KEPT)) rmSync(file);
  console.log(stdout.trim());
}

/** Looks now and then every hour, so that a machine that sleeps or is switched off catches up. */
export function startDailyBackups(settings: Settings): { stop(graceMs: number): Promise<void> } {
  const stopping = new AbortController();
  let latest = Promise.resolve();
  function look(): void {
    latest = latest
      .then(() => backUpIfDue(settings, stopping.signal))
      .catch((error: Error & { stderr?: string }) => {
        const cause = error.stderr?.trim() || error.message;
        console.error(`The daily backup was not made, and will be tried again. ${cause}`);
      });
  }
  const timer = setInterval(look, HOUR_MS);
  look();
  return {
    stop(graceMs) {
      clearInterval(timer);
      setTimeout(() => stopping.abort(), graceMs).unref();
      return latest;
    },
  };
}
