import type { DayRange } from '@optical-shop/domain/reports';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useStockBreakdown } from '../../hooks/reports';
import { useReportFormat } from '../../hooks/useReportFormat';
import { Card } from '../ui/Card';
import { LabelValue } from '../ui/LabelValue';
import { NotLoaded } from '../ui/Loaded';
import { Segments } from '../ui/Segments';
import { Note } from './Note';
import { Table } from './Table';

export function StockBreakdown({ range }: { range: DayRange }): ReactElement {
  const { t } = useTranslation();
  const { money, count } = useReportFormat();
  const query = useStockBreakdown(range);
  const [by, setBy] = useState<'brands' | 'suppliers'>('brands');
  const breakdown = query.data;
  if (!breakdown) return <NotLoaded query={query} />;
  const hasSuppliers = breakdown.suppliers.some(({ name }) => name);
  const shown = hasSuppliers ? by : 'brands';
  const { counts, adjustments } = breakdown;
  const anyDiffered = [counts, adjustments].some((sums) => sums.lost_units + sums.found_units > 0);
  const title = t(`supplies.report.${shown}.title`);
  return (
    <>
      <Card title={title}>
        {hasSuppliers && (
          <Segments
            tone="emerald"
            value={by}
            onChange={setBy}
            options={(['brands', 'suppliers'] as const).map((value) => ({
              value,
              label: t(`supplies.report.${value}.heading`),
            }))}
          />
        )}
        <Table
          key={shown}
          title={title}
          subject={{
            heading: t(`supplies.report.${shown}.heading`),
            name: ({ name }) => name ?? t(`supplies.report.${shown}.none`),
          }}
          columns={[
            { of: 'units_sold', heading: t('reports.inventory.unitsSold'), show: count },
            { of: 'sales', heading: t('reports.inventory.sales'), show: money },
            { of: 'margin', heading: t('reports.inventory.margin'), show: money },
          ]}
          rows={breakdown[shown]}
          empty={t('reports.inventory.none')}
        />
      </Card>
      {anyDiffered && (
        <Card title={t('supplies.report.differences')}>
          {(['counts', 'adjustments'] as const).flatMap((source) =>
            (['lost', 'found'] as const).map((way) => (
              <LabelValue
                key={source + way}
                label={t(`supplies.report.${source}.${way}`, {
                  units: count(breakdown[source][`${way}_units`]),
                })}
                value={money(breakdown[source][`${way}_value`])}
              />
            )),
          )}
          <Note>{t('supplies.report.atCost')}</Note>
        </Card>
      )}
    </>
  );
}
