import { idParams } from '@optical-shop/domain/fields';
import {
  newQuoteSchema,
  quoteEditSchema,
  quoteListQuery,
  quotePageSchema,
  quoteSchema,
} from '@optical-shop/domain/quotes';
import { shopRoute, type Route } from '../http/route';
import { listQuotes, readQuote } from './read-quotes';
import { createQuote, deleteQuote, editQuote } from './write-quotes';

const onOneQuote = { url: '/quotes/:id', access: 'member', params: idParams } as const;

export const quoteRoutes: Route[] = [
  shopRoute({
    method: 'GET',
    url: '/quotes',
    summary: 'List and search quotes, newest first',
    access: 'member',
    query: quoteListQuery,
    answer: quotePageSchema,
    run: (scope, { query }) => listQuotes(scope, query),
  }),
  shopRoute({
    method: 'POST',
    url: '/quotes',
    summary: 'Price an order’s contents as a quote, which takes no stock',
    access: 'member',
    body: newQuoteSchema,
    answer: quoteSchema,
    run: (scope, { body }) => createQuote(scope, body),
  }),
  shopRoute({
    ...onOneQuote,
    method: 'GET',
    summary: 'Read a quote',
    answer: quoteSchema,
    run: (scope, { params }) => readQuote(scope, params.id),
  }),
  shopRoute({
    ...onOneQuote,
    method: 'PUT',
    summary: 'Replace a quote’s contents, and make it valid from today',
    body: quoteEditSchema,
    answer: quoteSchema,
    run: (scope, { params, body }) => editQuote(scope, params.id, body),
  }),
  shopRoute({
    ...onOneQuote,
    method: 'DELETE',
    summary: 'Delete a quote that has not become an order',
    run: (scope, { params }) => deleteQuote(scope, params.id),
  }),
];
