import { newCreditSchema, undoingSchema } from '@optical-shop/domain/books';
import { idParams } from '@optical-shop/domain/fields';
import { orderSchema } from '@optical-shop/domain/orders';
import { shopRoute, type Route } from '../http/route';
import { refreshParties } from '../orders/refresh-parties';
import { creditAmount, undoCredit } from '../orders/returns';
import { salesBookRoute } from './sales-book';

const onOneOrder = { method: 'POST', params: idParams, answer: orderSchema } as const;

export const bookRoutes: Route[] = [
  shopRoute({
    ...onOneOrder,
    url: '/orders/:id/credits',
    summary: 'Credit an amount on a delivered order, whose goods stay with the customer',
    access: 'owner',
    body: newCreditSchema,
    run: (scope, { params, body }) => creditAmount(scope, params.id, body),
  }),
  ...(['return', 'credit'] as const).map((kind) =>
    shopRoute({
      ...onOneOrder,
      url: `/${kind}s/:id/undo`,
      summary: `Undo a ${kind}, if no later return or credit of its order stands`,
      access: 'owner',
      body: undoingSchema,
      status: 200,
      run: (scope, { params, body }) => undoCredit(scope, kind, params.id, body.reason),
    }),
  ),
  shopRoute({
    ...onOneOrder,
    url: '/orders/:id/details',
    summary: 'Give an order today’s name, address and tax ID of the shop and the customer',
    access: 'member',
    status: 200,
    run: (scope, { params }) => refreshParties(scope, params.id),
  }),
  salesBookRoute,
];
