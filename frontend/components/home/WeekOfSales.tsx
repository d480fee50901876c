import { sumOf } from '@optical-shop/domain/money';
import type { Home } from '@optical-shop/domain/reports';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useNavigate } from '../../hooks/navigation';
import { useReportFormat } from '../../hooks/useReportFormat';
import { addresses } from '../../utils/addresses';
import { BarChart } from '../chart/BarChart';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

export function WeekOfSales({ week }: { week: NonNullable<Home['week']> }): ReactElement {
  const { t } = useTranslation();
  const { dayAs, money, tally } = useReportFormat();
  const navigate = useNavigate();
  const openReport = (): void =>
    navigate(addresses.reports({ name: 'sales', from: week[0]?.day, to: week.at(-1)?.day }));
  const total = money(sumOf(week.map(({ revenue }) => revenue)));
  return (
    <Card
      title={t('common.range.week')}
      action={
        <Button
          kind="plain"
          label={t('home.week.report')}
          onPress={openReport}
          className="-my-2 -mr-3"
        />
      }
    >
      <BarChart
        title={t('home.week.chart')}
        empty={t('home.week.none')}
        tone="blue"
        bars={week.map(({ day, orders, revenue }) => ({
          key: day,
          name: dayAs('withWeekday', day),
          shortName: dayAs('weekday', day),
          value: revenue,
          detail: t('home.week.orders', tally(orders)),
        }))}
      />
      <Text variant="small" tone="muted" className="text-center">
        {t('home.week.total', { total })}
      </Text>
    </Card>
  );
}
