import type { Page } from '@optical-shop/domain/fields';
import type { EarlierOrders, NewPayout, Payout } from '@optical-shop/domain/payouts';
import { api } from './client';

export const fetchPayouts = (doctorId: string, cursor?: string): Promise<Page<Payout>> =>
  api.get(`/doctors/${doctorId}/payouts`, { limit: 3, cursor });

export const postPayout = (doctorId: string, payout: NewPayout, key: string): Promise<Payout> =>
  api.post(`/doctors/${doctorId}/payouts`, payout, key);

export const postPayoutVoid = (id: string, reason: string, key: string): Promise<Payout> =>
  api.post(`/payouts/${id}/void`, { reason }, key);

export const fetchEarlierOrders = (doctorId: string, from: string): Promise<EarlierOrders> =>
  api.get(`/doctors/${doctorId}/earlier-orders`, { from });
