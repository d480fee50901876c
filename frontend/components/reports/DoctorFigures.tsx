import type { DayRange } from '@optical-shop/domain/reports';
import { useIsFocused } from 'expo-router';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useReport } from '../../hooks/reports';
import { useScreenParams } from '../../hooks/useScreenParams';
import { useReportFormat } from '../../hooks/useReportFormat';
import { addresses } from '../../utils/addresses';
import { BarChart } from '../chart/BarChart';
import { Box } from '../ui/Box';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FigureTile } from '../ui/FigureTile';
import { NotLoaded } from '../ui/Loaded';
import { AfterFirstPaint } from '../ui/AfterFirstPaint';
import { Note } from './Note';
import { StatementDialog } from './StatementDialog';
import { Table } from './Table';

export function DoctorFigures({ range }: { range: DayRange }): ReactElement {
  const { t } = useTranslation();
  const query = useReport('doctors', range);
  const { money, count, tally } = useReportFormat();
  const [{ doctor }, setParams] = useScreenParams('reports');
  const focused = useIsFocused();
  if (!query.data) return <NotLoaded query={query} />;
  const { rows, totals } = query.data;
  const title = t('reports.doctors.chart');
  const bars = rows
    .filter(({ orders, revenue }) => orders !== 0 || revenue !== 0)
    .map(({ doctor_id, name, revenue, orders }) => ({
      key: doctor_id,
      name,
      value: revenue,
      detail: t('reports.orderCount', tally(orders)),
    }));
  return (
    <>
      <Box className="flex-row flex-wrap gap-3">
        <FigureTile
          icon="receipt-outline"
          tone="blue"
          label={t('reports.doctors.referred')}
          value={count(totals.orders)}
        />
        <FigureTile
          icon="trending-up"
          tone="emerald"
          label={t('reports.revenue')}
          value={money(totals.revenue)}
        />
        <FigureTile
          icon="medkit-outline"
          tone="violet"
          label={t('reports.doctors.commission')}
          value={money(totals.commission)}
        />
        <FigureTile
          icon="wallet-outline"
          tone="amber"
          label={t('doctors.owed')}
          value={money(totals.owed)}
        />
      </Box>
      <Note>{`${t('reports.doctors.note')} ${t('doctors.owedNote')}`}</Note>
      <AfterFirstPaint>
        <Card title={title}>
          <BarChart
            sideways
            tone="violet"
            title={title}
            bars={bars}
            empty={t('reports.doctors.none')}
          />
        </Card>
        <Card title={t('reports.doctors.table')}>
          <Table
            title={t('reports.doctors.table')}
            subject={{ heading: t('reports.doctors.doctor'), name: ({ name }) => name }}
            columns={[
              { heading: t('reports.orders'), of: 'orders', show: count },
              { heading: t('reports.revenue'), of: 'revenue', show: money },
              { heading: t('reports.doctors.commission'), of: 'commission', show: money },
              { heading: t('doctors.paid'), of: 'paid', show: money },
              { heading: t('doctors.owed'), of: 'owed', show: money },
            ]}
            rows={rows}
            totals={totals}
            empty={t('reports.doctors.none')}
            onOpen={({ doctor_id }) =>
              router.navigate(addresses.customers({ view: 'doctors', id: doctor_id }))
            }
            action={({ doctor_id, name }) => (
              <Button
                kind="plain"
                tone="violet"
                icon="document-text-outline"
                label={t('reports.statement.title')}
                accessibilityLabel={t('reports.statement.of', { name })}
                onPress={() => setParams({ doctor: doctor_id })}
              />
            )}
          />
        </Card>
      </AfterFirstPaint>
      {focused && doctor && (
        <StatementDialog
          doctorId={doctor}
          range={range}
          onClose={() => setParams({ doctor: undefined })}
        />
      )}
    </>
  );
}
