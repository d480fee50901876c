import { defineConfig } from 'vitest/config';

// Apart from the other tests, since it needs the bundles of `npm run export:native`.
export default defineConfig({
  test: {
    include: ['e2e/native/*.test.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
