import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useGo, useWayBack } from '../../hooks/useGo';
import { usePlace } from '../../hooks/usePlace';
import { useWide } from '../../hooks/useWide';
import { addresses } from '../../utils/addresses';
import { Screen } from '../shared/Screen';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ListAndDetail } from '../ui/ListAndDetail';
import { OrderDetail } from './OrderDetail';
import { OrderList } from './OrderList';

export function OrdersTab(): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const [place, setPlace] = usePlace('orders');
  const close = (): void => setPlace({ id: undefined });
  const wayBack = useWayBack(place.id);
  const isCovered = !useWide() && place.id !== undefined;
  return (
    <Screen
      title={t(isCovered ? 'orders.order' : 'common.tabs.orders')}
      tone="orange"
      onBack={wayBack ?? (isCovered ? close : undefined)}
      actions={
        <Button
          kind="onBand"
          icon="add"
          label={t('orders.new')}
          onPress={() => go(addresses.orderEditor())}
        />
      }
    >
      <ListAndDetail
        onCloseDetail={wayBack ?? close}
        list={<OrderList place={place} setPlace={setPlace} />}
        detail={place.id ? <OrderDetail key={place.id} id={place.id} /> : null}
        placeholder={
          <EmptyState icon="receipt" title={t('orders.pickOne')} hint={t('orders.pickOneHint')} />
        }
      />
    </Screen>
  );
}
