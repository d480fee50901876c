import type { OrderEvent } from '@optical-shop/domain/order-history';
import type { Payer } from '@optical-shop/domain/payers';
import type { TFunction } from 'i18next';
import type { Tone } from '../../constants/theme';
import type { ShopFormat } from '../../hooks/useShopFormat';
import { changedDetails } from '../documents/changed-details';
import { checkTitle, failuresText, LAB_FIELDS, labFact, labStepTitle } from '../pairs/pair-words';
import type { IconName } from '../ui/Icon';
import { changeWords } from './edit-words';

/** How the history words what happened to an order. */
export function happeningStep(
  t: TFunction,
  format: ShopFormat,
  event: OrderEvent,
): { title: string; icon: IconName; tone?: Tone; details?: string[] } {
  const { money } = format;
  const about = (action: string, pair: number): string =>
    t('course.about', { action, pair: t('course.pair', { number: pair + 1 }) });
  switch (event.kind) {
    case 'edited': {
      const [before, after] = [money(event.old_total), money(event.new_total)];
      const total =
        before === after
          ? []
          : [t('course.edit.fromTo', { name: t('course.edit.total'), before, after })];
      const changes = event.changes.map((change) => changeWords(t, format, change));
      return { title: t('course.edit.title'), icon: 'create', details: [...total, ...changes] };
    }
    case 'lab': {
      const { before, after } = event;
      const changed = LAB_FIELDS.filter((field) => before[field] !== after[field]);
      return {
        title: about(labStepTitle(t, before, after), event.pair),
        icon: 'flask',
        details: changed.map((field) => labFact(t, format, after, field)),
      };
    }
    case 'check': {
      const { passed, failures, outcome, reason } = event.check;
      const found = passed || outcome ? [] : [failuresText(t, failures)];
      return {
        title: about(checkTitle(t, event.check), event.pair),
        icon: 'scan',
        tone: passed ? 'emerald' : 'amber',
        details: reason ? [reason] : found,
      };
    }
    case 'told':
      return {
        title: t('course.told.title'),
        icon: 'chatbubble',
        details: [event.via && t(`course.told.${event.via}`), event.note].flatMap(
          (detail) => detail || [],
        ),
      };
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
