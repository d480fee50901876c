import { CODE128 } from 'jsbarcode/bin/barcodes/CODE128';
import { html, type Markup } from './markup';

const BAR_MM = 0.33;
/** Scanners need this many bars' width of blank paper on each side. */
const QUIET_ZONE = 10;

/** How many of its narrowest bars a code is wide, with the blank paper around it. */
export function barcodeModules(text: string): number {
  return new CODE128(text, {}).encode().data.length + 2 * QUIET_ZONE;
}

/** Code 128, drawn as SVG so that it prints sharply. */
export function barcode(text: string, barMm = BAR_MM, heightMm = 14): Markup {
  const { data } = new CODE128(text, {}).encode();
  const bars = [...data.matchAll(/1+/g)].map(
    ({ 0: { length }, index }) => `M${QUIET_ZONE + index} 0h${length}v1h-${length}z`,
  );
  const width = data.length + 2 * QUIET_ZONE;
  return html`<svg class="barcode" width="${(width * barMm).toFixed(2)}mm" height="${heightMm.toFixed(2)}mm" viewBox="0 0 ${width} 1" preserveAspectRatio="none"><path d="${bars}" /></svg>`;
}
