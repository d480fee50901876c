import type { NewQuote, Quote } from '@optical-shop/domain/quotes';
import { useTranslation } from '../../context/wording';
import { postQuote, putQuote } from '../../services/api/quotes';
import { asRefusal, type Refusal } from '../../services/api/refusal';
import { markBeingSaved } from '../../services/draft-storage';
import { showErrorToast, showToast } from '../../services/toasts';
import type { Draft } from '../../utils/draft/schema';
import { keepQuote } from '../quotes';
import { useWrite, type Write } from '../useWrite';
import type { DraftHandle } from './useDraft';
import { refreshStoredDrafts } from './useStoredDrafts';

/** A quote whose first save got no answer, and was then changed, replaces what that save made. */
async function sendQuote({ quote, key }: Draft, request: NewQuote): Promise<Quote> {
  if (quote) return putQuote(quote.id, { ...request, version: quote.version });
  try {
    return await postQuote(request, key);
  } catch (error) {
    const { code, details } = asRefusal(error);
    if (code !== 'idempotency_mismatch' || !details.existing_id) throw error;
    return putQuote(String(details.existing_id), request);
  }
}

export function useQuoteSave(
  { change, current, setLocked }: DraftHandle,
  onSaved: (quote: Quote) => void,
  onRefused: (refusal: Refusal) => boolean,
): Write<NewQuote> {
  const { t } = useTranslation();
  function answered(): void {
    markBeingSaved(current(), false);
    refreshStoredDrafts();
  }
  return useWrite({
    send(request: NewQuote) {
      setLocked(true);
      markBeingSaved(current(), true);
      return sendQuote(current(), request);
    },
    refresh: ['orders'],
    keep: keepQuote,
    onDone(quote) {
      showToast(t('editor.late.saved', { number: quote.quote_no, name: quote.customer_name }));
      onSaved(quote);
      answered();
    },
    onRefused(refusal) {
      setLocked(false);
      answered();
      const { quote } = current();
      if (refusal.code !== 'stale_version' || !quote) return onRefused(refusal);
      change({ quote: { ...quote, version: Number(refusal.details.version) } });
      showErrorToast(t('quotes.changedElsewhere'));
      return true;
    },
  });
}
