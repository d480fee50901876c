// npm test: installs what it needs and runs every check, the quickest first.
import { install } from './install.js';
import { run } from './steps.js';
import { installTestTools } from './test-tools.js';

const CHECKS = [
  'prettier --check --log-level warn .',
  'npm run --silent lint',
  'npm run --silent typecheck',
  'knip',
  'npm run --silent build',
  'vitest run',
  'npm test --silent --workspace frontend',
  'playwright test',
];

await install();
installTestTools();
for (const check of CHECKS) {
  console.log(`\n▶ ${check}`);
  run(check, { env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } });
}
console.log('\nEvery check passed.');
