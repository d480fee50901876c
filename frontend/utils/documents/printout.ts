import {
  present,
  wordsFor,
  type Block,
  type Reader,
  type ShopDocument,
} from '@optical-shop/domain/documents/model';
import { barcode } from './barcode';
import { shownCell, typed } from './cells';
import { html, type Markup } from './markup';
import type { PageSize } from './paper';
import { contentStyles, pageStyles } from './print-styles';
import { rollTable, sheetTable } from './tables';

/** A whole page of HTML, for a device's printer or the browser's. */
export interface Printout {
  html: string;
  size: PageSize;
}

interface Stationery {
  size: PageSize;
  /** A data URL. */
  logo: string | null;
}

/** Documents about one thing, such as an order's tickets. Each starts a page. */
export function printout(
  reader: Reader,
  documents: readonly ShopDocument[],
  stationery: Stationery,
): Printout {
  const { size } = stationery;
  const { title, reference, subject } = documents[0] ?? {};
  const name = present([title, reference]).join(' ');
  const page = html`<!doctype html>
    <html lang="${reader.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width" />
        <title>${name}</title>
        ${pageStyles(size, present([name, subject]).join(' · '))} ${contentStyles(size)}
      </head>
      <body>
        ${documents.map((document) => documentMarkup(reader, document, stationery))}
      </body>
    </html>`;
  return { html: page.markup, size };
}

function documentMarkup(
  reader: Reader,
  document: ShopDocument,
  { size, logo }: Stationery,
): Markup {
  const { title, reference, facts, blocks } = document;
  const known = facts.map(
    ([label, value]) => value && html`<div><dt>${label}</dt><dd>${typed(value)}</dd></div>`,
  );
  return html`<article>
    <header>
      ${letterhead(reader, document, logo)}
      <div class="heading">
        <h1>${title}</h1>
        <p>${typed(reference)}</p>
        ${document.barcode && barcode(document.barcode)}
      </div>
    </header>
    <dl>${known}</dl>
    ${blocks.map((block) => blockMarkup(reader, block, size))}
  </article>`;
}

function letterhead(reader: Reader, document: ShopDocument, logo: string | null): Markup {
  const { name, address, tax_id } = document.issuer ?? reader.shop;
  const taxId = tax_id && `${wordsFor(reader)('doc_tax_id')} ${tax_id}`;
  const details = present([address, reader.shop.phone, taxId]);
  return html`<div class="letterhead">
    ${logo && html`<img src="${logo}" alt="" />`}
    <div>
      <p class="shop">${typed(name)}</p>
      ${details.map((detail) => html`<p class="quiet">${typed(detail)}</p>`)}
    </div>
  </div>`;
}

/** On a narrow roll, "Left 22 mm" would otherwise be split over two lines. */
function keepingUnits(text: string): string {
  return text.replace(/[^·\s][^·\n]{0,18}\d mm\b/g, (part) => part.replaceAll(' ', '\u00a0'));
}

function blockMarkup(reader: Reader, block: Block, { isRoll }: PageSize): Markup {
  if (block.kind === 'sums') {
    const rows = block.rows.map(
      ({ label, amount, strong }) =>
        html`<p class="${strong && 'sum'}">${typed(label)} <span class="figure amount">${shownCell(reader, { amount })}</span></p>`,
    );
    return html`<div class="totals together">${rows}</div>`;
  }
  const title = block.title && html`<h2>${block.title}</h2>`;
  if (block.kind === 'text') {
    const texts = block.paragraphs.map((text) => html`<p>${typed(keepingUnits(text))}</p>`);
    return html`<section class="${block.look}">${title}${texts}</section>`;
  }
  const remarks = block.remarks?.map((text) => html`<p class="remarks">${keepingUnits(text)}</p>`);
  return html`<section class="${block.large && 'large'} ${remarks && 'together'}">
    ${title} ${(isRoll ? rollTable : sheetTable)(reader, block)} ${remarks}
  </section>`;
}
