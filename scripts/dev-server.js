// What `npm run dev` runs again after each edit. The server starts its helpers from the built files.
import { buildServer } from './build-server.js';

await buildServer();
await import(new URL('../dist/server/cli.js', import.meta.url).href);
