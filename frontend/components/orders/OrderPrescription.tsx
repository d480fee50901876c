import { isExpired, type PrescriptionValues } from '@optical-shop/domain/prescriptions';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useShopFormat } from '../../hooks/useShopFormat';
import { PrescriptionGrid } from '../prescriptions/PrescriptionGrid';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

interface Props {
  values: PrescriptionValues;
  orderedOn: string;
}

/** The order's own copy, which is what the lab is given. */
export function OrderPrescription({ values, orderedOn }: Props): ReactElement {
  const { t } = useTranslation();
  const { day } = useShopFormat();
  const { date, expires_on, notes } = values;
  return (
    <Card
      title={t(values.kind === 'glasses' ? 'orders.prescription' : 'course.contactLenses')}
      action={
        <Text variant="small" tone="muted">
          {day(date)}
        </Text>
      }
    >
      {expires_on !== null && isExpired(values, orderedOn) && (
        <Badge tone="amber" label={t('prescriptions.expired', { day: day(expires_on) })} />
      )}
      <PrescriptionGrid values={values} />
      {notes ? <Text variant="small">{notes}</Text> : null}
    </Card>
  );
}
