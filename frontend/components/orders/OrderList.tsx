import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useOrderList } from '../../hooks/orders';
import { useNavigate } from '../../hooks/navigation';
import { useSteady } from '../../hooks/useSteady';
import { addresses } from '../../utils/addresses';
import { filtersOf, listSegmentOf, type OrdersParamsProps } from '../../utils/order-filters';
import { EmptyState } from '../ui/EmptyState';
import { PagedList } from '../ui/PagedList';
import { OrderCard } from './OrderCard';
import { OrderListControls, WHOLE_SHELF } from './OrderListControls';

export function OrderList({ params, setParams }: OrdersParamsProps): ReactElement {
  // Opening an order does not draw the controls again.
  const narrowed = useSteady({ ...params, id: undefined });
  const list = useOrderList(filtersOf(narrowed));
  return (
    <>
      <OrderListControls params={narrowed} setParams={setParams} />
      <PagedList
        list={list}
        empty={<NoOrders params={narrowed} setParams={setParams} />}
        selected={params.id}
        renderItem={(order, selected) => (
          <OrderCard
            order={order}
            selected={selected}
            onPress={() => setParams({ id: order.id })}
          />
        )}
      />
    </>
  );
}

function NoOrders({ params, setParams }: OrdersParamsProps): ReactElement {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const shown = listSegmentOf(params);
  const { segment: _, ...narrowing } = filtersOf(params);
  if (Object.values(narrowing).some(Boolean)) {
    const searchAll = {
      label: t('orders.searchAll'),
      kind: 'outline',
      onPress: () => setParams({ ...WHOLE_SHELF, segment: 'all' }),
    } as const;
    return (
      <EmptyState
        icon="search"
        title={t('orders.noMatch')}
        hint={t('orders.noMatchHint')}
        action={params.q && shown !== 'all' ? searchAll : undefined}
      />
    );
  }
  const takeOne = { label: t('orders.takeOne'), onPress: () => navigate(addresses.orderEditor()) };
  return (
    <EmptyState
      icon="receipt"
      title={t(`orders.none.${shown}`)}
      action={shown === 'cancelled' ? undefined : takeOne}
    />
  );
}
