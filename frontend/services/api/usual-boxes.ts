import type { UsualBoxes } from '@optical-shop/domain/usual-boxes';
import { api } from './client';

export const fetchUsualBoxes = (customerId: string): Promise<UsualBoxes> =>
  api.get(`/customers/${encodeURIComponent(customerId)}/usual-boxes`);
