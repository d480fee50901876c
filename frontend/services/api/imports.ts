import type {
  ExportName,
  ImportKind,
  ImportProgress,
  ImportQuery,
  ImportResult,
} from '@optical-shop/domain/imports';
import type { DayRange } from '@optical-shop/domain/reports';
import { shareServerFile } from '../files';
import type { PickedFile } from '../pick-file';
import { api, sendRequest } from './client';
import { LONG_WAIT_MS } from './long-wait';

export interface Upload {
  file: PickedFile;
  choices: ImportQuery;
}

export async function sendImport(
  kind: ImportKind,
  { file, choices }: Upload,
  onSent: (fraction: number) => void,
  key?: string,
): Promise<ImportResult> {
  const { data } = await sendRequest<ImportResult>({
    method: 'post',
    url: `/imports/${kind}`,
    params: { ...choices, columns: choices.columns ? JSON.stringify(choices.columns) : undefined },
    data: await file.read(),
    headers: { 'Content-Type': 'application/octet-stream', ...(key && { 'Idempotency-Key': key }) },
    timeout: LONG_WAIT_MS,
    onUploadProgress: ({ progress }) => onSent(progress ?? 0),
  });
  return data;
}

export const readImportProgress = (): Promise<ImportProgress> => api.get('/imports/progress');

export function shareTemplate(kind: ImportKind): Promise<void> {
  return shareServerFile(`/imports/${kind}/template.csv`, undefined, `${kind}-template.csv`);
}

export function shareExport(name: ExportName, range?: DayRange): Promise<void> {
  const fileName = range ? `${name}-${range.from}-${range.to}` : name;
  return shareServerFile(`/exports/${name}`, range, `${fileName}.csv`);
}
