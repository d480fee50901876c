import AsyncStorage from '@react-native-async-storage/async-storage';

// Whatever is stored for a user has this prefix and goes at sign-out. Device settings stay.
const PREFIX = 'user.';

let open = false;

/** Until the next wipe. Screens that close after a sign-out must not store anything anew. */
export function openUserStorage(): void {
  open = true;
}

/** Storage is a convenience: when it is full or damaged, the app carries on without it. */
export const userStorage = {
  getItem: (name: string) => AsyncStorage.getItem(PREFIX + name).catch(() => null),
  async setItem(name: string, value: string): Promise<void> {
    if (open) await AsyncStorage.setItem(PREFIX + name, value).catch(() => undefined);
  },
  removeItem: (name: string) => AsyncStorage.removeItem(PREFIX + name),
};

export async function readStored<Value>(name: string): Promise<Value | undefined> {
  try {
    return JSON.parse((await userStorage.getItem(name)) ?? '') as Value;
  } catch {
    return undefined;
  }
}

export async function wipeUserStorage(): Promise<void> {
  open = false;
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(PREFIX)));
}
