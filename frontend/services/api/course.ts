import type { Page } from '@optical-shop/domain/fields';
import type { Lab } from '@optical-shop/domain/lab';
import type { Telling } from '@optical-shop/domain/order-history';
import type { StatusUndo } from '@optical-shop/domain/order-requests';
import type { Order } from '@optical-shop/domain/orders';
import type { CheckOutcome, LabStep, NewReadings } from '@optical-shop/domain/pairs';
import { api } from './client';

export const fetchLabs = (): Promise<Page<Lab>> => api.get('/labs');

export const patchPair = (id: string, index: number, step: LabStep): Promise<Order> =>
  api.patch(`/orders/${id}/pairs/${index}`, step);

export const postCheck = (
  id: string,
  index: number,
  readings: NewReadings,
  key: string,
): Promise<Order> => api.post(`/orders/${id}/pairs/${index}/checks`, readings, key);

export const postOutcome = (
  id: string,
  index: number,
  outcome: CheckOutcome,
  key: string,
): Promise<Order> => api.post(`/orders/${id}/pairs/${index}/outcome`, outcome, key);

export const undoStatus = (id: string, undo: StatusUndo, key: string): Promise<Order> =>
  api.post(`/orders/${id}/undo`, undo, key);

export const postTold = (id: string, telling: Telling, key: string): Promise<Order> =>
  api.post(`/orders/${id}/told`, telling, key);
