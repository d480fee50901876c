import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { backend, currentAddress, network, openApp, quitApp, setOnline } from '../testing/app';
import { blankDraft } from '../utils/draft/draft';
import { signIn, whoIsSignedIn } from './account';
import { api } from './api/client';
import { readDrafts, storeDraft } from './draft-storage';
import { queryClient } from './query-client';

/** Through a mailed link, which gives a real refresh token. */
async function tokensFor({ email }) {
  const mailed = backend.letters.length;
  await backend.anonymous.ok.post('/auth/magic-link', { email });
  await waitFor(() => expect(backend.letters.length).toBeGreaterThan(mailed));
  const [, token] = /token=([\w-]+)/.exec(JSON.stringify(backend.letters.at(-1)));
  return backend.anonymous.ok.post('/auth/redeem', { token });
}

async function openAsStaff() {
  const owner = await backend.openShop();
  const staff = await backend.addMember(owner.shop);
  await signIn(await tokensFor(staff));
  await openApp();
  return { owner, staff };
}

function signOutByMenu() {
  fireEvent.press(screen.getByRole('button', { name: 'Menu' }));
  fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));
}

const reaches = (address) => waitFor(() => expect(currentAddress()).toBe(address));

test('someone who is not signed in lands on the sign-in screen', async () => {
  await openApp('/orders');
  await reaches('/sign-in');
});

test.each(['/reports', '/staff', '/import'])('staff who open %s land on Home', async (address) => {
  const { shop } = await backend.openShop();
  await openApp(address, { as: await backend.addMember(shop) });
  await reaches('/');
});

test('five requests without an access token share one renewal', async () => {
  await openAsStaff();
  await quitApp();
  network.requests.length = 0;
  await Promise.all(Array.from({ length: 5 }, () => api.get('/orders')));
  expect(network.requests.filter((request) => request === 'POST /auth/refresh')).toHaveLength(1);
});

test('a deactivated member is signed out at their next request', async () => {
  const { owner, staff } = await openAsStaff();
  await storeDraft({ ...blankDraft('k', '2030-01-10'), customer: { id: 'm', name: 'Marta' } });
  expect((await readDrafts()).drafts).toHaveLength(1);
  await owner.ok.patch(`/members/${staff.user_id}`, { active: false });

  await expect(api.get('/orders')).rejects.toMatchObject({ status: 401 });
  await reaches('/sign-in');
  expect((await readDrafts()).drafts).toEqual([]);
});

test('an owner who becomes staff loses the cached reports', async () => {
  const first = await backend.openShop();
  const second = await backend.addMember(first.shop, 'owner');
  await signIn(await tokensFor(second));
  await openApp();
  queryClient.setQueryData(['reports', 'seen'], { revenue: 19800 });
  await first.ok.patch(`/members/${second.user_id}`, { role: 'staff' });

  await expect(api.get('/members')).rejects.toMatchObject({ status: 403 });
  await waitFor(() => expect(whoIsSignedIn().role).toBe('staff'));
  expect(queryClient.getQueryData(['reports', 'seen'])).toBeUndefined();
});

test('a sign-out made offline holds across a restart, and reaches the server later', async () => {
  await openAsStaff();
  const refresh_token = await SecureStore.getItemAsync('refresh-token');
  setOnline(false);
  signOutByMenu();
  await reaches('/sign-in');
  await quitApp();

  network.down = false;
  await openApp();
  await reaches('/sign-in');
  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual(['device.server']));
  expect(await SecureStore.getItemAsync('refresh-token')).toBeNull();
  expect((await backend.anonymous.post('/auth/refresh', { refresh_token })).status).toBe(401);
});
