import type { Page } from '@optical-shop/domain/fields';
import type { NewQuote, Quote, QuoteEdit, QuoteListQuery } from '@optical-shop/domain/quotes';
import { api } from './client';

export type QuoteFilters = Partial<QuoteListQuery>;

export const fetchQuotes = (filters: QuoteFilters): Promise<Page<Quote>> =>
  api.get('/quotes', filters);

export const fetchQuote = (id: string): Promise<Quote> =>
  api.get(`/quotes/${encodeURIComponent(id)}`);

export const postQuote = (quote: NewQuote, key: string): Promise<Quote> =>
  api.post('/quotes', quote, key);

export const putQuote = (id: string, edit: QuoteEdit): Promise<Quote> =>
  api.put(`/quotes/${id}`, edit);

export const removeQuote = (id: string): Promise<void> => api.delete(`/quotes/${id}`);
