import type { Closing } from '@optical-shop/domain/till';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useMethodName } from '../../hooks/useMethodName';
import { useShopFormat } from '../../hooks/useShopFormat';
import { LabelValue } from '../ui/LabelValue';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { Difference } from './Difference';

/** What has moved since a count, or nothing. Cash is told by its effect on the drawer. */
export function ChangedSince({ closing }: { closing: Closing }): ReactElement | null {
  const { t } = useTranslation();
  const { money } = useShopFormat();
  const nameOf = useMethodName();
  const changes = [
    { method: 'cash', amount: closing.changed_since } as const,
    ...closing.changes.filter(({ method }) => method !== 'cash'),
  ]
    .filter(({ amount }) => amount !== 0)
    .map(({ method, amount }) => `${nameOf(method)} ${amount > 0 ? '+' : ''}${money(amount)}`);
  if (changes.length === 0) return null;
  return <Notice tone="amber" message={`${t('till.changed')}: ${changes.join(' · ')}`} />;
}

export function ClosingFigures({ closing }: { closing: Closing }): ReactElement {
  const { t } = useTranslation();
  const { money, instant } = useShopFormat();
  const closed = t('till.closed', {
    when: instant(closing.created_at),
    name: closing.created_by_name,
  });
  return (
    <>
      <Text variant="small" tone="muted">
        {[closed, closing.note].filter(Boolean).join(' · ')}
      </Text>
      <LabelValue label={t('till.float')} value={money(closing.float)} />
      <LabelValue label={t('till.expected')} value={money(closing.expected)} />
      <LabelValue label={t('till.counted')} value={money(closing.counted)} />
      <Difference amount={closing.difference} />
      <ChangedSince closing={closing} />
    </>
  );
}
