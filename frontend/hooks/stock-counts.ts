import type {
  CountLine,
  CountSummary,
  CountView,
  FinishedCount,
  Finishing,
  NewCount,
  StockCount,
} from '@optical-shop/domain/stock-counts';
import type { UseQueryResult } from '@tanstack/react-query';
import {
  fetchCount,
  fetchCountLines,
  fetchCounts,
  postCount,
  postFinishing,
  postResuming,
  putCounted,
  removeCount,
} from '../services/api/stock-counts';
import { queryClient } from '../services/query-client';
import { afterWrite } from './topics';
import { useLiveQuery } from './useLiveQuery';
import { usePagedList, type Paged } from './usePagedList';
import { useWrite, type Write, type WriteHandlers } from './useWrite';

const refresh = afterWrite.item;

export function useCounts(): Paged<StockCount> {
  return usePagedList(['items', 'counts'], (cursor) => fetchCounts({ cursor }));
}

export function useCountsUnderWay(): StockCount[] {
  return (
    useLiveQuery(['items', 'open-counts'], () => fetchCounts({ open: true })).data?.items ?? []
  );
}

export function useCount(id: string): UseQueryResult<CountSummary> {
  return useLiveQuery(['items', 'count', id], () => fetchCount(id));
}

export function useCountLines(id: string, view: CountView): Paged<CountLine> {
  return usePagedList(['items', 'count', id, view], (cursor) => fetchCountLines(id, view, cursor));
}

export function refreshCount(id: string): void {
  void queryClient.invalidateQueries({ queryKey: ['items', 'count', id] });
}

function keep(count: FinishedCount): void {
  queryClient.setQueryData(['items', 'count', count.id], count);
}

export function useStartCount(handlers: WriteHandlers<StockCount>): Write<NewCount> {
  return useWrite({ ...handlers, refresh, send: postCount });
}

export function useDiscardCount(handlers: WriteHandlers): Write<string> {
  return useWrite({ ...handlers, refresh, send: removeCount });
}

export function useSetCounted(
  id: string,
  itemId: string,
  handlers: WriteHandlers,
): Write<number | null> {
  const send = (counted: number | null): Promise<unknown> => putCounted(id, itemId, counted);
  return useWrite({ ...handlers, refresh, send });
}

export function useFinishCount(
  id: string,
  handlers: WriteHandlers<FinishedCount>,
): Write<Finishing> {
  const send = (how: Finishing, key: string): Promise<FinishedCount> => postFinishing(id, how, key);
  return useWrite({ ...handlers, refresh, keep, send });
}

export function useResumeCount(): Write<string> {
  return useWrite({ refresh, keep, send: postResuming });
}
