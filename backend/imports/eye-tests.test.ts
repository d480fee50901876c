import { UNDATED } from '@optical-shop/domain/days';
import { expect, test } from 'vitest';
import { faults, remarksOf } from '../testing/imports';
import { addCustomer, addDoctor, addPrescription, upload } from '../testing/records';
import { backendForSuite } from '../testing/suite';

const backend = backendForSuite();
const ANA = { name: 'Ana Ruiz', phone: '2025550143' };

async function newShop() {
  const owner = await backend.openShop();
  const customers = async () => (await owner.ok.get('/customers')).items;
  const history = async (customer, kind = 'glasses') =>
    (await owner.ok.get(`/customers/${customer.id}/prescriptions?kind=${kind}`)).items;
  const send = (file, query) => upload(owner.ok, 'customers', file, query);
  return { owner, customers, history, send };
}

test('one customer on three rows keeps all three eye tests, the newest as current', async () => {
  const { send, customers, history } = await newShop();
  const file =
    'Name,Phone,Date,R Sph\nAna,2025550143,2019-01-05,-1\nAna,2025550143,2026-01-05,-3\nAna,2025550143,2023-01-05,-2\n';
  const result = await send(file);
  expect(result).toMatchObject({ created: 1, updated: 2, skipped: 0, errors: [] });
  expect(remarksOf(result)).toEqual(['3 Added to Ana, of row 2', '4 Added to Ana, of row 2']);
  expect(await send(file)).toMatchObject({ created: 0, updated: 0, skipped: 3, remarks: [] });
  const [ana] = await customers();
  expect(ana.eye_test_due).toBe('2028-01-06');
  expect((await history(ana)).map(({ r_sph }) => r_sph)).toEqual([-3, -2, -1]);
});

test('a customer who is there gets a prescription once, with its prescriber', async () => {
  const { owner, send, customers, history } = await newShop();
  const [ana, vega] = [await addCustomer(owner, ANA), await addDoctor(owner, { name: 'Dr. Vega' })];
  const file =
    'Name,Phone,Date,R Sph,R BC,R Dia,Doctor\nAna Ruiz,2025550143,2024-03-01,-1,,,Vega\nAna Ruiz,2025550143,2024-03-01,-1,8.6,14.2,Dr Li\n';
  const first = await send(file);
  expect(first).toMatchObject({ created: 0, updated: 2 });
  expect(remarksOf(first).join()).toMatch(/Read as contact lenses.*Dr Li is added to the doctors/);
  expect(await send(file)).toMatchObject({ updated: 0, skipped: 2 });
  expect(await history(ana)).toMatchObject([{ r_sph: -1, doctor_id: vega.id }]);
  expect(await history(ana, 'contact_lenses')).toMatchObject([{ r_bc: 8.6, doctor_name: 'Dr Li' }]);
  expect(await customers()).toMatchObject([{ eye_test_due: '2026-03-02' }]);
});

test('an undated prescription outranks no other, and is due for a test', async () => {
  const { owner, send, history } = await newShop();
  const ana = await addCustomer(owner, ANA);
  await addPrescription(owner, ana, { date: '1995-01-01' });
  const file = 'Name,Phone,R Sph\nAna Ruiz,2025550143,-4\nBo Li,2025550150,-2\n';
  expect(remarksOf(await send(file)).join()).toContain('3 The prescription has no date');
  expect((await send(file)).skipped).toBe(2);
  expect(await history(ana)).toMatchObject([{ date: '1995-01-01' }, { date: UNDATED, r_sph: -4 }]);
  expect((await owner.ok.get('/customers?eye_test_due=true')).items).toMatchObject([
    { eye_test_due: '1997-01-02' },
    { name: 'Bo Li' },
  ]);
  expect(await owner.ok.get('/exports/prescriptions')).not.toContain(UNDATED);
});

test.each([
  ['Name,Phone,SPH,CYL,AXIS,SPH,CYL,AXIS', -1, -2],
  ['Name,Phone,Right Eye,,,Left Eye,,\n,,SPH,CYL,AXIS,SPH,CYL,AXIS', -1, -2],
  [',,,OD,,,OS,\nName,Phone,SPH,CYL,AXIS,SPH,CYL,AXIS', -1, -2],
  ['Name,Phone,Left,,,Right,,\n,,SPH,CYL,AXIS,SPH,CYL,AXIS', -2, -1],
])('under %j, the eyes are told apart and shown', async (header, r_sph, l_sph) => {
  const { send, customers, history } = await newShop();
  const result = await send(`${header}\nAna,2025550143,-1.00,-0.50,10,-2.00,-0.50,10\n`);
  expect(remarksOf(result)[0]).toMatch(/Read as the right eye: SPH.*left eye: SPH/);
  expect(await history((await customers())[0])).toMatchObject([{ r_sph, l_sph, l_axis: 10 }]);
});

test('a column that is left out is named, and one of powers first', async () => {
  const { send } = await newShop();
  const file = 'Name,Phone,Town,Empty,Lejos,,Date\nAna,2025550143,Leeds,,-1.25,x,2020-01-01\n';
  expect(remarksOf(await send(file))).toEqual([
    '1 These columns seem to hold powers, and are left out: Lejos. Choose what each is read as',
    '1 These columns hold values and are left out: Town, (6)',
    '2 The row has no powers, so “2020-01-01” under Date is left out',
  ]);
});

test.each([
  ['Leo,2025550143,\nLeo,2025550143,1980-01-02'],
  ['Leo,2025550143,1980-01-02\nLeo,2025550143,'],
])('a father and a son of one name are both kept: %j', async (rows) => {
  const { send } = await newShop();
  const file = `Name,Phone,DOB\n${rows}\n`;
  expect([(await send(file)).created, (await send(file)).skipped]).toEqual([2, 2]);
  expect(faults(await send('Name,Phone,R Sph\nLeo,2025550143,-1\n'))).toEqual(['2 name']);
});

test('a son is added beside a father who is already there', async () => {
  const { owner, send } = await newShop();
  await addCustomer(owner, { ...ANA, name: 'Leo' });
  const file = 'Name,Phone,DOB\nLeo,2025550143,1980-01-02\nLeo,2025550143,\n';
  expect(await send(file)).toMatchObject({ created: 1, updated: 0, skipped: 1 });
});

test('a known customer’s blanks are filled, and a value that differs is remarked on', async () => {
  const { owner, send, customers } = await newShop();
  await addCustomer(owner, { ...ANA, email: 'ana@example.com', notes: 'Likes blue' });
  const file =
    'Name,Phone,Email,DOB,Notes,Do not contact\nAna Ruiz,2025550143,old@example.com,1980-01-02,Diabetic,yes\n';
  const result = await send(file);
  expect(result.changes.map(({ field }) => field)).toEqual([
    'birth_date',
    'notes',
    'do_not_contact',
  ]);
  expect(remarksOf(result)[0]).toContain('“old@example.com” under Email is left out');
  expect((await send(file)).updated).toBe(0);
  expect(await customers()).toMatchObject([
    {
      email: 'ana@example.com',
      birth_date: '1980-01-02',
      notes: 'Likes blue\nDiabetic',
      do_not_contact: true,
    },
  ]);
});

test('two strangers with one made-up phone are not linked in silence', async () => {
  const { send } = await newShop();
  expect(remarksOf(await send('Name,Phone\nAna,0000000000\nBo,0000000000\n'))).toEqual([
    '3 Ana has the same phone, 0000000000, so the two are linked as a family',
  ]);
});

test('a gender given as a code is left blank, with a remark', async () => {
  const { send, customers } = await newShop();
  expect(remarksOf(await send('Name,Phone,Gender\nAna,2025550143,1\n'))).toEqual([
    '2 The gender “1” is a code, so it is left blank',
  ]);
  expect(await customers()).toMatchObject([{ gender: null }]);
});

test('a file with no header says so, and keeps its first row', async () => {
  const { owner, send } = await newShop();
  const file = 'Ana,2025550143\nBo,2025550150,\n';
  expect((await upload(owner, 'customers', file)).body.message).toContain('no header row');
  const columns = JSON.stringify({ Ana: 'name', 2025550143: 'phone' });
  expect(await send(file, { columns })).toMatchObject({ created: 2, remarks: [{ row: 1 }] });
});

test('a list of doctors may be names alone, and a later one completes them', async () => {
  const { owner } = await newShop();
  expect((await upload(owner.ok, 'doctors', 'Name\nDr. Vega\n')).created).toBe(1);
  const file = 'Doctor;Clinic;Commission\nVega;Norte;7,5%\n';
  expect(await upload(owner.ok, 'doctors', file)).toMatchObject({ created: 0, updated: 1 });
  expect((await owner.ok.get('/doctors?q=norte')).items).toMatchObject([{ commission_pct: 7.5 }]);
});

test('a ruled line is no doctor, and a name on two lines is one', async () => {
  const owner = await backend.openShop();
  const result = await upload(owner.ok, 'doctors', 'Name,Clinic\n"Dr Ana\nVega",\n*****,\n');
  expect(result).toMatchObject({ created: 1, errors: [{ row: 3, field: 'name' }] });
  expect((await owner.ok.get('/doctors')).items).toMatchObject([{ name: 'Dr Ana Vega' }]);
});
