import type { DayRange } from '@optical-shop/domain/reports';
import type {
  CashMovement,
  Closing,
  ClosingRange,
  NewCashMovement,
  NewClosing,
  Takings,
} from '@optical-shop/domain/till';
import type { UseQueryResult } from '@tanstack/react-query';
import { closeTill, fetchClosings, fetchTakings, moveCash } from '../services/api/till';
import { takingsRead } from './counter-queries';
import { useLiveQuery } from './useLiveQuery';
import { usePagedList, type Paged } from './usePagedList';
import { useWrite, type Write, type WriteHandlers } from './useWrite';

/** Without a day, the server's today. */
export function useTakings(day?: string, enabled = true): UseQueryResult<Takings> {
  return useLiveQuery(...takingsRead(day), { enabled });
}

/** The entries that follow the first page of a day's takings. */
export function useLaterEntries(
  { day, next_cursor }: Takings,
  enabled: boolean,
): Paged<Takings['entries'][number]> {
  return usePagedList(
    ['payments', 'till', day, next_cursor],
    async (cursor) => {
      const page = await fetchTakings(day, cursor ?? next_cursor ?? undefined);
      return { items: page.entries, next_cursor: page.next_cursor };
    },
    { enabled: enabled && next_cursor !== null },
  );
}

export function useClosings(range: DayRange): UseQueryResult<ClosingRange> {
  return useLiveQuery(['payments', 'closings', range], () => fetchClosings(range));
}

export function useCloseTill(handlers: WriteHandlers<Closing>): Write<NewClosing> {
  return useWrite<NewClosing, Closing>({ ...handlers, send: closeTill, refresh: ['payments'] });
}

export function useMoveCash(handlers: WriteHandlers<CashMovement>): Write<NewCashMovement> {
  return useWrite<NewCashMovement, CashMovement>({
    ...handlers,
    send: moveCash,
    refresh: ['payments'],
  });
}
