// npm test: installs what it needs and runs every check, the quickest first.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readFileSync, rmSync } from 'node:fs';
import { install } from './install.js';
import { root, run } from './steps.js';
import { installTestTools } from './test-tools.js';

const REPORT = '.cache/vitest.json';

const CHECKS = [
  'prettier --check --log-level warn .',
  'npm run --silent lint',
  'npm run --silent typecheck',
  'knip',
  'npm run --silent docs -- --check',
  `vitest run --reporter default --reporter json --outputFile ${REPORT}`,
  'npm test --silent --workspace frontend',
  'playwright test',
];

const LINES_REPEATED = 50;

/**
 * Runs a check in view of the user.
 * @param {string} check
 * @returns {Promise<string | null>} the end of its output, if it failed
 */
async function complaintOf(check) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const child = spawn(`${check} 2>&1`, {
    cwd: root,
    env,
    shell: true,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  let output = '';
  child.stdout.setEncoding('utf8').on('data', (text) => (output += text));
  child.stdout.pipe(process.stdout);
  const [code] = await once(child, 'close');
  return code === 0
    ? null
    : output
        .split('\n')
        .filter((line) => line.trim())
        .slice(-LINES_REPEATED)
        .join('\n');
}

/** @returns {string[]} the tests that ran on neither engine, for want of a server or a right */
function skippedTests() {
  if (!existsSync(REPORT)) return [];
  /** @type {{ testResults: { assertionResults: { fullName: string, status: string }[] }[] }} */
  const { testResults } = JSON.parse(readFileSync(REPORT, 'utf8'));
  const tests = testResults.flatMap((file) => file.assertionResults);
  const ran = tests.filter(({ status }) => status !== 'skipped').map(({ fullName }) => fullName);
  return [...new Set(tests.map(({ fullName }) => fullName))].filter((name) => !ran.includes(name));
}

rmSync(REPORT, { force: true });
await install();
installTestTools();
run('npm run --silent build');

/** @type {Map<string, string>} */
const failed = new Map();
for (const check of CHECKS) {
  console.log(`\n▶ ${check}`);
  const complaint = await complaintOf(check);
  if (complaint !== null) failed.set(check, complaint);
}
// Said again, since the later checks have pushed it out of sight.
for (const [check, complaint] of failed) console.log(`\n✘ ${check} ended with:\n${complaint}`);
const skipped = skippedTests();
if (!process.env.TEST_DATABASE_URL)
  skipped.unshift('every test on PostgreSQL: set TEST_DATABASE_URL to run them');
for (const name of skipped) console.log(`Skipped: ${name}`);
const passed = skipped.length > 0 ? 'Every check that ran passed.' : 'Every check passed.';
console.log(failed.size > 0 ? `\nFailed: ${[...failed.keys()].join(', ')}` : `\n${passed}`);
process.exitCode = failed.size > 0 ? 1 : 0;
