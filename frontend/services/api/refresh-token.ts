import * as SecureStore from 'expo-secure-store';

const KEY = 'refresh-token';

export const refreshTokenHeaders: Record<string, string> = {};

export async function refreshTokenBody(): Promise<{ refresh_token?: string }> {
  return { refresh_token: (await SecureStore.getItemAsync(KEY)) ?? undefined };
}

export async function keepRefreshToken(token: string | undefined): Promise<void> {
  await (token ? SecureStore.setItemAsync(KEY, token) : SecureStore.deleteItemAsync(KEY));
}
