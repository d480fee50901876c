import { defineConfig, type TestProjectInlineConfiguration } from 'vitest/config';

function project(name: string, folder: string, options = {}): TestProjectInlineConfiguration {
  return { extends: true, test: { name, include: [`${folder}/**/*.test.ts`], ...options } };
}

export default defineConfig({
  test: {
    // Each holds a pool of connections to the one PostgreSQL server.
    maxWorkers: 3,
    // Generous, so that a loaded machine slows the tests without failing them.
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000 } },
    setupFiles: ['backend/testing/setup.ts'],
    projects: [
      project('domain', 'domain'),
      project('sqlite', 'backend', { env: { TEST_ENGINE: 'sqlite' } }),
      ...(process.env.TEST_DATABASE_URL
        ? [project('postgres', 'backend', { env: { TEST_ENGINE: 'postgres' } })]
        : []),
      project('cli', 'e2e/cli', { setupFiles: ['e2e/cli/setup.ts'] }),
    ],
  },
});
