// The server's copies are made in a process of their own, so that the tills do not wait for them.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { BackupFailure } from '@optical-shop/domain/backups';
import { print } from '../installation/output';
import type { Settings } from '../installation/settings';
import { BackupError } from './failures';

export type Job = 'daily' | 'download';

export interface JobFailure {
  kind: BackupFailure;
  message: string;
}

/** A network disk that has gone silent would otherwise hold up every later backup. */
const LONGEST_MS = 30 * 60_000;

export const downloadFile = ({ dataDir }: Settings): string => join(dataDir, 'download.sqlite');

/** Rejects with a `BackupError`, unless it was stopped by `signal`. */
export async function runJob(
  job: Job,
  { dataDir, backupDir }: Settings,
  signal: AbortSignal,
): Promise<void> {
  const script = fileURLToPath(new URL('./backup-job.js', import.meta.url));
  const child = fork(script, [job, dataDir, backupDir], {
    execArgv: [],
    silent: true,
    signal,
    timeout: LONGEST_MS,
    killSignal: 'SIGKILL',
  });
  let failure: JobFailure | undefined;
  child.on('message', (told: JobFailure) => (failure = told));
  child.stdout?.on('data', (said: Buffer) => print(said.toString().trimEnd()));
  child.stderr?.on('data', (said: Buffer) => print(said.toString().trimEnd()));
  const [code, endedBy] = (await once(child, 'close')) as [number | null, string | null];
  if (failure) throw new BackupError(failure.kind, failure.message);
  if (code !== 0) throw new BackupError('other', `Its process ended with ${code ?? endedBy}.`);
}
