import { addItem } from './records';

async function orderFromSupplier(owner) {
  const supplier = await owner.ok.post('/suppliers', { name: 'Sample Supplies' });
  const lines = [{ item_id: (await addItem(owner)).id, qty: 1, unit_cost: 100 }];
  return owner.ok.post('/supplier-orders', { supplier_id: supplier.id, lines });
}

/** The query that a screen's address needs, for the tests that draw every screen. */
export async function queryOfScreen(name, owner) {
  if (name === 'link') return '?token=unknown';
  if (name === 'stock-count') return `?id=${(await owner.ok.post('/stock-counts', {})).id}`;
  return name === 'supplier-order' ? `?id=${(await orderFromSupplier(owner)).id}` : '';
}
