import type { CountSummary, Finishing, Tally } from '@optical-shop/domain/stock-counts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useShopFormat } from '../../hooks/useShopFormat';
import type { Write } from '../../hooks/useWrite';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { LabelValue } from '../ui/LabelValue';
import { Notice } from '../ui/Notice';
import { SwitchField } from '../ui/SwitchField';
import { Text } from '../ui/Text';

interface Props {
  count: CountSummary;
  unsent: number;
  finish: Write<Finishing>;
  onClose: () => void;
}

export function FinishDialog({ count, unsent, finish, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { money } = useShopFormat();
  const [areGone, setAreGone] = useState(false);
  const { lost, found, gone, missing, stopped_items } = count;
  const parts: ['lost' | 'found' | 'gone', Tally, number][] = [
    ['lost', lost, -1],
    ['found', found, 1],
  ];
  if (areGone) parts.push(['gone', gone, -1]);
  const net = parts.reduce((sum, [, { value = 0 }, sign]) => sum + sign * value, 0);
  return (
    <ConfirmDialog
      tone="emerald"
      title={t('counts.finishTitle')}
      confirmLabel={t('counts.book')}
      busy={finish.pending}
      onConfirm={() => finish.run({ uncounted_are_gone: areGone })}
      onClose={onClose}
    >
      {unsent > 0 && <Notice tone="amber" message={t('counts.unsent', { count: unsent })} />}
      {parts.map(([name, { units, value = 0 }, sign]) => (
        <LabelValue
          key={name}
          label={t(`counts.${name}`, { count: units })}
          value={money(sign * value + 0)}
        />
      ))}
      <LabelValue strong label={t('counts.difference')} value={money(net)} />
      {stopped_items > 0 && (
        <Notice tone="amber" message={t('counts.willStop', { count: stopped_items })} />
      )}
      {gone.items > 0 && (
        <SwitchField
          label={t('counts.areGone', { count: gone.items })}
          value={areGone}
          onChange={setAreGone}
        />
      )}
      {missing > (areGone ? gone.items : 0) && (
        <Text variant="small" tone="muted">
          {areGone
            ? t('counts.spared', { count: missing - gone.items })
            : t('counts.stay', { count: missing })}
        </Text>
      )}
    </ConfirmDialog>
  );
}
