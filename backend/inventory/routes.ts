import { idParams, pageOf } from '@optical-shop/domain/fields';
import {
  adjustmentSchema,
  codeMatchSchema,
  codeQuery,
  itemChangesSchema,
  itemDetailSchema,
  itemEditSchema,
  itemListQuery,
  itemPageSchema,
  movementListQuery,
  movementSchema,
  newItemSchema,
  type ItemDetail,
  type ItemEdit,
} from '@optical-shop/domain/items';
import { addedRangeSchema, lensRangeSchema } from '@optical-shop/domain/lens-ranges';
import { shopRoute, type Dependencies, type Route } from '../http/route';
import type { Scope } from '../http/scope';
import { followChangedLenses } from '../recalls/changed-lenses';
import { addRange } from './add-range';
import { bestSellers } from './best-sellers';
import { adjustStock, listMovements } from './movements';
import { itemWithCode, listItems, readItem } from './read-items';
import { changeItem, createItem, deleteItem } from './write-items';

interface Editing {
  params: { id: string };
  body: Partial<ItemEdit>;
  dependencies: Dependencies;
  afterCommit: (task: () => Promise<void>) => void;
}

function editItem(scope: Scope, call: Editing): Promise<ItemDetail> {
  call.afterCommit(() => followChangedLenses(call.dependencies.database, scope.shop));
  return changeItem(scope, call.params.id, call.body);
}

export const inventoryRoutes: Route[] = [
  shopRoute({
    method: 'GET',
    url: '/inventory-items',
    summary: 'List and search items, A to Z',
    access: 'member',
    query: itemListQuery,
    answer: itemPageSchema,
    run: (scope, { query }) => listItems(scope, query),
  }),
  shopRoute({
    method: 'GET',
    url: '/inventory-items/best-sellers',
    summary: 'The items that sold most in the latest orders',
    access: 'member',
    answer: itemPageSchema,
    run: bestSellers,
  }),
  shopRoute({
    method: 'GET',
    url: '/inventory-items/lookup',
    summary: 'Find the item, active or not, whose barcode or SKU a scanned code is',
    access: 'member',
    query: codeQuery,
    answer: codeMatchSchema,
    run: async (scope, { query }) => ({ item: await itemWithCode(scope, query.code) }),
  }),
  shopRoute({
    method: 'POST',
    url: '/inventory-items',
    summary: 'Add an item with its opening quantity',
    access: 'owner',
    body: newItemSchema,
    answer: itemDetailSchema,
    run: (scope, { body }) => createItem(scope, body),
  }),
  shopRoute({
    method: 'POST',
    url: '/inventory-items/range',
    summary: 'Add a stock lens for each SPH and CYL of a grid',
    access: 'owner',
    body: lensRangeSchema,
    answer: addedRangeSchema,
    run: (scope, { body }) => addRange(scope, body),
  }),
  shopRoute({
    method: 'GET',
    url: '/inventory-items/:id',
    summary: 'Read an item',
    access: 'member',
    params: idParams,
    answer: itemDetailSchema,
    run: (scope, { params }) => readItem(scope, params.id),
  }),
  shopRoute({
    method: 'PATCH',
    url: '/inventory-items/:id',
    summary: 'Change or deactivate an item; its quantity is left alone',
    access: 'owner',
    params: idParams,
    body: itemChangesSchema,
    answer: itemDetailSchema,
    run: editItem,
  }),
  shopRoute({
    method: 'POST',
    url: '/inventory-items/:id/edits',
    summary: 'Change an item and adjust its quantity by `delta`: both, or neither',
    access: 'owner',
    params: idParams,
    body: itemEditSchema,
    answer: itemDetailSchema,
    status: 200,
    run: editItem,
  }),
  shopRoute({
    method: 'DELETE',
    url: '/inventory-items/:id',
    summary: 'Delete an item that was never on an order',
    access: 'owner',
    params: idParams,
    run: (scope, { params }) => deleteItem(scope, params.id),
  }),
  shopRoute({
    method: 'GET',
    url: '/stock-movements',
    summary: 'List an item’s movements, newest first',
    access: 'member',
    query: movementListQuery,
    answer: pageOf(movementSchema),
    run: (scope, { query }) => listMovements(scope, query),
  }),
  shopRoute({
    method: 'POST',
    url: '/stock-movements',
    summary: 'Add to or take from an item’s stock',
    access: 'owner',
    body: adjustmentSchema,
    answer: movementSchema,
    run: (scope, { body }) => adjustStock(scope, body),
  }),
];
