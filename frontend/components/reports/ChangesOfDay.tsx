import { sumOf } from '@optical-shop/domain/money';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useDayChanges } from '../../hooks/credits';
import { useReportFormat } from '../../hooks/useReportFormat';
import { addresses } from '../../utils/addresses';
import { entryName } from '../../utils/documents/statement';
import { NotLoaded } from '../ui/Loaded';
import { Text } from '../ui/Text';
import { Table } from './Table';

/** The orders behind a day's returns, and behind its changes to earlier orders. */
export function ChangesOfDay({ day }: { day: string }): ReactElement | null {
  const { t } = useTranslation();
  const { money } = useReportFormat();
  const query = useDayChanges(day);
  if (!query.data) return query.isError ? <NotLoaded query={query} /> : null;
  const { rows } = query.data;
  if (rows.length === 0) return null;
  const title = t('reports.sales.changesTable');
  return (
    <>
      <Text weight="semibold">{title}</Text>
      <Table
        title={title}
        subject={{
          heading: t('reports.sales.order'),
          name: (row) => entryName(t, row),
          detail: ({ buyer_name }) => buyer_name,
        }}
        columns={[{ heading: t('reports.statement.amount'), of: 'amount', show: money }]}
        rows={rows}
        totals={{ amount: sumOf(rows.map(({ amount }) => amount)) }}
        empty=""
        onOpen={({ order_id }) =>
          router.navigate(addresses.orders({ id: order_id, segment: 'all' }))
        }
      />
    </>
  );
}
