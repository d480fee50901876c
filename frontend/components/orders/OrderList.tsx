import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useOrderList } from '../../hooks/orders';
import { useGo } from '../../hooks/useGo';
import { useSteady } from '../../hooks/useSteady';
import { addresses } from '../../utils/addresses';
import { filtersOf, listSegmentOf, type InOrdersPlace } from '../../utils/order-filters';
import { EmptyState } from '../ui/EmptyState';
import { PagedList } from '../ui/PagedList';
import { OrderCard } from './OrderCard';
import { OrderListControls, WHOLE_SHELF } from './OrderListControls';

export function OrderList({ place, setPlace }: InOrdersPlace): ReactElement {
  // Opening an order does not draw the controls again.
  const narrowed = useSteady({ ...place, id: undefined });
  const list = useOrderList(filtersOf(narrowed));
  return (
    <>
      <OrderListControls place={narrowed} setPlace={setPlace} />
      <PagedList
        list={list}
        empty={<NoOrders place={narrowed} setPlace={setPlace} />}
        selected={place.id}
        renderItem={(order, selected) => (
          <OrderCard order={order} selected={selected} onPress={() => setPlace({ id: order.id })} />
        )}
      />
    </>
  );
}

function NoOrders({ place, setPlace }: InOrdersPlace): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const shown = listSegmentOf(place);
  const { segment: _, ...narrowing } = filtersOf(place);
  if (Object.values(narrowing).some(Boolean)) {
    const searchAll = {
      label: t('orders.searchAll'),
      kind: 'outline',
      onPress: () => setPlace({ ...WHOLE_SHELF, segment: 'all' }),
    } as const;
    return (
      <EmptyState
        icon="search"
        title={t('orders.noMatch')}
        hint={t('orders.noMatchHint')}
        action={place.q && shown !== 'all' ? searchAll : undefined}
      />
    );
  }
  const takeOne = { label: t('orders.takeOne'), onPress: () => go(addresses.orderEditor()) };
  return (
    <EmptyState
      icon="receipt"
      title={t(`orders.none.${shown}`)}
      action={shown === 'cancelled' ? undefined : takeOne}
    />
  );
}
