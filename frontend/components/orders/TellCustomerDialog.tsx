import type { Telling } from '@optical-shop/domain/order-history';
import type { Order } from '@optical-shop/domain/orders';
import { refundShares } from '@optical-shop/domain/totals';
import { useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { useShop } from '../../context/account';
import { useTranslation } from '../../context/wording';
import { useCustomerTold } from '../../hooks/course';
import { useShopFormat } from '../../hooks/useShopFormat';
import { openLink } from '../../services/links';
import { showErrorToast } from '../../services/toasts';
import { numberToDial } from '../../utils/dialling';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { TextField } from '../ui/TextField';

/** Hands a ready message to the device's own apps. We send nothing ourselves. */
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
  const international = order.customer_phone_e164;
  const phone = numberToDial(order.customer_phone, international);
  const open = (via: Telling['via'], link: (text: string) => string) => (): void =>
    void openLink(link(encodeURIComponent(message))).then(
      () => told.run({ via }),
      () => showErrorToast(t('orders.tell.noApp')),
    );
  // iOS reads the text after an ampersand, and everything else after a question mark.
  const beforeBody = Platform.OS === 'ios' ? '&' : '?';

  return (
    <Dialog
      title={t('orders.tell.title')}
      onClose={onClose}
      footer={
        <View className="flex-row flex-wrap gap-2">
          <Button
            className="grow"
            icon="chatbubble"
            label="SMS"
            onPress={open('sms', (text) => `sms:${phone}${beforeBody}body=${text}`)}
          />
          {international && (
            <Button
              className="grow"
              tone="emerald"
              icon="logo-whatsapp"
              label="WhatsApp"
              onPress={open(
                'whatsapp',
                (text) => `https://wa.me/${international.slice(1)}?text=${text}`,
              )}
            />
          )}
          <Button
            className="grow"
            kind="outline"
            icon="call"
            label={t('orders.tell.call')}
            onPress={open('call', () => `tel:${phone}`)}
          />
        </View>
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
