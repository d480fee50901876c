import { afterAll, afterEach, beforeAll, vi } from 'vitest';
import { startBackend } from './backend';

/** One backend for a test file. Tests stay apart by each opening a shop of their own. */
export function backendForSuite(settings = {}) {
  const backend = {} as Awaited<ReturnType<typeof startBackend>>;
  beforeAll(async () => void Object.assign(backend, await startBackend(settings)));
  afterEach(() => void vi.useRealTimers());
  afterAll(() => backend.close());
  return backend;
}

/** Moves the server's clock until the end of the test. */
export function setClock(instant) {
  vi.useFakeTimers({ toFake: ['Date'], now: new Date(instant) });
}
