import { addDays } from '@optical-shop/domain/days';
import { day as daySchema } from '@optical-shop/domain/fields';
import type { Takings } from '@optical-shop/domain/payments';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useTranslation } from '../../context/wording';
import { useTakings } from '../../hooks/payments';
import { useNavigate } from '../../hooks/navigation';
import { useShopFormat } from '../../hooks/useShopFormat';
import { addresses } from '../../utils/addresses';
import { Page } from '../shared/Page';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { DayField } from '../ui/DayField';
import { EmptyState } from '../ui/EmptyState';
import { FigureTile } from '../ui/FigureTile';
import { IconButton } from '../ui/IconButton';
import { LabelValue } from '../ui/LabelValue';
import { Loaded } from '../ui/Loaded';
import { METHOD_ICONS } from '../ui/MethodTiles';
import { MoneyRow } from './MoneyRow';

const ENTRIES_AT_A_TIME = 50;

/** What should be in the till for a day: today, unless `day` says otherwise. */
export function DayTakings({
  day,
  onDay,
}: {
  day?: string;
  onDay: (day?: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const today = useShopFormat().today();
  const asked = daySchema.safeParse(day).data;
  const takings = useTakings(asked);
  // Offline, the stored “today” may be an earlier day.
  const shown = asked ?? takings.data?.day ?? today;
  return (
    <Page>
      <View className="flex-row items-center gap-1 self-center">
        <IconButton
          icon="chevron-back"
          label={t('payments.takings.dayBefore')}
          onPress={() => onDay(addDays(shown, -1))}
        />
        <DayField
          hideLabel
          label={t('payments.date')}
          className="w-52"
          value={shown}
          max={today}
          onChange={(next) => next && daySchema.safeParse(next).success && onDay(next)}
        />
        <IconButton
          icon="chevron-forward"
          label={t('payments.takings.dayAfter')}
          disabled={shown >= today}
          onPress={() => onDay(addDays(shown, 1))}
        />
      </View>
      <Loaded query={takings}>
        {(figures) => <Figures key={figures.day} takings={figures} />}
      </Loaded>
    </Page>
  );
}

function Figures({ takings }: { takings: Takings }): ReactElement {
  const { t } = useTranslation();
  const { money, instant } = useShopFormat();
  const navigate = useNavigate();
  const [count, setCount] = useState(ENTRIES_AT_A_TIME);
  const { entries } = takings;
  if (entries.length === 0) return <EmptyState icon="cash" title={t('payments.takings.none')} />;
  return (
    <>
      <View className="flex-row flex-wrap gap-3">
        {takings.methods.map(({ method, net }) => (
          <FigureTile
            key={method}
            tone="indigo"
            icon={METHOD_ICONS[method]}
            label={t(`common.methods.${method}`)}
            value={money(net)}
          />
        ))}
      </View>
      <Card>
        <LabelValue label={t('payments.takings.collected')} value={money(takings.collected)} />
        <LabelValue label={t('payments.refunded')} value={money(-takings.refunded)} />
        <LabelValue
          strong
          testID="takings-net"
          tone="emerald"
          label={t('payments.takings.net')}
          value={money(takings.net)}
        />
      </Card>
      <Card title={t('payments.takings.entries')}>
        {entries.slice(0, count).map((entry) => {
          const method = t(`common.methods.${entry.method}`);
          const isRefund = entry.kind === 'refund';
          return (
            <Pressable
              key={entry.id}
              role="link"
              onPress={() => navigate(addresses.orders({ id: entry.order_id }))}
              className="border-t border-gray-200 pt-2 active:bg-gray-100"
            >
              <MoneyRow
                title={`${entry.order_no} · ${entry.customer_name}`}
                particulars={[
                  isRefund ? t('payments.refundBy', { method }) : method,
                  instant(entry.created_at),
                  entry.created_by_name,
                  entry.note,
                ]}
                amount={isRefund ? -entry.amount : entry.amount}
                isVoid={entry.voided_at !== null}
              />
            </Pressable>
          );
        })}
        {entries.length > count && (
          <Button
            kind="plain"
            label={t('payments.takings.more', { count: entries.length - count })}
            onPress={() => setCount(count + ENTRIES_AT_A_TIME)}
          />
        )}
      </Card>
    </>
  );
}
