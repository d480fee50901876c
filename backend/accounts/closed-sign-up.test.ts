import { expect, test } from 'vitest';
import { confirmedAccount } from '../testing/accounts';
import { SHOP_DEFAULTS } from '../testing/shop-defaults';
import { backendForSuite } from '../testing/suite';

const backend = backendForSuite({ keepsToOneShop: true });

test('of several accounts that set up a shop at once, beside a sample, one gets it', async () => {
  await backend.openShop({ is_sample: 1 });
  const rivals = await Promise.all([1, 2, 3, 4].map(() => confirmedAccount(backend)));
  const setUp = ({ api }, key = 'first') =>
    api.post('/shops', SHOP_DEFAULTS, { 'idempotency-key': key });
  const statuses = (await Promise.all(rivals.map((one) => setUp(one)))).map(({ status }) => status);
  expect(statuses.toSorted()).toEqual([201, 403, 403, 403]);

  const winner = rivals[statuses.indexOf(201)];
  expect((await setUp(winner)).status).toBe(201);
  expect((await setUp(winner, 'second')).body.code).toBe('has_shop');
});
