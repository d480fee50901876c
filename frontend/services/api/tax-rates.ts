import type { Page } from '@optical-shop/domain/fields';
import type {
  CategoryRate,
  NewTaxRate,
  TaxRate,
  TaxRateChange,
} from '@optical-shop/domain/tax-rates';
import { api } from './client';

export const fetchTaxRates = async (): Promise<TaxRate[]> =>
  (await api.get<Page<TaxRate>>('/tax-rates')).items;

export const postTaxRate = (rate: NewTaxRate, key: string): Promise<TaxRate> =>
  api.post('/tax-rates', rate, key);

export const patchTaxRate = (id: string, change: TaxRateChange): Promise<TaxRate> =>
  api.patch(`/tax-rates/${id}`, change);

export const removeTaxRate = (id: string): Promise<void> => api.delete(`/tax-rates/${id}`);

export const postCategoryRate = (choice: CategoryRate, key: string): Promise<{ updated: number }> =>
  api.post('/inventory-items/tax-rate', choice, key);
