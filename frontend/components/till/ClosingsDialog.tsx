import type { ClosingRange } from '@optical-shop/domain/till';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useClosings } from '../../hooks/till';
import { useShopFormat } from '../../hooks/useShopFormat';
import { rangesUpTo } from '../../utils/day-ranges';
import { MoneyRow } from '../payments/MoneyRow';
import { RangeChoice } from '../reports/RangeChoice';
import { Tappable } from '../ui/Box';
import { Dialog } from '../ui/Dialog';
import { EmptyState } from '../ui/EmptyState';
import { LabelValue } from '../ui/LabelValue';
import { Loaded } from '../ui/Loaded';
import { ChangedSince } from './ClosingFigures';

interface Props {
  onDay: (day: string) => void;
  onClose: () => void;
}

/** The owner's view of a range: each day's last count, and its difference. */
export function ClosingsDialog({ onDay, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { money, today } = useShopFormat();
  const [range, setRange] = useState(() => rangesUpTo(today()).month);
  const closings = useClosings(range);
  const sum = closings.data?.items.length ? money(closings.data.difference) : undefined;
  return (
    <Dialog
      wide
      title={t('till.closings.list')}
      onClose={onClose}
      footer={
        sum && (
          <LabelValue strong testID="closings-sum" label={t('till.closings.total')} value={sum} />
        )
      }
    >
      <RangeChoice range={range} onPick={setRange} />
      <Loaded query={closings}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon="lock-closed"
              title={t('till.closings.none')}
              hint={t('till.closings.noneHint')}
            />
          ) : (
            items.map((closing) => <ClosingRow key={closing.id} closing={closing} onDay={onDay} />)
          )
        }
      </Loaded>
    </Dialog>
  );
}

function ClosingRow({
  closing,
  onDay,
}: { closing: ClosingRange['items'][number] } & Pick<Props, 'onDay'>): ReactElement {
  const { t } = useTranslation();
  const { money, day } = useShopFormat();
  const { expected, counted, counts } = closing;
  return (
    <Tappable
      role="link"
      onPress={() => onDay(closing.day)}
      className="gap-2 border-t border-gray-200 pt-2 active:bg-gray-100"
    >
      <MoneyRow
        title={day(closing.day)}
        particulars={[
          t('till.closings.figures', { expected: money(expected), counted: money(counted) }),
          closing.created_by_name,
          counts > 1 ? t('till.closings.counts', { times: counts }) : null,
          closing.note,
        ]}
        amount={closing.difference}
      />
      <ChangedSince closing={closing} />
    </Tappable>
  );
}
