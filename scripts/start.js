// npm start [-- flags]: installs and builds what is missing or outdated, then serves.
import { buildServer } from './build-server.js';
import { buildWeb } from './build-web.js';
import { install } from './install.js';

// npm passes a signal on to the shell that it runs us in, and some shells die without telling us.
const shell = process.ppid;
setInterval(() => process.ppid !== shell && process.emit('SIGTERM'), 200).unref();

await install();
await buildServer();
await buildWeb();

// npm runs scripts in the project's root, but a relative --data means where the person is.
process.chdir(process.env.INIT_CWD ?? '.');
process.argv.splice(2, 0, 'serve');
await import(new URL('../dist/server/cli.js', import.meta.url).href);
