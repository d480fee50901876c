import type {
  Adjustment,
  Item,
  ItemDetail,
  ItemFields,
  Movement,
  ReceivedGoods,
  ReceivedTotals,
} from '@optical-shop/domain/items';
import type { AddedRange, LensRange } from '@optical-shop/domain/lens-ranges';
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import {
  fetchBestSellers,
  fetchItem,
  fetchItemByCode,
  fetchItemPage,
  fetchMovements,
  postAdjustment,
  postItem,
  postItemEdit,
  postRange,
  postReceivedGoods,
  type ItemFilters,
} from '../services/api/inventory';
import { queryClient } from '../services/query-client';
import { changedFields } from '../utils/changed-fields';
import { itemsRead } from './counter-queries';
import { afterWrite } from './topics';
import { useDebounced } from './useDebounced';
import { awaitsAnswer, useLiveQuery } from './useLiveQuery';
import { usePagedList, type Paged } from './usePagedList';
import { useWrite, type Write, type WriteHandlers } from './useWrite';

const SEARCH_RESULTS = 20;

export function useItemList(filters: ItemFilters): Paged<Item> {
  return usePagedList(...itemsRead(filters));
}

export function useItem(id: string): UseQueryResult<ItemDetail> {
  return useLiveQuery(['items', 'one', id], () => fetchItem(id));
}

export function useMovements(itemId: string): Paged<Movement> {
  return usePagedList(['items', 'movements', itemId], (cursor) => fetchMovements(itemId, cursor));
}

export interface ItemSearch {
  items: Item[];
  /** The items answer an earlier text. */
  stale: boolean;
  query: UseQueryResult<Item[]>;
}

/** The item with exactly this code leads, so that scanning FR-1 into a picker never takes FR-10. */
async function findItems(q: string): Promise<Item[]> {
  if (q === '') return (await fetchBestSellers()).items;
  const [{ items }, exact] = await Promise.all([
    fetchItemPage({ q, limit: SEARCH_RESULTS }),
    /\d/.test(q) ? fetchItemByCode(q) : null,
  ]);
  return exact?.active ? [exact, ...items.filter(({ id }) => id !== exact.id)] : items;
}

/** Active items for a picker: the best sellers until something is typed. */
export function useItemSearch(text: string, enabled = true): ItemSearch {
  const q = useDebounced(text.trim());
  const query = useLiveQuery(
    q ? ['items', 'search', 'picker', q] : ['items', 'best-sellers'],
    () => findItems(q),
    // An earlier search is forgotten, so that its prices cannot be tapped while it is asked again.
    { enabled, placeholderData: keepPreviousData, ...(q && { gcTime: 0 }) },
  );
  const unanswered = query.isPlaceholderData && query.isPaused;
  return {
    items: unanswered ? [] : (query.data ?? []),
    stale: q !== text.trim() || awaitsAnswer(query),
    query,
  };
}

export function keepItem(item: ItemDetail): void {
  queryClient.setQueryData(['items', 'one', item.id], item);
}

/** Sends only what was changed since the form opened, so that it undoes nothing done meanwhile. */
function saveItemEdits(
  opened: Item,
  { quantity, ...fields }: ItemFields,
  key: string,
): Promise<ItemDetail> {
  const delta = quantity - opened.quantity;
  return postItemEdit(opened.id, { ...changedFields(opened, fields), delta }, key);
}

export function useSaveItem(
  opened: Item | undefined,
  handlers: WriteHandlers<ItemDetail>,
): Write<ItemFields> {
  return useWrite({
    ...handlers,
    send: (fields: ItemFields, key) =>
      opened ? saveItemEdits(opened, fields, key) : postItem(fields, key),
    refresh: afterWrite.item,
    keep: keepItem,
  });
}

export function useAddRange(handlers: WriteHandlers<AddedRange>): Write<LensRange> {
  return useWrite({ ...handlers, send: postRange, refresh: afterWrite.item });
}

export function useAdjustStock(handlers: WriteHandlers<Movement>): Write<Adjustment> {
  return useWrite({ ...handlers, send: postAdjustment, refresh: afterWrite.item });
}

export function useReceiveGoods(
  handlers: WriteHandlers<ReceivedTotals, ReceivedGoods>,
): Write<ReceivedGoods> {
  return useWrite({ ...handlers, send: postReceivedGoods, refresh: afterWrite.item });
}
