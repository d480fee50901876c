import { addCustomer, orderBody } from './records';

export const addQuote = async (client, fields = {}) =>
  client.ok.post('/quotes', await orderBody(client, fields));

const onQuote = async (owner) => ({ params: { id: (await addQuote(owner)).id } });

/** `fullOrder` makes contents that name every kind of record. */
export const quoteExamples = (fullOrder) => ({
  'GET /quotes': async (owner) => ({ query: { customer_id: (await addQuote(owner)).customer_id } }),
  'POST /quotes': async (owner) => ({ body: await fullOrder(owner) }),
  'GET /quotes/:id': onQuote,
  'PUT /quotes/:id': async (owner) => ({ ...(await onQuote(owner)), body: await fullOrder(owner) }),
  'DELETE /quotes/:id': onQuote,
  'GET /customers/:id/usual-boxes': async (owner) => ({
    params: { id: (await addCustomer(owner)).id },
  }),
});
