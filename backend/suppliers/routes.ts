import { idParams, pageOf } from '@optical-shop/domain/fields';
import { receivedGoodsSchema, receivedTotalsSchema } from '@optical-shop/domain/items';
import {
  newSupplierOrderSchema,
  reorderListSchema,
  supplierFieldsSchema,
  supplierOrderListQuery,
  supplierOrderSchema,
  supplierOrderSummarySchema,
  supplierSchema,
} from '@optical-shop/domain/suppliers';
import { shopRoute, type Route } from '../http/route';
import { receiveGoods } from './deliveries';
import { listSupplierOrders, readSupplierOrder } from './read-orders';
import { reorderList } from './reorder-list';
import {
  changeSupplier,
  createSupplier,
  deleteSupplier,
  listSuppliers,
  readSupplier,
} from './suppliers';
import { closeSupplierOrder, createSupplierOrder } from './write-orders';

const access = 'owner';

export const supplierRoutes: Route[] = [
  shopRoute({
    method: 'GET',
    url: '/suppliers',
    summary: 'List every supplier, A to Z',
    access,
    answer: pageOf(supplierSchema),
    run: async (scope) => ({ items: await listSuppliers(scope), next_cursor: null }),
  }),
  shopRoute({
    method: 'POST',
    url: '/suppliers',
    summary: 'Add a supplier',
    access,
    body: supplierFieldsSchema,
    answer: supplierSchema,
    run: (scope, { body }) => createSupplier(scope, body),
  }),
  shopRoute({
    method: 'GET',
    url: '/suppliers/:id',
    summary: 'Read a supplier',
    access,
    params: idParams,
    answer: supplierSchema,
    run: (scope, { params }) => readSupplier(scope, params.id),
  }),
  shopRoute({
    method: 'PATCH',
    url: '/suppliers/:id',
    summary: 'Change a supplier',
    access,
    params: idParams,
    body: supplierFieldsSchema.partial(),
    answer: supplierSchema,
    run: (scope, { params, body }) => changeSupplier(scope, params.id, body),
  }),
  shopRoute({
    method: 'DELETE',
    url: '/suppliers/:id',
    summary: 'Delete a supplier from whom nothing was ordered',
    access,
    params: idParams,
    run: (scope, { params }) => deleteSupplier(scope, params.id),
  }),
  shopRoute({
    method: 'GET',
    url: '/reorder-list',
    summary: 'What is low and not on order, by supplier, with suggested quantities',
    access,
    snapshot: true,
    answer: reorderListSchema,
    run: reorderList,
  }),
  shopRoute({
    method: 'GET',
    url: '/supplier-orders',
    summary: 'List supplier orders, newest first',
    access,
    query: supplierOrderListQuery,
    answer: pageOf(supplierOrderSummarySchema),
    run: (scope, { query }) => listSupplierOrders(scope, query),
  }),
  shopRoute({
    method: 'POST',
    url: '/supplier-orders',
    summary: 'Order goods from a supplier',
    access,
    body: newSupplierOrderSchema,
    answer: supplierOrderSchema,
    run: (scope, { body }) => createSupplierOrder(scope, body),
  }),
  shopRoute({
    method: 'GET',
    url: '/supplier-orders/:id',
    summary: 'Read a supplier order, with what has arrived',
    access,
    params: idParams,
    answer: supplierOrderSchema,
    run: (scope, { params }) => readSupplierOrder(scope, params.id),
  }),
  shopRoute({
    method: 'POST',
    url: '/supplier-orders/:id/close',
    summary: 'Stop expecting the rest of a supplier order',
    access,
    params: idParams,
    answer: supplierOrderSchema,
    status: 200,
    run: (scope, { params }) => closeSupplierOrder(scope, params.id),
  }),
  shopRoute({
    method: 'POST',
    url: '/stock-deliveries',
    summary: 'Receive a supplier’s delivery: all of its items, or none',
    access,
    body: receivedGoodsSchema,
    answer: receivedTotalsSchema,
    run: (scope, { body }) => receiveGoods(scope, body),
  }),
];
