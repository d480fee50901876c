import { addCustomer, addDoctor } from './records';

const at = ({ id }, rest = {}) => ({ params: { id }, ...rest });
const contact = { about: 'eye_test', note: 'Will ring back' };
const payout = { amount: 100, paid_at: '2024-01-15', note: 'Transfer' };
const another = async (owner) => ({ from_id: (await addCustomer(owner)).id });

export const PEOPLE_EXAMPLES = {
  'GET /customers/namesakes': () => ({ query: { name: 'Ada Park', birth_date: '1980-02-01' } }),
  'GET /doctors/namesakes': () => ({ query: { name: 'Dr Park' } }),
  'GET /customers/:id/purchases': async (owner) => at(await addCustomer(owner)),
  'GET /customers/:id/merge': async (owner) =>
    at(await addCustomer(owner), { query: await another(owner) }),
  'POST /customers/:id/merge': async (owner) =>
    at(await addCustomer(owner), { body: await another(owner) }),
  'GET /recalls': () => ({ query: { kind: 'eye_test' } }),
  'GET /customers/:id/contacts': async (owner) => at(await addCustomer(owner)),
  'POST /customers/:id/contacts': async (owner) => at(await addCustomer(owner), { body: contact }),
  'DELETE /contacts/:id': async (owner) =>
    at(await owner.ok.post(`/customers/${(await addCustomer(owner)).id}/contacts`, contact)),
  'GET /doctors/:id/earlier-orders': async (owner) =>
    at(await addDoctor(owner), { query: { from: '2024-01-01' } }),
  'GET /doctors/:id/payouts': async (owner) => at(await addDoctor(owner)),
  'POST /doctors/:id/payouts': async (owner) => at(await addDoctor(owner), { body: payout }),
  'POST /payouts/:id/void': async (owner) =>
    at(await owner.ok.post(`/doctors/${(await addDoctor(owner)).id}/payouts`, payout), {
      body: { reason: 'Mistyped' },
    }),
};
