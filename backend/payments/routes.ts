import { idParams, pageQuery } from '@optical-shop/domain/fields';
import { orderSchema, owingPageSchema } from '@optical-shop/domain/orders';
import {
  moneyEntrySchema,
  takingsQuery,
  takingsSchema,
  voidingSchema,
} from '@optical-shop/domain/payments';
import { shopRoute, type Route } from '../http/route';
import { listOwing } from './owing';
import { giveRefund, takePayment, voidPayment } from './payments';
import { takingsOn } from './takings';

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
    body: moneyEntrySchema,
    run: (scope, { params, body }) => takePayment(scope, params.id, body),
  }),
  shopRoute({
    ...changingAnOrder,
    url: '/orders/:id/refunds',
    summary: 'Give a refund, up to what is due',
    body: moneyEntrySchema,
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
  shopRoute({
    method: 'GET',
    url: '/payments/takings',
    summary: 'Add up a day’s money by method, less refunds',
    access: 'member',
    query: takingsQuery,
    answer: takingsSchema,
    run: (scope, { query }) => takingsOn(scope, query.day ?? scope.today),
  }),
];
