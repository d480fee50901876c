import { daysBetween } from '@optical-shop/domain/days';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useShopFormat } from '../../hooks/useShopFormat';
import { Text } from '../ui/Text';

export function DueNote({ due }: { due: string }): ReactElement {
  const { t } = useTranslation();
  const { day, today } = useShopFormat();
  const late = daysBetween(due, today());
  if (late < 0)
    return (
      <Text variant="small" tone="muted" className="shrink">
        {t('orders.dueOn', { day: day(due) })}
      </Text>
    );
  return (
    <Text variant="small" weight="semibold" tone={late === 0 ? 'amber' : 'red'} className="shrink">
      {late === 0 ? t('orders.dueToday') : t('orders.overdueBy', { count: late })}
    </Text>
  );
}
