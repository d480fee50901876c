import type { Cell, Reader, Table } from '@optical-shop/domain/documents/model';
import { shownCell } from './cells';
import { html, type Content, type Markup } from './markup';

/** Its headings repeat on every page. */
export function sheetTable(reader: Reader, { columns, rows, sums }: Table): Markup {
  const cells = (row: Cell[], blank = ''): Content =>
    columns.map(({ kind }, at) => {
      if (kind === 'aside') return null;
      const shown = shownCell(reader, row[at]);
      if (kind === 'figure') return html`<td class="figure">${shown ?? blank}</td>`;
      const aside = columns[at + 1]?.kind === 'aside' && shownCell(reader, row[at + 1]);
      return html`<td>${shown} <span class="quiet">${aside}</span></td>`;
    });
  const headings = columns.map(
    ({ heading, kind }) => kind !== 'aside' && html`<th class="${kind}">${heading}</th>`,
  );
  const body = rows.map((row) => html`<tr>${cells(row, '—')}</tr>`);
  const last = sums && html`<tr class="sum">${cells(sums)}</tr>`;
  return html`<table><thead><tr>${headings}</tr></thead><tbody>${body}${last}</tbody></table>`;
}

/** A row's words come first, then its figures, which wrap between each other and never inside. */
export function rollTable(reader: Reader, { columns, rows, sums }: Table): Markup {
  function entry(row: Cell[], look: string): Markup {
    const cells = columns
      .map((column, at) => ({ ...column, shown: shownCell(reader, row[at]) }))
      .filter(({ shown }) => shown || shown === 0);
    const last = row.at(-1);
    const amount = typeof last === 'object' && last && 'amount' in last && cells.pop()?.shown;
    const words = cells
      .filter(({ kind }) => kind !== 'figure')
      .map(({ shown }) => html`<span>${shown}</span>`);
    const figures = cells
      .filter(({ kind }) => kind === 'figure')
      .map(
        ({ heading, onRoll = heading, shown }) =>
          html`<span>${onRoll} <span class="figure">${shown}</span></span>`,
      );
    return html`<div class="entry ${look}">
      <p class="words ${figures.length > 0 && 'alone'}">${words}</p>
      ${figures}
      ${amount && html`<span class="figure amount">${amount}</span>`}
    </div>`;
  }
  return html`${rows.map((row) => entry(row, ''))}${sums && entry(sums, 'sum')}`;
}
