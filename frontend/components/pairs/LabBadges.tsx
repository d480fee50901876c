import { labStageOf, labStandingOf, type LabStanding } from '@optical-shop/domain/lab';
import type { OrderSummary } from '@optical-shop/domain/orders';
import type { Pair } from '@optical-shop/domain/pairs';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useShopFormat } from '../../hooks/useShopFormat';
import { Badge } from '../ui/Badge';

/** The most pressing thing about the pairs. */
function LabBadge({ lab_due, pairs_to_send, pairs_at_lab }: LabStanding): ReactElement | null {
  const { t } = useTranslation();
  const { today } = useShopFormat();
  if (lab_due !== null && lab_due < today())
    return <Badge tone="red" label={t('course.lab.late')} />;
  if (pairs_to_send > 0) return <Badge tone="amber" label={t('course.lab.to_send')} />;
  return pairs_at_lab > 0 ? <Badge tone="blue" label={t('course.lab.at_lab')} /> : null;
}

export function PairLabBadge({ pair }: { pair: Pair }): ReactElement {
  const { t } = useTranslation();
  if (labStageOf(pair) === 'received')
    return <Badge tone="emerald" label={t('course.lab.received')} />;
  return <LabBadge {...labStandingOf([pair])} />;
}

/** What an open order waits for: the lab, or word to its customer. */
export function CourseBadge({ order }: { order: OrderSummary }): ReactElement | null {
  const { t } = useTranslation();
  const { instant } = useShopFormat();
  if (order.status === 'pending') return <LabBadge {...order} />;
  if (order.status !== 'ready') return null;
  if (order.told_at === null) return <Badge tone="amber" label={t('course.told.notYet')} />;
  return <Badge label={t('course.told.on', { day: instant(order.told_at) })} />;
}
