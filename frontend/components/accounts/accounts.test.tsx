import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { getItemAsync } from 'expo-secure-store';
import {
  confirmedAccount,
  mailedToken,
  newEmail,
  PASSWORD,
} from '../../../backend/testing/accounts';
import { serverAddress, setServerAddress } from '../../services/api/server-address';
import { backend, currentAddress, openApp } from '../../testing/app';

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

test('a new owner signs in, sets up a shop in the device’s currency and reaches Home', async () => {
  const { email, api } = await confirmedAccount(backend);
  await openApp('/sign-in');
  await type('E-mail', email);
  await type('Password', PASSWORD);
  await press('Sign in');

  await type('Shop name', 'Clear View');
  await type('Phone', '202 555 0100');
  await type('Address', '1 Test Street');
  await press('Save');
  await waitFor(() => expect(currentAddress()).toBe('/'));
  expect(await api.ok.get('/shops/current')).toMatchObject({ currency: 'USD', country: 'US' });
  expect(await getItemAsync('refresh-token')).toMatch(/^refresh_/);
});

test('a mailed link that opens the installed app signs in after a tap', async () => {
  const { email } = await backend.openShop();
  await backend.anonymous.ok.post('/auth/magic-link', { email });
  await openApp(`/link?token=${mailedToken(backend, email)}`);
  await press('Sign in');
  await waitFor(() => expect(currentAddress()).toBe('/'));
});

test('a link that drops the sign-up’s password says so, and takes one', async () => {
  const account = { email: newEmail(), password: PASSWORD };
  await backend.anonymous.ok.post('/auth/sign-up', account);
  await backend.anonymous.ok.post('/auth/magic-link', account);
  await openApp(`/link?token=${mailedToken(backend, account.email)}`);
  expect(await screen.findByText(/^The password given at sign-up was not kept/)).toBeOnTheScreen();
  await type('Password (optional)', PASSWORD);
  await press('Sign in');
  await screen.findByLabelText('Shop name');
  expect((await backend.anonymous.post('/auth/sign-in', account)).status).toBe(200);
});

test('the server’s address is set on the sign-in screen', async () => {
  const before = serverAddress();
  await openApp('/sign-in');
  await press(/server/i);
  await type('Server address', 'not an address');
  await press('Save');
  expect(await screen.findByText(/^Enter an address such as/)).toBeOnTheScreen();
  await type('Server address', 'shop.test:4280');
  await press('Save');
  expect(await screen.findByText('Server: https://shop.test:4280')).toBeOnTheScreen();
  await setServerAddress(before);
});

test('a denied photo permission is explained, and no picker opens', async () => {
  await openApp('/shop-profile', { as: await backend.openShop() });
  await press('Choose a logo');
  expect(await screen.findByText(/this app may not see your photos/)).toBeOnTheScreen();
  expect(launchImageLibraryAsync).not.toHaveBeenCalled();
});
