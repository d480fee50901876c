import { invoice } from '@optical-shop/domain/documents/invoice';
import { idParams } from '@optical-shop/domain/fields';
import {
  customerChoiceSchema,
  newOrderSchema,
  newReturnSchema,
  orderEditSchema,
  orderListQuery,
  prescriptionChoiceSchema,
  serviceQuery,
  statusMoveSchema,
} from '@optical-shop/domain/order-requests';
import {
  orderCountsSchema,
  orderPageSchema,
  orderSchema,
  servicePageSchema,
} from '@optical-shop/domain/orders';
import { usualBoxesSchema } from '@optical-shop/domain/usual-boxes';
import { documentCsv } from '../http/document-csv';
import { shopRoute, type Route } from '../http/route';
import { orderQuote } from '../quotes/write-quotes';
import { countOrders } from './counts';
import { createOrder } from './create-order';
import { editOrder, followPrescription } from './edit-order';
import { listOrders } from './list-orders';
import { nameCustomer } from './name-customer';
import { readOrder } from './read-order';
import { recordReturn } from './returns';
import { suggestServices } from './services';
import { moveOrder } from './status';
import { usualBoxes } from './usual-boxes';

const onOneOrder = { access: 'member', params: idParams, answer: orderSchema } as const;

export const orderRoutes: Route[] = [
  shopRoute({
    method: 'GET',
    url: '/orders',
    summary: 'List and search orders, newest first',
    access: 'member',
    query: orderListQuery,
    answer: orderPageSchema,
    run: (scope, { query }) => listOrders(scope, query),
  }),
  shopRoute({
    method: 'GET',
    url: '/orders/counts',
    summary: 'Count the orders in each segment and quick filter',
    access: 'member',
    answer: orderCountsSchema,
    run: countOrders,
  }),
  shopRoute({
    method: 'POST',
    url: '/orders',
    summary: 'Take an order: its number, lines, stock and advance together',
    access: 'member',
    body: newOrderSchema,
    answer: orderSchema,
    run: (scope, { body }) =>
      body.quote_id ? orderQuote(scope, body.quote_id, body) : createOrder(scope, body),
  }),
  shopRoute({
    ...onOneOrder,
    method: 'GET',
    url: '/orders/:id',
    summary: 'Read an order',
    run: (scope, { params }) => readOrder(scope, params.id),
  }),
  shopRoute({
    ...onOneOrder,
    method: 'PUT',
    url: '/orders/:id',
    summary: 'Edit a pending or ready order',
    body: orderEditSchema,
    run: (scope, { params, body }) => editOrder(scope, params.id, body),
  }),
  shopRoute({
    ...onOneOrder,
    method: 'POST',
    url: '/orders/:id/status',
    summary: 'Mark an order ready, delivered or cancelled',
    body: statusMoveSchema,
    status: 200,
    run: (scope, { params, body }) => moveOrder(scope, params.id, body),
  }),
  shopRoute({
    ...onOneOrder,
    method: 'POST',
    url: '/orders/:id/prescription',
    summary: 'Take a corrected prescription into an open order, or keep its own copy',
    body: prescriptionChoiceSchema,
    status: 200,
    run: (scope, { params, body }) => followPrescription(scope, params.id, body.update),
  }),
  shopRoute({
    ...onOneOrder,
    method: 'POST',
    url: '/orders/:id/customer',
    summary: 'Put a real customer on a walk-in sale',
    access: 'owner',
    body: customerChoiceSchema,
    status: 200,
    run: (scope, { params, body }) => nameCustomer(scope, params.id, body.customer_id),
  }),
  shopRoute({
    ...onOneOrder,
    method: 'POST',
    url: '/orders/:id/returns',
    summary: 'Record a return on a delivered order',
    access: 'owner',
    body: newReturnSchema,
    run: (scope, { params, body }) => recordReturn(scope, params.id, body),
  }),
  shopRoute({
    method: 'GET',
    url: '/orders/:id/invoice.csv',
    summary: 'Download an invoice as CSV',
    access: 'member',
    params: idParams,
    async run(scope, { params }) {
      const order = await readOrder(scope, params.id);
      return documentCsv(scope, (reader) => invoice(reader, order));
    },
  }),
  shopRoute({
    method: 'GET',
    url: '/customers/:id/usual-boxes',
    summary: 'The contact lenses of a customer’s newest order of any, less what was returned',
    access: 'member',
    params: idParams,
    answer: usualBoxesSchema,
    run: (scope, { params }) => usualBoxes(scope, params.id),
  }),
  shopRoute({
    method: 'GET',
    url: '/services',
    summary: 'Suggest free-text lines sold before, with their last price',
    access: 'member',
    query: serviceQuery,
    answer: servicePageSchema,
    run: (scope, { query }) => suggestServices(scope, query.q ?? ''),
  }),
];
