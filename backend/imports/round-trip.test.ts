import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addItem, addPrescription, addWalkIn, upload } from '../testing/records';
import { backendForSuite } from '../testing/suite';

const backend = backendForSuite();

// Few values, so that namesakes, and prescriptions of one day or of the same figures, are common.
const among = fc.constantFrom;
const maybe = (values) => fc.option(values, { freq: 2 });
const text = among('n/a', '-', '=1+1', "'90s", 'Zoë "Z", O’Neil; Jr', 'two  spaces', '#N/A', '1');
const name = among('Leo Ruiz', 'Ruiz Leo', 'Total', '+Ana');
const prose = among('a,b\nc', 'None', '@home');
const power = among(-25, -1.25, 0, 25);
const index = fc.nat(5);

const doctor = fc.record({
  name: among('Dr. Vega', 'Vega', 'Li'),
  clinic: maybe(text),
  phone: maybe(among('+1 202 555 0100')),
  registration_no: maybe(among('007', 'B-2')),
  commission_pct: among(0, 7.25),
  active: fc.boolean(),
});
const prescription = fc.record({
  date: among('2020-02-29', '2024-01-15'),
  r_sph: power,
  notes: maybe(prose),
  doctor: maybe(index),
  rest: among(
    {},
    { r_cyl: -0.5, r_axis: 0, r_pd: 31.5, l_pd: 32, r_add: 2, expires_on: '2025-01-15' },
    { r_prism: 2, r_base: 'in', r_prism2: 1, r_base2: 'up', pd: 63.3, near_pd: 60 },
    { kind: 'contact_lenses', r_bc: 8.65, r_dia: 14, r_brand: 'n/a' },
  ),
});
const customer = fc.record({
  name,
  holder: maybe(index),
  hasTwoPhones: fc.boolean(),
  birth_date: maybe(among('1950-01-02', '1980-03-04')),
  email: maybe(among('leo@example.com')),
  gender: maybe(text),
  address: maybe(prose),
  notes: maybe(prose),
  later: fc.record({ active: fc.boolean(), do_not_contact: fc.boolean() }),
  prescriptions: fc.array(prescription, { maxLength: 3 }),
});
const item = fc.record({
  name: text,
  brand: maybe(text),
  category: among('frame', 'lens', 'contact_lens', 'solution', 'accessory', 'other'),
  price: among(0, 1000, 1_234_567),
  cost: among(0, 1234),
  isSupplied: fc.boolean(),
  goods: among(
    { quantity: 1000 },
    { quantity: 0, made_to_order: true },
    { sph: -25, cyl: 0.25, days_of_wear: 30 },
  ),
  active: fc.boolean(),
});
const shop = fc.record({
  currency: among('EUR', 'KWD', 'JPY'),
  doctors: fc.array(doctor, { maxLength: 4 }),
  customers: fc.array(customer, { minLength: 3, maxLength: 6 }),
  items: fc.array(item, { maxLength: 4 }),
  doctorsFirst: fc.boolean(),
});

async function fill(owner, { doctors, customers, items }) {
  const [doctorIds, holderIds] = [[], []];
  for (const { active, ...fields } of doctors) {
    doctorIds.push((await owner.ok.post('/doctors', fields)).id);
    await owner.ok.patch(`/doctors/${doctorIds.at(-1)}`, { active });
  }
  const patches = [];
  for (const [
    at,
    { holder, hasTwoPhones, later, prescriptions, ...fields },
  ] of customers.entries()) {
    const contact_id = holderIds[holder % holderIds.length];
    const phone = `+1 202 555 010${at}${hasTwoPhones ? ' / 202 555 0199' : ''}`;
    const isFamily = holder !== null && contact_id;
    const saved = await owner.ok.post('/customers', {
      ...fields,
      ...(isFamily ? { contact_id } : { phone }),
    });
    if (!isFamily) holderIds.push(saved.id);
    for (const { doctor: by, rest, ...values } of prescriptions)
      await addPrescription(owner, saved, { ...values, ...rest, doctor_id: doctorIds[by] });
    patches.push([`/customers/${saved.id}`, later]);
  }
  let supplier;
  for (const [at, { goods, active, isSupplied, ...fields }] of items.entries()) {
    if (isSupplied)
      fields.supplier_id = (supplier ??= await owner.ok.post('/suppliers', { name: 'Acme' })).id;
    const { id } = await addItem(owner, { ...fields, ...goods, sku: `00${at}`, barcode: `0${at}` });
    patches.push([`/inventory-items/${id}`, { active }]);
  }
  for (const patch of patches.reverse()) await owner.ok.patch(...patch);
  await addWalkIn(owner);
}

/** All that the tables hold, with each id replaced by its place in time. */
async function contentsOf({ shop: { id: shopId } }) {
  const tables = {};
  for (const table of ['doctors', 'customers', 'prescriptions', 'suppliers', 'inventory_items']) {
    const rows = backend.database.db.selectFrom(table).selectAll().where('shop_id', '=', shopId);
    tables[table] = await rows.where('id', '<>', shopId).orderBy('id').execute();
  }
  const ids = Object.values(tables).flatMap((rows) => rows.map(({ id }) => id));
  const ofTheMoment = ['shop_id', 'rowid', 'created_at', 'updated_at', 'new_on'];
  const placed = (column, value) => {
    if (ofTheMoment.includes(column)) return undefined;
    return ids.includes(value) ? ids.indexOf(value) : value;
  };
  return JSON.parse(JSON.stringify(tables, placed));
}

test('a shop’s exports give an empty shop the same records, and add nothing a second time', async () => {
  const property = fc.asyncProperty(shop, async ({ currency, doctorsFirst, ...records }) => {
    const [from, to] = [await backend.openShop({ currency }), await backend.openShop({ currency })];
    await fill(from, records);
    const rest = ['customers', 'prescriptions', 'items'];
    const files = [];
    for (const table of doctorsFirst ? ['doctors', ...rest] : [...rest, 'doctors'])
      files.push([
        table.replace('prescriptions', 'customers'),
        await from.ok.get(`/exports/${table}`),
      ]);

    for (const file of files) expect((await upload(to.ok, ...file)).errors).toEqual([]);
    expect(await contentsOf(to)).toEqual(await contentsOf(from));
    for (const owner of [from, to])
      for (const file of files)
        expect(await upload(owner.ok, ...file)).toMatchObject({
          created: 0,
          updated: 0,
          failed: 0,
          remarks: [],
        });
  });
  await fc.assert(property, { seed: 19, numRuns: 25, endOnFailure: true });
});
