/** A phone or tablet decodes barcodes by itself. */
export function prepareDecoder(): Promise<void> {
  return Promise.resolve();
}
