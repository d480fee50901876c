import type { Order } from '@optical-shop/domain/orders';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../context/wording';
import { useOrderWrite } from '../../hooks/orders';
import { followPrescription } from '../../services/api/orders';
import { Notice } from '../ui/Notice';
import { SaveButton } from '../ui/SaveButton';

export function PrescriptionChanged({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const decide = useOrderWrite({
    send: (update: boolean, key) => followPrescription(order.id, update, key),
  });
  return (
    <Notice
      tone="amber"
      message={`${t('orders.prescriptionChanged.title')}. ${t('orders.prescriptionChanged.hint')}`}
    >
      <View className="flex-row flex-wrap gap-2">
        <SaveButton
          quiet
          tone="amber"
          label={t('orders.prescriptionChanged.update')}
          busy={decide.pending}
          onPress={() => decide.run(true)}
        />
        <SaveButton
          quiet
          kind="outline"
          tone="amber"
          label={t('orders.prescriptionChanged.keep')}
          onPress={() => decide.run(false)}
        />
      </View>
    </Notice>
  );
}
