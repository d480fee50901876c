import { barcode, barcodeModules } from './barcode';
import { typed } from './cells';
import { html, type Markup } from './markup';
import { PAGE_SIZES, type PageSize } from './paper';
import { PAGE_RULES_ID } from './print-styles';
import type { Printout } from './printout';

/** In millimetres. The labels lie in the middle of their page, and their rows touch. */
export interface LabelPaper {
  page: PageSize;
  width: number;
  height: number;
  columns: number;
  rows: number;
  /** Between columns. */
  gap: number;
}

function roll(width: number, height: number): LabelPaper {
  const page = { width, height, margin: 0, isRoll: true };
  return { page, width, height, columns: 1, rows: 1, gap: 0 };
}

const { a4, letter } = PAGE_SIZES;
export const LABEL_PAPERS = {
  a4_21: { page: a4, width: 63.5, height: 38.1, columns: 3, rows: 7, gap: 2.54 },
  a4_24: { page: a4, width: 63.5, height: 33.9, columns: 3, rows: 8, gap: 2.54 },
  a4_65: { page: a4, width: 38.1, height: 21.2, columns: 5, rows: 13, gap: 2.54 },
  letter_30: { page: letter, width: 66.675, height: 25.4, columns: 3, rows: 10, gap: 3.175 },
  letter_60: { page: letter, width: 44.45, height: 16.933, columns: 4, rows: 15, gap: 7.14 },
  roll_50: roll(50, 25),
  roll_57: roll(57, 32),
  roll_62: roll(62, 29),
} satisfies Record<string, LabelPaper>;
export type LabelPaperName = keyof typeof LABEL_PAPERS;

export interface Label {
  name: string;
  price: string;
  code: string;
}

const PADDING = 1;
/** Two whole dots of a label printer, and the least that common scanners read. */
const [BAR_MM, THINNEST_BAR_MM] = [0.25, 0.19];

/** Null when the code cannot be printed on this paper so that it scans. */
export function barWidthFor(code: string, { width, page }: LabelPaper): number | null {
  if (!/^[ -~]+$/.test(code)) return null;
  const bar = Math.min(BAR_MM, (width - 2 * PADDING) / barcodeModules(code));
  // A sheet's printer has dots fine enough for a thinner bar. A roll's has not.
  return bar >= (page.isRoll ? BAR_MM : THINNEST_BAR_MM) ? bar : null;
}

function labelMarkup({ name, price, code }: Label, paper: LabelPaper, place: number): Markup {
  const { page, width, height, columns, rows, gap } = paper;
  const left = (page.width - columns * (width + gap) + gap) / 2 + (place % columns) * (width + gap);
  const top = (page.height - rows * height) / 2 + Math.floor(place / columns) * height;
  const bar = barWidthFor(code, paper);
  return html`<div class="label" style="left: ${left.toFixed(2)}mm; top: ${top.toFixed(2)}mm">
    <p class="name">${typed(name)}</p>
    ${bar !== null && barcode(code, bar, height * 0.3)}
    <p class="foot"><span class="code">${typed(code)}</span><b>${price}</b></p>
  </div>`;
}

function stylesFor({ page, width, height }: LabelPaper): Markup {
  const points = Math.min(9, height / 3).toFixed(1);
  // A page is a hair short, since rounding would otherwise spill it onto a blank one.
  return html`<style id="${PAGE_RULES_ID}">@page { size: ${page.width}mm ${page.height}mm; margin: 0 }</style>
<style>
* { box-sizing: border-box; margin: 0 }
body { font: ${points}pt/1.15 system-ui, 'Noto Sans', sans-serif; color: black }
.page { position: relative; width: ${page.width}mm; height: ${page.height - 0.5}mm; overflow: hidden }
.page + .page { break-before: page }
.label { position: absolute; width: ${width}mm; height: ${height}mm; padding: ${PADDING}mm; overflow: hidden;
  display: flex; flex-direction: column; align-items: center; justify-content: center; gap: 0.4mm }
.name { max-width: 96%; max-height: 2.3em; overflow: hidden; overflow-wrap: anywhere; text-align: center }
.foot { display: flex; align-items: baseline; gap: 2mm; max-width: 96%; white-space: nowrap }
.code { overflow: hidden; text-overflow: ellipsis }
b { font-size: 1.35em }
svg { flex: none }
</style>`;
}

/** `start` counts from 1, along the rows of the first sheet. */
export function labelsPrintout(
  labels: readonly Label[],
  paper: LabelPaper,
  start: number,
): Printout {
  const perPage = paper.columns * paper.rows;
  const pages: Markup[][] = [];
  labels.forEach((label, index) => {
    const place = index + start - 1;
    (pages[Math.floor(place / perPage)] ??= []).push(labelMarkup(label, paper, place % perPage));
  });
  const { markup } = html`<!doctype html>
    <html>
      <head><meta charset="utf-8" />${stylesFor(paper)}</head>
      <body>${pages.map((page) => html`<div class="page">${page}</div>`)}</body>
    </html>`;
  return { html: markup, size: { ...paper.page, margin: 0 } };
}
