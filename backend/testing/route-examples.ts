// A request that succeeds, for each route that needs more than its address. Each one names every
// id that its route takes, and makes the records behind them in the owner's shop.
import { addDays, dayIn } from '@optical-shop/domain/days';
import { BOOK_EXAMPLES } from './book-examples';
import { counterExamples } from './counter-examples';
import { confirmedAccount, mailedToken, newEmail, PASSWORD, visitorOf } from './accounts';
import { addQuote, quoteExamples } from './quote-examples';
import { COURSE_EXAMPLES } from './course-examples';
import { PEOPLE_EXAMPLES } from './people-examples';
import { dataUrl, png } from './pictures';
import {
  addCustomer,
  addDoctor,
  addItem,
  addOrder,
  addPrescription,
  addTaxRate,
  lineOf,
  moveOrder,
  orderBody,
} from './records';
import { SHARED_DEVICE_EXAMPLES } from './shared-devices';
import { SHOP_DEFAULTS } from './shop-defaults';
import { itemLinks, SUPPLY_EXAMPLES } from './supply-examples';
import { upkeepExamples } from './upkeep';

const TODAY = dayIn('UTC', new Date());
const RANGE = { from: addDays(TODAY, -1), to: addDays(TODAY, 1) };
const MONEY = { amount: 100, method: 'cash' };
const advance = { amount: 5000, method: 'card' };

const at = ({ id }, rest = {}) => ({ params: { id }, ...rest });
const on =
  (make, rest = {}) =>
  async (owner) =>
    at(await make(owner), rest);
const fixed = (request) => () => request;
const sightOf = async (owner) => addPrescription(owner, await addCustomer(owner));

/** A shop has room for few rates, so the examples share one. */
const namedRate = async (owner) => (await owner.ok.get('/tax-rates')).items[1] ?? addTaxRate(owner);
const rateId = async (owner) => ({ tax_rate_id: (await namedRate(owner)).id });

async function fullOrder(owner) {
  const customer = await addCustomer(owner);
  return orderBody(owner, {
    customer_id: customer.id,
    prescription_id: (await addPrescription(owner, customer)).id,
    contact_prescription_id: (await addPrescription(owner, customer, { kind: 'contact_lenses' }))
      .id,
    pairs: [{ use: 'distance' }],
    doctor_id: (await addDoctor(owner)).id,
    lines: [
      lineOf(await addItem(owner), 1, {
        description: 'Frame',
        eye: 'left',
        ...(await rateId(owner)),
      }),
    ],
  });
}
const soldOrder = async (owner, fields = {}) =>
  addOrder(owner, { ...(await fullOrder(owner)), advance, ...fields });

async function mailedLink(_, backend) {
  const email = newEmail();
  await visitorOf(backend)('/auth/magic-link', { email });
  return { body: { token: mailedToken(backend, email) } };
}
const anAddress = () => ({ body: { email: newEmail(), password: PASSWORD } });
const aSignIn = async (_, backend) => ({ body: (await confirmedAccount(backend)).tokens });

async function newcomer(backend) {
  const { tokens } = await confirmedAccount(backend);
  return { token: () => tokens.access_token };
}

const accounts = {
  'POST /auth/sign-up': anAddress,
  'POST /auth/magic-link': anAddress,
  'POST /auth/password-reset': anAddress,
  'POST /auth/link': mailedLink,
  'POST /auth/redeem': mailedLink,
  'POST /auth/refresh': aSignIn,
  'POST /auth/sign-out': aSignIn,
  'POST /auth/sign-in': async (_, backend) => ({
    body: { email: (await confirmedAccount(backend)).email, password: PASSWORD },
  }),
  'PUT /me/password': async (_, backend) => ({
    as: await newcomer(backend),
    body: { current_password: PASSWORD, password: `${PASSWORD} staple` },
  }),
  'POST /shops': async (_, backend) => ({
    as: await newcomer(backend),
    body: { ...SHOP_DEFAULTS, prescription_tax_rate_id: 'standard' },
  }),
  'PATCH /shops/current': async (owner) => ({
    body: { name: 'Renamed Optics', prescription_tax_rate_id: (await namedRate(owner)).id },
  }),
  'GET /shops/current/logo': async (owner) => {
    await owner.ok.patch('/shops/current', { logo: dataUrl(png(8, 8)) });
    return {};
  },
  'POST /staff-invites': anAddress,
  'DELETE /staff-invites/:id': on((owner) =>
    owner.ok.post('/staff-invites', { email: newEmail() }),
  ),
  'PATCH /members/:user_id': async (owner, backend) => ({
    params: { user_id: (await backend.addMember(owner.shop)).user_id },
    body: { active: false },
  }),
  'POST /support-tickets': fixed({
    body: { subject: 'Printing', message: 'The margin is cut', app_info: { version: '1' } },
  }),
};

const familyMember = async (owner) => ({ name: 'Kin', contact_id: (await addCustomer(owner)).id });
const prescribed = async (owner) => ({
  date: '2024-02-01',
  r_sph: -2,
  r_axis: 90,
  doctor_id: (await addDoctor(owner)).id,
});

const people = {
  'POST /customers': async (owner) => ({ body: await familyMember(owner) }),
  'GET /customers/:id': on(addCustomer),
  'PATCH /customers/:id': async (owner) =>
    at(await addCustomer(owner), { body: await familyMember(owner) }),
  'DELETE /customers/:id': on(addCustomer),
  'POST /doctors': fixed({ body: { name: 'Doctor' } }),
  'GET /doctors/:id': on(addDoctor),
  'GET /doctors/:id/earnings': on(addDoctor),
  'PATCH /doctors/:id': on(addDoctor, { body: { name: 'Renamed' } }),
  'DELETE /doctors/:id': on(addDoctor),
  'GET /customers/:id/prescriptions': on(addCustomer),
  'POST /customers/:id/prescriptions': async (owner) =>
    at(await addCustomer(owner), { body: await prescribed(owner) }),
  'PATCH /prescriptions/:id': async (owner) =>
    at(await sightOf(owner), { body: await prescribed(owner) }),
  'DELETE /prescriptions/:id': on(sightOf),
};

const itemId = async (owner) => ({ item_id: (await addItem(owner)).id });

const stock = {
  'POST /inventory-items': async (owner) => ({
    body: {
      sku: crypto.randomUUID(),
      name: 'Frame',
      price: 100,
      cost: 50,
      quantity: 1,
      ...(await itemLinks(owner)),
    },
  }),
  'POST /inventory-items/tax-rate': async (owner) => ({
    body: { category: 'frame', ...(await rateId(owner)) },
  }),
  'POST /tax-rates': () => ({ body: { name: crypto.randomUUID(), rate: 4 } }),
  'PATCH /tax-rates/:id': on(namedRate, { body: { name: 'Reduced', rate: 4 } }),
  'DELETE /tax-rates/:id': on(namedRate),
  'GET /inventory-items/lookup': async (owner) => ({ query: { code: (await addItem(owner)).sku } }),
  'GET /inventory-items/:id': on(addItem),
  'PATCH /inventory-items/:id': async (owner) =>
    at(await addItem(owner), { body: { price: 1, ...(await itemLinks(owner)) } }),
  'POST /inventory-items/:id/edits': async (owner) =>
    at(await addItem(owner), { body: { price: 1, ...(await itemLinks(owner)) } }),
  'DELETE /inventory-items/:id': on(addItem),
  'GET /stock-movements': async (owner) => ({ query: await itemId(owner) }),
  'POST /stock-movements': async (owner) => ({
    body: { ...(await itemId(owner)), delta: 1, reason: 'adjustment' },
  }),
};

const orders = {
  'GET /orders': async (owner) => {
    const { customer_id, doctor_id, prescription_id } = await soldOrder(owner);
    return { query: { customer_id, doctor_id, prescription_id } };
  },
  'POST /orders': async (owner) => {
    const body = await fullOrder(owner);
    const remake = { order_id: (await addOrder(owner, body)).id, reason: 'Scratched' };
    const quote_id = (await addQuote(owner, body)).id;
    return { body: { ...body, advance, remake, quote_id } };
  },
  'GET /orders/:id': on(soldOrder),
  'GET /orders/:id/invoice.csv': on(soldOrder),
  'PUT /orders/:id': async (owner) => {
    const body = await fullOrder(owner);
    const order = await addOrder(owner, body);
    return at(order, { body: { ...body, version: order.version } });
  },
  'POST /orders/:id/status': on(soldOrder, { body: { to: 'cancelled' } }),
  'POST /orders/:id/prescription': async (owner) => {
    const order = await soldOrder(owner);
    await owner.ok.patch(`/prescriptions/${order.prescription_id}`, { r_sph: -4 });
    return at(order, { body: { update: true } });
  },
  'POST /orders/:id/returns': async (owner) => {
    const order = await soldOrder(owner, { deliver_now: true });
    const lines = [{ line_id: order.lines[0].id, qty: 1 }];
    return at(order, { body: { lines, restock: true, reason: 'Too tight' } });
  },
  'POST /orders/:id/payments': on(addOrder, { body: MONEY }),
  'POST /orders/:id/refunds': async (owner) => {
    const { body: order } = await moveOrder(owner, await addOrder(owner, { advance }), 'cancelled');
    return at(order, { body: MONEY });
  },
  'POST /payments/:id/void': async (owner, _, caller) =>
    at((await addOrder(caller, { advance })).payments[0], { body: { reason: 'Mistyped' } }),
};

const reports = {
  'GET /exports/sales-book': fixed({ query: RANGE }),
  'GET /reports/sales': fixed({ query: RANGE }),
  'GET /reports/inventory': fixed({ query: { ...RANGE, view: 'low_stock' } }),
  'GET /reports/inventory/breakdown': fixed({ query: RANGE }),
  'GET /reports/doctors': fixed({ query: RANGE }),
  'GET /reports/customers': fixed({ query: RANGE }),
  'GET /reports/doctors/:id': on(addDoctor, { query: RANGE }),
};

const imports = {
  'POST /imports/customers': fixed({ body: Buffer.from('name,phone\nAda,202 555 0143\n') }),
  'POST /imports/doctors': fixed({ body: Buffer.from('name,clinic\nDr Vega,Sample clinic\n') }),
  'POST /imports/items': fixed({ body: Buffer.from('sku,name,price\nF1,Case,12.50\n') }),
};

export const ROUTE_EXAMPLES = {
  ...accounts,
  ...SHARED_DEVICE_EXAMPLES,
  ...people,
  ...PEOPLE_EXAMPLES,
  ...stock,
  ...SUPPLY_EXAMPLES,
  ...orders,
  ...BOOK_EXAMPLES,
  ...COURSE_EXAMPLES,
  ...quoteExamples(fullOrder),
  ...counterExamples(RANGE),
  ...reports,
  ...imports,
  ...upkeepExamples,
};

/** A shop with one of everything that a list or a report could show. */
export async function openBusyShop(backend) {
  const owner = await backend.openShop();
  await soldOrder(owner);
  await addItem(owner, { quantity: 0 });
  for (const write of ['/orders/:id/refunds', '/support-tickets']) {
    const { params, body } = await ROUTE_EXAMPLES[`POST ${write}`](owner);
    await owner.ok.post(write.replace(':id', params?.id), body);
  }
  return owner;
}
