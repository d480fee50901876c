// npm runs this after an install, and before it packs the project or installs it from git.
import { buildServer } from './build-server.js';
import { buildWeb } from './build-web.js';
import { whenNotInstalled } from './install.js';

// npm start and npm test build afterwards, where the progress and any fault can be seen.
if (!process.env.OPTICAL_SHOP_INSTALLING) {
  await buildServer();
  await buildWeb();
  // An install made by hand need not be made again by npm start.
  if (['ci', 'install'].includes(process.env.npm_command ?? '')) await whenNotInstalled(() => {});
}
