import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { goBack } from '../../hooks/navigation';
import { storeDraft, forgetDraft } from '../../services/draft-storage';
import type { Draft } from '../../utils/draft/draft';
import { BandAction } from '../shared/BandAction';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { useOpenEditor } from './editor-context';

interface Props {
  isEdit: boolean;
  unanswered: boolean;
  current: () => Draft;
  onStartBlank: () => void;
}

const Buttons = memo(function Buttons(props: Props): ReactElement {
  const { isEdit, unanswered, current, onStartBlank } = props;
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);

  function hold(): void {
    storeDraft(current());
    onStartBlank();
  }

  function discard(): void {
    setAsking(false);
    forgetDraft(current());
    if (isEdit) goBack();
    else onStartBlank();
  }

  return (
    <>
      {!isEdit && <BandAction icon="pause" label={t('editor.hold')} onPress={hold} />}
      <BandAction icon="trash" label={t('editor.discard.action')} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmDialog
          writes={false}
          title={t(isEdit ? 'editor.discard.edit' : 'editor.discard.draft')}
          message={unanswered ? t('editor.discard.unanswered') : undefined}
          confirmLabel={t('common.discard.confirm')}
          cancelLabel={t('common.discard.keep')}
          onConfirm={discard}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
});

/** The band's buttons: put the draft on hold, or discard it. */
export function DraftActions({ onStartBlank }: Pick<Props, 'onStartBlank'>): ReactElement {
  const { draft, current } = useOpenEditor();
  return (
    <Buttons
      isEdit={draft.editing !== null}
      unanswered={draft.unanswered}
      {...{ current, onStartBlank }}
    />
  );
}
