import type { Page } from '@optical-shop/domain/fields';
import type {
  NewOrder,
  NewReturn,
  OrderEdit,
  OrderListQuery,
  StatusMove,
} from '@optical-shop/domain/order-requests';
import type { Order, OrderCounts, OrderSummary, Service } from '@optical-shop/domain/orders';
import { api } from './client';

export type OrderFilters = Partial<OrderListQuery>;

export const fetchOrders = (filters: OrderFilters): Promise<Page<OrderSummary>> =>
  api.get('/orders', filters);

export const fetchOrderCounts = (): Promise<OrderCounts> => api.get('/orders/counts');

export const fetchOrder = (id: string): Promise<Order> =>
  api.get(`/orders/${encodeURIComponent(id)}`);

export const createOrder = (order: NewOrder, key: string): Promise<Order> =>
  api.post('/orders', order, key);

export const editOrder = (id: string, edit: OrderEdit): Promise<Order> =>
  api.put(`/orders/${id}`, edit);

export const moveOrder = (id: string, move: StatusMove, key: string): Promise<Order> =>
  api.post(`/orders/${id}/status`, move, key);

export const followPrescription = (id: string, update: boolean, key: string): Promise<Order> =>
  api.post(`/orders/${id}/prescription`, { update }, key);

export const recordReturn = (id: string, goods: NewReturn, key: string): Promise<Order> =>
  api.post(`/orders/${id}/returns`, goods, key);

export const fetchServices = (q: string): Promise<Page<Service>> => api.get('/services', { q });
