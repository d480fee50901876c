const { join } = require('node:path');

const SOURCES = '\\.[jt]sx?$';

function projectFor(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [babel, options] = preset.transform[SOURCES];
  // Compiled as it is for a device, where components are memoised.
  const caller = { ...options.caller, supportsReactCompiler: true };
  return {
    ...preset,
    transform: { ...preset.transform, [SOURCES]: [babel, { ...options, caller }] },
    cacheDirectory: join(__dirname, '../.cache/jest'),
    testEnvironment: '<rootDir>/testing/environment.js',
    setupFilesAfterEnv: ['<rootDir>/testing/device.tsx', '<rootDir>/testing/lifecycle.ts'],
    transformIgnorePatterns: [
      // Published as an ES module only.
      ...preset.transformIgnorePatterns.map((pattern) =>
        pattern.replace('(?!(', '(?!(country-to-currency|its-fine|'),
      ),
      'testing/environment',
    ],
    modulePathIgnorePatterns: ['<rootDir>/dist'],
    moduleNameMapper: { ...preset.moduleNameMapper, '\\.css$': '<rootDir>/testing/no-styles.js' },
  };
}

module.exports = { projects: ['ios', 'android'].map(projectFor), testTimeout: 120_000 };
