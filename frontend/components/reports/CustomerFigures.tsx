import { share, sumOf } from '@optical-shop/domain/money';
import { TOP_ROWS, type CustomersReport, type DayRange } from '@optical-shop/domain/reports';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useReport } from '../../hooks/reports';
import { useReportFormat } from '../../hooks/useReportFormat';
import { addresses } from '../../utils/addresses';
import { BarChart } from '../chart/BarChart';
import { Box } from '../ui/Box';
import { Card } from '../ui/Card';
import { Columns } from '../ui/Columns';
import { FigureTile } from '../ui/FigureTile';
import { NotLoaded } from '../ui/Loaded';
import { AfterFirstPaint } from '../ui/AfterFirstPaint';
import { Breakdown } from './Breakdown';
import { Note } from './Note';
import { Table } from './Table';

const AGES = [
  { age: 'not_yet_due', tone: 'emerald' },
  { age: 'days_1_30', tone: 'amber' },
  { age: 'days_31_60', tone: 'orange' },
  { age: 'over_60', tone: 'red' },
] as const;

export function CustomerFigures({ range }: { range: DayRange }): ReactElement {
  const { t } = useTranslation();
  const query = useReport('customers', range);
  const { money, count, tally } = useReportFormat();
  if (!query.data) return <NotLoaded query={query} />;
  const { rows, totals, buyers, walk_ins, owed } = query.data;
  const all = (figure: keyof typeof buyers.new): number =>
    buyers.new[figure] + buyers.returning[figure];
  const title = t('reports.customers.chart');
  const bars = rows.map(({ customer_id, name, spend, orders }) => ({
    key: customer_id,
    name,
    value: spend,
    detail: t('reports.orderCount', tally(orders)),
  }));
  return (
    <>
      <Box className="flex-row flex-wrap gap-3">
        <FigureTile
          icon="person-add-outline"
          tone="emerald"
          label={t('reports.customers.newCustomers')}
          value={count(totals.new_customers)}
        />
        <FigureTile
          icon="people-outline"
          tone="blue"
          label={t('reports.customers.buyers')}
          value={count(all('customers'))}
        />
        <FigureTile
          icon="calculator-outline"
          tone="violet"
          label={t('reports.customers.averageSpend')}
          value={money(share(all('spend'), 1, all('customers')))}
        />
        <FigureTile
          icon="wallet-outline"
          tone="indigo"
          label={t('reports.customers.owed')}
          value={money(sumOf(Object.values(owed)))}
          onPress={() => router.push(addresses.payments({ back: 'true' }))}
        />
      </Box>
      {(walk_ins.orders !== 0 || walk_ins.spend !== 0) && (
        <Note>{t('reports.customers.walkIns', { amount: money(walk_ins.spend) })}</Note>
      )}
      <AfterFirstPaint>
        <Columns>
          <Card title={title}>
            <BarChart
              sideways
              tone="blue"
              title={title}
              bars={bars}
              empty={t('reports.customers.none')}
            />
          </Card>
          <CustomerBreakdowns buyers={buyers} owed={owed} />
        </Columns>
        <Card title={t('reports.customers.table')}>
          <Table
            title={t('reports.customers.table')}
            subject={{ heading: t('reports.customers.customer'), name: ({ name }) => name }}
            columns={[
              { heading: t('reports.orders'), of: 'orders', show: count },
              { heading: t('reports.customers.spend'), of: 'spend', show: money },
            ]}
            rows={rows}
            totals={{ orders: all('orders'), spend: all('spend') }}
            empty={t('reports.customers.none')}
            onOpen={({ customer_id }) => router.navigate(addresses.customers({ id: customer_id }))}
          />
          {rows.length === TOP_ROWS && <Note>{t('reports.table.top', { shown: TOP_ROWS })}</Note>}
        </Card>
      </AfterFirstPaint>
    </>
  );
}

function CustomerBreakdowns({
  buyers,
  owed,
}: Pick<CustomersReport, 'buyers' | 'owed'>): ReactElement {
  const { t } = useTranslation();
  const { tally } = useReportFormat();
  return (
    <Box className="gap-4">
      <Breakdown
        title={t('reports.customers.split')}
        parts={(['new', 'returning'] as const).map((kind) => ({
          label: t(`reports.customers.${kind}`),
          amount: buyers[kind].spend,
          tone: 'blue',
          detail: [
            t('reports.customers.customerCount', tally(buyers[kind].customers)),
            t('reports.orderCount', tally(buyers[kind].orders)),
          ].join(' · '),
        }))}
      />
      <Breakdown
        title={t('reports.customers.owedByAge')}
        parts={AGES.map(({ age, tone }) => ({
          label: t(`reports.customers.ages.${age}`),
          amount: owed[age],
          tone,
        }))}
      />
    </Box>
  );
}
