/** What AsyncStorage would answer later, since in a browser it is the local storage. */
export function storedTextNow(key: string): string | null | undefined {
  try {
    return localStorage.getItem(key);
  } catch {
    return undefined;
  }
}
