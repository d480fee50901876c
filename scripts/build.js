// npm run build [-- server | web]: builds what is outdated, and installs nothing.
import { buildServer } from './build-server.js';
import { buildWeb } from './build-web.js';

const parts = new Map([
  ['server', buildServer],
  ['web', buildWeb],
]);

const asked = process.argv.slice(2);
for (const name of asked.length > 0 ? asked : parts.keys()) {
  const build = parts.get(name);
  if (!build) {
    console.error(`There is no part named "${name}". Choose server or web.`);
    process.exit(1);
  }
  await build();
}
