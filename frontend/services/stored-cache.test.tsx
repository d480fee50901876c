import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { addItem } from '../../backend/testing/records';
import { backend, network, openApp, quitApp } from '../testing/app';
import { Refusal } from './api/refusal';
import { queryClient } from './query-client';

const storedCache = async () => (await AsyncStorage.getItem('user.cache')) ?? '';

function browse(count) {
  const item = (n) => ({ id: `item-${n}`, name: '镜框'.repeat(60) });
  const pageParams = Array.from({ length: count / 50 }, (_, page) => page * 50);
  const pages = pageParams.map((first) => ({
    items: Array.from({ length: 50 }, (_, n) => item(first + n)),
  }));
  for (let list = 0; list < 30; list += 1) {
    queryClient.setQueryData(
      ['items', 'browsed', list],
      { pages, pageParams },
      { updatedAt: list + 1 },
    );
  }
}

test('after browsing 20,000 items, lists load on a restart offline from a small store', async () => {
  const owner = await backend.openShop();
  await addItem(owner, { name: 'Round tortoise frame' });
  await openApp('/inventory', { as: owner });
  await screen.findByText('Round tortoise frame');
  browse(20_000);
  await waitFor(async () => expect(await storedCache()).toContain('"browsed",29'));
  expect(Buffer.byteLength(await storedCache())).toBeLessThan(1_010_000);

  await quitApp();
  network.down = true;
  await openApp('/inventory');

  expect(await screen.findByText('Offline')).toBeOnTheScreen();
  expect(await screen.findByText('Round tortoise frame')).toBeOnTheScreen();
  expect(queryClient.getQueryData(['items', 'browsed', 29]).pages).toHaveLength(4);
  expect(queryClient.getQueryData(['items', 'browsed', 0])).toBeUndefined();
});

test('a damaged store is dropped, and the app opens', async () => {
  await AsyncStorage.setItem('user.cache', '{"clientState":');
  const quiet = ['error', 'warn'].map((level) => jest.spyOn(console, level).mockImplementation());
  await openApp('/', { as: await backend.openShop() });
  quiet.forEach((spy) => spy.mockRestore());
  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

test('a list whose refresh failed stays in the offline copy, and a deleted record does not', async () => {
  await openApp('/', { as: await backend.openShop() });
  for (const status of [500, 404]) {
    const queryKey = ['items', `failed-${status}`];
    const queryFn = () => Promise.reject(new Refusal(status, { code: 'failed', message: 'No' }));
    queryClient.setQueryData(queryKey, ['Aviator']);
    await queryClient.prefetchQuery({ queryKey, queryFn });
  }
  queryClient.setQueryData(['items', 'afterwards'], []);
  await waitFor(async () => expect(await storedCache()).toContain('afterwards'));

  await quitApp();
  network.down = true;
  await openApp('/');
  expect(queryClient.getQueryState(['items', 'failed-500'])).toMatchObject({
    status: 'success',
    data: ['Aviator'],
  });
  expect(queryClient.getQueryData(['items', 'failed-404'])).toBeUndefined();
});
