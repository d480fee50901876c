import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useNavigate } from '../../hooks/navigation';
import { useListParams } from '../../hooks/useScreenParams';
import { useFontScale, useWide } from '../../hooks/useWide';
import { addresses } from '../../utils/addresses';
import { QuoteDetail } from '../quotes/QuoteDetail';
import { QuoteList, WayToQuotes } from '../quotes/QuoteList';
import { ScanButton } from '../scanning/ScanButton';
import { BandAction } from '../shared/BandAction';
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
  const wide = useWide();
  const isCovered = !wide && params.id !== undefined;
  const hasLargeText = useFontScale() > 1.2;
  const { id, quotes } = params;
  const showOrder = (order: string): void => setParams({ id: order, quotes: undefined });
  const List = quotes ? QuoteList : OrderList;
  const detail = (open: string): ReactElement =>
    quotes ? (
      <QuoteDetail
        key={open}
        id={open}
        showOrder={showOrder}
        onDeleted={() => setParams({ id: undefined })}
      />
    ) : (
      <OrderDetail key={open} id={open} />
    );
  const recordTitle = quotes ? 'quotes.one' : 'orders.order';
  const newOrder = {
    icon: 'add',
    label: t('orders.new'),
    onPress: () => navigate(addresses.orderEditor()),
  } as const;
  return (
    <Screen
      title={t(isCovered ? recordTitle : 'common.tabs.orders')}
      tone="orange"
      onBack={back}
      actions={
        <>
          {wide && !quotes && <WayToQuotes as={BandAction} setParams={setParams} />}
          {isCovered || hasLargeText ? (
            <BandAction {...newOrder} />
          ) : (
            <Button kind="onBand" {...newOrder} />
          )}
        </>
      }
    >
      <ListAndDetail
        onBack={back}
        scanner={<ScanButton onOrder={showOrder} />}
        list={<List params={params} setParams={setParams} />}
        detail={id ? detail(id) : null}
        placeholder={
          quotes ? (
            <EmptyState icon="document-text" title={t('quotes.pickOne')} />
          ) : (
            <EmptyState icon="receipt" title={t('orders.pickOne')} hint={t('orders.pickOneHint')} />
          )
        }
      />
    </Screen>
  );
}
