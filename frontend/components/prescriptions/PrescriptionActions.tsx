import type { Reader, ShopDocument } from '@optical-shop/domain/documents/model';
import { prescriptionSheet } from '@optical-shop/domain/documents/prescription';
import type { Customer } from '@optical-shop/domain/customers';
import type { OrderSummary } from '@optical-shop/domain/orders';
import type { Prescription } from '@optical-shop/domain/prescriptions';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../context/wording';
import { findOutdatedOrders } from '../../hooks/orders';
import { useRemovePrescription } from '../../hooks/prescriptions';
import { usePrinter } from '../../hooks/usePrinter';
import { useShopFormat } from '../../hooks/useShopFormat';
import { showFailure } from '../../services/toasts';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { IconButton } from '../ui/IconButton';
import { OpenOrdersDialog } from './OpenOrdersDialog';
import { PrescriptionFormDialog } from './PrescriptionFormDialog';

interface Props {
  customer: Customer;
  prescription: Prescription;
}

export function PrescriptionActions({ customer, prescription }: Props): ReactElement {
  const { t } = useTranslation();
  const { print, share } = usePrinter();
  const [dialog, setDialog] = useState<'correct' | 'delete'>();
  const [outdated, setOutdated] = useState<{ orders: OrderSummary[]; corrected: Prescription }>();
  const close = (): void => setDialog(undefined);
  const { id, date, has_orders } = prescription;
  const dated = useShopFormat().dated(date);
  const named = (action: string): string =>
    t(
      prescription.kind === 'contact_lenses'
        ? 'prescriptions.actionOnLenses'
        : 'prescriptions.actionOn',
      { action, ...dated },
    );
  const sheet = (reader: Reader): ShopDocument =>
    prescriptionSheet(reader, customer.name, prescription);
  const remove = useRemovePrescription(id, close);

  async function offerToUpdateOrders(corrected: Prescription): Promise<void> {
    setOutdated({ orders: await findOutdatedOrders(id), corrected });
  }

  return (
    <View className="flex-row items-center">
      <Button
        kind="plain"
        icon="pencil"
        label={t('prescriptions.correct')}
        accessibilityLabel={named(t('prescriptions.correct'))}
        onPress={() => setDialog('correct')}
      />
      <IconButton
        icon="print-outline"
        tone="blue"
        label={named(t('prescriptions.print'))}
        onPress={() => print(sheet)}
      />
      <IconButton
        icon="share-outline"
        tone="blue"
        label={named(t('prescriptions.share'))}
        onPress={() => share(sheet)}
      />
      {!has_orders && (
        <IconButton
          icon="trash-outline"
          tone="red"
          label={named(t('common.delete'))}
          onPress={() => setDialog('delete')}
        />
      )}
      {dialog === 'correct' && (
        <PrescriptionFormDialog
          customer={customer}
          prescription={prescription}
          onSaved={(saved) => saved.has_orders && offerToUpdateOrders(saved).catch(showFailure)}
          onClose={close}
        />
      )}
      {dialog === 'delete' && (
        <ConfirmDialog
          title={t('prescriptions.deleteTitle', dated)}
          message={t('prescriptions.deleteMessage')}
          confirmLabel={t('common.delete')}
          busy={remove.pending}
          onConfirm={remove.run}
          onClose={close}
        />
      )}
      {outdated && outdated.orders.length > 0 && (
        <OpenOrdersDialog {...outdated} onClose={() => setOutdated(undefined)} />
      )}
    </View>
  );
}
