import { expect, test } from 'vitest';
import { addOrder } from '../testing/records';
import { backendForSuite } from '../testing/suite';

const backend = backendForSuite();

test('a name stands on earlier entries too, and the address until there is one', async () => {
  const owner = await backend.openShop();
  const order = await addOrder(owner, {
    advance: { amount: 100, method: 'cash' },
    deliver_now: true,
  });
  const namesOn = ({ created_by_name, payments, status_events }) =>
    new Set([created_by_name, payments[0].created_by_name, status_events[0].by_name]);
  const stored = async () => namesOn(await owner.ok.get(`/orders/${order.id}`));
  expect(namesOn(order)).toEqual(new Set([owner.email]));

  await owner.ok.patch('/me', { name: 'Olga' });
  expect((await owner.ok.patch('/me', {})).name).toBe('Olga');
  expect(await stored()).toEqual(new Set(['Olga']));
  expect((await addOrder(owner)).created_by_name).toBe('Olga');
  await owner.ok.patch('/me', { name: ' ' });
  expect(await stored()).toEqual(new Set([owner.email]));
});

test('every answer with an author’s address has their name', async () => {
  const description = JSON.stringify(await backend.anonymous.ok.get('/openapi.json'));
  const count = (ending) => description.split(`by_${ending}":`).length;
  expect(count('email')).toBeGreaterThan(10);
  expect(count('name')).toBe(count('email'));
});
