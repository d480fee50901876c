import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import {
  addCustomer,
  addDoctor,
  addItem,
  addOrder,
  addPrescription,
  lineOf,
  upload,
} from '../testing/records';
import { backendForSuite } from '../testing/suite';

const backend = backendForSuite({ log: false });

async function imported(file, query, shop) {
  const owner = await backend.openShop(shop);
  const result = await upload(owner.ok, 'customers', file, query);
  return { owner, ...result, customers: (await owner.ok.get('/customers')).items };
}

test('an address book: names apart, several phones, a birthday without a year', async () => {
  const { customers, errors } = await imported(
    'First Name,Middle Name,Last Name,Birthday,E-mail 1 - Label,E-mail 1 - Value,Phone 1 - Label,Phone 1 - Value,Phone 2 - Value\n' +
      'Ana,María,Ruiz,--05-12,Home,ANA@example.com,Mobile,+1 202 555 0143 ::: 202 555 0144,202 555 0145\n' +
      'Bo,,Li,1980-03-04,,,,,202-555-0150 / 202-555-0151\n',
  );
  expect(errors).toEqual([]);
  expect(customers).toMatchObject([
    {
      name: 'Ana María Ruiz',
      phone: '+1 202 555 0143',
      email: 'ana@example.com',
      notes: '202 555 0144\n202 555 0145\n--05-12',
    },
    { name: 'Bo Li', phone: '202-555-0150', birth_date: '1980-03-04' },
  ]);
});

test.each([
  ['Name,First Name', 'Ruiz,Ana', 'Ana Ruiz'],
  ['Name,Surname', 'Ana,Ruiz', 'Ana Ruiz'],
  ['Name,First Name', 'Ana Ruiz,Ana', 'Ana Ruiz'],
  ['Name,First Name,Last Name', 'Dr Ruiz,Ana,Ruiz', 'Dr Ruiz'],
  ['First Name,Last Name,Name Suffix', 'Leo,Ruiz,Jr.', 'Leo Ruiz Jr.'],
])('under %s, %s is %s', async (header, cells, name) => {
  const { customers } = await imported(`${header},Cell #\n${cells},2025550143\n`);
  expect(customers).toMatchObject([{ name }]);
});

test('namesakes on one phone are told apart by their birthdays', async () => {
  const file = 'Name,Phone,DOB\nLeo,2025550143,1950-01-02\nLeo,2025550143,1980-01-02\n';
  const { owner, created } = await imported(file);
  expect([created, (await upload(owner.ok, 'customers', file)).created]).toEqual([2, 0]);
});

test('a customer saved with two phones in one field is known again', async () => {
  const owner = await backend.openShop();
  await addCustomer(owner, { phone: '202-555-0107, 202-555-0108' });
  const file = await owner.ok.get('/exports/customers');
  expect((await upload(owner.ok, 'customers', file)).created).toBe(0);
});

test('Square’s birthday without a year goes into the notes', async () => {
  const { customers } = await imported('Name,Phone,Birthday\nA,2025550143,0000-09-21\n');
  expect(customers).toMatchObject([{ birth_date: null, notes: '0000-09-21' }]);
});

test('Outlook’s ways of writing nothing are blank', async () => {
  const file =
    'First Name,Last Name,Home Phone,Mobile Phone,Birthday,Gender\nAna,Ruiz,2025550120,,0/0/00,Unspecified\n';
  expect((await imported(file)).customers).toMatchObject([{ birth_date: null, gender: null }]);
});

test('a Polish shop’s file from Excel keeps its letters', async () => {
  const file = Buffer.from('Name;Phone\n\xa3ukasz \xafak;512345678\n', 'latin1');
  expect((await imported(file, {}, { country: 'PL' })).customers[0].name).toBe('Łukasz Żak');
});

test.each([
  '25/12/1980',
  '12/25/1980',
  '25.12.1980',
  '1980/12/25',
  '19801225',
  '25 Dec 1980',
  'Thursday, December 25th, 1980',
  '25-Dec-80',
  '25 de diciembre de 1980',
  '1980-12-25T00:00:00Z',
  '12/25/80 0:00',
  '29580',
])('the date %s', async (written) => {
  expect(
    (await imported(`Name;Phone;DOB\nA;2025550143;${written}\n`)).customers[0].birth_date,
  ).toBe('1980-12-25');
});

test.each([
  ['03/04/1980', 'day first or month first'],
  ['31/02/1980', 'real date'],
  ['25/12/25', 'century'],
  ['1980', 'cannot be read'],
  ['2190-01-01', 'after today'],
])('the date %s is reported', async (written, cause) => {
  const { errors } = await imported(`Name;Phone;DOB\nA;2025550143;${written}\n`);
  expect(errors).toMatchObject([
    { row: 2, field: 'birth_date', column: 'DOB', message: expect.stringContaining(cause) },
  ]);
});

test('an unclear date follows the clear ones in its file, or the person’s choice', async () => {
  const file = 'Name;Phone;DOB\nA;2025550143;03/04/1980\n';
  expect((await imported(`${file}B;2025550144;25/12/1980\n`)).customers[0].birth_date).toBe(
    '1980-04-03',
  );
  expect((await imported(file, { date_order: 'month_first' })).customers[0].birth_date).toBe(
    '1980-03-04',
  );
});

test('a prescription in the row is checked like the form’s', async () => {
  const { owner, customers, errors } = await imported(
    'Patient;Mobile;Rx Date;OD Sph;OD Cyl;OD Axis;OS Sph;PD\nA;2025550143;2020-02-01;-125;-0,50;010;pl;63\nB;2025550144;2020-02-01;1;-1;;1;\nC;2025550145;;;;;;\n',
  );
  expect(errors).toMatchObject([{ row: 3, field: 'r_axis', column: 'OD Axis' }]);
  expect(customers).toMatchObject([
    { name: 'A', eye_test_due: '2022-02-02' },
    { name: 'C', eye_test_due: null },
  ]);
  expect((await owner.ok.get(`/customers/${customers[0].id}/prescriptions`)).items).toMatchObject([
    { date: '2020-02-01', r_sph: -1.25, r_cyl: -0.5, r_axis: 10, l_sph: 0, pd: 63 },
  ]);
});

test.each([
  ['31.5/32', { r_pd: 31.5, l_pd: 32 }],
  ['60/57', { pd: 60, near_pd: 57 }],
])('one ADD is for both eyes, and the PD %s is a pair', async (pd, pds) => {
  const { owner, customers } = await imported(
    `Name,Phone,R Sph,L Sph,ADD,PD\nA,2025550143,1,1,+2.00,${pd}\n`,
  );
  const { items } = await owner.ok.get(`/customers/${customers[0].id}/prescriptions`);
  expect(items).toMatchObject([{ r_add: 2, l_add: 2, ...pds }]);
});

test('a known phone with another name is family, nobody is added twice, and nobody counts as new', async () => {
  const owner = await backend.openShop();
  const holder = await addCustomer(owner, { name: 'Ana Ruiz', phone: '(202) 555-0143' });
  const file =
    'Name,Phone\n"RUIZ, Ana",+12025550143\nLeo Ruiz,2025550143\nBo Li,2025550150\nMei Li,202 555 0150\n';
  expect(await upload(owner.ok, 'customers', file)).toMatchObject({
    created: 3,
    skipped_rows: [{ row: 2, message: 'Ana Ruiz is already in the shop' }],
  });
  expect(await upload(owner.ok, 'customers', file)).toMatchObject({ created: 0, skipped: 4 });
  expect((await owner.ok.get('/customers?q=leo')).items).toMatchObject([
    { contact_id: holder.id, phone: holder.phone },
  ]);
  expect(
    (await owner.ok.get('/reports/customers?from=2026-01-01&to=2035-12-31')).totals.new_customers,
  ).toBe(1);
});

test.each(['EUR', 'KWD', 'JPY'])(
  'exported customers and items import again unchanged (%s)',
  async (currency) => {
    const [owner, other] = [
      await backend.openShop({ currency }),
      await backend.openShop({ currency }),
    ];
    const holder = await addCustomer(owner, {
      name: '=Zoë "Z" O’Neil',
      notes: '-a;b,\nc',
      birth_date: '1980-03-04',
      email: 'z@example.com',
    });
    const child = await owner.ok.post('/customers', { name: 'Abe', contact_id: holder.id });
    await owner.ok.patch(`/customers/${child.id}`, { active: false });
    await addPrescription(owner, holder, { date: '2020-01-01' });
    await addPrescription(owner, holder, {
      r_sph: -25,
      l_sph: 25,
      r_cyl: -0.5,
      r_axis: 0,
      r_pd: 31.5,
      l_pd: 32,
      r_prism: 2,
      r_base: 'in',
      notes: 'OpenedDrafts',
    });
    await addItem(owner, {
      sku: '007',
      barcode: '036000291452',
      name: '+1.50 readers',
      category: 'contact_lens',
      brand: 'Acme',
      price: 1234,
      cost: 1000,
      quantity: 1000,
    });

    for (const kind of ['customers', 'items']) {
      const file = await owner.ok.get(`/exports/${kind}`);
      expect((await upload(other.ok, kind, file)).errors).toEqual([]);
      expect(await other.ok.get(`/exports/${kind}`)).toBe(file);
      expect((await upload(owner.ok, kind, file)).created).toBe(0);
    }
  },
);

test('prescriptions, doctors, orders and payments are exported, and only this shop’s', async () => {
  await addOrder(await backend.openShop(), { advance: { amount: 1, method: 'cash' } });
  const owner = await backend.openShop();
  const [customer, doctor, item] = [
    await addCustomer(owner),
    await addDoctor(owner),
    await addItem(owner, { name: 'Aviator' }),
  ];
  await addPrescription(owner, customer, { doctor_id: doctor.id });
  await addOrder(owner, {
    customer_id: customer.id,
    lines: [lineOf(item, 2)],
    advance: { amount: 5000, method: 'card' },
  });
  const table = async (name) =>
    parse(await owner.ok.get(`/exports/${name}`), { bom: true, columns: true });
  expect(await table('prescriptions')).toMatchObject([
    { customer: customer.name, doctor: doctor.name, r_sph: '-1.25' },
  ]);
  expect(await table('doctors')).toMatchObject([{ name: doctor.name }]);
  expect(await table('orders')).toMatchObject([
    { order_no: 'INV-000001', total: '220.00', balance: '170.00', lines: '2 × Aviator' },
  ]);
  expect(await table('payments')).toMatchObject([
    { kind: 'payment', amount: '50.00', method: 'card' },
  ]);
});

test.each(['customers', 'items', 'doctors'])(
  'every column of the %s template is recognised',
  async (kind) => {
    const owner = await backend.openShop();
    const { columns } = await upload(
      owner.ok,
      kind,
      await owner.ok.get(`/imports/${kind}/template.csv`),
    );
    expect(Object.values(columns)).toEqual(Object.keys(columns));
  },
);
