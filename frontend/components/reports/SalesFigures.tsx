import type { DayRange, SalesReport } from '@optical-shop/domain/reports';
import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useReport } from '../../hooks/reports';
import { useMethodName } from '../../hooks/useMethodName';
import { useReportFormat } from '../../hooks/useReportFormat';
import { Box } from '../ui/Box';
import { Card } from '../ui/Card';
import { Columns } from '../ui/Columns';
import { FigureTile } from '../ui/FigureTile';
import { NotLoaded } from '../ui/Loaded';
import { AfterFirstPaint } from '../ui/AfterFirstPaint';
import { Breakdown } from './Breakdown';
import { Change } from './Change';
import { Note } from './Note';
import { OrdersOfDay } from './OrdersOfDay';
import { SalesMakeUp } from './SalesMakeUp';
import { SalesByMember } from './SalesByMember';
import { SalesOverTime } from './SalesOverTime';
import { Table } from './Table';
import { TaxByRate } from './TaxByRate';

export function SalesFigures({ range }: { range: DayRange }): ReactElement {
  const { t } = useTranslation();
  const query = useReport('sales', range);
  const { money, count, dayAs } = useReportFormat();
  const nameOf = useMethodName();
  const [opened, setOpened] = useState<string>();
  // A dialog would cover the order that it opened, so it waits until Back.
  const focused = useIsFocused();
  const report = query.data;
  if (!report) return <NotLoaded query={query} />;
  const { rows, totals, methods, taxes } = report;
  const openedDay = rows.find(({ day }) => day === opened);
  const busyDays = rows.filter(({ day: _day, ...figures }) => Object.values(figures).some(Boolean));
  return (
    <>
      <SalesTiles report={report} />
      <AfterFirstPaint>
        <SalesOverTime days={rows} />
        <Columns>
          <Breakdown
            title={t('reports.sales.methods')}
            parts={methods.map(({ method, collected }) => ({
              label: nameOf(method),
              amount: collected,
              tone: 'indigo',
            }))}
          />
          <SalesMakeUp report={report} />
        </Columns>
        <TaxByRate taxes={taxes} range={range} />
        {report.members.length > 1 && <SalesByMember members={report.members} range={range} />}
        <Card title={t('reports.sales.table')}>
          <Table
            title={t('reports.sales.table')}
            subject={{
              heading: t('reports.sales.day'),
              name: ({ day }) => dayAs('withWeekday', day),
            }}
            columns={[
              { heading: t('reports.orders'), of: 'orders', show: count },
              { heading: t('reports.revenue'), of: 'revenue', show: money },
              ...(rows.some(({ changes }) => changes !== 0)
                ? [
                    {
                      heading: t('reports.sales.changesColumn'),
                      of: 'changes' as const,
                      show: money,
                    },
                  ]
                : []),
              { heading: t('reports.sales.returned'), of: 'returned', show: money },
              { heading: t('reports.sales.collected'), of: 'collected', show: money },
              { heading: t('reports.sales.refunded'), of: 'refunded', show: money },
              { heading: t('reports.sales.outstanding'), of: 'outstanding', show: money },
            ]}
            rows={busyDays.reverse()}
            totals={{ ...totals, changes: report.changes }}
            empty={t('reports.sales.none')}
            onOpen={({ day }) => setOpened(day)}
          />
        </Card>
      </AfterFirstPaint>
      {focused && openedDay && (
        <OrdersOfDay sales={openedDay} onClose={() => setOpened(undefined)} />
      )}
    </>
  );
}

const COMPARED = [
  { figure: 'revenue', label: 'reports.revenue', icon: 'trending-up', tone: 'emerald' },
  { figure: 'orders', label: 'reports.orders', icon: 'receipt-outline', tone: 'blue' },
  {
    figure: 'average_order',
    label: 'reports.sales.average',
    icon: 'calculator-outline',
    tone: 'violet',
  },
  { figure: 'collected', label: 'reports.sales.collected', icon: 'cash-outline', tone: 'indigo' },
] as const;

function SalesTiles({ report }: { report: SalesReport }): ReactElement {
  const { t } = useTranslation();
  const { money, count, range } = useReportFormat();
  const { totals, previous, average_order } = report;
  const now = { ...totals, average_order };
  return (
    <>
      <Box className="flex-row flex-wrap gap-3">
        {COMPARED.map(({ figure, label, ...props }) => (
          <FigureTile
            key={figure}
            {...props}
            label={t(label)}
            value={(figure === 'orders' ? count : money)(now[figure])}
          >
            <Change now={now[figure]} before={previous[figure]} />
          </FigureTile>
        ))}
        <FigureTile
          icon="hourglass-outline"
          tone="orange"
          label={t('reports.sales.outstanding')}
          value={money(totals.outstanding)}
        />
      </Box>
      <Note>{t('reports.sales.comparedWith', { range: range(previous) })}</Note>
    </>
  );
}
