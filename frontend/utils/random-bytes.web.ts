export const getRandomBytes = (count: number): Uint8Array =>
  crypto.getRandomValues(new Uint8Array(count));
