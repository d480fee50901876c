import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useOrderList } from '../../hooks/orders';
import { useNavigate } from '../../hooks/navigation';
import { useSteady } from '../../hooks/useSteady';
import { addresses } from '../../utils/addresses';
import { filtersOf, listSegmentOf, type OrdersParamsProps } from '../../utils/order-filters';
import { Button, type ButtonProps } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { PagedList } from '../ui/PagedList';
import { OrderCard } from './OrderCard';
import { OrderListControls, WHOLE_SHELF } from './OrderListControls';

/** The customer's order may be in another list, also when this one has a match. */
function useSearchAll({ params, setParams }: OrdersParamsProps): ButtonProps | undefined {
  const { t } = useTranslation();
  if (!params.q || listSegmentOf(params) === 'all') return undefined;
  const onPress = (): void => setParams({ ...WHOLE_SHELF, segment: 'all' });
  return { label: t('orders.searchAll'), kind: 'outline', onPress };
}

export function OrderList({ params, setParams }: OrdersParamsProps): ReactElement {
  // Opening an order does not draw the controls again.
  const narrowed = useSteady({ ...params, id: undefined });
  const list = useOrderList(filtersOf(narrowed));
  const searchAll = useSearchAll({ params: narrowed, setParams });
  return (
    <>
      <OrderListControls params={narrowed} setParams={setParams} />
      <PagedList
        list={list}
        header={
          searchAll && list.items.length > 0 ? <Button {...searchAll} className="mb-2" /> : null
        }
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
  const searchAll = useSearchAll({ params, setParams });
  const { segment: _, ...narrowing } = filtersOf(params);
  if (Object.values(narrowing).some(Boolean)) {
    return (
      <EmptyState
        icon="search"
        title={t('orders.noMatch')}
        hint={t('orders.noMatchHint')}
        action={searchAll}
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
