import { TOP_ROWS, type DayRange, type InventoryReport } from '@optical-shop/domain/reports';
import { router } from 'expo-router';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useStockView } from '../../hooks/reports';
import { useReportFormat } from '../../hooks/useReportFormat';
import type { StockRow, StockView } from '../../services/api/reports';
import { addresses } from '../../utils/addresses';
import type { Column } from '../../utils/reports/columns';
import { Card } from '../ui/Card';
import { NotLoaded } from '../ui/Loaded';
import { Segments } from '../ui/Segments';
import { Note } from './Note';
import { restOf, Table } from './Table';

interface Props {
  report: InventoryReport;
  range: DayRange;
}

export function StockTables({ report, range }: Props): ReactElement {
  const { t } = useTranslation();
  const { count } = useReportFormat();
  const [view, setView] = useState<StockView | 'sold'>('sold');
  const { rows, totals, sales, margin, unsold } = report;
  return (
    <Card title={t('reports.inventory.table')}>
      <Segments
        tone="emerald"
        value={view}
        onChange={setView}
        options={[
          { value: 'sold', label: t('reports.inventory.sold') },
          {
            value: 'low_stock',
            label: t('reports.inventory.lowStock'),
            count: count(totals.low_stock),
          },
          { value: 'unsold', label: t('reports.inventory.unsold'), count: count(unsold.items) },
        ]}
      />
      {view === 'sold' ? (
        <>
          <ItemTable
            figures={['units_sold', 'sales', 'margin', 'quantity', 'stock_value']}
            rows={rows}
            totals={{ ...totals, sales, margin }}
            empty={t('reports.inventory.noItems')}
          />
          {rows.length === TOP_ROWS && <Note>{t('reports.table.top', { shown: TOP_ROWS })}</Note>}
        </>
      ) : (
        <WholeList key={view} view={view} report={report} range={range} />
      )}
    </Card>
  );
}

function WholeList({ view, report, range }: Props & { view: StockView }): ReactElement {
  const { t } = useTranslation();
  const { items, query } = useStockView(view, range);
  if (!query.data) return <NotLoaded query={query} />;
  const low = view === 'low_stock';
  const total = low ? report.totals.low_stock : report.unsold.items;
  return (
    <>
      <ItemTable
        figures={low ? ['quantity', 'reorder_level', 'units_sold'] : ['quantity', 'stock_value']}
        rows={items}
        totals={low ? undefined : { stock_value: report.unsold.stock_value }}
        empty={t(`reports.inventory.empty.${view}`)}
        more={restOf(query, total)}
      />
      {query.isFetchNextPageError && <NotLoaded query={query} />}
    </>
  );
}

type ItemTableProps = Pick<
  ComponentProps<typeof Table<StockRow>>,
  'rows' | 'totals' | 'empty' | 'more'
> & {
  figures: Column<StockRow>['of'][];
};

function ItemTable({ figures, ...table }: ItemTableProps): ReactElement {
  const { t } = useTranslation();
  const { money, count } = useReportFormat();
  const columns = {
    units_sold: { heading: t('reports.inventory.unitsSold'), show: count },
    sales: { heading: t('reports.inventory.sales'), show: money },
    margin: { heading: t('reports.inventory.margin'), show: money },
    quantity: { heading: t('reports.inventory.quantity'), show: count },
    reorder_level: { heading: t('reports.inventory.reorderLevel'), show: count },
    stock_value: { heading: t('reports.inventory.stockValue'), show: money },
  };
  return (
    <Table
      {...table}
      title={t('reports.inventory.table')}
      subject={{
        heading: t('reports.inventory.item'),
        name: ({ name }) => name,
        detail: ({ sku }) => sku,
      }}
      columns={figures.map((of) => ({ of, ...columns[of] }))}
      onOpen={({ item_id }) => router.navigate(addresses.inventory({ id: item_id }))}
    />
  );
}
