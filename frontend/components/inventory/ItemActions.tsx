import type { ItemDetail } from '@optical-shop/domain/items';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../context/wording';
import { useRemove, useSetActive } from '../../hooks/useRetire';
import { showToast } from '../../services/toasts';
import { LabelsDialog } from '../labels/LabelsDialog';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { SaveButton } from '../ui/SaveButton';
import { AdjustStockDialog } from './AdjustStockDialog';
import { ItemFormDialog } from './ItemFormDialog';

interface Props {
  item: ItemDetail;
  onDeleted: () => void;
}

/** What the owner can do with an item. */
export function ItemActions({ item, onDeleted }: Props): ReactElement {
  const { t } = useTranslation();
  const [dialog, setDialog] = useState<'edit' | 'adjust' | 'labels' | 'retire'>();
  const close = (): void => setDialog(undefined);
  const { name } = item;
  const setActive = useSetActive('item', item.id, close);
  const remove = useRemove('item', item.id, () => {
    onDeleted();
    showToast(t('inventory.retire.deleted'));
  });
  const retire = item.has_orders
    ? {
        title: t('inventory.retire.deactivateTitle'),
        message: t('inventory.retire.deactivateMessage', { name }),
        confirmLabel: t('inventory.retire.deactivate'),
        busy: setActive.pending,
        onConfirm: () => setActive.run(false),
      }
    : {
        title: t('inventory.retire.deleteTitle'),
        message: t('inventory.retire.deleteMessage', { name }),
        confirmLabel: t('common.delete'),
        busy: remove.pending,
        onConfirm: () => remove.run(),
      };

  return (
    <View className="flex-row flex-wrap items-start gap-2">
      {!item.made_to_order && (
        <Button
          tone="emerald"
          icon="swap-vertical"
          className="grow"
          label={t('inventory.adjust.title')}
          onPress={() => setDialog('adjust')}
        />
      )}
      <Button
        kind="outline"
        icon="pencil"
        className="grow"
        label={t('common.edit')}
        onPress={() => setDialog('edit')}
      />
      <Button
        kind="outline"
        icon="pricetags-outline"
        className="grow"
        label={t('supplies.labels.offer')}
        onPress={() => setDialog('labels')}
      />
      {item.active ? (
        <Button
          kind="outline"
          tone="red"
          className="grow"
          label={retire.confirmLabel}
          onPress={() => setDialog('retire')}
        />
      ) : (
        <SaveButton
          kind="outline"
          className="grow"
          label={t('inventory.retire.reactivate')}
          busy={setActive.pending}
          onPress={() => setActive.run(true)}
        />
      )}
      {dialog === 'edit' && <ItemFormDialog item={item} onClose={close} />}
      {dialog === 'adjust' && <AdjustStockDialog item={item} onClose={close} />}
      {dialog === 'labels' && (
        <LabelsDialog
          initial={[{ item, qty: Math.max(item.quantity, 1), unit_cost: null }]}
          onClose={close}
        />
      )}
      {dialog === 'retire' && <ConfirmDialog {...retire} onClose={close} />}
    </View>
  );
}
