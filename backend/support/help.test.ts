import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import Fastify from 'fastify';
import { marked } from 'marked';
import { expect, test } from 'vitest';
import { serveHelp } from './help';

const GUIDE = fileURLToPath(new URL('../../docs/guide', import.meta.url));
const pagesIn = (folder) => readdirSync(folder).filter((file) => file.endsWith('.md'));

/** A page without its words: headings, paragraphs, steps, rows, links and names in bold. */
function outlineOf(...path) {
  const html = marked.parse(readFileSync(join(GUIDE, ...path), 'utf8'));
  return html.match(/<(h\d|p|li|tr|strong|a href="[^"]*")>/g);
}

async function help(url, headers = {}) {
  const server = Fastify();
  serveHelp(server, GUIDE);
  return (await server.inject({ url, headers })).body;
}

test('the Spanish guide has the pages of the English one', () => {
  expect(pagesIn(join(GUIDE, 'es'))).toEqual(pagesIn(GUIDE));
});

test.each(pagesIn(GUIDE))('%s has the same outline in Spanish', (page) => {
  expect(outlineOf('es', page)).toEqual(outlineOf(page));
});

test.each([
  ['/help', '', 'en', 'Taking an order'],
  ['/help?lang=es', 'en-GB', 'es', 'Tomar un pedido'],
  ['/help?lang=en', 'es-ES', 'en', 'Taking an order'],
  ['/help', 'es-MX,en;q=0.8', 'es', 'Tomar un pedido'],
  ['/help?lang=../rules', '', 'en', 'Taking an order'],
  ['/help?lang=fr&lang=es', '', 'es', 'Tomar un pedido'],
])('%s in a browser set to "%s" is in %s', async (url, accepted, language, chapter) => {
  const page = await help(url, { 'accept-language': accepted });
  expect(page).toContain(`<html lang="${language}">`);
  expect(page).toContain(`<h2>${chapter}</h2>`);
  expect(page.includes('Un modelo de lenguaje hizo esta traducción')).toBe(language === 'es');
});

test.each(['en', 'es'])('each link in the %s Help centre leads to a chapter', async (language) => {
  const page = await help(`/help?lang=${language}`);
  const named = (pattern) => new Set([...page.matchAll(pattern)].map(([, name]) => name));
  expect(named(/href="#([^"]+)"/g)).toEqual(named(/<section id="([^"]*)"/g));
});
