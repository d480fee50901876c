import { PRESCRIPTION_KINDS } from '@optical-shop/domain/prescriptions';
import type { Order } from '@optical-shop/domain/orders';
import type { Quote } from '@optical-shop/domain/quotes';
import { createOrder } from '../../services/api/orders';
import { fetchPrescriptions } from '../../services/api/prescriptions';
import { showErrorToast } from '../../services/toasts';
import { addresses } from '../../utils/addresses';
import { checkDraft } from '../../utils/draft/check';
import { blankDraft } from '../../utils/draft/draft';
import { figuresOf } from '../../utils/draft/figures';
import { fromQuote } from '../../utils/draft/from-quote';
import { needsPrescription, PRESCRIPTION_FIELDS } from '../../utils/draft/prescriptions';
import type { Draft } from '../../utils/draft/schema';
import { useNavigate } from '../navigation';
import { keepOrder } from '../orders';
import { afterWrite } from '../topics';
import { useLanguage } from '../useLanguage';
import { useShopFormat } from '../useShopFormat';
import { useWrite } from '../useWrite';
import { useTaxTerms } from './useTaxTerms';

/** Shown any sooner, the order's own main button could take the second half of a double tap. */
const SHOWN_AFTER_MS = 400;

/** The eye test often comes between the quote and the order. */
async function hasNewerPrescription(draft: Draft, customerId: string): Promise<boolean> {
  for (const kind of PRESCRIPTION_KINDS.filter((one) => needsPrescription(draft, one))) {
    const [newest] = (await fetchPrescriptions(customerId, undefined, kind)).items;
    if (newest && newest.id !== draft[PRESCRIPTION_FIELDS[kind].id]) return true;
  }
  return false;
}

/** Makes the order just as it was quoted. If anything stands in the way, the editor opens on it. */
export function useOrderQuote(
  quote: Quote,
  onOrdered: (orderId: string) => void,
): { order: () => void; pending: boolean } {
  const navigate = useNavigate();
  const language = useLanguage();
  const terms = useTaxTerms();
  const { today } = useShopFormat();
  const toEditor = (): void => navigate(addresses.orderEditor({ quote: quote.id }));
  const write = useWrite({
    async send(_: void, key): Promise<Order | undefined> {
      const tapsAreOver = new Promise((resolve) => setTimeout(resolve, SHOWN_AFTER_MS));
      const draft = fromQuote(quote, blankDraft(key, today()));
      const { request } = checkDraft(draft, figuresOf(draft, terms), { today: today(), language });
      if (!request || (await hasNewerPrescription(draft, quote.customer_id))) return undefined;
      const order = await createOrder({ ...request, expected_total: quote.total }, key);
      await tapsAreOver;
      return order;
    },
    refresh: afterWrite.order,
    keep: (order) => order && keepOrder(order),
    onDone: (order) => (order ? onOrdered(order.id) : toEditor()),
    onRefused({ code, message, isWorthRetrying }) {
      if (isWorthRetrying || code === 'quote_ordered') return false;
      showErrorToast(message);
      toEditor();
      return true;
    },
  });
  return { order: () => write.run(), pending: write.pending };
}
