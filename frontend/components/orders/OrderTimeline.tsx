import { isOpen, type OrderStatus } from '@optical-shop/domain/order-status';
import type { Order } from '@optical-shop/domain/orders';
import type { ReactElement } from 'react';
import { tones, type Tone } from '../../constants/theme';
import { useTranslation } from '../../context/wording';
import { useShopFormat } from '../../hooks/useShopFormat';
import { Box } from '../ui/Box';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

const ICONS: Record<OrderStatus, IconName> = {
  pending: 'create',
  ready: 'glasses',
  delivered: 'bag-check',
  cancelled: 'close',
};

interface Step {
  to: OrderStatus;
  /** Unset for a step still to come. */
  at?: string;
  by_email?: string;
}

function stepsOf(order: Order): Step[] {
  const toCome = (['ready', 'delivered'] as const).filter(
    (to) => isOpen(order.status) && to !== order.status,
  );
  return [
    { to: 'pending', at: order.created_at, by_email: order.created_by_email },
    ...order.status_events,
    ...toCome.map((to) => ({ to })),
  ];
}

function toneOf({ to, at }: Step): Tone {
  if (!at) return 'gray';
  return to === 'cancelled' ? 'red' : 'emerald';
}

export function OrderTimeline({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { instant } = useShopFormat();
  const steps = stepsOf(order);
  return (
    <Card title={t('orders.history')}>
      <Box role="list">
        {steps.map((step, index) => {
          const { strong, soft } = tones[toneOf(step)];
          const next = steps[index + 1];
          return (
            <Box key={step.to} role="listitem" className="flex-row gap-3">
              <Box className="items-center">
                <Box
                  className="h-9 w-9 items-center justify-center rounded-full border-2"
                  style={{ borderColor: strong, backgroundColor: soft }}
                >
                  <Icon name={ICONS[step.to]} size={18} tone={toneOf(step)} />
                </Box>
                {next && (
                  <Box
                    className={`min-h-4 w-0.5 grow ${next.at ? 'bg-emerald-700' : 'bg-gray-300'}`}
                  />
                )}
              </Box>
              <Box className="flex-1 pb-2">
                <Text weight="semibold" tone={step.at ? undefined : 'muted'}>
                  {step.to === 'pending' ? t('orders.taken') : t(`common.statuses.${step.to}`)}
                </Text>
                <Text variant="small" tone="muted">
                  {step.at ? `${instant(step.at)} · ${step.by_email}` : t('orders.notYet')}
                </Text>
              </Box>
            </Box>
          );
        })}
      </Box>
    </Card>
  );
}
