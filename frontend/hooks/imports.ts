import {
  MAX_IMPORT_BYTES,
  type ImportKind,
  type ImportProgress,
  type ImportQuery,
  type ImportResult,
} from '@optical-shop/domain/imports';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from '../context/wording';
import { readImportProgress, sendImport, type Upload } from '../services/api/imports';
import { pickFile } from '../services/pick-file';
import { afterWrite } from './topics';
import { useWrite } from './useWrite';

export interface Importing {
  upload: Upload | undefined;
  /** What importing would do, and then what it did. */
  result: ImportResult | undefined;
  problem: string | undefined;
  stage: 'idle' | 'checking' | 'checked' | 'importing' | 'done';
  /** How much of the file has been sent, from 0 to 1. */
  sent: number;
  pick: () => Promise<void>;
  choose: (choices: ImportQuery) => void;
  chooseSheet: (sheet: string) => void;
  confirm: () => void;
}

const ASK_EVERY_MS = 700;

/** How far the server has come with the file. It is asked for as long as this is shown. */
export function useImportProgress(): ImportProgress | undefined {
  return useQuery({
    queryKey: ['import-progress'],
    queryFn: readImportProgress,
    refetchInterval: ASK_EVERY_MS,
    gcTime: 0,
  }).data;
}

/** Pick a file, try it dry after every correction, then import it. */
export function useImporting(kind: ImportKind): Importing {
  const { t } = useTranslation();
  const [result, setResult] = useState<ImportResult>();
  const [done, setDone] = useState(false);
  const [sent, setSent] = useState(0);

  const check = useMutation({
    // The server takes one file at a time, and lets few wait.
    scope: { id: 'import' },
    mutationFn({ file, choices }: Upload) {
      if (file.size > MAX_IMPORT_BYTES) throw new Error(t('imports.tooLarge'));
      return sendImport(kind, { file, choices: { ...choices, dry_run: true } }, setSent);
    },
  });
  const save = useWrite({
    send: (upload: Upload, key) => sendImport(kind, upload, setSent, key),
    refresh: afterWrite.import,
    onDone(outcome) {
      setResult(outcome);
      setDone(true);
    },
  });
  const upload = check.variables;

  function tryDry(next: Upload): void {
    setSent(0);
    setDone(false);
    // Only the latest call's `onSuccess` runs, so a slow answer cannot replace a newer one.
    check.mutate(next, { onSuccess: (outcome) => setResult(outcome) });
  }

  function stage(): Importing['stage'] {
    if (save.pending) return 'importing';
    if (done) return 'done';
    if (check.isPending) return 'checking';
    return check.isSuccess ? 'checked' : 'idle';
  }

  return {
    upload,
    result,
    sent,
    problem: check.error?.message,
    stage: stage(),
    async pick() {
      const file = await pickFile();
      if (!file) return;
      setResult(undefined);
      tryDry({ file, choices: {} });
    },
    choose: (choices) =>
      upload && tryDry({ ...upload, choices: { ...upload.choices, ...choices } }),
    // Each sheet has its own columns and habits, so the other choices start over.
    chooseSheet: (sheet) => upload && tryDry({ ...upload, choices: { sheet } }),
    confirm() {
      setSent(0);
      if (upload) save.run(upload);
    },
  };
}
