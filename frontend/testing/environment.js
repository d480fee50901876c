const { join } = require('node:path');
const { pathToFileURL } = require('node:url');
const NativeEnvironment = require(require('@react-native/jest-preset').testEnvironment);

let loading;

/**
 * Starts the real backend, on an in-memory database, for each test file. It is loaded by Node
 * and outside Jest's sandbox, so that the app's Babel preset and mocks never touch it.
 */
module.exports = class AppEnvironment extends NativeEnvironment {
  async setup() {
    await super.setup();
    const source = pathToFileURL(join(__dirname, '../../backend/testing/backend.ts')).href;
    const { tsImport } = await import('tsx/esm/api');
    const { startBackend } = await (loading ??= tsImport(source, __filename));
    this.backend = await startBackend();
    this.global.backend = this.backend;
    // Expo replaces fetch with a native module, which has no network here.
    this.global.nodeFetch = fetch;
  }

  async teardown() {
    await this.backend?.close();
    await super.teardown();
  }
};
