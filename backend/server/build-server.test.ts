import { expect, test } from 'vitest';
import { addCustomer } from '../testing/records';
import { backendForSuite } from '../testing/suite';

const backend = backendForSuite();

test('health and the API description need no token', async () => {
  expect(await backend.anonymous.ok.get('/health')).toEqual({ status: 'ok' });
  expect((await backend.anonymous.ok.get('/openapi.json')).paths).toHaveProperty('/health');
});

test('an unknown address is refused in the asked language', async () => {
  const { status, body } = await backend.anonymous.get('/nowhere', {
    'accept-language': 'fr, es-MX;q=0.8',
  });
  expect([status, body]).toEqual([404, { code: 'not_found', message: 'No encontrado' }]);
});

test('a request without a body may still name JSON', async () => {
  const owner = await backend.openShop();
  const { id } = await addCustomer(owner);
  const answer = await owner.delete(`/customers/${id}`, { 'content-type': 'application/json' });
  expect(answer.status).toBe(204);
});
