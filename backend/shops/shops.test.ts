import { randomBytes } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';
import { changeItem, createItem } from '../inventory/write-items';
import { confirmedAccount } from '../testing/accounts';
import { dataUrl, png } from '../testing/pictures';
import { addCustomer, addItem, addOrder, upload } from '../testing/records';
import { SHOP_DEFAULTS } from '../testing/shop-defaults';
import { backendForSuite } from '../testing/suite';
import { readPicture } from './pictures';

const backend = backendForSuite();
const change = (owner, fields) => owner.patch('/shops/current', fields);

describe('Shop Setup', () => {
  test('makes one shop, however often it is sent', async () => {
    const { api } = await confirmedAccount(backend);
    const send = (key) => api.post('/shops', SHOP_DEFAULTS, { 'idempotency-key': key });
    const answers = await Promise.all(['a', 'b', 'c'].map(send));
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
    const winner = answers.findIndex(({ status }) => status === 201);
    expect((await send('abc'[winner])).body).toEqual(await api.ok.get('/shops/current'));
  });

  test.each([
    ['currency', 'EURO'],
    ['tax_rate', 100.5],
    ['tax_rate', 8.8751],
    ['time_zone', 'Mars/Olympus'],
    ['country', 'Spain'],
    ['name', ' '],
    ['logo', dataUrl(Buffer.from('no picture'))],
  ])('refuses %s %s, and makes no shop', async (field, value) => {
    const { api } = await confirmedAccount(backend);
    const { status, body } = await api.post('/shops', { ...SHOP_DEFAULTS, [field]: value });
    expect([status, Object.keys(body.fields)]).toEqual([422, [field]]);
    expect((await api.ok.get('/me')).shop).toBeNull();
  });

  test('offers countries, currencies and time zones by name', async () => {
    const { api } = await confirmedAccount(backend);
    const regions = await api.ok.get('/regions', { 'accept-language': 'es' });
    expect(regions.country).toContainEqual({ value: 'DE', label: 'Alemania' });
    expect(regions.currency).toContainEqual({ value: 'EUR', label: 'EUR · euro' });
    expect(regions.time_zone).toContainEqual({
      value: 'America/New_York',
      label: 'America/New York',
    });
  });
});

describe('the profile', () => {
  test('changes only what is sent, and only for an owner', async () => {
    const owner = await backend.openShop({ tax_id: 'B-1' });
    const before = await owner.ok.get('/shops/current');
    expect((await change(owner, {})).body).toEqual(before);
    expect((await change(owner, { tax_rate: 8.875 })).body).toEqual({ ...before, tax_rate: 8.875 });
    expect((await change(owner, { tax_id: '' })).body.tax_id).toBeNull();

    const staff = await backend.addMember(owner.shop);
    expect((await change(staff, { name: 'Mine' })).status).toBe(403);
    expect(await staff.ok.get('/shops/current')).toEqual({
      ...before,
      tax_rate: 8.875,
      tax_id: null,
    });
  });

  test('takes a higher invoice number and never a lower one', async () => {
    const owner = await backend.openShop();
    await change(owner, { next_invoice_no: 1200, invoice_prefix: 'B' });
    expect((await addOrder(owner)).order_no).toBe('B001200');
    expect((await change(owner, { next_invoice_no: 1200 })).body.fields).toEqual({
      next_invoice_no: 'The number can only go up. The next one is 1201',
    });
  });

  test('keeps a number that orders carried past the limit, and sets none beyond it', async () => {
    const owner = await backend.openShop({ next_invoice_no: 999_999_999 });
    await addOrder(owner);
    expect((await change(owner, { next_invoice_no: 1_000_000_000 })).status).toBe(200);
    expect((await change(owner, { next_invoice_no: 1_000_000_001 })).body.fields).toEqual({
      next_invoice_no: expect.stringContaining('at most'),
    });
  });

  test('reads stored phones anew when the country changes', async () => {
    const owner = await backend.openShop({ country: 'US' });
    const customer = await addCustomer(owner, { phone: '020 7946 0958' });
    await change(owner, { country: 'GB' });
    const twin = await owner.post('/customers', { name: 'Twin', phone: '+44 20 7946 0958' });
    expect(twin.body).toMatchObject({
      code: 'duplicate_phone',
      details: { existing_id: customer.id },
    });
  });
});

test('a change to an unknown time zone is refused', async () => {
  const { status, body } = await change(await backend.openShop(), { time_zone: 'Mars/Olympus' });
  expect([status, Object.keys(body.fields)]).toEqual([422, ['time_zone']]);
});

describe('the currency', () => {
  test('changes with prices and costs at their face value, in this shop alone', async () => {
    const [owner, neighbour] = [await backend.openShop(), await backend.openShop()];
    const item = await addItem(owner, { price: 12000, cost: 4500 });
    const theirs = await addItem(neighbour, { price: 12050 });
    for (const [currency, price, cost] of [
      ['JPY', 120, 45],
      ['KWD', 120_000, 45_000],
      ['USD', 12000, 4500],
    ]) {
      expect((await change(owner, { currency })).body.currency).toBe(currency);
      expect(await owner.ok.get(`/inventory-items/${item.id}`)).toMatchObject({ price, cost });
    }
    expect((await neighbour.ok.get(`/inventory-items/${theirs.id}`)).price).toBe(12050);
  });

  test.each([
    ['JPY', { cost: 5890 }],
    ['KWD', { price: 10 ** 13 }],
  ])('is not changed to %s past an item with %o', async (currency, fields) => {
    const owner = await backend.openShop();
    await addItem(owner, { name: 'Étui', ...fields });
    const { body } = await change(owner, { currency, name: 'Renamed' });
    expect(body).toMatchObject({
      code: 'price_does_not_fit',
      message: expect.stringContaining('Étui'),
    });
    expect(await owner.ok.get('/shops/current')).toMatchObject({
      currency: 'EUR',
      name: 'Test Optics',
    });
  });

  test('is never changed under an item that is being saved', async () => {
    const owner = await backend.openShop();
    const item = await addItem(owner);
    await change(owner, { currency: 'JPY' });
    // As requests that were let in before the change, and reach the database after it.
    const late = (save) => backend.database.write((db) => save({ db, shop: owner.shop }));
    for (const save of [
      (scope) => createItem(scope, { ...item, sku: 'LATE' }),
      (scope) => changeItem(scope, item.id, { price: 12000 }),
    ])
      await expect(late(save)).rejects.toMatchObject({ code: 'changed_meanwhile' });
  });

  test('is never changed under items that are being imported', async () => {
    const owner = await backend.openShop();
    const { inSteps } = backend.database;
    const spy = vi.spyOn(backend.database, 'inSteps').mockImplementationOnce((name, work) =>
      inSteps(name, (write) =>
        work(async (step) => {
          await change(owner, { currency: 'JPY' });
          return write(step);
        }),
      ),
    );
    const { status } = await upload(owner, 'items', 'Name,Price\nCase,12.50');
    spy.mockRestore();
    expect(status).toBe(409);
    expect((await owner.ok.get('/inventory-items')).items).toEqual([]);
  });

  test('is fixed by the first order', async () => {
    const owner = await backend.openShop();
    await addOrder(owner);
    expect((await change(owner, { currency: 'USD' })).body.code).toBe('currency_locked');
    expect((await change(owner, { currency: 'EUR' })).status).toBe(200);
  });
});

describe('the logo', () => {
  test('is served to the shop as what it really is, and can be removed', async () => {
    const [owner, stranger] = [await backend.openShop(), await backend.openShop()];
    const { logo_url } = (await change(owner, { logo: dataUrl(png(40, 20), 'text/html') })).body;
    const headers = { authorization: `Bearer ${owner.token()}` };
    const served = await backend.server.inject({ url: logo_url, headers });
    expect([served.headers['content-type'], served.rawPayload]).toEqual(['image/png', png(40, 20)]);
    expect((await stranger.get(logo_url)).status).toBe(404);

    expect((await change(owner, { name: 'Renamed' })).body.logo_url).toBe(logo_url);
    expect((await change(owner, { logo: dataUrl(png(20, 40)) })).body.logo_url).not.toBe(logo_url);
    expect((await change(owner, { logo: null })).body.logo_url).toBeNull();
    expect((await owner.get(logo_url)).status).toBe(404);
  });

  test.each([
    ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'), /PNG or JPEG/],
    ['half a PNG', png(40, 20).subarray(0, 50), /PNG or JPEG/],
    [
      'a PNG with a page after it',
      Buffer.concat([png(4, 4), Buffer.from('<html>')]),
      /PNG or JPEG/,
    ],
    [
      'text between JPEG’s marks',
      Buffer.from('\xff\xd8\xff not a picture \xff\xd9', 'latin1'),
      /PNG or JPEG/,
    ],
    ['2001 pixels wide', png(2001, 1), /2000 pixels/],
    ['over 512 kB', png(730, 730, randomBytes), /512 kB/],
  ])('cannot be %s', async (_, bytes, message) => {
    const { body } = await change(await backend.openShop(), { logo: dataUrl(bytes) });
    expect(body.fields.logo).toMatch(message);
  });

  test('is read without a fault from any bytes between a picture’s marks', () => {
    const marks = fc.constantFrom(['89504e470d0a1a0a', ''], ['ffd8ffc0', 'ffd9'], ['ffd8', 'ffd9']);
    const unreadable = fc.property(
      marks,
      fc.uint8Array({ maxLength: 40 }),
      ([start, end], middle) => {
        const bytes = Buffer.concat([Buffer.from(start, 'hex'), middle, Buffer.from(end, 'hex')]);
        expect(readPicture(bytes)).toBeNull();
      },
    );
    fc.assert(unreadable, { seed: 1, numRuns: 2000 });
  });
});

test('a country that does not exist is refused', async () => {
  const { status, body } = await (
    await backend.openShop()
  ).patch('/shops/current', { country: 'UK' });
  expect([status, Object.keys(body.fields)]).toEqual([422, ['country']]);
});
