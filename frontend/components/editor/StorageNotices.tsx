import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { discardUnreadable } from '../../hooks/editor/useStoredDrafts';
import { remainsOf } from '../../utils/draft/read-drafts';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { useOpenEditor } from './editor-context';

/** Says when the device cannot keep this draft, or cannot open one that it kept. */
export function StorageNotices({
  unreadable = [],
}: {
  unreadable?: unknown[];
}): ReactElement | null {
  const { t } = useTranslation();
  const { unstored } = useOpenEditor();
  if (!unstored && unreadable.length === 0) return null;
  const remains = unreadable.map((entry) => remainsOf(entry).join(', ')).filter(Boolean);
  const sentences = [
    t('editor.unreadable.message', { count: unreadable.length }),
    remains.length > 0 && t('editor.unreadable.remains', { remains: remains.join('; ') }),
  ];
  return (
    <>
      {unstored && <Notice message={t('editor.unstored')} />}
      {unreadable.length > 0 && (
        <Notice tone="amber" message={sentences.filter(Boolean).join(' ')}>
          <Button
            kind="outline"
            tone="gray"
            label={t('common.discard.confirm')}
            onPress={discardUnreadable}
            className="self-start"
          />
        </Notice>
      )}
    </>
  );
}
