/** A device's storage only answers later. */
export const storedTextNow = (_key: string): string | null | undefined => undefined;
