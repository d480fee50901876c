import { addCustomer, addOrder, addWalkIn, moveOrder } from './records';

const MONEY = { amount: 100, method: 'cash' };
const PAYER = { name: 'Eyecare Mutual', amount: 5000, reference: 'CLAIM-1' };
const reason = 'Mistyped';

export const counterExamples = (range) => ({
  'POST /orders/:id/customer': async (owner) => ({
    params: { id: (await addWalkIn(owner)).id },
    body: { customer_id: (await addCustomer(owner)).id },
  }),
  'PUT /orders/:id/payer': async (owner) => ({
    params: { id: (await addOrder(owner)).id },
    body: PAYER,
  }),
  'DELETE /orders/:id/payer': async (owner) => ({
    params: { id: (await addOrder(owner, { payer: PAYER })).id },
  }),
  'GET /payments/payer-orders': () => ({ query: { name: PAYER.name } }),
  'POST /payments/remittances': async (owner) => {
    const { id } = await addOrder(owner, { payer: PAYER });
    const orders = [{ order_id: id, amount: 4000, shortfall: 'customer' }];
    return { body: { name: PAYER.name, method: 'transfer', orders } };
  },
  'POST /payments/:id/correct': async (owner, _, caller) => ({
    params: { id: (await addOrder(caller, { advance: MONEY })).payments[0].id },
    body: { reason, method: 'card' },
  }),
  'POST /refunds/:id/void': async (owner, _, caller) => {
    const order = await addOrder(owner, { advance: MONEY });
    await moveOrder(owner, order, 'cancelled');
    const { refunds } = await caller.ok.post(`/orders/${order.id}/refunds`, MONEY);
    return { params: { id: refunds[0].id }, body: { reason } };
  },
  'POST /cash-movements': () => ({ body: { amount: -500, reason: 'Stamps' } }),
  'POST /cash-movements/:id/void': async (owner, _, caller) => ({
    params: { id: (await caller.ok.post('/cash-movements', { amount: 500, reason })).id },
    body: { reason },
  }),
  'POST /till-closings': () => ({ body: { float: 10000, counted: 10000 } }),
  'GET /till-closings': () => ({ query: range }),
});
