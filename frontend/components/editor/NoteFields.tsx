import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import type { ChangeDraft } from '../../utils/draft/draft';
import type { Draft } from '../../utils/draft/schema';
import { Button } from '../ui/Button';
import { TextField } from '../ui/TextField';

interface Props extends Pick<Draft, 'notes' | 'shop_note'> {
  notesFault: string | undefined;
  shopNoteFault: string | undefined;
  change: ChangeDraft;
}

/** The notes that go on the lab's ticket, and the one that stays in the shop. */
export function NoteFields({ notes, shop_note, change, ...faults }: Props): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState<'asked' | 'written'>();
  if (shop_note !== '' && !shown) setShown('written');
  return (
    <>
      <TextField
        multiline
        label={t('editor.notes')}
        placeholder={t('pairing.notesHint')}
        value={notes}
        onChange={(text) => change({ notes: text })}
        error={faults.notesFault}
      />
      {shown ? (
        <TextField
          multiline
          autoFocus={shown === 'asked'}
          label={t('pairing.shopNote')}
          hint={t('pairing.shopNoteHint')}
          value={shop_note}
          onChange={(text) => change({ shop_note: text })}
          error={faults.shopNoteFault}
        />
      ) : (
        <Button
          kind="plain"
          icon="lock-closed-outline"
          label={t('pairing.addShopNote')}
          onPress={() => setShown('asked')}
          className="-ml-3 self-start"
        />
      )}
    </>
  );
}
