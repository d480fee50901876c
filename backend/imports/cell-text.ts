import type { ImportField } from '@optical-shop/domain/imports';
import type { Cell } from './table';

/** Outlook writes a missing date as `0/0/00`, and a missing gender as `Unspecified`. */
export const NOTHING = /^(?:n\/?a|null|none|unspecified|[-–—]+|0+[/.-]0+[/.-]0+)$/i;
export const CELL_ERROR = /^#(?:N\/A|[A-Z/0]+[!?]|#+)$/;
export const SHORTENED = /^\d(?:[.,]\d+)?e\+\d+$/i;
/** Latin words and figures that need none of the care below. */
const PLAIN = /^(?![ '=])[ -~À-ɏ]*(?<! )$/;
/** What keeps a spreadsheet from taking text for a formula: `'+34…` and `="036…"`. */
const PROTECTED = /^'(\s*[=+\-@＝＋－＠].*)$|^="(.*)"$/s;

/** The fields in which `n/a` is a value like any other. */
export const KEPT_AS_WRITTEN: readonly ImportField[] = [
  'name',
  'first_name',
  'last_name',
  'notes',
  'prescription_notes',
  'sku',
];

/** The fields of free text, in which an apostrophe before a digit is part of it, as in '90s. */
export const PROSE: ReadonlySet<ImportField> = new Set([
  ...KEPT_AS_WRITTEN.filter((field) => field !== 'sku'),
  ...(['address', 'gender', 'brand', 'r_brand', 'l_brand', 'doctor', 'clinic'] as const),
]);

export function textOf(cell: Cell, isProse = false): string {
  if (typeof cell === 'string' && PLAIN.test(cell)) return cell;
  if (cell instanceof Date) return cell.toISOString().slice(0, 10);
  // A spreadsheet shows 15 digits; past them lies the noise of binary fractions.
  if (typeof cell === 'number')
    return Math.abs(cell) < 1e15 ? String(Number(cell.toPrecision(15))) : cell.toExponential();
  return String(cell)
    .trim()
    .replace(PROTECTED, '$1$2')
    .replace(/^'(?=\s*\d)/, isProse ? '$&' : '')
    .trim()
    .replace(/\p{Cs}/gu, '\ufffd')
    .normalize('NFC');
}
