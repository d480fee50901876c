import { unitsByItem, type Item } from '@optical-shop/domain/items';
import { fitOf, stockPowersFor } from '@optical-shop/domain/lens-matching';
import type { Service } from '@optical-shop/domain/orders';
import type { Refraction, Side } from '@optical-shop/domain/prescriptions';
import type { UsualBoxes } from '@optical-shop/domain/usual-boxes';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useIsInView } from '../../context/in-view';
import { fetchItem, fetchItemPage } from '../../services/api/inventory';
import { fetchServices } from '../../services/api/orders';
import { fetchUsualBoxes } from '../../services/api/usual-boxes';
import { queryClient } from '../../services/query-client';
import type { Sellable } from '../../utils/draft/lines';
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

/** A picked item, on its way to a draft. */
export function sellable(item: Item): Sellable {
  keepLineItem(item);
  const { id: item_id, name: description, price: unit_price, category, tax_rate_id } = item;
  return { item_id, description, unit_price, category, item_tax_rate_id: tax_rate_id, stock: item };
}

/** The items that can be sold today in one eye's power and brand. */
export function useStockMatches(
  category: 'lens' | 'contact_lens',
  values: Refraction,
  side: Side,
  enabled: boolean,
): Item[] {
  const [powers] = enabled ? stockPowersFor(values, side) : [];
  const { data } = useQuery({
    queryKey: ['items', 'search', 'powers', category, powers],
    queryFn: () => fetchItemPage({ category, ...powers }),
    enabled: powers !== undefined,
  });
  return (data?.items ?? []).filter(
    (item) => (item.quantity > 0 || item.made_to_order) && fitOf(item, values, side) === 'matches',
  );
}

export function useUsualBoxes(customerId: string): UsualBoxes | undefined {
  return useQuery({
    queryKey: ['customers', 'usual-boxes', customerId],
    queryFn: () => fetchUsualBoxes(customerId),
  }).data;
}

/** Takes in the server's "Only N left", whose N includes what the saved order already has. */
export function noteStock(id: string, left: number, editing: EditedOrder | null): void {
  const quantity = left - (unitsByItem(editing?.lines ?? [])[id] ?? 0);
  queryClient.setQueryData<Item>(keyOf(id), (item) => item && { ...item, quantity });
}

/** The shop's earlier free-text lines: the latest ones until something is typed. */
export function useServiceSearch(
  text: string,
  enabled: boolean,
): { services: Service[]; stale: boolean } {
  const q = useDebounced(text.trim());
  const query = useQuery({
    queryKey: ['orders', 'search', 'services', q],
    queryFn: () => fetchServices(q),
    enabled,
    subscribed: useIsInView(),
    placeholderData: keepPreviousData,
  });
  return {
    services: query.isPlaceholderData && query.isPaused ? [] : (query.data?.items ?? []),
    stale: awaitsAnswer(query),
  };
}
