import AsyncStorage from '@react-native-async-storage/async-storage';

const CHOICE = 'device.server';

let address = process.env.EXPO_PUBLIC_SERVER_URL ?? '';

export const canChooseServer: boolean = true;

/** The server's origin with no closing slash, or '' while none is set. */
export function serverAddress(): string {
  return address;
}

/** Takes `192.168.1.20:4280` or a full address, and answers false for anything else. */
export async function setServerAddress(text: string): Promise<boolean> {
  const parts = /^(https?:\/\/)?((?:[\w.-]+|\[[\da-f:]+\])(?::\d{1,5})?)(?:\/(?:app\b.*)?)?$/i.exec(
    text.trim(),
  );
  if (!parts) return false;
  const [, scheme = 'https://', host] = parts;
  address = `${scheme}${host}`.toLowerCase();
  await AsyncStorage.setItem(CHOICE, address);
  return true;
}

export async function restoreServerAddress(): Promise<void> {
  address = (await AsyncStorage.getItem(CHOICE)) ?? address;
}
