// The process that `runJob` starts.
import type { Settings } from '../installation/settings';
import { withFile } from '../installation/sqlite-file';
import { backUpDaily } from './daily';
import { kindOf } from './failures';
import { downloadFile, type Job, type JobFailure } from './jobs';
import { saveBackup } from './save';

/** The file will lie about on some device, so nothing in it may open the running shop. */
async function prepareDownload(settings: Settings): Promise<void> {
  const file = downloadFile(settings);
  await saveBackup(settings, file);
  withFile(file, 'write', (copy) => {
    copy.pragma('secure_delete = ON');
    copy.exec('delete from sign_ins; delete from mailed_links; delete from server_secrets');
  });
}

const JOBS = { daily: backUpDaily, download: prepareDownload };
const [job, dataDir, backupDir] = process.argv.slice(2) as [Job, string, string];

await JOBS[job]({ dataDir, backupDir }).catch((error: Error) => {
  process.send?.({ kind: kindOf(error), message: error.message } satisfies JobFailure);
});
