import type { Order } from '@optical-shop/domain/orders';
import { refundShares } from '@optical-shop/domain/totals';
import { useState, type ReactElement } from 'react';
import { useShop } from '../../context/account';
import { useTranslation } from '../../context/wording';
import { useCustomerTold } from '../../hooks/course';
import { useShopFormat } from '../../hooks/useShopFormat';
import { MessageButtons } from '../customers/MessageButtons';
import { Dialog } from '../ui/Dialog';
import { TextField } from '../ui/TextField';

export function TellCustomerDialog({
  order,
  onClose,
}: {
  order: Order;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { money, day } = useShopFormat();
  const shop = useShop();
  const refund = refundShares(order).customer;
  const [message, setMessage] = useState(() =>
    [
      t(`orders.tell.${order.status}`, {
        name: order.customer_name,
        number: order.order_no,
        shop: shop.name,
        day: day(order.due_date),
      }),
      order.customer_balance > 0 &&
        t('orders.tell.balance', { amount: money(order.customer_balance) }),
      refund > 0 && t('orders.tell.refund', { amount: money(refund) }),
    ]
      .filter(Boolean)
      .join(' '),
  );

  const told = useCustomerTold(order.id);

  return (
    <Dialog
      title={t('orders.tell.title')}
      onClose={onClose}
      footer={
        <MessageButtons
          phone={order.customer_phone}
          international={order.customer_phone_e164}
          message={message}
          onOpened={(via) => told.run({ via })}
        />
      }
    >
      <TextField
        multiline
        numberOfLines={5}
        label={t('orders.tell.message', { phone: order.customer_phone })}
        value={message}
        onChange={setMessage}
      />
    </Dialog>
  );
}
