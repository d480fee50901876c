import { idParams } from '@optical-shop/domain/fields';
import { labPageSchema } from '@optical-shop/domain/lab';
import { tellingSchema } from '@optical-shop/domain/order-history';
import { statusUndoSchema } from '@optical-shop/domain/order-requests';
import { orderSchema } from '@optical-shop/domain/orders';
import {
  labStepSchema,
  outcomeSchema,
  pairParams,
  readingsSchema,
} from '@optical-shop/domain/pairs';
import { shopRoute, type Route } from '../http/route';
import { checkPair, recentLabs, recordLabStep, settleFailedCheck } from './lab';
import { noteCustomerTold, undoStatus } from './status';

const onOneOrder = { access: 'member', params: idParams, answer: orderSchema } as const;
const onOnePair = { ...onOneOrder, params: pairParams } as const;

/** An order's way through the lab and the check to the customer, and back. */
export const courseRoutes: Route[] = [
  shopRoute({
    ...onOnePair,
    method: 'PATCH',
    url: '/orders/:id/pairs/:index',
    summary: 'Note a pair’s lab, and the days on which it was sent, is expected and was received',
    body: labStepSchema,
    run: (scope, { params, body }) => recordLabStep(scope, params, body),
  }),
  shopRoute({
    ...onOnePair,
    method: 'POST',
    url: '/orders/:id/pairs/:index/checks',
    summary: 'Check a pair’s lensmeter readings against what was ordered',
    body: readingsSchema,
    run: (scope, { params, body }) => checkPair(scope, params, body),
  }),
  shopRoute({
    ...onOnePair,
    method: 'POST',
    url: '/orders/:id/pairs/:index/outcome',
    summary: 'Send back a pair that failed its check, or accept it with a reason',
    body: outcomeSchema,
    status: 200,
    run: (scope, { params, body }) => settleFailedCheck(scope, params, body),
  }),
  shopRoute({
    ...onOneOrder,
    method: 'POST',
    url: '/orders/:id/undo',
    summary: 'Take a ready order back to pending or, as the owner, a delivered one back to ready',
    body: statusUndoSchema,
    status: 200,
    run: (scope, { params, body }) => undoStatus(scope, params.id, body),
  }),
  shopRoute({
    ...onOneOrder,
    method: 'POST',
    url: '/orders/:id/told',
    summary: 'Note that the customer was told that their order is ready',
    body: tellingSchema,
    status: 200,
    run: (scope, { params, body }) => noteCustomerTold(scope, params.id, body),
  }),
  shopRoute({
    method: 'GET',
    url: '/labs',
    summary: 'The labs that the latest orders went to',
    access: 'member',
    answer: labPageSchema,
    run: recentLabs,
  }),
];
