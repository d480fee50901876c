import type { Order } from '@optical-shop/domain/orders';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../context/wording';
import { useFollowPrescription } from '../../hooks/orders';
import { usePrescriptions } from '../../hooks/prescriptions';
import { PrescriptionGrid } from '../prescriptions/PrescriptionGrid';
import { Notice } from '../ui/Notice';
import { SaveButton } from '../ui/SaveButton';
import { Text } from '../ui/Text';

export function PrescriptionChanged({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const decide = useFollowPrescription();
  const corrected = usePrescriptions(order.customer_id).items.find(
    ({ id }) => id === order.prescription_id,
  );
  return (
    <Notice
      tone="amber"
      message={`${t('orders.prescriptionChanged.title')}. ${t('orders.prescriptionChanged.hint')}`}
    >
      {corrected && (
        <>
          <Text variant="small" weight="semibold">
            {t('orders.prescriptionChanged.corrected')}
          </Text>
          <PrescriptionGrid values={corrected} />
        </>
      )}
      <View className="flex-row flex-wrap gap-2">
        <SaveButton
          quiet
          className="grow"
          tone="amber"
          label={t('orders.prescriptionChanged.update')}
          busy={decide.pending}
          onPress={() => decide.run([{ id: order.id, update: true }])}
        />
        <SaveButton
          quiet
          className="grow"
          kind="outline"
          tone="amber"
          label={t('orders.prescriptionChanged.keep')}
          onPress={() => decide.run([{ id: order.id, update: false }])}
        />
      </View>
    </Notice>
  );
}
