import type { Page } from '@optical-shop/domain/fields';
import type {
  NewSupplierOrder,
  ReorderList,
  Supplier,
  SupplierFields,
  SupplierOrder,
  SupplierOrderSummary,
} from '@optical-shop/domain/suppliers';
import { api } from './client';

const supplierPath = (id: string): string => `/suppliers/${encodeURIComponent(id)}`;
const orderPath = (id: string): string => `/supplier-orders/${encodeURIComponent(id)}`;

export async function fetchSuppliers(): Promise<Supplier[]> {
  return (await api.get<Page<Supplier>>('/suppliers')).items;
}

export function postSupplier(fields: SupplierFields, key: string): Promise<Supplier> {
  return api.post('/suppliers', fields, key);
}

export function patchSupplier(id: string, changes: Partial<SupplierFields>): Promise<Supplier> {
  return api.patch(supplierPath(id), changes);
}

export function removeSupplier(id: string): Promise<void> {
  return api.delete(supplierPath(id));
}

export function fetchReorderList(): Promise<ReorderList> {
  return api.get('/reorder-list');
}

export function fetchSupplierOrders(cursor?: string): Promise<Page<SupplierOrderSummary>> {
  return api.get('/supplier-orders', { cursor });
}

export function fetchSupplierOrder(id: string): Promise<SupplierOrder> {
  return api.get(orderPath(id));
}

export function postSupplierOrder(order: NewSupplierOrder, key: string): Promise<SupplierOrder> {
  return api.post('/supplier-orders', order, key);
}

export function postSupplierOrderClosing(id: string, key: string): Promise<SupplierOrder> {
  return api.post(`${orderPath(id)}/close`, {}, key);
}
