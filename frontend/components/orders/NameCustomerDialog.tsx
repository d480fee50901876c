import type { Customer } from '@optical-shop/domain/customers';
import type { Order } from '@optical-shop/domain/orders';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useNameCustomer } from '../../hooks/payments';
import { CustomerLine, CustomerSearch } from '../editor/CustomerSearch';
import { Dialog } from '../ui/Dialog';
import { SaveButton } from '../ui/SaveButton';
import { Text } from '../ui/Text';

/** Puts a real customer on a walk-in sale. */
export function NameCustomerDialog({
  order,
  onClose,
}: {
  order: Order;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const [customer, setCustomer] = useState<Customer>();
  const save = useNameCustomer(order.id, { onDone: onClose });
  return (
    <Dialog
      title={t(order.walk_in ? 'till.walkIn.addCustomer' : 'till.walkIn.changeCustomer')}
      onClose={onClose}
      footer={customer && <SaveButton busy={save.pending} onPress={() => save.run(customer.id)} />}
    >
      {customer ? (
        <>
          <CustomerLine customer={customer} />
          <Text>{t('till.walkIn.confirm', { name: customer.name })}</Text>
        </>
      ) : (
        <CustomerSearch missing={false} onPick={setCustomer} />
      )}
    </Dialog>
  );
}
