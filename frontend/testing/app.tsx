import { onlineManager } from '@tanstack/react-query';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { store } from 'expo-router/build/global-state/router-store';
import requireContext from 'expo-router/build/testing-library/require-context-ponyfill';
import { join } from 'node:path';
import { Dimensions, Text } from 'react-native';
import { signIn } from '../services/account';
import { network } from './network';

export { backend, network } from './network';

const SIZES = { phone: { width: 390, height: 844 }, tablet: { width: 1280, height: 800 } };

export const routeFiles = requireContext(join(__dirname, '../app'));

/** Draws the whole app at an address, signed in as a member from `backend.openShop()` or not at all. */
export async function openApp(address = '/', { as = undefined, on = 'phone' } = {}) {
  const window = { ...SIZES[on], scale: 2, fontScale: 1 };
  Dimensions.set({ window, screen: window });
  if (as) await signIn({ access_token: as.token() });
  render(<ExpoRoot context={routeFiles} location={address} />);
  await waitFor(() => expect(screen.UNSAFE_queryAllByType(Text)).not.toHaveLength(0));
}

/** The path and query on screen, such as `/orders?id=…`. */
export const currentAddress = () => store.getRouteInfo().pathnameWithParams;

export function setOnline(online) {
  network.down = !online;
  act(() => onlineManager.setOnline(online));
}
