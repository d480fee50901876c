import type { Quote } from '@optical-shop/domain/quotes';
import type { UseQueryResult } from '@tanstack/react-query';
import { fetchQuote, fetchQuotes, removeQuote, type QuoteFilters } from '../services/api/quotes';
import { queryClient } from '../services/query-client';
import { useLiveQuery } from './useLiveQuery';
import { usePagedList, type Paged } from './usePagedList';
import { useWrite, type Write } from './useWrite';

// Quotes are kept under the orders' topic: whatever outdates the one outdates the other.

export const quoteKey = (id: string): ['orders', ...string[]] => ['orders', 'one', 'quote', id];

export function useQuote(id: string): UseQueryResult<Quote> {
  return useLiveQuery(quoteKey(id), () => fetchQuote(id));
}

export function useQuoteList(filters: QuoteFilters): Paged<Quote> {
  return usePagedList(['orders', filters.q ? 'search' : 'list', 'quotes', filters], (cursor) =>
    fetchQuotes({ ...filters, cursor }),
  );
}

export function keepQuote(quote: Quote): void {
  queryClient.setQueryData(quoteKey(quote.id), quote);
}

export function useRemoveQuote(id: string, onDone: () => void): Write<void> {
  return useWrite({ send: () => removeQuote(id), refresh: ['orders'], onDone });
}
