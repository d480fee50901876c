import { idParams, pageQuery } from '@optical-shop/domain/fields';
import { voidingSchema } from '@optical-shop/domain/payments';
import {
  earlierOrdersQuery,
  earlierOrdersSchema,
  newPayoutSchema,
  payoutPageSchema,
  payoutSchema,
} from '@optical-shop/domain/payouts';
import { shopRoute, type Route } from '../http/route';
import { earlierOrders } from '../reports/doctors';
import { readDoctor } from './doctors';
import { listPayouts, recordPayout, voidPayout } from './payouts';

const forOwner = { access: 'owner', params: idParams } as const;

export const payoutRoutes: Route[] = [
  shopRoute({
    ...forOwner,
    method: 'GET',
    url: '/doctors/:id/payouts',
    summary: 'List the commission paid to a doctor, the latest first',
    query: pageQuery,
    answer: payoutPageSchema,
    run: (scope, { params, query }) => listPayouts(scope, params.id, query),
  }),
  shopRoute({
    ...forOwner,
    method: 'POST',
    url: '/doctors/:id/payouts',
    summary: 'Record commission that was paid to a doctor',
    body: newPayoutSchema,
    answer: payoutSchema,
    run: (scope, { params, body }) => recordPayout(scope, params.id, body),
  }),
  shopRoute({
    ...forOwner,
    method: 'POST',
    url: '/payouts/:id/void',
    summary: 'Void a payout that was entered by mistake',
    body: voidingSchema,
    status: 200,
    answer: payoutSchema,
    run: (scope, { params, body }) => voidPayout(scope, params.id, body.reason),
  }),
  shopRoute({
    ...forOwner,
    method: 'GET',
    url: '/doctors/:id/earlier-orders',
    summary:
      'Tell what applying a doctor’s present rate to their orders from a day on would change',
    query: earlierOrdersQuery,
    answer: earlierOrdersSchema,
    run: async (scope, { params, query }) =>
      earlierOrders(scope, await readDoctor(scope, params.id), query.from),
  }),
];
