import { prescriptionChanges } from '@optical-shop/domain/documents/prescription-changes';
import type { Order } from '@optical-shop/domain/orders';
import { hasGoneToLab } from '@optical-shop/domain/pairs';
import type { PrescriptionKind } from '@optical-shop/domain/prescriptions';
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

  return (
    <Notice
      tone="amber"
      message={`${t('orders.prescriptionChanged.title')}. ${t('orders.prescriptionChanged.hint')}`}
    >
      <Text variant="small" weight="semibold">
        {t('orders.prescriptionChanged.corrected')}
      </Text>
      {order.changed_prescriptions.map((kind) => (
        <Corrected key={kind} order={order} kind={kind} />
      ))}
      {order.changed_prescriptions.includes('glasses') && hasGoneToLab(order) && (
        <Text variant="small">{t('orders.prescriptionChanged.atLab')}</Text>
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

function Corrected({ order, kind }: { order: Order; kind: PrescriptionKind }): ReactElement | null {
  const { language } = useTranslation();
  const held = kind === 'glasses' ? order.prescription : order.contact_prescription;
  const ids = [order.prescription_id, order.contact_prescription_id];
  const corrected = usePrescriptions(order.customer_id, kind).items.find(({ id }) =>
    ids.includes(id),
  );
  if (!corrected) return null;
  const changes = held ? prescriptionChanges(language, held, corrected) : [];
  return (
    <>
      <PrescriptionGrid values={corrected} />
      {changes.length > 0 && (
        <Text weight="semibold" figure>
          {changes.join('\n')}
        </Text>
      )}
    </>
  );
}
