import { addCustomer, addOrder, addPrescription, moveOrder } from './records';

async function glasses(owner) {
  const customer = await addCustomer(owner);
  const { id } = await addPrescription(owner, customer);
  return addOrder(owner, { customer_id: customer.id, prescription_id: id });
}

const onPair = ({ id }, body) => ({ params: { id, index: 0 }, body });

export const COURSE_EXAMPLES = {
  'PATCH /orders/:id/pairs/:index': async (owner) =>
    onPair(await glasses(owner), { lab: 'Northlab', sent_on: '2024-03-01' }),
  'POST /orders/:id/pairs/:index/checks': async (owner) =>
    onPair(await glasses(owner), { r_sph: -1.25 }),
  'POST /orders/:id/pairs/:index/outcome': async (owner) => {
    const order = await glasses(owner);
    await owner.ok.post(`/orders/${order.id}/pairs/0/checks`, { r_sph: 3 });
    return onPair(order, { outcome: 'accepted', reason: 'Tried on' });
  },
  'POST /orders/:id/undo': async (owner) => {
    const { id } = await moveOrder(owner.ok, await addOrder(owner), 'ready');
    return { params: { id }, body: { reason: 'Wrong tray' } };
  },
  'POST /orders/:id/told': async (owner) => ({
    params: { id: (await addOrder(owner)).id },
    body: { via: 'sms' },
  }),
};
