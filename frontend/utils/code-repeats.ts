import { barcodeKey } from '@optical-shop/domain/barcodes';

const OUT_OF_VIEW_MS = 1500;

/** A camera reports a code for as long as it sees it. It is new again once it has been out of view. */
export function watchForNewCodes(): (code: string, now: number) => boolean {
  const lastSeen = new Map<string, number>();
  return (code, now) => {
    const key = barcodeKey(code);
    const isNew = now - (lastSeen.get(key) ?? -Infinity) > OUT_OF_VIEW_MS;
    lastSeen.set(key, now);
    return isNew;
  };
}
