import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';

const overrides = { locateFile: (): string => decoderUrl };

/** Loads expo-camera's decoder from our own server. Left alone, it would ask a CDN. */
export async function prepareDecoder(): Promise<void> {
  const { prepareZXingModule, purgeZXingModule } = await import('barcode-detector');
  try {
    await prepareZXingModule({ overrides, fireImmediately: true });
  } catch (failure) {
    // The library would remember the failure, and never try again.
    purgeZXingModule();
    throw failure;
  }
}
