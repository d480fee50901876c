import type { CategoryRate, NewTaxRate, TaxRate } from '@optical-shop/domain/tax-rates';
import {
  fetchTaxRates,
  patchTaxRate,
  postCategoryRate,
  postTaxRate,
  removeTaxRate,
} from '../services/api/tax-rates';
import { changedFields } from '../utils/changed-fields';
import { afterWrite } from './topics';
import { useLiveQuery } from './useLiveQuery';
import { useWrite, type Write, type WriteHandlers } from './useWrite';

const NOT_YET: TaxRate[] = [];

/** The standard rate and then the others, or none until they have arrived. */
export function useTaxRates(): TaxRate[] {
  return useLiveQuery(['shop', 'tax-rates'], fetchTaxRates).data ?? NOT_YET;
}

export function useSaveTaxRate(
  opened: TaxRate | undefined,
  handlers: WriteHandlers,
): Write<NewTaxRate> {
  return useWrite({
    ...handlers,
    send: (fields: NewTaxRate, key) =>
      opened ? patchTaxRate(opened.id, changedFields(opened, fields)) : postTaxRate(fields, key),
    refresh: afterWrite.shop,
  });
}

export function useDeleteTaxRate(handlers: WriteHandlers): Write<string> {
  return useWrite({ ...handlers, send: removeTaxRate, refresh: afterWrite.shop });
}

export function useSetCategoryRate(
  handlers: WriteHandlers<{ updated: number }>,
): Write<CategoryRate> {
  return useWrite({ ...handlers, send: postCategoryRate, refresh: afterWrite.item });
}
