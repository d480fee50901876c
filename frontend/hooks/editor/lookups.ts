import { unitsByItem, type Item } from '@optical-shop/domain/items';
import type { Service } from '@optical-shop/domain/orders';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { fetchItem } from '../../services/api/inventory';
import { fetchServices } from '../../services/api/orders';
import { queryClient } from '../../services/query-client';
import type { EditedOrder } from '../../utils/draft/schema';
import { useDebounced } from '../useDebounced';
import { awaitsAnswer } from '../useLiveQuery';

const keyOf = (id: string | null): unknown[] => ['items', 'search', 'line', id];

/** The item behind a line. It is not polled, since an order may have two hundred. */
export function useItemOnLine(id: string | null): Item | undefined {
  return useQuery({ queryKey: keyOf(id), queryFn: () => fetchItem(id ?? ''), enabled: id !== null })
    .data;
}

/** A picked item's line can then show its stock at once. */
export function keepLineItem(item: Item): void {
  queryClient.setQueryData(keyOf(item.id), item);
}

/** Takes in the server's "Only N left", whose N includes what the saved order already has. */
export function noteStock(id: string, left: number, editing: EditedOrder | null): void {
  const quantity = left - (unitsByItem(editing?.lines ?? [])[id] ?? 0);
  queryClient.setQueryData<Item>(keyOf(id), (item) => item && { ...item, quantity });
}

/** The shop's earlier free-text lines: the latest ones until something is typed. */
export function useServiceSearch(text: string): { services: Service[]; stale: boolean } {
  const q = useDebounced(text.trim());
  const query = useQuery({
    queryKey: ['orders', 'search', 'services', q],
    queryFn: () => fetchServices(q),
    placeholderData: keepPreviousData,
  });
  return {
    services: query.isPlaceholderData && query.isPaused ? [] : (query.data?.items ?? []),
    stale: awaitsAnswer(query),
  };
}
