import type { Doctor } from '@optical-shop/domain/doctors';
import { day } from '@optical-shop/domain/fields';
import type { EarlierOrders, NewPayout, Payout } from '@optical-shop/domain/payouts';
import type { UseQueryResult } from '@tanstack/react-query';
import { patchDoctor } from '../services/api/doctors';
import {
  fetchEarlierOrders,
  fetchPayouts,
  postPayout,
  postPayoutVoid,
} from '../services/api/payouts';
import { afterWrite } from './topics';
import { useLiveQuery } from './useLiveQuery';
import { usePagedList, type Paged } from './usePagedList';
import { useWrite, type Write, type WriteHandlers } from './useWrite';

export function usePayouts(doctorId: string): Paged<Payout> {
  return usePagedList(['reports', 'payouts', doctorId], (cursor) => fetchPayouts(doctorId, cursor));
}

export function useRecordPayout(
  doctorId: string,
  handlers: WriteHandlers<Payout>,
): Write<NewPayout> {
  return useWrite({
    ...handlers,
    send: (payout: NewPayout, key) => postPayout(doctorId, payout, key),
    refresh: ['reports', 'doctors'],
  });
}

export function useVoidPayout(id: string, handlers: WriteHandlers<Payout>): Write<string> {
  return useWrite({
    ...handlers,
    send: (reason: string, key) => postPayoutVoid(id, reason, key),
    refresh: ['reports'],
  });
}

export function useEarlierOrders(doctor: Doctor, from: string): UseQueryResult<EarlierOrders> {
  return useLiveQuery(
    ['reports', 'search', 'earlier', doctor.id, doctor.commission_pct, from],
    () => fetchEarlierOrders(doctor.id, from),
    { enabled: day.safeParse(from).success, gcTime: 0 },
  );
}

/** Sends the rate too, so that the one applied is the one that was on the screen. */
export function useApplyToEarlier(doctor: Doctor, handlers: WriteHandlers<Doctor>): Write<string> {
  const { id, commission_pct } = doctor;
  return useWrite({
    ...handlers,
    send: (commission_from: string) => patchDoctor(id, { commission_pct, commission_from }),
    refresh: afterWrite.doctor,
  });
}
