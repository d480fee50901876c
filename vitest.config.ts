import { defineConfig, type TestProjectInlineConfiguration } from 'vitest/config';

function project(name: string, folder: string, env = {}): TestProjectInlineConfiguration {
  return { extends: true, test: { name, include: [`${folder}/**/*.test.ts`], env } };
}

export default defineConfig({
  test: {
    // Generous, so that a loaded machine slows the tests without failing them.
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000 } },
    projects: [
      project('domain', 'domain'),
      project('sqlite', 'backend', { TEST_ENGINE: 'sqlite' }),
      ...(process.env.TEST_DATABASE_URL
        ? [project('postgres', 'backend', { TEST_ENGINE: 'postgres' })]
        : []),
      project('cli', 'e2e/cli'),
    ],
  },
});
