// npm start [-- flags]: installs and builds what is missing or outdated, then serves.
import { buildServer } from './build-server.js';
import { buildWeb } from './build-web.js';
import { install } from './install.js';

// npm passes a signal on to the shell that it runs us in, and some shells die without telling us.
const shell = process.ppid;
let isOrphan = false;
const watch = setInterval(() => {
  // One turn late, so that a hang-up that took the shell is heard first.
  if (isOrphan) process.emit('SIGTERM');
  isOrphan = process.ppid !== shell;
}, 200).unref();
// A terminal that closes takes npm and the shell with it, and the shop carries on.
process.on('SIGHUP', () => clearInterval(watch));

await install();
await buildServer();
await buildWeb();

// npm runs scripts in the project's root, but a relative --data means where the person is.
process.chdir(process.env.INIT_CWD ?? '.');
process.argv.splice(2, 0, 'serve');
await import(new URL('../dist/server/cli.js', import.meta.url).href);
