import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useNavigate } from '../../hooks/navigation';
import { useListParams } from '../../hooks/useScreenParams';
import { useWide } from '../../hooks/useWide';
import { addresses } from '../../utils/addresses';
import { ScanButton } from '../scanning/ScanButton';
import { Screen } from '../shared/Screen';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ListAndDetail } from '../ui/ListAndDetail';
import { OrderDetail } from './OrderDetail';
import { OrderList } from './OrderList';

export function OrdersTab(): ReactElement {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const [params, setParams, back] = useListParams('orders');
  const isCovered = !useWide() && params.id !== undefined;
  return (
    <Screen
      title={t(isCovered ? 'orders.order' : 'common.tabs.orders')}
      tone="orange"
      onBack={back}
      actions={
        <Button
          kind="onBand"
          icon="add"
          label={t('orders.new')}
          onPress={() => navigate(addresses.orderEditor())}
        />
      }
    >
      <ListAndDetail
        onBack={back}
        scanner={<ScanButton onOrder={(id) => setParams({ id })} />}
        list={<OrderList params={params} setParams={setParams} />}
        detail={params.id ? <OrderDetail key={params.id} id={params.id} /> : null}
        placeholder={
          <EmptyState icon="receipt" title={t('orders.pickOne')} hint={t('orders.pickOneHint')} />
        }
      />
    </Screen>
  );
}
