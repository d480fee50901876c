import type {
  ExportName,
  ImportKind,
  ImportQuery,
  ImportResult,
} from '@optical-shop/domain/imports';
import { shareServerFile } from '../files';
import type { PickedFile } from '../pick-file';
import { sendRequest } from './client';

/** A file at the limit takes longer than the 15 s that count as offline elsewhere. */
const PATIENCE_MS = 180_000;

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
    timeout: PATIENCE_MS,
    onUploadProgress: ({ progress }) => onSent(progress ?? 0),
  });
  return data;
}

export function shareTemplate(kind: ImportKind): Promise<void> {
  return shareServerFile(`/imports/${kind}/template.csv`, undefined, `${kind}-template.csv`);
}

export function shareExport(name: ExportName): Promise<void> {
  return shareServerFile(`/exports/${name}`, undefined, `${name}.csv`);
}
