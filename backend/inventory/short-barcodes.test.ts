import { expect, test } from 'vitest';
import { MIGRATIONS } from '../db/migrations';
import { shortBarcodes } from '../db/migrations/0012-short-barcodes';
import { addItem } from '../testing/records';
import { backendForSuite } from '../testing/suite';

const backend = backendForSuite();
const found = async (client, code) =>
  (await client.ok.get(`/inventory-items/lookup?code=${code}`)).item?.name;

/** With the keys that the first release gave it. */
async function storedItem(owner, name, barcode, barcode_key) {
  const { id } = await addItem(owner, { name });
  await backend.database.write((db) =>
    db.updateTable('inventory_items').set({ barcode, barcode_key }).where('id', '=', id).execute(),
  );
  return id;
}

async function migrated() {
  expect(Object.values(MIGRATIONS)).toContain(shortBarcodes);
  const said = [];
  await backend.database.write((db) => shortBarcodes({ db, progress: (line) => said.push(line) }));
  return said;
}

test('a UPC-E and its expansion are one barcode', async () => {
  const owner = await backend.openShop();
  await addItem(owner, { name: 'Spray', barcode: '04252614' });
  expect(await found(owner, '0042100005264')).toBe('Spray');
  await expect(addItem(owner, { barcode: '042100005264' })).rejects.toThrow('duplicate_barcode');
});

test('a stored UPC-E is found by both spellings, also one that passed for an EAN-8', async () => {
  const owner = await backend.openShop();
  await storedItem(owner, 'Spray', '04252614', '04252614');
  await storedItem(owner, 'Cloth', '01234565', '00000001234565');
  expect(await migrated()).toEqual([]);

  const codes = { Spray: ['04252614', '042100005264'], Cloth: ['01234565', '012345000065'] };
  for (const [name, spellings] of Object.entries(codes)) {
    for (const code of spellings) {
      expect(await found(owner, code)).toBe(name);
      expect((await owner.ok.get(`/inventory-items?q=${code}`)).items).toMatchObject([{ name }]);
    }
  }
});

test('two stored items that spell one product both stay, and can be edited', async () => {
  const owner = await backend.openShop();
  const short = await storedItem(owner, 'Short', '04252614', '04252614');
  await storedItem(owner, 'Long', '0042100005264', '00042100005264');
  expect(await migrated()).toEqual([expect.stringContaining('name one product')]);

  await owner.ok.patch(`/inventory-items/${short}`, { name: 'Renamed', barcode: '04252614' });
  expect(await found(owner, '04252614')).toBe('Renamed');
  expect(await found(owner, '042100005264')).toBe('Long');

  await owner.ok.patch(`/inventory-items/${short}`, { barcode: null });
  expect(await found(owner, '04252614')).toBe('Long');
});
