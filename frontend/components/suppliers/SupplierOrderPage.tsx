import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { goBack } from '../../hooks/navigation';
import { useSupplierOrder } from '../../hooks/suppliers';
import { useScreenParams } from '../../hooks/useScreenParams';
import { Page } from '../shared/Page';
import { Screen } from '../shared/Screen';
import { Card } from '../ui/Card';
import { Loaded } from '../ui/Loaded';
import { Text } from '../ui/Text';
import { OrderedRows } from './OrderedRows';
import { SupplierOrderActions } from './SupplierOrderActions';
import { SupplierOrderHeading } from './SupplierOrderHeading';

export function SupplierOrderPage(): ReactElement {
  const { t } = useTranslation();
  const [{ id = 'none' }] = useScreenParams('supplierOrder');
  const query = useSupplierOrder(id);
  return (
    <Screen title={t('supplies.order.title')} tone="emerald" onBack={goBack}>
      <Loaded query={query}>
        {(order) => (
          <Page>
            <Card className="gap-3">
              <SupplierOrderHeading order={order} />
              {order.note ? <Text>{order.note}</Text> : null}
              <SupplierOrderActions key={order.id} order={order} />
            </Card>
            <Card title={t('supplies.order.goods')}>
              <OrderedRows
                rows={order.lines.map((line) => ({
                  ...line,
                  detail: t('supplies.order.arrived', { received: line.received, qty: line.qty }),
                }))}
              />
            </Card>
          </Page>
        )}
      </Loaded>
    </Screen>
  );
}
