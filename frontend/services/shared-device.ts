import AsyncStorage from '@react-native-async-storage/async-storage';

// Only chooses the way in. What the device may do is the server's to say.
const KEY = 'device.shared';

let shared = false;

export const isSharedDevice = (): boolean => shared;

export function noteSharedDevice(next: boolean): void {
  if (next === shared) return;
  shared = next;
  (next ? AsyncStorage.setItem(KEY, 'yes') : AsyncStorage.removeItem(KEY)).catch(() => undefined);
}

export async function restoreSharedDevice(): Promise<void> {
  shared = (await AsyncStorage.getItem(KEY)) !== null;
}
