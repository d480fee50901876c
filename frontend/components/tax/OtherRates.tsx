import { shownRate } from '@optical-shop/domain/documents/taxes';
import { MAX_TAX_RATES, type TaxRate } from '@optical-shop/domain/tax-rates';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useDeleteTaxRate, useTaxRates } from '../../hooks/tax-rates';
import { useReader } from '../../hooks/useReader';
import { Box } from '../ui/Box';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { CategoryRateDialog } from './CategoryRateDialog';
import { RateDialog } from './RateDialog';

type Open = { dialog: 'add' | 'category' } | { dialog: 'edit' | 'delete'; rate: TaxRate };

/** The rates besides the standard one. Each is saved by its own dialog, apart from the form. */
export function OtherRates(): ReactElement {
  const { t } = useTranslation();
  const reader = useReader();
  const others = useTaxRates().filter(({ standard }) => !standard);
  const [open, setOpen] = useState<Open>();
  const close = (): void => setOpen(undefined);
  return (
    <Box className="gap-2 border-t border-gray-200 pt-3">
      <Text weight="semibold">{t('tax.others')}</Text>
      {others.length === 0 && (
        <Text variant="small" tone="muted">
          {t('tax.noOthers')}
        </Text>
      )}
      {others.map((rate) => (
        <Box key={rate.id} className="flex-row items-center gap-2">
          <Text className="flex-1">{rate.name}</Text>
          <Text figure>{shownRate(reader, rate.rate)}</Text>
          <IconButton
            icon="pencil"
            size={20}
            tone="blue"
            label={t('tax.editRate', { name: rate.name })}
            onPress={() => setOpen({ dialog: 'edit', rate })}
          />
          <IconButton
            icon="trash-outline"
            size={20}
            tone="red"
            label={t('tax.deleteRate', { name: rate.name })}
            onPress={() => setOpen({ dialog: 'delete', rate })}
          />
        </Box>
      ))}
      <Box className="flex-row flex-wrap gap-2">
        {others.length < MAX_TAX_RATES && (
          <Button
            kind="outline"
            icon="add"
            label={t('tax.addRate')}
            onPress={() => setOpen({ dialog: 'add' })}
          />
        )}
        {others.length > 0 && (
          <Button
            kind="outline"
            icon="pricetags-outline"
            label={t('tax.category.title')}
            onPress={() => setOpen({ dialog: 'category' })}
          />
        )}
      </Box>
      {open?.dialog === 'add' && <RateDialog onClose={close} />}
      {open?.dialog === 'edit' && <RateDialog rate={open.rate} onClose={close} />}
      {open?.dialog === 'delete' && <DeleteRateDialog rate={open.rate} onClose={close} />}
      {open?.dialog === 'category' && <CategoryRateDialog onClose={close} />}
    </Box>
  );
}

function DeleteRateDialog({ rate, onClose }: { rate: TaxRate; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const remove = useDeleteTaxRate({ onDone: onClose, onRefused: ({ code }) => code === 'in_use' });
  return (
    <ConfirmDialog
      title={t('tax.deleteRate', { name: rate.name })}
      message={t('tax.deleteMessage')}
      confirmLabel={t('common.delete')}
      busy={remove.pending}
      onConfirm={() => remove.run(rate.id)}
      onClose={onClose}
    >
      {remove.refusal?.code === 'in_use' && <Notice message={remove.refusal.message} />}
    </ConfirmDialog>
  );
}
