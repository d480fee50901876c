import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { goBack } from '../../hooks/navigation';
import { BandAction } from '../shared/BandAction';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { useOpenEditor } from './editor-context';

/** The band's buttons: put the draft on hold, or discard it. */
export function DraftActions(): ReactElement {
  const { draft, holdFor, dropFor, discard } = useOpenEditor();
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const isEdit = draft.editing !== null;
  const { unanswered } = draft;

  function confirm(): void {
    setAsking(false);
    if (!isEdit) return dropFor();
    discard();
    goBack();
  }

  return (
    <>
      {!isEdit && <BandAction icon="pause" label={t('editor.hold')} onPress={() => holdFor()} />}
      <BandAction icon="trash" label={t('editor.discard.action')} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmDialog
          writes={false}
          title={t(isEdit ? 'editor.discard.edit' : 'editor.discard.draft')}
          message={unanswered ? t('editor.discard.unanswered') : undefined}
          confirmLabel={t('common.discard.confirm')}
          cancelLabel={t('common.discard.keep')}
          onConfirm={confirm}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
