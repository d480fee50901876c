import { invoice } from '@optical-shop/domain/documents/invoice';
import type { Order } from '@optical-shop/domain/orders';
import { useState, type ReactElement } from 'react';
import { useIsOwner } from '../../context/account';
import { useTranslation } from '../../context/wording';
import { useNavigate } from '../../hooks/navigation';
import { usePrinter } from '../../hooks/usePrinter';
import { useShopFormat } from '../../hooks/useShopFormat';
import { addresses } from '../../utils/addresses';
import { Button } from '../ui/Button';
import { SaveButton } from '../ui/SaveButton';
import { NameCustomerDialog } from './NameCustomerDialog';

/** What follows a sale that was handed over on the spot. */
export function SaleActions({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { today } = useShopFormat();
  const { print } = usePrinter();
  const navigate = useNavigate();
  const [naming, setNaming] = useState(false);
  const isFresh = order.completed_at === order.created_at && order.day === today();
  const wasWalkIn = order.walk_in || order.history.some(({ kind }) => kind === 'customer_named');
  const mayName = useIsOwner() && wasWalkIn;
  const lesser = { kind: 'outline', tone: 'gray', className: 'grow' } as const;
  return (
    <>
      {isFresh && (
        <Button
          kind={order.customer_balance + order.refund_due > 0 ? 'outline' : 'solid'}
          tone="emerald"
          icon="print"
          className="grow"
          label={t('till.sale.receipt')}
          onPress={() => print((reader) => invoice(reader, order))}
        />
      )}
      {isFresh && order.walk_in && (
        <Button
          {...lesser}
          icon="flash"
          label={t('till.sale.next')}
          onPress={() => navigate(addresses.orderEditor({ walk_in: 'true' }))}
        />
      )}
      {mayName && (
        <SaveButton
          quiet
          {...lesser}
          icon="person-add"
          label={t(order.walk_in ? 'till.walkIn.addCustomer' : 'till.walkIn.changeCustomer')}
          onPress={() => setNaming(true)}
        />
      )}
      {naming && <NameCustomerDialog order={order} onClose={() => setNaming(false)} />}
    </>
  );
}
