import type { Shop } from '@optical-shop/domain/shops';
import type { TFunction } from 'i18next';
import { html, type Content, type Markup } from './markup';
import { PRINT_STYLES } from './print-styles';

/** What any printed document needs to know about the shop and its reader. */
export interface Paper {
  shop: Shop;
  /** A data URL. */
  logo: string | null;
  t: TFunction;
  language: string;
  locale: string;
  money: (amount: number) => string;
  day: (day: string) => string;
}

export interface Column {
  heading: string;
  figure?: boolean;
}

interface Sheet {
  title: string;
  /** Under the title, such as an order's number. */
  reference?: string;
  /** Under that. */
  mark?: Content;
  /** One without a value is left out. */
  facts: [label: string, value: Content][];
  body: Content;
}

/** Someone's own words: wrapped anywhere, and read in their own direction. */
export function typed(text: Content): Markup {
  return html`<bdi>${text}</bdi>`;
}

export function section(title: string, content: Content): Markup {
  return html`<section><h2>${title}</h2>${content}</section>`;
}

export function warning(text: string): Markup {
  return html`<p class="warning">${text}</p>`;
}

/** Its headings repeat on every page. `sums` is a last row in bold. */
export function table(columns: Column[], rows: Content[][], sums?: Content[]): Markup {
  const look = (column?: Column): string => (column?.figure ? 'figure' : '');
  const cells = (row: Content[]): Markup[] =>
    row.map((cell, index) => {
      const column = columns[index];
      const isText = typeof cell === 'string' && !column?.figure;
      return html`<td class="${look(column)}">${isText ? typed(cell) : cell}</td>`;
    });
  const headings = columns.map(
    (column) => html`<th class="${look(column)}">${column.heading}</th>`,
  );
  const body = rows.map((row) => html`<tr>${cells(row)}</tr>`);
  const last = sums && html`<tr class="sum">${cells(sums)}</tr>`;
  return html`<table><thead><tr>${headings}</tr></thead><tbody>${body}${last}</tbody></table>`;
}

function letterhead({ shop, logo, t }: Paper): Markup {
  const taxId = shop.tax_id && t('documents.taxId', { id: shop.tax_id });
  const details = [shop.address, shop.phone, taxId].filter(Boolean);
  return html`<div class="letterhead">
    ${logo && html`<img src="${logo}" alt="" />`}
    <div>
      <p class="shop">${typed(shop.name)}</p>
      ${details.map((detail) => html`<p class="quiet">${typed(detail)}</p>`)}
    </div>
  </div>`;
}

/** A whole page of HTML under the shop's letterhead, for a device's printer or the browser's. */
export function printedPage(paper: Paper, { title, reference, mark, facts, body }: Sheet): string {
  const known = facts
    .filter(([, value]) => value || value === 0)
    .map(([label, value]) => html`<div><dt>${label}</dt><dd>${typed(value)}</dd></div>`);
  return html`<!doctype html>
    <html lang="${paper.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width" />
        <title>${title} ${reference}</title>
        ${PRINT_STYLES}
      </head>
      <body>
        <header>
          ${letterhead(paper)}
          <div class="heading"><h1>${title}</h1><p>${typed(reference)}</p>${mark}</div>
        </header>
        <dl>${known}</dl>
        ${body}
      </body>
    </html>`.markup;
}
