import type { Page } from '@optical-shop/domain/fields';
import type {
  CategoryRate,
  NewTaxRate,
  TaxRate,
  TaxRateChange,
} from '@optical-shop/domain/tax-rates';
import { api, sendRequest } from './client';
import { LONG_WAIT_MS } from './long-wait';

export const fetchTaxRates = async (): Promise<TaxRate[]> =>
  (await api.get<Page<TaxRate>>('/tax-rates')).items;

export const postTaxRate = (rate: NewTaxRate, key: string): Promise<TaxRate> =>
  api.post('/tax-rates', rate, key);

export const patchTaxRate = (id: string, change: TaxRateChange): Promise<TaxRate> =>
  api.patch(`/tax-rates/${id}`, change);

export const removeTaxRate = (id: string): Promise<void> => api.delete(`/tax-rates/${id}`);

export async function postCategoryRate(
  choice: CategoryRate,
  key: string,
): Promise<{ updated: number }> {
  const answer = await sendRequest<{ updated: number }>({
    method: 'post',
    url: '/inventory-items/tax-rate',
    data: choice,
    headers: { 'Idempotency-Key': key },
    timeout: LONG_WAIT_MS,
  });
  return answer.data;
}
