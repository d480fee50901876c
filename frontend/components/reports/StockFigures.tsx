import type { DayRange, InventoryReport } from '@optical-shop/domain/reports';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useReport } from '../../hooks/reports';
import { useReportFormat } from '../../hooks/useReportFormat';
import { BarChart } from '../chart/BarChart';
import { Box } from '../ui/Box';
import { Card } from '../ui/Card';
import { Columns } from '../ui/Columns';
import { FigureTile } from '../ui/FigureTile';
import { NotLoaded } from '../ui/Loaded';
import { AfterFirstPaint } from '../ui/AfterFirstPaint';
import { Breakdown } from './Breakdown';
import { Note } from './Note';
import { StockBreakdown } from './StockBreakdown';
import { StockTables } from './StockTables';

export function StockFigures({ range }: { range: DayRange }): ReactElement {
  const { t } = useTranslation();
  const query = useReport('inventory', range);
  const { money, count } = useReportFormat();
  const report = query.data;
  if (!report) return <NotLoaded query={query} />;
  const { rows, categories } = report;
  const title = t('reports.inventory.chart');
  const bars = rows
    .filter(({ units_sold }) => units_sold > 0)
    .map(({ item_id, name, units_sold, sales }) => ({
      key: item_id,
      name,
      value: units_sold,
      detail: money(sales),
    }));
  return (
    <>
      <StockTiles report={report} />
      <Note>{t('reports.inventory.note')}</Note>
      <AfterFirstPaint>
        <Columns>
          <Card title={title}>
            <BarChart
              sideways
              unit="count"
              title={title}
              bars={bars}
              empty={t('reports.inventory.none')}
            />
          </Card>
          {categories.length > 0 && (
            <Breakdown
              title={t('reports.inventory.categories')}
              parts={categories.map(({ category, stock_value, quantity, units_sold }) => ({
                label: t(`common.categories.${category}`),
                amount: stock_value,
                detail: t('reports.inventory.categoryUnits', {
                  quantity: count(quantity),
                  sold: count(units_sold),
                }),
              }))}
            />
          )}
        </Columns>
        <StockBreakdown range={range} />
        <StockTables report={report} range={range} />
      </AfterFirstPaint>
    </>
  );
}

function StockTiles({ report }: { report: InventoryReport }): ReactElement {
  const { t } = useTranslation();
  const { money, count, percent, tally } = useReportFormat();
  const { totals, sales, margin, unsold } = report;
  return (
    <Box className="flex-row flex-wrap gap-3">
      <FigureTile
        icon="cube-outline"
        tone="emerald"
        label={t('reports.inventory.stockValue')}
        value={money(totals.stock_value)}
      />
      <FigureTile
        icon="bag-handle-outline"
        tone="blue"
        label={t('reports.inventory.unitsSold')}
        value={count(totals.units_sold)}
      />
      <FigureTile
        icon="trending-up"
        tone="violet"
        label={t('reports.inventory.margin')}
        value={money(margin)}
      >
        {sales > 0 && (
          <Note>{t('reports.inventory.ofSales', { percent: percent(margin / sales) })}</Note>
        )}
      </FigureTile>
      <FigureTile
        icon="warning-outline"
        tone="amber"
        label={t('reports.inventory.lowStock')}
        value={count(totals.low_stock)}
      />
      <FigureTile
        icon="moon-outline"
        tone="gray"
        label={t('reports.inventory.unsold')}
        value={money(unsold.stock_value)}
      >
        <Note>{t('reports.inventory.itemCount', tally(unsold.items))}</Note>
      </FigureTile>
    </Box>
  );
}
