// Made-up records, created through the API by the client that is passed in.
let serial = 0;

export const addCustomer = (client, fields = {}) =>
  client.ok.post('/customers', {
    name: `Customer ${++serial}`,
    phone: `+1 303 ${5_550_000 + serial}`,
    ...fields,
  });

export const addDoctor = (client, fields = {}) =>
  client.ok.post('/doctors', { name: `Doctor ${++serial}`, ...fields });

export const addPrescription = (client, customer, fields = {}) =>
  client.ok.post(`/customers/${customer.id}/prescriptions`, {
    date: '2024-01-15',
    r_sph: -1.25,
    l_sph: -1.5,
    ...fields,
  });

export const addItem = (client, fields = {}) =>
  client.ok.post('/inventory-items', {
    sku: `SKU-${++serial}`,
    name: `Frame ${serial}`,
    category: 'frame',
    cost: 4000,
    price: 10000,
    quantity: 5,
    reorder_level: 1,
    ...fields,
  });

export const lineOf = (item, qty = 1, fields = {}) => ({
  item_id: item.id,
  qty,
  unit_price: item.price,
  ...fields,
});

/** By default a total of 198.00 in a shop that charges 10%. */
export const orderBody = async (client, fields = {}) => ({
  customer_id: fields.customer_id ?? (await addCustomer(client)).id,
  lines: [{ description: 'Lenses', qty: 1, unit_price: 18000 }],
  due_date: '2130-01-15',
  ...fields,
});

export const addOrder = async (client, fields = {}) =>
  client.ok.post('/orders', await orderBody(client, fields));

/** By default 22.00 in cash, in a shop that charges 10%. */
export const walkInBody = (fields = {}) => ({
  walk_in: true,
  deliver_now: true,
  lines: [{ description: 'Cleaning spray', qty: 1, unit_price: 2000 }],
  advances: [{ amount: 2200, method: 'cash' }],
  due_date: '2130-01-15',
  ...fields,
});

export const addWalkIn = (client, fields) => client.ok.post('/orders', walkInBody(fields));

export const stockOf = async (client, item) =>
  (await client.ok.get(`/inventory-items/${item.id}`)).quantity;

/** Saves an order again as it stands, with these fields changed. */
export const editOrder = (client, order, fields = {}) =>
  client.put(`/orders/${order.id}`, { ...order, ...fields });

export const moveOrder = (client, order, to) => client.post(`/orders/${order.id}/status`, { to });

export const upload = (client, kind, file, query = {}) =>
  client.post(`/imports/${kind}?${new URLSearchParams(query)}`, Buffer.from(file), {
    'content-type': 'application/octet-stream',
  });

export const addTaxRate = (client, fields = {}) =>
  client.ok.post('/tax-rates', { name: `Rate ${++serial}`, rate: 5, ...fields });

export const giveBack = (client, { id, lines }, { line = 0, qty = 1, restock = true } = {}) =>
  client.post(`/orders/${id}/returns`, {
    lines: [{ line_id: lines[line].id, qty }],
    restock,
    reason: 'Loose',
  });

export const giveCredit = (client, { id }, amount) =>
  client.post(`/orders/${id}/credits`, { amount, reason: 'Goodwill' });
