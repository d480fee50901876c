let serial = 0;

export const addSupplier = (client, fields = {}) =>
  client.ok.post('/suppliers', { name: `Supplier ${++serial}`, ...fields });

/** Each line is `[item, qty, unit_cost]`. */
export const orderGoods = async (client, lines, supplier?) =>
  client.ok.post('/supplier-orders', {
    supplier_id: (supplier ?? (await addSupplier(client))).id,
    lines: lines.map(([item, qty, unit_cost]) => ({ item_id: item.id, qty, unit_cost })),
  });

export const deliver = (client, lines, order?) =>
  client.post('/stock-deliveries', {
    supplier_order_id: order?.id,
    lines: lines.map(([item, qty, unit_cost]) => ({ item_id: item.id, qty, unit_cost })),
  });

export async function startCount(client, fields = {}) {
  const { id } = await client.ok.post('/stock-counts', fields);
  const path = `/stock-counts/${id}`;
  return {
    id,
    path,
    set: (item, counted, as = client) => as.ok.put(`${path}/items/${item.id}`, { counted }),
    scan: (item, qty = 1, as = client) => as.ok.post(`${path}/scans`, { item_id: item.id, qty }),
    finish: (body = {}) => client.ok.post(`${path}/finish`, body),
  };
}
