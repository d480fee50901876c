import type {
  NewSupplierOrder,
  ReorderList,
  Supplier,
  SupplierFields,
  SupplierOrder,
  SupplierOrderSummary,
} from '@optical-shop/domain/suppliers';
import type { UseQueryResult } from '@tanstack/react-query';
import { useIsOwner } from '../context/account';
import {
  fetchReorderList,
  fetchSupplierOrder,
  fetchSupplierOrders,
  fetchSuppliers,
  patchSupplier,
  postSupplier,
  postSupplierOrder,
  postSupplierOrderClosing,
  removeSupplier,
} from '../services/api/suppliers';
import { queryClient } from '../services/query-client';
import { changedFields } from '../utils/changed-fields';
import { afterWrite } from './topics';
import { useLiveQuery } from './useLiveQuery';
import { usePagedList, type Paged } from './usePagedList';
import { useWrite, type Write, type WriteHandlers } from './useWrite';

const refresh = afterWrite.item;

/** Staff have none. */
export function useSuppliers(): UseQueryResult<Supplier[]> {
  return useLiveQuery(['items', 'suppliers'], fetchSuppliers, { enabled: useIsOwner() });
}

export function useSaveSupplier(
  opened: Supplier | undefined,
  handlers: WriteHandlers<Supplier>,
): Write<SupplierFields> {
  return useWrite({
    ...handlers,
    refresh,
    send: (fields: SupplierFields, key) =>
      opened ? patchSupplier(opened.id, changedFields(opened, fields)) : postSupplier(fields, key),
  });
}

export function useRemoveSupplier(handlers: WriteHandlers): Write<string> {
  return useWrite({ ...handlers, refresh, send: removeSupplier });
}

export function useReorderList(): UseQueryResult<ReorderList> {
  return useLiveQuery(['items', 'reorder'], fetchReorderList);
}

export function useSupplierOrders(): Paged<SupplierOrderSummary> {
  return usePagedList(['items', 'supplier-orders'], fetchSupplierOrders);
}

export function useSupplierOrder(id: string): UseQueryResult<SupplierOrder> {
  return useLiveQuery(['items', 'supplier-order', id], () => fetchSupplierOrder(id));
}

function keep(order: SupplierOrder): void {
  queryClient.setQueryData(['items', 'supplier-order', order.id], order);
}

export function useOrderGoods(handlers: WriteHandlers<SupplierOrder>): Write<NewSupplierOrder> {
  return useWrite({ ...handlers, refresh, keep, send: postSupplierOrder });
}

export function useCloseSupplierOrder(handlers: WriteHandlers<SupplierOrder>): Write<string> {
  return useWrite({ ...handlers, refresh, keep, send: postSupplierOrderClosing });
}
