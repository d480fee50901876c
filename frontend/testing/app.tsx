import { onlineManager } from '@tanstack/react-query';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { store } from 'expo-router/build/global-state/router-store';
import requireContext from 'expo-router/build/testing-library/require-context-ponyfill';
import { join } from 'node:path';
import { Dimensions, Text } from 'react-native';
import { loadLaterScreens } from '../components/shared/later-script';
import { signIn } from '../services/account';
import { forgetAccess } from '../services/api/tokens';
import { queryClient } from '../services/query-client';
import { network } from './network';

export { backend, network } from './network';

const SIZES = { phone: { width: 390, height: 844 }, tablet: { width: 1280, height: 800 } };

export const routeFiles = requireContext(join(__dirname, '../app'));

// Compiled here, so that a cold cache does not eat into the first test's time.
routeFiles.keys().forEach(routeFiles);
require('../components/shared/later-screens');

/** Draws the whole app at an address, signed in as a member from `backend.openShop()` or not at all. */
export async function openApp(address = '/', { as, on = 'phone', routes = routeFiles } = {}) {
  const window = { ...SIZES[on], scale: 2, fontScale: 1 };
  Dimensions.set({ window, screen: window });
  await loadLaterScreens();
  if (as) await signIn({ access_token: as.token() });
  render(<ExpoRoot context={routes} location={address} />);
  await waitFor(() => expect(screen.UNSAFE_queryAllByType(Text)).not.toHaveLength(0));
}

/** Draws one component inside the app, in the place of the Orders tab. */
export function openScreen(Component, options) {
  const load = (file) =>
    file === './(tabs)/orders.tsx' ? { default: Component } : routeFiles(file);
  return openApp('/orders', { ...options, routes: Object.assign(load, routeFiles) });
}

/** Closes the app and forgets what it held in memory. The device's storage stays. */
export async function quitApp() {
  screen.unmount();
  await Promise.resolve();
  forgetAccess();
  queryClient.clear();
}

/** The path and query on screen, such as `/orders?id=…`. */
export const currentAddress = () => store.getRouteInfo().pathnameWithParams;

export function setOnline(online) {
  network.down = !online;
  act(() => onlineManager.setOnline(online));
}
