import { palette } from '../../constants/theme';
import { html } from './markup';

const { blue, gray, red } = palette;

// No backgrounds, which printers leave out, and the device's own fonts, which cover its scripts.
// The page's own top and bottom lines take the place of the browser's, which show the address.
export const PRINT_STYLES = html`<style>
@page {
  margin: 16mm;
  @top-center { content: '' }
  @bottom-right { content: counter(page) ' / ' counter(pages); font: 8pt sans-serif; color: ${gray[600]} }
}
* { box-sizing: border-box; margin: 0 }
body { font: 10pt/1.45 system-ui, 'Noto Sans', sans-serif; color: ${gray[800]} }
bdi { overflow-wrap: anywhere; white-space: pre-line }
header { display: flex; justify-content: space-between; gap: 10mm; padding-bottom: 5mm; border-bottom: 2pt solid ${blue[600]} }
header img { max-width: 32mm; max-height: 22mm }
.letterhead { display: flex; align-items: flex-start; gap: 5mm }
.shop { font-size: 15pt; font-weight: 700; line-height: 1.25 }
.heading { flex: none; max-width: 50%; text-align: right }
h1 { font-size: 20pt; line-height: 1.2; color: ${blue[700]} }
h2, dt, th { font-size: 8.5pt; font-weight: 600; color: ${gray[600]} }
h2 { font-size: 11pt; color: ${blue[700]}; break-after: avoid }
section, dl, .warning { margin-top: 6mm }
dl { display: flex; flex-wrap: wrap; gap: 3mm 12mm }
dd { font-size: 11pt; font-weight: 600 }
table { width: 100%; border-collapse: collapse }
th, td { padding: 1.4mm 2mm; text-align: left; vertical-align: top; border-bottom: 0.5pt solid ${gray[200]} }
th { border-bottom: 1pt solid ${gray[400]} }
tr > :first-child { padding-left: 0 }
tr > :last-child { padding-right: 0 }
tr, .together { break-inside: avoid }
.figure { text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums }
.sum td { font-size: 11.5pt; font-weight: 700; border-top: 1pt solid ${gray[800]}; border-bottom: 0 }
.totals { width: 80mm; margin: 4mm 0 0 auto }
.totals td { padding-top: 1.1mm; padding-bottom: 1.1mm; border-bottom: 0 }
.large td { font-size: 13pt; font-weight: 600 }
.remarks { margin-top: 2mm }
.quiet { font-size: 9pt; color: ${gray[600]} }
.warning { padding: 3mm 4mm; font-size: 12pt; font-weight: 700; color: ${red[700]}; border: 1.5pt solid }
.barcode { display: block; max-width: 100%; margin: 2mm 0 0 auto }
</style>`;
