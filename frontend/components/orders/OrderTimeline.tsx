import { isOpen, undoOf, type OrderStatus } from '@optical-shop/domain/order-status';
import type { Order, StatusEvent } from '@optical-shop/domain/orders';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { tones, type Tone } from '../../constants/theme';
import { useTranslation } from '../../context/wording';
import { useShopFormat, type ShopFormat } from '../../hooks/useShopFormat';
import { Box } from '../ui/Box';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { happeningStep } from './happening-step';

const ICONS: Record<OrderStatus, IconName> = {
  pending: 'create',
  ready: 'glasses',
  delivered: 'bag-check',
  cancelled: 'close',
};

interface Step {
  title: string;
  icon: IconName;
  tone: Tone;
  /** Unset for a step still to come. */
  at?: string;
  by_name?: string;
  details?: string[];
}

function stepsOf(t: TFunction, format: ShopFormat, order: Order): Step[] {
  const move = (to: OrderStatus): Step => ({
    title: to === 'pending' ? t('orders.taken') : t(`common.statuses.${to}`),
    icon: ICONS[to],
    tone: to === 'cancelled' ? 'red' : 'emerald',
  });
  function moved({ from, to, reason }: StatusEvent): Step {
    const undo = undoOf(from);
    if (undo?.to !== to) return move(to);
    return {
      title: t(`course.undo.${undo.name}`),
      icon: 'play-back',
      tone: 'amber',
      details: [reason ?? ''],
    };
  }
  const since: (Step & { id: string; at: string })[] = [
    ...order.status_events.map((event) => ({ ...event, ...moved(event) })),
    ...order.history.map((event) => ({
      ...event,
      tone: 'blue' as const,
      ...happeningStep(t, format, event),
    })),
  ];
  const toCome = (['ready', 'delivered'] as const).filter(
    (to) => isOpen(order.status) && to !== order.status,
  );
  return [
    { ...move('pending'), at: order.created_at, by_name: order.created_by_name },
    ...since.sort(
      (one, other) => Date.parse(one.at) - Date.parse(other.at) || (one.id < other.id ? -1 : 1),
    ),
    ...toCome.map((to): Step => ({ ...move(to), tone: 'gray' })),
  ];
}

export function OrderTimeline({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const format = useShopFormat();
  const { instant } = format;
  const steps = stepsOf(t, format, order);
  return (
    <Card title={t('orders.history')}>
      <Box role="list">
        {steps.map((step, index) => {
          const { strong, soft } = tones[step.tone];
          const next = steps[index + 1];
          return (
            <Box key={index} role="listitem" className="flex-row gap-3">
              <Box className="items-center">
                <Box
                  className="h-9 w-9 items-center justify-center rounded-full border-2"
                  style={{ borderColor: strong, backgroundColor: soft }}
                >
                  <Icon name={step.icon} size={18} tone={step.tone} />
                </Box>
                {next && (
                  <Box
                    className={`min-h-4 w-0.5 grow ${next.at ? 'bg-emerald-700' : 'bg-gray-300'}`}
                  />
                )}
              </Box>
              <Box className="flex-1 pb-2">
                <Text weight="semibold" tone={step.at ? undefined : 'muted'}>
                  {step.title}
                </Text>
                <Text variant="small" tone="muted">
                  {step.at ? `${instant(step.at)} · ${step.by_name}` : t('orders.notYet')}
                </Text>
                {step.details?.map((detail, at) => (
                  <Text key={at} variant="small">
                    {detail}
                  </Text>
                ))}
              </Box>
            </Box>
          );
        })}
      </Box>
    </Card>
  );
}
