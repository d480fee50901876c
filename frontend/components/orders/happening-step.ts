import type { OrderEvent } from '@optical-shop/domain/order-history';
import type { Payer } from '@optical-shop/domain/payers';
import type { TFunction } from 'i18next';
import type { ShopFormat } from '../../hooks/useShopFormat';
import { changedDetails } from '../documents/changed-details';
import type { IconName } from '../ui/Icon';

/** How the history words what happened to an order. */
export function happeningStep(
  t: TFunction,
  { money }: ShopFormat,
  event: OrderEvent,
): { title: string; icon: IconName; details?: string[] } {
  switch (event.kind) {
    case 'details_refreshed':
      return {
        title: t('documents.details.refreshed'),
        icon: 'refresh',
        details: changedDetails(t, event.before, event.after),
      };
    case 'customer_named':
      return { title: t('till.walkIn.named', { name: event.name }), icon: 'person' };
    case 'payer_changed': {
      const { before, after } = event;
      const worded = (key: 'set' | 'before', { name, amount }: Payer): string =>
        t(`payers.history.${key}`, { name, amount: money(amount) });
      return {
        title: after ? worded('set', after) : t('payers.history.removed'),
        icon: 'umbrella',
        details: before ? [worded('before', before)] : [],
      };
    }
  }
}
