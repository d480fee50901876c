// npm run dev: the sample shop, with a server that restarts and an app that refreshes on each edit.
import { spawn } from 'node:child_process';
import { join } from 'node:path';
import { expoSettings } from './build-web.js';
import { install } from './install.js';
import { root } from './steps.js';

const { API_PORT = '4281', APP_PORT = '8081' } = process.env;

await install();

const watch = 'watch --clear-screen=false --include backend --include domain --exclude dist/**';
const serve = `scripts/dev-server.js serve --demo --data .cache/dev --port ${API_PORT}`;
const children = [
  spawn(process.execPath, ['node_modules/tsx/dist/cli.mjs', ...`${watch} ${serve}`.split(' ')], {
    cwd: root,
    env: { ...process.env, PUBLIC_URL: `http://localhost:${APP_PORT}` },
    stdio: ['ignore', 'inherit', 'inherit'],
  }),
  spawn(process.execPath, ['../node_modules/expo/bin/cli', 'start', '--port', APP_PORT], {
    cwd: join(root, 'frontend'),
    env: { ...process.env, ...expoSettings(), API_PORT },
    stdio: 'inherit',
  }),
];

/** @returns {void} */
const stop = () => children.forEach((child) => child.kill());
for (const child of children) child.on('exit', stop);
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stop);
