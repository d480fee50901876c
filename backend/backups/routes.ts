import {
  BACKUP_MEDIA_TYPE,
  backupDownloadSchema,
  backupStatusSchema,
  downloadName,
  type BackupStatus,
} from '@optical-shop/domain/backups';
import { dayIn } from '@optical-shop/domain/days';
import { tryPassword } from '../accounts/attempts';
import { userAt } from '../accounts/users';
import { FileAnswer } from '../http/files';
import { invalidField, Refusal } from '../http/refusal';
import { callerOf, openRoute, shopRoute, type Route } from '../http/route';

const NOT_OURS_TO_MAKE: BackupStatus = {
  automatic: false,
  newest_at: null,
  left_disk_at: null,
  repaired_at: null,
  warning: null,
  can_download: false,
};

export const backupRoutes: Route[] = [
  shopRoute({
    method: 'GET',
    url: '/backups',
    summary: 'The newest good backup, and what needs the owner’s attention',
    access: 'owner',
    answer: backupStatusSchema,
    run: async (_, { dependencies }) => (await dependencies.backups?.status()) ?? NOT_OURS_TO_MAKE,
  }),
  // No transaction is open meanwhile, so the tills go on.
  openRoute({
    method: 'POST',
    url: '/backups/download',
    summary: 'A fresh, checked backup as a SQLite file, on a server with one shop',
    access: 'owner',
    status: 200,
    body: backupDownloadSchema,
    async run(call) {
      const { database, backups } = call.dependencies;
      const { email, membership } = callerOf(call.request);
      if (!backups) throw new Refusal(403, 'download_unavailable');
      const stored = (await userAt(database.db, email))?.password_hash;
      if (!stored) throw invalidField('password', { key: 'password_needed' });
      if (!(await tryPassword(call, call.body.password, stored))) {
        throw invalidField('password', { key: 'wrong_password' });
      }

      const copy = { file: await backups.download(), whenSent: () => backups.noteDownloaded() };
      const today = dayIn(membership?.shop.time_zone ?? 'UTC');
      return new FileAnswer(BACKUP_MEDIA_TYPE, copy, downloadName(today));
    },
  }),
];
