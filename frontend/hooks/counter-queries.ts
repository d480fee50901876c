import type { Customer } from '@optical-shop/domain/customers';
import type { Page } from '@optical-shop/domain/fields';
import type { Item } from '@optical-shop/domain/items';
import type { Order, OrderCounts, OrderSummary } from '@optical-shop/domain/orders';
import type { Home } from '@optical-shop/domain/reports';
import type { Takings } from '@optical-shop/domain/till';
import { fetchCustomers, type CustomerFilters } from '../services/api/customers';
import { fetchItemPage, type ItemFilters } from '../services/api/inventory';
import {
  fetchOrder,
  fetchOrderCounts,
  fetchOrders,
  type OrderFilters,
} from '../services/api/orders';
import { fetchOwing, type OwingList } from '../services/api/payments';
import { fetchHome } from '../services/api/reports';
import { fetchTakings } from '../services/api/till';
import type { TopicKey } from './topics';

// What the tabs read, shared by their hooks and by `useFetchAhead`.

export type Read<Data> = [key: TopicKey, fetch: () => Promise<Data>];
export type ListRead<Row> = [key: TopicKey, fetchPage: (cursor?: string) => Promise<Page<Row>>];

const kindOf = ({ q }: { q?: string | null }): string => (q ? 'search' : 'list');

export const homeRead: Read<Home> = [['home'], fetchHome];
export const orderCountsRead: Read<OrderCounts> = [['orders', 'counts'], fetchOrderCounts];

export function orderRead(id: string): Read<Order> {
  return [['orders', 'one', id], () => fetchOrder(id)];
}

export function takingsRead(day?: string): Read<Takings> {
  return [['payments', 'till', day], () => fetchTakings(day)];
}

export function ordersRead(filters: OrderFilters): ListRead<OrderSummary> {
  return [['orders', kindOf(filters), filters], (cursor) => fetchOrders({ ...filters, cursor })];
}

export function customersRead(filters: CustomerFilters): ListRead<Customer> {
  return [
    ['customers', kindOf(filters), filters],
    (cursor) => fetchCustomers({ ...filters, cursor }),
  ];
}

export function itemsRead(filters: ItemFilters): ListRead<Item> {
  return [['items', kindOf(filters), filters], (cursor) => fetchItemPage({ ...filters, cursor })];
}

export function owingRead(name: OwingList): ListRead<OrderSummary> {
  return [['payments', name], (cursor) => fetchOwing(name, cursor)];
}
