import { addCustomer, addItem, addOrder, addPrescription, lineOf } from './records';

export const addLens = (owner, fields = {}) =>
  addItem(owner, { name: 'Lens', category: 'lens', price: 5000, cost: 2000, ...fields });

export const bothEyes = (lens, pair = 0) =>
  ['right', 'left'].map((eye) => lineOf(lens, 1, { eye, pair }));

/** One distance pair, a frame of 100.00 and two lenses of 50.00, to a prescription of `sight`. */
export async function addGlasses(owner, fields = {}, sight = {}) {
  const customer = await addCustomer(owner);
  return addOrder(owner, {
    customer_id: customer.id,
    prescription_id: (await addPrescription(owner, customer, sight)).id,
    pairs: [{ use: 'distance' }],
    lines: [lineOf(await addItem(owner), 1, { pair: 0 }), ...bothEyes(await addLens(owner))],
    ...fields,
  });
}

export const labStep = (client, order, step, index = 0) =>
  client.patch(`/orders/${order.id}/pairs/${index}`, step);

export const checkPair = (client, order, readings, index = 0) =>
  client.post(`/orders/${order.id}/pairs/${index}/checks`, readings);
