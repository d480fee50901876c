import type { DayRange } from '@optical-shop/domain/reports';
import type {
  CashMovement,
  Closing,
  ClosingRange,
  NewCashMovement,
  NewClosing,
  Takings,
} from '@optical-shop/domain/till';
import { api } from './client';

export const fetchTakings = (day?: string, cursor?: string): Promise<Takings> =>
  api.get('/payments/takings', { day, cursor, limit: 50 });

export const fetchClosings = (range: DayRange): Promise<ClosingRange> =>
  api.get('/till-closings', range);

export const closeTill = (closing: NewClosing, key: string): Promise<Closing> =>
  api.post('/till-closings', closing, key);

export const moveCash = (movement: NewCashMovement, key: string): Promise<CashMovement> =>
  api.post('/cash-movements', movement, key);

export const voidCashMovement = (id: string, reason: string, key: string): Promise<CashMovement> =>
  api.post(`/cash-movements/${id}/void`, { reason }, key);
