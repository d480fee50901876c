import { idParams, pageQuery } from '@optical-shop/domain/fields';
import { orderSchema, owingPageSchema } from '@optical-shop/domain/orders';
import {
  correctionSchema,
  newPaymentSchema,
  newRefundSchema,
  voidingSchema,
} from '@optical-shop/domain/payments';
import { shopRoute, type Route } from '../http/route';
import { correctPayment, voidPayment, voidRefund } from './corrections';
import { listOwing } from './owing';
import { payerRoutes } from './payer-routes';
import { giveRefund, takePayment } from './payments';
import { tillRoutes } from './till-routes';

const changingAnOrder = {
  method: 'POST',
  access: 'member',
  params: idParams,
  answer: orderSchema,
} as const;
const listingOrders = {
  method: 'GET',
  access: 'member',
  query: pageQuery,
  answer: owingPageSchema,
} as const;

export const paymentRoutes: Route[] = [
  shopRoute({
    ...changingAnOrder,
    url: '/orders/:id/payments',
    summary: 'Take a payment, up to the balance',
    body: newPaymentSchema,
    run: (scope, { params, body }) => takePayment(scope, params.id, body),
  }),
  shopRoute({
    ...changingAnOrder,
    url: '/orders/:id/refunds',
    summary: 'Give a refund, up to what is due',
    body: newRefundSchema,
    run: (scope, { params, body }) => giveRefund(scope, params.id, body),
  }),
  shopRoute({
    ...changingAnOrder,
    url: '/payments/:id/void',
    summary: 'Void a wrong payment',
    body: voidingSchema,
    status: 200,
    run: (scope, { params, body }) => voidPayment(scope, params.id, body.reason),
  }),
  shopRoute({
    ...changingAnOrder,
    url: '/payments/:id/correct',
    summary: 'Void a payment and enter the right one, in one step',
    body: correctionSchema,
    status: 200,
    run: (scope, { params, body }) => correctPayment(scope, params.id, body),
  }),
  shopRoute({
    ...changingAnOrder,
    url: '/refunds/:id/void',
    summary: 'Void a wrong refund, which is then due again',
    body: voidingSchema,
    status: 200,
    run: (scope, { params, body }) => voidRefund(scope, params.id, body.reason),
  }),
  shopRoute({
    ...listingOrders,
    url: '/payments/outstanding',
    summary: 'List orders with a balance, oldest due date first',
    run: (scope, { query }) => listOwing(scope, 'balance', query),
  }),
  shopRoute({
    ...listingOrders,
    url: '/payments/refunds-due',
    summary: 'List orders on which a refund is due',
    run: (scope, { query }) => listOwing(scope, 'refund_due', query),
  }),
  ...payerRoutes,
  ...tillRoutes,
];
