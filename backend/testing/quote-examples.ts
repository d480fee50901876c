import { addCustomer, orderBody } from './records';

export const addQuote = async (client, fields = {}) =>
  client.ok.post('/quotes', await orderBody(client, fields));

const onQuote = async (owner) => ({ params: { id: (await addQuote(owner)).id } });

export const QUOTE_EXAMPLES = {
  'POST /quotes': async (owner) => ({ body: await orderBody(owner) }),
  'GET /quotes/:id': onQuote,
  'PUT /quotes/:id': async (owner) => ({ ...(await onQuote(owner)), body: await orderBody(owner) }),
  'DELETE /quotes/:id': onQuote,
  'GET /customers/:id/usual-boxes': async (owner) => ({
    params: { id: (await addCustomer(owner)).id },
  }),
};
