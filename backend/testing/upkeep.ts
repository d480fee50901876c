import { open } from 'node:fs/promises';
import { hashPassword } from '../accounts/passwords';
import { PASSWORD } from './accounts';

/** A test database has no file to copy. e2e/cli tries the real thing. */
export const standInBackups = {
  status: async () => ({
    automatic: true,
    newest_at: '2030-01-15T09:30:00.000Z',
    left_disk_at: '2030-01-15T09:30:00.000Z',
    repaired_at: null,
    warning: null,
    can_download: true,
  }),
  download: () => open(new URL(import.meta.url)),
  noteDownloaded: () => undefined,
};

export const upkeepExamples = {
  'PUT /clock': async (owner) => ({ body: { today: (await owner.ok.get('/clock')).today } }),
  'POST /backups/download': async ({ user_id }, { database }) => {
    const password_hash = await hashPassword(PASSWORD);
    await database.db
      .updateTable('users')
      .set({ password_hash })
      .where('id', '=', user_id)
      .execute();
    return { body: { password: PASSWORD } };
  },
};
