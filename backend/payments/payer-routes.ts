import { idParams, pageQuery } from '@optical-shop/domain/fields';
import { orderSchema, owingPageSchema } from '@optical-shop/domain/orders';
import {
  newPayerSchema,
  payerDebtPageSchema,
  payerNamePageSchema,
  payerNameQuery,
  payerOrdersQuery,
  remittanceSchema,
  remittedSchema,
} from '@optical-shop/domain/payers';
import { shopRoute, type Route } from '../http/route';
import { setPayer } from '../orders/payer';
import { listPayerOrders, listPayers, suggestPayers } from './payers';
import { settleRemittance } from './remittances';

const reading = { method: 'GET', access: 'member' } as const;
const ordersPayer = {
  url: '/orders/:id/payer',
  access: 'member',
  params: idParams,
  answer: orderSchema,
  status: 200,
} as const;

export const payerRoutes: Route[] = [
  shopRoute({
    ...ordersPayer,
    method: 'PUT',
    summary: 'Name the insurer, employer or voucher that owes part of an order',
    body: newPayerSchema,
    run: (scope, { params, body }) => setPayer(scope, params.id, body),
  }),
  shopRoute({
    ...ordersPayer,
    method: 'DELETE',
    summary: 'Remove an order’s payer, which leaves the balance to the customer',
    run: (scope, { params }) => setPayer(scope, params.id, null),
  }),
  shopRoute({
    ...reading,
    url: '/payments/payers',
    summary: 'List what each payer owes, and since when',
    query: pageQuery,
    answer: payerDebtPageSchema,
    run: (scope, { query }) => listPayers(scope, query),
  }),
  shopRoute({
    ...reading,
    url: '/payments/payer-orders',
    summary: 'List the orders that a payer owes for, oldest first',
    query: payerOrdersQuery,
    answer: owingPageSchema,
    run: (scope, { query }) => listPayerOrders(scope, query),
  }),
  shopRoute({
    ...reading,
    url: '/payments/payer-names',
    summary: 'Suggest payers that earlier orders have named',
    query: payerNameQuery,
    answer: payerNamePageSchema,
    run: (scope, { query }) => suggestPayers(scope, query.q ?? ''),
  }),
  shopRoute({
    method: 'POST',
    url: '/payments/remittances',
    summary: 'Settle many orders from one payer’s remittance',
    access: 'member',
    body: remittanceSchema,
    answer: remittedSchema,
    run: (scope, { body }) => settleRemittance(scope, body),
  }),
];
