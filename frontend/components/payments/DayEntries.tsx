import type { Takings } from '@optical-shop/domain/till';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useNavigate } from '../../hooks/navigation';
import { useLaterEntries } from '../../hooks/till';
import { useMethodName } from '../../hooks/useMethodName';
import { useShopFormat } from '../../hooks/useShopFormat';
import { addresses } from '../../utils/addresses';
import { Tappable } from '../ui/Box';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { MoneyRow } from './MoneyRow';

export function DayEntries({ takings }: { takings: Takings }): ReactElement {
  const { t } = useTranslation();
  const { instant } = useShopFormat();
  const nameOf = useMethodName();
  const navigate = useNavigate();
  const [wantsMore, setWantsMore] = useState(false);
  const { items: later, query } = useLaterEntries(takings, wantsMore);
  const lastShown = takings.entries.at(-1)?.id ?? '';
  const entries = [...takings.entries, ...later.filter(({ id }) => id < lastShown)];
  const closedAt = takings.closing?.created_at;
  return (
    <Card title={t('payments.takings.entries')}>
      {entries.map((entry) => {
        const method = nameOf(entry.method);
        const isRefund = entry.kind === 'refund';
        const isLate = closedAt && (entry.voided_at ?? entry.created_at) > closedAt;
        return (
          <Tappable
            key={entry.id}
            role="link"
            onPress={() => navigate(addresses.orders({ id: entry.order_id }))}
            className="border-t border-gray-200 pt-2 active:bg-gray-100"
          >
            <MoneyRow
              title={`${entry.order_no} · ${entry.customer_name}`}
              particulars={[
                isRefund ? t('payments.refundBy', { method }) : method,
                entry.payer_name,
                instant(entry.created_at),
                entry.created_by_name,
                entry.note,
                isLate ? t('till.changed') : null,
              ]}
              amount={isRefund ? -entry.amount : entry.amount}
              isVoid={entry.voided_at !== null}
            />
          </Tappable>
        );
      })}
      {takings.next_cursor !== null && (!query.data || query.hasNextPage) && (
        <Button
          kind="plain"
          label={t('payments.takings.more')}
          busy={query.isFetching}
          onPress={() => (wantsMore ? void query.fetchNextPage() : setWantsMore(true))}
        />
      )}
    </Card>
  );
}
