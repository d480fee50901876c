import { addItem, addTaxRate } from './records';
import { addSupplier, orderGoods } from './supplies';

const at = ({ id }, rest = {}) => ({ params: { id }, ...rest });

/** A shop has room for few suppliers and rates, so items share one of each. */
export const itemLinks = async (owner) => ({
  tax_rate_id: ((await owner.ok.get('/tax-rates')).items[1] ?? (await addTaxRate(owner))).id,
  supplier_id: ((await owner.ok.get('/suppliers')).items[0] ?? (await addSupplier(owner))).id,
});
const anOrder = async (owner) => orderGoods(owner, [[await addItem(owner), 3]]);

/** An item is in one count at a time, so the examples share the open one. */
const aCount = async (owner) =>
  (await owner.ok.get('/stock-counts?open=true')).items[0] ?? owner.ok.post('/stock-counts', {});

async function countedItem(owner) {
  const params = { id: (await aCount(owner)).id, item_id: (await addItem(owner)).id };
  await owner.ok.put(`/stock-counts/${params.id}/items/${params.item_id}`, { counted: 4 });
  return params;
}
const countWithItem = async (owner) => at(await countedItem(owner));

export const SUPPLY_EXAMPLES = {
  'POST /inventory-items/range': async (owner) => ({
    body: {
      name: 'Lens',
      sku: 'L',
      price: 100,
      sph_from: 0,
      sph_to: 1,
      ...(await itemLinks(owner)),
    },
  }),
  'POST /suppliers': () => ({ body: { name: `Supplier ${crypto.randomUUID()}` } }),
  'GET /suppliers/:id': async (owner) => at(await addSupplier(owner)),
  'PATCH /suppliers/:id': async (owner) =>
    at(await addSupplier(owner), { body: { phone: '202 555 0143' } }),
  'DELETE /suppliers/:id': async (owner) => at(await addSupplier(owner)),
  'POST /supplier-orders': async (owner) => ({
    body: {
      supplier_id: (await addSupplier(owner)).id,
      lines: [{ item_id: (await addItem(owner)).id, qty: 2, unit_cost: 100 }],
    },
  }),
  'GET /supplier-orders/:id': async (owner) => at(await anOrder(owner)),
  'POST /supplier-orders/:id/close': async (owner) => at(await anOrder(owner)),
  'POST /stock-deliveries': async (owner) => {
    const { id, lines } = await anOrder(owner);
    return { body: { supplier_order_id: id, lines: [{ item_id: lines[0].item_id, qty: 2 }] } };
  },
  'POST /stock-counts': async (owner) => {
    await owner.ok.delete(`/stock-counts/${(await aCount(owner)).id}`);
    return { body: { category: 'frame' } };
  },
  'GET /stock-counts/:id': countWithItem,
  'DELETE /stock-counts/:id': countWithItem,
  'GET /stock-counts/:id/items': countWithItem,
  'POST /stock-counts/:id/scans': async (owner) => {
    const { id, item_id } = await countedItem(owner);
    return { params: { id }, body: { item_id } };
  },
  'PUT /stock-counts/:id/items/:item_id': async (owner) => ({
    params: await countedItem(owner),
    body: { counted: 2 },
  }),
  'DELETE /stock-counts/:id/items/:item_id': async (owner) => ({
    params: await countedItem(owner),
  }),
  'POST /stock-counts/:id/finish': async (owner) => at(await countedItem(owner), { body: {} }),
  'POST /stock-counts/:id/resume': countWithItem,
};
