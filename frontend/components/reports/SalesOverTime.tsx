import { sumOf } from '@optical-shop/domain/money';
import type { DayRange, SalesReport } from '@optical-shop/domain/reports';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useReportFormat } from '../../hooks/useReportFormat';
import { groupDays, periodFor } from '../../utils/reports/periods';
import { BarChart } from '../chart/BarChart';
import { Card } from '../ui/Card';
import { Segments } from '../ui/Segments';

const MEASURES = {
  revenue: { label: 'reports.revenue', tone: 'emerald', unit: 'money' },
  orders: { label: 'reports.orders', tone: 'blue', unit: 'count' },
  collected: { label: 'reports.sales.collected', tone: 'indigo', unit: 'money' },
} as const;
type Measure = keyof typeof MEASURES;

export function SalesOverTime({ days }: { days: SalesReport['rows'] }): ReactElement {
  const { t } = useTranslation();
  const { dayAs, range, tally } = useReportFormat();
  const [measure, setMeasure] = useState<Measure>('revenue');
  const { label, tone, unit } = MEASURES[measure];
  const period = periodFor(days.length);
  const title = t(`reports.sales.by.${period}`, { measure: t(label) });
  // A longer period is named by its days, since the range may hold only part of it.
  const nameOf = (span: DayRange): string =>
    period === 'day' ? dayAs('withWeekday', span.from) : range(span);
  const bars = groupDays(days, period).map(({ rows, ...span }) => ({
    key: span.from,
    name: nameOf(span),
    shortName: dayAs(period === 'week' ? 'day' : period, span.from),
    value: sumOf(rows.map((row) => row[measure])),
    detail:
      measure === 'revenue'
        ? t('reports.orderCount', tally(sumOf(rows.map(({ orders }) => orders))))
        : undefined,
  }));
  return (
    <Card title={title}>
      <Segments
        tone={tone}
        value={measure}
        onChange={setMeasure}
        options={(Object.keys(MEASURES) as Measure[]).map((value) => ({
          value,
          label: t(MEASURES[value].label),
        }))}
      />
      <BarChart title={title} bars={bars} tone={tone} unit={unit} empty={t('reports.sales.none')} />
    </Card>
  );
}
