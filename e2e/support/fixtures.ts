import { test as base, expect } from '@playwright/test';
import { keepClearOfMidnight } from '../../backend/testing/midnight';
import { addMember, openShop, ownAddress, type Person } from './people';
import { startServer, type RunningServer } from './program';

/** Chromium logs these itself for a refusal or a lost connection, which tests bring about. */
const REFUSED_REQUEST = /^Failed to load resource: (net::|the server responded with a status of 4)/;

interface Fixtures {
  /** The owner of a new, empty shop. */
  owner: Person;
  /** A member of staff in that shop. */
  staff: Person;
  /** Console errors that the test brings about on purpose: push a pattern for each. */
  expectedErrors: RegExp[];
}

export const test = base.extend<Fixtures, { server: RunningServer }>({
  server: [
    async ({ browserName: _ }, use) => {
      const server = await startServer();
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 60_000 },
  ],
  baseURL: ({ server }, use) => use(server.url),
  extraHTTPHeaders: ({ server: _ }, use) => use(ownAddress()),
  owner: async ({ server }, use) => use(await openShop(server)),
  staff: async ({ server, owner }, use) => use(await addMember(server, owner)),
  expectedErrors: [
    async ({ context }, use) => {
      await keepClearOfMidnight();
      const errors: string[] = [];
      context.on('weberror', (fault) => errors.push(String(fault.error().stack)));
      context.on('console', (line) => line.type() === 'error' && errors.push(line.text()));
      const expected = [REFUSED_REQUEST];
      await use(expected);
      const surprises = errors.filter((text) => !expected.some((pattern) => pattern.test(text)));
      expect(surprises, 'errors in the console').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
