import { idParams, pageOf } from '@optical-shop/domain/fields';
import {
  countedSchema,
  countItemParams,
  countLineSchema,
  countLinesQuery,
  countListQuery,
  countSchema,
  countSummarySchema,
  finishedCountSchema,
  finishingSchema,
  newCountSchema,
  scanSchema,
} from '@optical-shop/domain/stock-counts';
import { onlyOnce } from '../http/idempotency';
import { callerOf, openRoute, shopRoute, whoseRequest, type Route } from '../http/route';
import { discardCount, listCounts, startCount } from './counts';
import { addScan, setCounted, uncount } from './enter';
import { bookCount, closeCount } from './finish';
import { listLines } from './lines';
import { summarizeCount } from './summary';

const booking = {
  method: 'POST',
  access: 'owner',
  params: idParams,
  answer: finishedCountSchema,
  status: 200,
} as const;

export const countRoutes: Route[] = [
  shopRoute({
    method: 'GET',
    url: '/stock-counts',
    summary: 'List counts, newest first',
    access: 'member',
    query: countListQuery,
    answer: pageOf(countSchema),
    run: (scope, { query }) => listCounts(scope, query),
  }),
  shopRoute({
    method: 'POST',
    url: '/stock-counts',
    summary: 'Start a count of the shop or of a category',
    access: 'owner',
    body: newCountSchema,
    answer: countSchema,
    run: (scope, { body }) => startCount(scope, body),
  }),
  shopRoute({
    method: 'GET',
    url: '/stock-counts/:id',
    summary: 'What a count has counted, what differs and what is missing',
    access: 'member',
    snapshot: true,
    params: idParams,
    answer: countSummarySchema,
    run: (scope, { params }) => summarizeCount(scope, params.id),
  }),
  shopRoute({
    method: 'DELETE',
    url: '/stock-counts/:id',
    summary: 'Discard an open count, which changes no stock',
    access: 'owner',
    params: idParams,
    run: (scope, { params }) => discardCount(scope, params.id),
  }),
  shopRoute({
    method: 'GET',
    url: '/stock-counts/:id/items',
    summary: 'List a count’s items: the latest first, or the missing ones from A to Z',
    access: 'member',
    snapshot: true,
    params: idParams,
    query: countLinesQuery,
    answer: pageOf(countLineSchema),
    run: (scope, { params, query }) => listLines(scope, params.id, query),
  }),
  shopRoute({
    method: 'POST',
    url: '/stock-counts/:id/scans',
    summary: 'Add to what is counted of an item',
    access: 'member',
    params: idParams,
    body: scanSchema,
    answer: countLineSchema,
    status: 200,
    run: (scope, { params, body }) => addScan(scope, params.id, body),
  }),
  shopRoute({
    method: 'PUT',
    url: '/stock-counts/:id/items/:item_id',
    summary: 'Say how many of an item are on the shelf now',
    access: 'member',
    params: countItemParams,
    body: countedSchema,
    answer: countLineSchema,
    run: (scope, { params, body }) => setCounted(scope, params.id, params.item_id, body.counted),
  }),
  shopRoute({
    method: 'DELETE',
    url: '/stock-counts/:id/items/:item_id',
    summary: 'Make an item uncounted again',
    access: 'member',
    params: countItemParams,
    run: (scope, { params }) => uncount(scope, params.id, params.item_id),
  }),
  openRoute({
    ...booking,
    url: '/stock-counts/:id/finish',
    summary: 'Book a count’s differences',
    body: finishingSchema,
    async run({ dependencies: { database }, request, language, params, body }) {
      const whose = whoseRequest(callerOf(request), language);
      await database.write((db) => {
        const scope = { db, ...whose };
        return onlyOnce(scope, request, () => closeCount(scope, params.id, body));
      });
      return bookCount(database, whose, params.id);
    },
  }),
  openRoute({
    ...booking,
    url: '/stock-counts/:id/resume',
    summary: 'Book the rest of a count that was left `finishing` when the server stopped',
    run: ({ dependencies: { database }, request, language, params }) =>
      bookCount(database, whoseRequest(callerOf(request), language), params.id),
  }),
];
