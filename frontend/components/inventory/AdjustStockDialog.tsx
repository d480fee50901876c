import {
  ADJUSTMENT_REASONS,
  adjustmentSchema,
  MAX_STOCK,
  type ItemDetail,
} from '@optical-shop/domain/items';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from '../../context/wording';
import { keepItem, useAdjustStock } from '../../hooks/inventory';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { showToast } from '../../services/toasts';
import { Box } from '../ui/Box';
import { FormNumber, FormSelect, FormText } from '../ui/form-fields';
import { FormDialog } from '../ui/FormDialog';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

interface Props {
  item: ItemDetail;
  onClose: () => void;
}

export function AdjustStockDialog({ item, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { name, quantity } = item;
  const form = useCheckedForm(adjustmentSchema, {
    item_id: item.id,
    delta: null,
    reason: 'adjustment',
    note: '',
  });
  const delta = useWatch({ control: form.control, name: 'delta' }) || 0;
  const after = quantity + delta;
  const save = useAdjustStock({
    form,
    onDone({ quantity_after }) {
      keepItem({ ...item, quantity: quantity_after });
      onClose();
      showToast(t('inventory.adjust.saved', { name, quantity: quantity_after }));
    },
    onAlreadySaved: onClose,
  });

  const label = t('inventory.adjust.change');
  const stepKey = (step: 1 | -1): ReactElement => (
    <IconButton
      icon={step > 0 ? 'add' : 'remove'}
      tone={step > 0 ? 'emerald' : 'red'}
      label={t(step > 0 ? 'inventory.adjust.oneMore' : 'inventory.adjust.oneFewer')}
      disabled={step > 0 ? after >= MAX_STOCK : after <= 0}
      onPress={() =>
        form.setValue('delta', delta + step, { shouldDirty: true, shouldValidate: true })
      }
      className="h-14 w-14 border border-gray-300 bg-white"
    />
  );

  return (
    <FormDialog
      title={t('inventory.adjust.title')}
      tone="emerald"
      form={form}
      onSubmit={save.run}
      pending={save.pending}
      onClose={onClose}
    >
      <Text variant="row">{name}</Text>
      <Box className="flex-row items-center justify-between rounded-xl bg-gray-50 p-3">
        {stepKey(-1)}
        <Box aria-live="polite" className="shrink flex-row flex-wrap items-center gap-4">
          <Count label={t('inventory.adjust.now')} value={quantity} />
          <Icon name="arrow-forward" />
          <Count label={t('inventory.adjust.after')} value={after} />
        </Box>
        {stepKey(1)}
      </Box>
      <FormNumber
        form={form}
        name="delta"
        signed
        label={label}
        hint={t('inventory.adjust.changeHint')}
        error={after < 0 ? t('inventory.adjust.notEnough', { name, quantity }) : undefined}
      />
      <FormSelect
        form={form}
        name="reason"
        label={t('inventory.adjust.reason')}
        options={ADJUSTMENT_REASONS.map((value) => ({
          value,
          label: t(`inventory.reasons.${value}`),
        }))}
      />
      <FormText
        form={form}
        name="note"
        label={t('inventory.fields.note')}
        placeholder={t('inventory.adjust.notePlaceholder')}
      />
    </FormDialog>
  );
}

function Count({ label, value }: { label: string; value: number }): ReactElement {
  return (
    <Box accessible className="items-center">
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Text variant="title" tone={value < 0 ? 'red' : undefined} figure>
        {value}
      </Text>
    </Box>
  );
}
