import type { Page } from '@optical-shop/domain/fields';
import type { Order, OrderSummary } from '@optical-shop/domain/orders';
import { focusManager, onlineManager, type InfiniteData } from '@tanstack/react-query';
import { useEffect } from 'react';
import { lastTap } from '../services/last-tap';
import { queryClient } from '../services/query-client';
import { filtersOf } from '../utils/order-filters';
import {
  customersRead,
  homeRead,
  itemsRead,
  orderCountsRead,
  orderRead,
  ordersRead,
  owingRead,
  takingsRead,
  type ListRead,
  type Read,
} from './counter-queries';
import { pagedQuery } from './usePagedList';

/** The first screen and the second script come first. */
const START_AFTER_MS = 4000;
const AGAIN_AFTER_MS = 120_000;
const BETWEEN_REQUESTS_MS = 100;
const QUIET_AFTER_TAP_MS = 1500;

type Step = () => Promise<void>;

function one([queryKey, queryFn]: Read<unknown>, staleTime = AGAIN_AFTER_MS): Step {
  return () => queryClient.prefetchQuery({ queryKey, queryFn, staleTime });
}

function list(read: ListRead<unknown>): Step {
  return () =>
    queryClient.prefetchInfiniteQuery({ ...pagedQuery(...read), staleTime: AGAIN_AFTER_MS });
}

function* round(): Generator<Step> {
  const openOrders = ordersRead(filtersOf({}));
  yield list(openOrders);
  yield one(orderCountsRead);
  yield list(customersRead({}));
  yield list(itemsRead({}));
  yield list(owingRead('outstanding'));
  yield list(owingRead('refunds-due'));
  yield one(takingsRead());
  yield one(homeRead);

  const listed = queryClient.getQueryData<InfiniteData<Page<OrderSummary>>>(openOrders[0]);
  for (const { id, version, status, balance } of listed?.pages[0]?.items ?? []) {
    const read = orderRead(id);
    const kept = queryClient.getQueryData<Order>(read[0]);
    const isCurrent =
      kept?.version === version && kept.status === status && kept.balance === balance;
    if (!isCurrent) yield one(read, 0);
  }
}

function isQuiet(): boolean {
  return (
    onlineManager.isOnline() &&
    focusManager.isFocused() &&
    queryClient.isFetching() + queryClient.isMutating() === 0 &&
    Math.abs(Date.now() - (lastTap()?.at ?? 0)) > QUIET_AFTER_TAP_MS
  );
}

/**
 * Fetches each tab's first page and the open orders on it, so that they can be read offline.
 * It asks for one thing at a time, and only while nothing else is going on.
 */
export function useFetchAhead(): void {
  useEffect(() => {
    let steps = round();
    let stopped = false;
    let timer = setTimeout(proceed, START_AFTER_MS);

    function proceedAfter(wait: number): void {
      if (!stopped) timer = setTimeout(proceed, wait);
    }

    function proceed(): void {
      if (!isQuiet()) return proceedAfter(QUIET_AFTER_TAP_MS);
      const step = steps.next();
      if (!step.done) return void step.value().then(() => proceedAfter(BETWEEN_REQUESTS_MS));
      steps = round();
      proceedAfter(AGAIN_AFTER_MS);
    }

    return () => {
      stopped = true;
      clearTimeout(timer);
    };
  }, []);
}
