import { expect, test } from 'vitest';
import { addCustomer, addOrder, upload } from '../testing/records';
import { backendForSuite } from '../testing/suite';

const backend = backendForSuite();

test('a search finds the same orders, however many customers answer it', async () => {
  const owner = await backend.openShop();
  const sellTo = async (name) =>
    (await addOrder(owner, { customer_id: (await addCustomer(owner, { name })).id })).id;
  const found = async (q) => (await owner.ok.get(`/orders?q=${q}`)).items.map(({ id }) => id);
  const sold = [await sellTo('Ana Quist'), await sellTo('Ben Quist')];
  await sellTo('Carl Berg');
  async function expectFound() {
    for (const q of ['qu', 'quist']) expect(await found(q)).toEqual(sold.toReversed());
  }
  await expectFound();

  for (const [area, count] of [
    [202, 700],
    [212, 1400],
  ]) {
    const rows = Array.from({ length: count }, (_, at) => `Quist,+1 ${area} ${5_550_000 + at}`);
    const { body } = await upload(owner, 'customers', ['Name,Phone', ...rows].join('\n'));
    expect(body.created).toBe(count);
    await expectFound();
  }
  for (let buyer = 0; buyer < 8; buyer++) sold.push(await sellTo('Eva Quist'));
  await expectFound();
  expect(await found('zq')).toEqual([]);
});
