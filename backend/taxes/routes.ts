import { idParams } from '@optical-shop/domain/fields';
import {
  categoryRateResultSchema,
  categoryRateSchema,
  newTaxRateSchema,
  taxRateChangeSchema,
  taxRatePageSchema,
  taxRateSchema,
} from '@optical-shop/domain/tax-rates';
import { onlyOnceInSteps } from '../http/idempotency';
import { callerOf, openRoute, shopRoute, whoseRequest, type Route } from '../http/route';
import { setCategoryRate } from './category-rate';
import { addTaxRate, changeTaxRate, deleteTaxRate, taxRatesOf } from './tax-rates';

const oneRate = { url: '/tax-rates/:id', access: 'owner', params: idParams } as const;

export const taxRoutes: Route[] = [
  shopRoute({
    method: 'GET',
    url: '/tax-rates',
    summary: 'List the shop’s tax rates, the standard one first',
    access: 'member',
    answer: taxRatePageSchema,
    run: async (scope) => ({ items: await taxRatesOf(scope), next_cursor: null }),
  }),
  shopRoute({
    method: 'POST',
    url: '/tax-rates',
    summary: 'Add a tax rate',
    access: 'owner',
    body: newTaxRateSchema,
    answer: taxRateSchema,
    run: (scope, { body }) => addTaxRate(scope, body),
  }),
  shopRoute({
    ...oneRate,
    method: 'PATCH',
    summary: 'Change a tax rate, for its items and for no order that has used it',
    body: taxRateChangeSchema,
    answer: taxRateSchema,
    run: (scope, { params, body }) => changeTaxRate(scope, params.id, body),
  }),
  shopRoute({
    ...oneRate,
    method: 'DELETE',
    summary: 'Delete a tax rate that no item has',
    run: (scope, { params }) => deleteTaxRate(scope, params.id),
  }),
  openRoute({
    method: 'POST',
    url: '/inventory-items/tax-rate',
    summary: 'Give one tax rate to every item of a category',
    access: 'owner',
    body: categoryRateSchema,
    answer: categoryRateResultSchema,
    status: 200,
    run({ dependencies: { database }, request, language, body }) {
      const whose = whoseRequest(callerOf(request), language);
      const work = (): Promise<{ updated: number }> => setCategoryRate(database, whose, body);
      return onlyOnceInSteps(database, whose, request, work) as ReturnType<typeof work>;
    },
  }),
];
