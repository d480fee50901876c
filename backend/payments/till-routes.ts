import { idParams } from '@optical-shop/domain/fields';
import { voidingSchema } from '@optical-shop/domain/payments';
import { dayRangeSchema } from '@optical-shop/domain/reports';
import {
  cashMovementSchema,
  closingRangeSchema,
  closingSchema,
  newCashMovementSchema,
  newClosingSchema,
  takingsQuery,
  takingsSchema,
} from '@optical-shop/domain/till';
import { shopRoute, type Route } from '../http/route';
import { moveCash, voidCashMovement } from './cash-movements';
import { closeTill, listClosings } from './closings';
import { takingsOn } from './takings';

const writing = { method: 'POST', access: 'member' } as const;

export const tillRoutes: Route[] = [
  shopRoute({
    method: 'GET',
    url: '/payments/takings',
    summary: 'Add up a day’s money by method, less refunds, with its closing',
    access: 'member',
    query: takingsQuery,
    answer: takingsSchema,
    run: (scope, { query }) => takingsOn(scope, query),
  }),
  shopRoute({
    ...writing,
    url: '/cash-movements',
    summary: 'Put cash into the till, or take it out',
    body: newCashMovementSchema,
    answer: cashMovementSchema,
    run: (scope, { body }) => moveCash(scope, body),
  }),
  shopRoute({
    ...writing,
    url: '/cash-movements/:id/void',
    summary: 'Void a wrong movement of cash',
    params: idParams,
    body: voidingSchema,
    answer: cashMovementSchema,
    status: 200,
    run: (scope, { params, body }) => voidCashMovement(scope, params.id, body.reason),
  }),
  shopRoute({
    ...writing,
    url: '/till-closings',
    summary: 'Close the till with a count of its cash',
    body: newClosingSchema,
    answer: closingSchema,
    run: (scope, { body }) => closeTill(scope, body),
  }),
  shopRoute({
    method: 'GET',
    url: '/till-closings',
    summary: 'List each day’s last closing in a range, with its difference',
    access: 'owner',
    query: dayRangeSchema,
    answer: closingRangeSchema,
    snapshot: true,
    run: (scope, { query }) => listClosings(scope, query),
  }),
];
