import type { OrderStatus } from '@optical-shop/domain/order-status';
import type { ReactElement } from 'react';
import type { Tone } from '../../constants/theme';
import { useTranslation } from '../../context/wording';
import { Badge } from '../ui/Badge';

const TONES: Record<OrderStatus, Tone> = {
  pending: 'blue',
  ready: 'violet',
  delivered: 'emerald',
  cancelled: 'red',
};

export function StatusBadge({ status }: { status: OrderStatus }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`common.statuses.${status}`)} tone={TONES[status]} />;
}
