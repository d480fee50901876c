import { BACKUP_MEDIA_TYPE, type BackupStatus } from '@optical-shop/domain/backups';
import type { Clock } from '@optical-shop/domain/clock';
import { saveFile } from '../save-file';
import { api, sendRequest } from './client';

export const fetchClock = (): Promise<Clock> => api.get('/clock');

export const confirmClock = (today: string): Promise<Clock> => api.put('/clock', { today });

export const fetchBackups = (): Promise<BackupStatus> => api.get('/backups');

export async function downloadBackup(password: string, fileName: string): Promise<void> {
  const { data } = await sendRequest<ArrayBuffer>({
    method: 'post',
    url: '/backups/download',
    data: { password },
    responseType: 'arraybuffer',
    // A large shop takes minutes to copy, check and send.
    timeout: 30 * 60_000,
    // A refusal arrives as bytes too.
    transformResponse: (bytes: ArrayBuffer, headers): unknown =>
      String(headers['content-type']).includes('json')
        ? JSON.parse(new TextDecoder().decode(bytes))
        : bytes,
  });
  await saveFile(new Uint8Array(data), fileName, BACKUP_MEDIA_TYPE);
}
