import { countedSchema, type CountLine } from '@optical-shop/domain/stock-counts';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useSetCounted } from '../../hooks/stock-counts';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { FormNumber } from '../ui/form-fields';
import { FormDialog } from '../ui/FormDialog';
import { Notice } from '../ui/Notice';
import { SaveButton } from '../ui/SaveButton';

interface Props {
  countId: string;
  line: CountLine;
  onSaved: () => void;
  onClose: () => void;
}

export function CountedDialog({ countId, line, onSaved, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  // Blank, because an earlier count that was saved again would undo the sales since.
  const form = useCheckedForm(countedSchema, { counted: null });
  const save = useSetCounted(countId, line.item_id, {
    form,
    onDone() {
      onSaved();
      onClose();
    },
  });
  return (
    <FormDialog
      tone="emerald"
      title={line.name}
      form={form}
      onSubmit={({ counted }) => save.run(counted)}
      pending={save.pending}
      onClose={onClose}
    >
      {line.set_aside > 0 && (
        <Notice tone="amber" message={t('counts.setAside', { count: line.set_aside })} />
      )}
      <FormNumber autoFocus form={form} name="counted" label={t('counts.onShelf')} />
      {line.counted !== null && (
        <SaveButton quiet kind="plain" label={t('counts.uncount')} onPress={() => save.run(null)} />
      )}
    </FormDialog>
  );
}
