import { heightsText } from '@optical-shop/domain/documents/lab-ticket';
import type { Order } from '@optical-shop/domain/orders';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useNavigate } from '../../hooks/navigation';
import { useShopFormat } from '../../hooks/useShopFormat';
import { addresses } from '../../utils/addresses';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { LabelValue } from '../ui/LabelValue';

/** What the lab or a colleague should know, besides the lines and the prescription. */
export function WorkDetails({ order }: { order: Order }): ReactElement {
  const { t, language } = useTranslation();
  const { day } = useShopFormat();
  const navigate = useNavigate();
  const { prescription, remake } = order;

  const facts = [
    [
      t('orders.prescription'),
      (prescription ?? order.contact_prescription) ? null : t('orders.noPrescription'),
    ],
    [t('orders.doctor'), order.doctor_name],
    [t('course.heights'), order.pairs.length === 0 && heightsText(language, order)],
    [t('orders.dueDate'), day(order.due_date)],
    [t('orders.notes'), order.notes],
    [t('course.shopNote'), order.shop_note],
    [t('orders.remakeReason'), remake?.reason],
  ] as const;
  const links = [
    ...(remake
      ? [
          {
            id: remake.order_id,
            label:
              remake.pair === null
                ? t('orders.remakeOf', { number: remake.order_no })
                : t('course.remakeOfPair', { number: remake.order_no, pair: remake.pair + 1 }),
          },
        ]
      : []),
    ...order.remade_as.map(({ id, order_no }) => ({
      id,
      label: t('orders.remadeAs', { number: order_no }),
    })),
  ];
  return (
    <Card title={t('orders.details')}>
      {facts.map(([label, value]) =>
        value ? <LabelValue key={label} label={label} value={value} /> : null,
      )}
      {links.map(({ id, label }) => (
        <Button
          key={id}
          kind="plain"
          icon="link"
          className="self-start"
          label={label}
          onPress={() => navigate(addresses.orders({ id }))}
        />
      ))}
    </Card>
  );
}
