import * as SecureStore from 'expo-secure-store';
import { serverAddress } from './server-address';

/** One for each server, since anyone at a locked device can type another server's address. */
const key = (): string => `device-token.${serverAddress().replace(/[^\w.-]/g, '_')}`;

export async function deviceTokenHeaders(): Promise<Record<string, string>> {
  const token = await SecureStore.getItemAsync(key());
  return token ? { 'X-Device-Token': token } : {};
}

export async function keepDeviceToken(token: string | undefined): Promise<void> {
  if (token) await SecureStore.setItemAsync(key(), token);
}
