import { expect, test } from 'vitest';
import { addCustomer, addItem, upload } from '../testing/records';
import { backendForSuite } from '../testing/suite';

const backend = backendForSuite();

async function shopWithRates() {
  const owner = await backend.openShop({ tax_rate: 21 });
  const ids = {};
  for (const [name, rate] of Object.entries({ Reduced: 5.5, Exempt: 0, Zero: 0 })) {
    ids[name] = (await owner.ok.post('/tax-rates', { name, rate })).id;
  }
  const items = async () => (await owner.ok.get('/inventory-items')).items;
  return { owner, ids, items };
}

test('a rate is found by figure or name, and an unknown one is standard with a remark', async () => {
  const { owner, ids, items } = await shopWithRates();
  const rates = ['5,5 %', 'VAT 5.5%', 'zero', '21', '', '7', 'Luxury'];
  const rows = rates.map((rate, index) => `Item ${index};10;${rate};900${index}`);
  const result = await upload(owner.ok, 'items', ['Name;Price;VAT rate;HSN', ...rows].join('\n'));
  const remark = (text) => `The shop has no tax rate “${text}”, so the item has the standard one`;
  expect(result).toMatchObject({ created: 7, errors: [] });
  expect(result.remarks).toEqual([
    { row: 7, message: remark('7') },
    { row: 8, message: remark('Luxury') },
  ]);
  expect((await items()).map(({ tax_rate_id }) => tax_rate_id)).toEqual([
    ...[ids.Reduced, ids.Reduced, ids.Zero],
    ...[null, null, null, null],
  ]);
  expect((await items())[0].tax_code).toBe('9000');
});

test('an export carries rates, codes, addresses and tax IDs into another shop', async () => {
  const [from, to] = [await shopWithRates(), await shopWithRates()];
  await addItem(from.owner, { name: 'A', tax_rate_id: from.ids.Zero, tax_code: '9003' });
  await addItem(from.owner, { name: 'B' });
  const buyer = { address: '2 Mill Lane\nLeeds', tax_id: 'GB123' };
  await addCustomer(from.owner, buyer);
  for (const kind of ['items', 'customers']) {
    const file = await from.owner.ok.get(`/exports/${kind}`);
    expect(await upload(to.owner.ok, kind, file)).toMatchObject({ errors: [], remarks: [] });
  }
  expect(await to.items()).toMatchObject([
    { tax_rate_id: to.ids.Zero, tax_code: '9003' },
    { tax_rate_id: null, tax_code: null },
  ]);
  expect((await to.owner.ok.get('/customers')).items).toMatchObject([buyer]);
});
