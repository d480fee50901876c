import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { languageOf, type Language } from '@optical-shop/domain/messages';
import type { FastifyInstance } from 'fastify';

/** The counter's work comes first. A page that is not named here follows these, A to Z. */
const ORDER = [
  'taking-an-order',
  'orders',
  'payments',
  'documents',
  'customers',
  'prescriptions',
  'inventory',
  'stockroom',
  'reports',
  'tax',
  'spreadsheets',
  'accounts',
  'shared-tablet',
];

/** Where each language's pages are, inside the guide's folder, and the words around them. */
const EDITIONS = {
  en: {
    folder: '.',
    title: 'Help centre',
    contents: 'Contents',
    note: '<p><a href="?lang=es" lang="es">Leer en español</a></p>',
  },
  es: {
    folder: 'es',
    title: 'Centro de ayuda',
    contents: 'Índice',
    note: '<p>Un modelo de lenguaje hizo esta traducción. <a href="?lang=en" lang="en">Read the original in English</a>.</p>',
  },
} satisfies Record<Language, object>;

const STYLE = `
body { margin: 0; font: 16px/1.6 system-ui, sans-serif; color: #1f2937; background: #f9fafb }
header { background: #6b7280; color: #fff; padding: 20px 0 }
header h1, main { max-width: 760px; margin: 0 auto; padding: 0 16px }
nav, section { margin: 16px 0; padding: 4px 20px; overflow-wrap: anywhere; background: #fff;
  border: 1px solid #e5e7eb; border-radius: 12px }
nav { padding: 8px 20px }
nav a, .up { display: block; padding: 10px 0; font-weight: 600 }
a { color: #1d4ed8 }
table { border-collapse: collapse; width: 100%; margin: 16px 0; overflow-wrap: break-word }
th, td { padding: 6px 8px; text-align: left; vertical-align: top; border-bottom: 1px solid #e5e7eb }
code { padding: 1px 4px; background: #f3f4f6; border-radius: 4px; overflow-wrap: anywhere }
pre { white-space: pre-wrap }
img { max-width: 100% }
@media (max-width: 480px) {
  nav, section { padding-inline: 12px }
  table { font-size: 14px; line-height: 1.45 }
  th, td { padding-inline: 4px }
}`;

/** GET /help: the Markdown pages in `guide` as one page, which needs no sign-in and no script. */
export function serveHelp(server: FastifyInstance, guide: string): void {
  const pages: Partial<Record<Language, string>> = {};
  server.get<{ Querystring: { lang?: string | string[] } }>('/help', async (request, reply) => {
    const language = languageOf(
      request.query.lang?.toString() ?? request.headers['accept-language'],
    );
    const page = (pages[language] ??= await helpPage(guide, language));
    return reply.type('text/html; charset=utf-8').header('cache-control', 'no-cache').send(page);
  });
}

async function helpPage(guide: string, language: Language): Promise<string> {
  const edition = EDITIONS[language];
  const folder = join(guide, edition.folder);
  const rank = (name: string): number => [...ORDER, name].indexOf(name);
  const names = (await readdir(folder))
    .flatMap((file) => /^([\w-]+)\.md$/.exec(file)?.[1] ?? [])
    .sort((one, other) => rank(one) - rank(other) || one.localeCompare(other));
  const chapters = await Promise.all(
    names.map(async (name) => {
      const html = await chapterOf(await readFile(join(folder, `${name}.md`), 'utf8'));
      return { name, html, title: /<h2>(.*?)<\/h2>/.exec(html)?.[1] ?? name };
    }),
  );
  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>${edition.title} · Optical Shop</title>
<style>${STYLE}</style>
<header><h1>${edition.title}</h1></header>
<main>
${edition.note}
<nav aria-label="${edition.contents}">${chapters.map(({ name, title }) => `<a href="#${name}">${title}</a>`).join('')}</nav>
${chapters.map(({ name, html }) => `<section id="${name}">${html}<a class="up" href="#">↑ ${edition.contents}</a></section>`).join('\n')}
</main>
</html>`;
}

/** Headings go one level down. A link to a sibling leads to its chapter; other docs are not served. */
async function chapterOf(markdown: string): Promise<string> {
  const { Marked } = await import('marked');
  return new Marked({
    walkTokens(token) {
      if (token.type === 'heading') token.depth = (token.depth as number) + 1;
    },
    renderer: {
      link({ href, tokens }) {
        if (/^https?:/.test(href)) return false;
        const sibling = /^(?:\.\/)?([\w-]+)\.md/.exec(href)?.[1];
        const words = this.parser.parseInline(tokens);
        return sibling ? `<a href="#${sibling}">${words}</a>` : words;
      },
    },
  }).parse(markdown);
}
