// npm test: installs what it needs and runs every check, the quickest first.
import { install } from './install.js';
import { run, succeeds } from './steps.js';
import { installTestTools } from './test-tools.js';

const CHECKS = [
  'prettier --check --log-level warn .',
  'npm run --silent lint',
  'npm run --silent typecheck',
  'knip',
  'npm run --silent docs -- --check',
  'vitest run',
  'npm test --silent --workspace frontend',
  'playwright test',
];

await install();
installTestTools();
run('npm run --silent build');

const failed = CHECKS.filter((check) => {
  console.log(`\n▶ ${check}`);
  return !succeeds(check, { env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } });
});
console.log(failed.length > 0 ? `\nFailed: ${failed.join(', ')}` : '\nEvery check passed.');
process.exitCode = failed.length > 0 ? 1 : 0;
