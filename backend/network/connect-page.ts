import type { Language } from '@optical-shop/domain/messages';
import { CONNECT_WORDING } from './connect-wording';

export const CONNECT_PATH = '/connect';
export const CERTIFICATE_PATH = '/optical-shop.crt';

const STYLE = `
body { margin: 0; font: 16px/1.5 system-ui, sans-serif; color: #1f2937; background: #f9fafb }
header { background: #2563eb; color: #fff; padding: 20px 0 }
header > *, main { max-width: 720px; margin: 0 auto; padding: 0 16px }
section { margin: 16px 0; padding: 4px 20px; background: #fff; border: 1px solid #e5e7eb; border-radius: 12px }
section.scan { display: flex; flex-wrap: wrap; align-items: center; justify-content: center; gap: 0 20px }
.scan p { flex: 1 1 260px }
svg { display: block; width: 180px; margin: 8px 0 }
h2 { font-size: 20px } h3 { font-size: 16px; margin-bottom: 0 } ol { margin-top: 4px; padding-left: 24px }
a { display: inline-block; padding: 12px 20px; border-radius: 8px; background: #2563eb; color: #fff;
  font-weight: 600; text-decoration: none }
a:active { background: #1d4ed8 }
code { display: block; margin-top: 4px; padding: 8px; background: #f3f4f6; border-radius: 8px; overflow-wrap: anywhere }`;

/** All three are the server's own words: nothing from a request reaches the page. */
interface Facts {
  /** An address and a port. */
  place: string;
  name: string;
  fingerprint: string;
}

export async function connectPage(
  language: Language,
  { place, name, fingerprint }: Facts,
): Promise<string> {
  const { renderSVG } = await import('uqr');
  const words = CONNECT_WORDING[language];
  const here = `http://${place}`;
  const devices = Object.entries(words.devices).map(
    ([device, steps]) =>
      `<h3>${device}</h3><ol>${steps.map((step) => `<li>${step}</li>`).join('')}</ol>`,
  );
  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>${words.title}</title>
<style>${STYLE}</style>
<header><h1>${words.title}</h1><p>${words.why}</p></header>
<main>
<section class="scan"><div role="img" aria-label="${words.code}">${renderSVG(here, { border: 4 })}</div>
<p>${words.scan}<code>${here}</code></p></section>
<section><h2>1. ${words.get}</h2><a href="${CERTIFICATE_PATH}">${words.download}</a>
<p>${words.check}<code>${fingerprint}</code></p></section>
<section><h2>2. ${words.install}</h2>${devices.join('')}</section>
<section><h2>3. ${words.open}</h2><a href="https://${place}/app/">${words.open}</a>
<p>${words.app}<code>https://${place}</code></p></section>
</main>
</html>`.replaceAll('{name}', name);
}
