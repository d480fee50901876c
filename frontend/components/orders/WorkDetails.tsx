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
  const { t } = useTranslation();
  const { day, locale } = useShopFormat();
  const navigate = useNavigate();
  const { prescription, remake } = order;
  const height = (mm: number | null): string | null =>
    mm === null ? null : `${mm.toLocaleString(locale)} mm`;
  const facts = [
    [t('orders.prescription'), prescription ? null : t('orders.noPrescription')],
    [t('orders.doctor'), order.doctor_name],
    [t('orders.heights.right'), height(order.r_fitting_height)],
    [t('orders.heights.left'), height(order.l_fitting_height)],
    [t('orders.dueDate'), day(order.due_date)],
    [t('orders.notes'), order.notes],
    [t('orders.remakeReason'), remake?.reason],
  ] as const;
  const links = [
    ...(remake
      ? [{ id: remake.order_id, label: t('orders.remakeOf', { number: remake.order_no }) }]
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
