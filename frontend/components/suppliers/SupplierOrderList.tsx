import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useNavigate } from '../../hooks/navigation';
import { useSupplierOrders } from '../../hooks/suppliers';
import { addresses } from '../../utils/addresses';
import { Box } from '../ui/Box';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { PagedList } from '../ui/PagedList';
import { SupplierOrderDialog } from './SupplierOrderDialog';
import { SupplierOrderHeading } from './SupplierOrderHeading';

export function SupplierOrderList(): ReactElement {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const orders = useSupplierOrders();
  const [adding, setAdding] = useState(false);
  return (
    <Box className="w-full max-w-5xl flex-1 self-center">
      <PagedList
        list={orders}
        header={
          <Button
            tone="emerald"
            icon="add"
            className="mb-3 self-end"
            label={t('supplies.order.new')}
            onPress={() => setAdding(true)}
          />
        }
        renderItem={(order) => (
          <Card onPress={() => navigate(addresses.supplierOrder({ id: order.id }))}>
            <SupplierOrderHeading order={order} />
          </Card>
        )}
        empty={
          <EmptyState
            icon="cart-outline"
            title={t('supplies.order.emptyTitle')}
            hint={t('supplies.order.empty')}
          />
        }
      />
      {adding && <SupplierOrderDialog onClose={() => setAdding(false)} />}
    </Box>
  );
}
