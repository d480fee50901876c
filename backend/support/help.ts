import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { FastifyInstance } from 'fastify';

/** The counter's work comes first. A page that is not named here follows these, A to Z. */
const ORDER = [
  'taking-an-order',
  'orders',
  'payments',
  'documents',
  'customers',
  'prescriptions',
  'doctors',
  'inventory',
  'reports',
  'tax',
  'spreadsheets',
];

const STYLE = `
body { margin: 0; font: 16px/1.6 system-ui, sans-serif; color: #1f2937; background: #f9fafb }
header { background: #6b7280; color: #fff; padding: 20px 0 }
header h1, main { max-width: 760px; margin: 0 auto; padding: 0 16px }
nav, section { margin: 16px 0; padding: 4px 20px; overflow-wrap: anywhere; background: #fff;
  border: 1px solid #e5e7eb; border-radius: 12px }
nav { padding: 8px 20px }
nav a { display: block; padding: 10px 0; font-weight: 600 }
a { color: #1d4ed8 }
table { border-collapse: collapse; width: 100%; margin: 16px 0; overflow-wrap: break-word }
th, td { padding: 6px 8px; text-align: left; vertical-align: top; border-bottom: 1px solid #e5e7eb }
code { padding: 1px 4px; background: #f3f4f6; border-radius: 4px; overflow-wrap: anywhere }
pre { white-space: pre-wrap }
img { max-width: 100% }`;

/** GET /help: the Markdown pages in `folder` as one page, which needs no sign-in and no script. */
export function serveHelp(server: FastifyInstance, folder: string): void {
  let page: string | undefined;
  server.get('/help', async (_, reply) => {
    page ??= await helpPage(folder);
    return reply.type('text/html; charset=utf-8').header('cache-control', 'no-cache').send(page);
  });
}

async function helpPage(folder: string): Promise<string> {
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
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>Optical Shop help centre</title>
<style>${STYLE}</style>
<header><h1>Help centre</h1></header>
<main>
<nav aria-label="Contents">${chapters.map(({ name, title }) => `<a href="#${name}">${title}</a>`).join('')}</nav>
${chapters.map(({ name, html }) => `<section id="${name}">${html}</section>`).join('\n')}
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
