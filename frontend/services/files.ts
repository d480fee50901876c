import { sendRequest } from './api/client';
import { LONG_WAIT_MS } from './api/long-wait';
import { saveFile } from './save-file';

/** Fetched as bytes, because reading it as text would drop the byte-order mark that Excel needs. */
export async function shareServerFile(
  path: string,
  params: object | undefined,
  fileName: string,
): Promise<void> {
  const { data } = await sendRequest<ArrayBuffer>({
    url: path,
    params,
    responseType: 'arraybuffer',
    timeout: LONG_WAIT_MS,
  });
  await saveFile(new Uint8Array(data), fileName, 'text/csv');
}
