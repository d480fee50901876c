import { open, type FileHandle } from 'node:fs/promises';
import type { BackupFailure } from '@optical-shop/domain/backups';
import type { Db } from '../db/database';
import { Refusal } from '../http/refusal';
import type { Backups } from '../http/route';
import { print } from '../installation/output';
import type { Settings } from '../installation/settings';
import { removeDatabase } from './copies';
import { kindOf } from './failures';
import { downloadFile, runJob } from './jobs';
import { readRecord, updateRecord } from './record';
import { statusOf } from './status';

const HOUR_MS = 3_600_000;

export interface BackupKeeper extends Backups {
  /** Looks now and then every hour, so that a machine that sleeps or is switched off catches up. */
  start(): void;
  stop(graceMs: number): Promise<void>;
}

/** A backup holds every shop on the server, so it is an owner's only where there is no other. */
async function hasOneShop(db: Db): Promise<boolean> {
  return (await db.selectFrom('shops').select('id').limit(2).execute()).length === 1;
}

/** The backups of a running server on SQLite. */
export function keepBackups(settings: Settings, db: Db): BackupKeeper {
  const stopping = new AbortController();
  let timer: NodeJS.Timeout | undefined;
  let failure: BackupFailure | undefined;
  let latest: Promise<unknown> = Promise.resolve();

  function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const turn = latest.then(work);
    latest = turn.catch(() => undefined);
    return turn;
  }

  async function backUp(): Promise<void> {
    try {
      await runJob('daily', settings, stopping.signal);
      failure = undefined;
    } catch (error) {
      failure = kindOf(error as Error);
      const { message } = error as Error;
      print(
        `The daily backup was not made in ${settings.backupDir}, and will be tried again. ${message}`,
      );
    }
  }

  async function refuseUnlessAlone(): Promise<void> {
    if (!(await hasOneShop(db))) throw new Refusal(403, 'download_unavailable');
  }

  /** The file loses its name once it is open, so that nothing is left behind. */
  async function freshCopy(): Promise<FileHandle> {
    const file = downloadFile(settings);
    await refuseUnlessAlone();
    try {
      await runJob('download', settings, stopping.signal).catch(refuseDownload);
      // Another shop may have opened while the copy was made.
      await refuseUnlessAlone();
      return await open(file);
    } finally {
      removeDatabase(file);
    }
  }

  return {
    status: async () => statusOf(readRecord(settings), failure, await hasOneShop(db)),
    download: () => inTurn(freshCopy),
    noteDownloaded: () => updateRecord(settings, { left_disk_at: new Date().toISOString() }),
    start() {
      timer = setInterval(() => void inTurn(backUp), HOUR_MS);
      void inTurn(backUp);
    },
    async stop(graceMs) {
      clearInterval(timer);
      setTimeout(() => stopping.abort(), graceMs).unref();
      await latest;
    },
  };
}

function refuseDownload(error: Error): never {
  print(`A backup could not be made for download. ${error.message}`);
  const kind = kindOf(error);
  if (kind === 'damaged') throw new Refusal(409, 'backup_damaged');
  throw kind === 'disk_full' ? new Refusal(507, 'disk_full') : error;
}
