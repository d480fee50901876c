import { sumOf } from '@optical-shop/domain/money';
import type { SalesReport } from '@optical-shop/domain/reports';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useOrderList } from '../../hooks/orders';
import { useReportFormat } from '../../hooks/useReportFormat';
import { addresses } from '../../utils/addresses';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { NotLoaded } from '../ui/Loaded';
import { ChangesOfDay } from './ChangesOfDay';
import { Note } from './Note';
import { restOf, Table } from './Table';

interface Props {
  sales: SalesReport['rows'][number];
  onClose: () => void;
}

/** The orders behind a day's revenue, whichever segment of the Orders tab they are in by now. */
export function OrdersOfDay({ sales, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { money, dayAs } = useReportFormat();
  const { items, query } = useOrderList({ from: sales.day, to: sales.day });
  const title = dayAs('withWeekday', sales.day);
  const standing = items.filter(({ status }) => status !== 'cancelled');
  const listed = sumOf(standing.map(({ total }) => total));
  const changedLater = query.data && !query.hasNextPage && listed !== sales.revenue - sales.changes;
  return (
    <Dialog
      wide
      title={title}
      onClose={onClose}
      footer={
        <Button
          kind="outline"
          tone="indigo"
          icon="wallet-outline"
          label={t('reports.sales.takings')}
          onPress={() =>
            router.push(addresses.payments({ view: 'takings', day: sales.day, back: 'true' }))
          }
        />
      }
    >
      {query.data ? (
        <Table
          title={title}
          subject={{
            heading: t('reports.sales.order'),
            name: ({ order_no }) => order_no,
            detail: ({ customer_name, status }) =>
              `${t(`common.statuses.${status}`)} · ${customer_name}`,
          }}
          columns={[
            { heading: t('reports.revenue'), of: 'total', show: money },
            { heading: t('reports.sales.outstanding'), of: 'balance', show: money },
          ]}
          rows={standing}
          totals={{ total: sales.revenue, balance: sales.outstanding }}
          more={restOf(query, sales.orders)}
          empty={t('reports.sales.noOrders')}
          onOpen={({ id }) =>
            router.navigate(
              addresses.orders({ id, segment: 'all', from: sales.day, to: sales.day }),
            )
          }
        />
      ) : null}
      {sales.changes !== 0 && (
        <Note>{t('reports.sales.changesOfDay', { amount: money(sales.changes) })}</Note>
      )}
      {changedLater && <Note>{t('reports.sales.changedLater')}</Note>}
      {query.data && <ChangesOfDay day={sales.day} />}
      {(!query.data || query.isFetchNextPageError) && <NotLoaded query={query} />}
    </Dialog>
  );
}
