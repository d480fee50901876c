import { palette } from '../../constants/theme';
import { html, type Markup } from './markup';
import type { PageSize } from './paper';

const { blue, gray, red } = palette;

/** Marks the rules that only count in the top document. */
export const PAGE_RULES_ID = 'page-rules';

/** For inside a CSS string: nothing in it can end the string or its style element. */
function cssText(text: string): string {
  return text.replace(/[\s"'\\<>&]/g, (sign) => `\\${sign.charCodeAt(0).toString(16)} `);
}

/** The page's own top and bottom lines take the place of the browser's, which show the address. */
export function pageStyles({ width, height, margin, isRoll }: PageSize, running: string): Markup {
  const small = `font: 8pt sans-serif; color: ${isRoll ? 'black' : gray[600]}`;
  return html`<style id="${PAGE_RULES_ID}">
@page {
  size: ${width}mm ${height}mm;
  margin: 16mm ${margin}mm ${margin}mm;
  @top-left { content: '${cssText(running)}'; ${small} }
  @bottom-right { content: ${isRoll ? html`''` : html`counter(page) ' / ' counter(pages)`}; ${small} }
}
@page :first { margin-top: ${margin}mm; @top-left { content: '' } }
</style>`;
}

// No backgrounds, which printers leave out, and the device's own fonts, which cover its scripts.
const COMMON = html`
* { box-sizing: border-box; margin: 0 }
body { font: 10pt/1.35 system-ui, 'Noto Sans', sans-serif }
bdi { overflow-wrap: anywhere; white-space: pre-line }
h2 { break-after: avoid }
article + article { break-before: page }
tr, .entry, .together, .small { break-inside: avoid }
.shop, .sum, .warning { font-weight: 700 }
.figure { text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums }
.totals p, .entry { display: flex; flex-wrap: wrap; column-gap: 1.5mm }
.amount { margin-left: auto }
.barcode { display: block; max-width: 100% }
`;

const SHEET = html`
body { color: ${gray[800]} }
header { display: flex; justify-content: space-between; gap: 10mm; padding-bottom: 4mm; border-bottom: 2pt solid ${blue[600]} }
header img { max-width: 32mm; max-height: 22mm }
.letterhead { display: flex; align-items: flex-start; gap: 5mm }
.shop { font-size: 15pt; line-height: 1.25 }
.heading { flex: none; max-width: 50%; text-align: right }
h1 { font-size: 20pt; line-height: 1.2; color: ${blue[700]} }
h2, dt, th { font-size: 8.5pt; font-weight: 600; color: ${gray[600]} }
h2 { font-size: 11pt; color: ${blue[700]} }
section, dl { margin-top: 4.5mm }
dl { display: flex; flex-wrap: wrap; gap: 3mm 10mm }
dd { font-size: 11pt; font-weight: 600 }
table { width: 100%; border-collapse: collapse }
th, td { padding: 1mm 2mm; text-align: left; vertical-align: top; border-bottom: 0.5pt solid ${gray[200]} }
th { border-bottom: 1pt solid ${gray[400]} }
tr > :first-child { padding-left: 0 }
tr > :last-child { padding-right: 0 }
.sum td, p.sum { font-size: 11.5pt; border-top: 1pt solid ${gray[800]}; border-bottom: 0 }
.totals { width: 80mm; margin: 2.5mm 0 0 auto }
.totals p { padding: 0.6mm 0 }
.large td { font-size: 13pt; font-weight: 600 }
.remarks { margin-top: 2mm }
.large .remarks { font-weight: 600 }
.quiet, .small { font-size: 9pt; color: ${gray[600]} }
.warning { padding: 3mm 4mm; font-size: 12pt; color: ${red[700]}; border: 1.5pt solid }
.barcode { margin: 2mm 0 0 auto }
`;

// All black: a thermal printer turns grey and colour into scattered dots.
const ROLL = html`
body { font-size: 8.5pt; line-height: 1.3; color: black }
header, .small { text-align: center }
header img { max-width: 60%; max-height: 16mm }
.shop, h1 { font-size: 12pt }
h2 { font-size: 9pt }
.heading { margin-top: 2mm }
section, dl, .totals { margin-top: 2mm; padding-top: 2mm; border-top: 0.75pt dashed }
dl div { display: flex; flex-wrap: wrap; column-gap: 2mm }
dd { margin-left: auto; text-align: right; font-weight: 600 }
.entry { padding: 0.6mm 0 }
/* A line breaks between two cells rather than inside one, such as in a note's number. */
.words { display: flex; flex-wrap: wrap; column-gap: 3mm; overflow: hidden }
/* The dot before a cell that starts a line falls outside, and is cut off. */
.words span + span { position: relative }
.words span + span::before { content: ''; position: absolute; left: -1.75mm; top: 0.6em; border: 0.25mm solid; border-radius: 50% }
.remarks { margin-top: 1mm }
.entry .alone { width: 100%; font-weight: 600 }
p.sum { padding: 0.6mm 0; font-size: 10pt }
.large .entry { column-gap: 3mm }
.large .figure { font-size: 10.5pt; font-weight: 700 }
.warning { padding: 2mm; border: 1.5pt solid }
.barcode { margin: 2mm auto 0 }
`;

export function contentStyles({ isRoll }: PageSize): Markup {
  return html`<style>${COMMON}${isRoll ? ROLL : SHEET}</style>`;
}
