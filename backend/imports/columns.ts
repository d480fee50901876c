import {
  IMPORT_FIELDS,
  type ImportColumns,
  type ImportField,
  type ImportKind,
} from '@optical-shop/domain/imports';
import { pairedFigures } from './eye-columns';
import { meaningOf } from './headers';
import { HEADER_WITHIN, isBlank, MOST_COLUMNS, type TableRow } from './table';

export interface Column {
  index: number;
  header: string;
  field: ImportField | null;
  /** Its header names no eye, so its place decides which. */
  isPaired: boolean;
}

/** Fields that several columns may feed. Any other is read from its best column alone. */
export const FED_BY_SEVERAL: readonly ImportField[] = [
  'phone',
  'email',
  'notes',
  'address',
  'sku',
  'barcode',
  'variant',
  'category',
];

/** Each entry is met by any one of its fields. */
const NEEDED: Record<ImportKind, ImportField[][]> = {
  customers: [['name', 'first_name', 'last_name'], ['phone']],
  items: [['name'], ['price']],
  doctors: [['name']],
};
const NEEDED_TO_UPDATE: ImportField[][] = [['sku', 'barcode', 'name']];

/** Of the first rows, the one that names the most fields; failing that, the fullest. */
export function findHeader(
  kind: ImportKind,
  rows: readonly TableRow[],
): { at: number; score: number; namesFields: boolean } {
  const scores = rows.slice(0, HEADER_WITHIN).map(({ cells }) => {
    const filled = cells.slice(0, MOST_COLUMNS).filter((cell) => !isBlank(cell));
    const fields = new Set(filled.flatMap((cell) => meaningOf(kind, String(cell))?.field ?? []));
    // A list of doctors may be their names alone.
    if (kind === 'doctors' && filled.length === 1) return fields.has('name') ? 1 : 0;
    return filled.length < 2
      ? 0
      : (fields.size < 2 ? 0 : fields.size * MOST_COLUMNS) + filled.length;
  });
  const score = Math.max(0, ...scores);
  return { at: scores.indexOf(score), score, namesFields: score > MOST_COLUMNS };
}

/** What each column is read as, best column first. `corrections` are the person's own choices. */
export function assignColumns(
  kind: ImportKind,
  header: TableRow,
  corrections: ImportColumns,
  rows: readonly TableRow[] = [],
): Column[] {
  const seen = new Set<string>();
  const offered: readonly ImportField[] = IMPORT_FIELDS[kind];
  const paired = kind === 'customers' ? pairedFigures(header) : new Map<number, ImportField>();
  const candidates = header.cells.slice(0, MOST_COLUMNS).flatMap((cell, index) => {
    if (isBlank(cell) && rows.every(({ cells }) => isBlank(cells[index]))) return [];
    const written = isBlank(cell) ? `(${index + 1})` : String(cell).trim();
    const name = seen.has(written) ? `${written} (${index + 1})` : written;
    seen.add(name);
    const isPaired = paired.has(index);
    const guess = isPaired ? { field: paired.get(index), rank: 0 } : meaningOf(kind, written);
    const meaning = Object.hasOwn(corrections, name)
      ? { field: offered.find((field) => field === corrections[name]), rank: -1 }
      : guess;
    const { field = null, rank = 0 } = meaning ?? {};
    return [{ index, header: name, field, isPaired, rank }];
  });
  candidates.sort((a, b) => a.rank - b.rank);
  return candidates.map(({ rank, ...column }) => {
    const isOutranked = candidates.some(
      (other) => other.field === column.field && other.rank < rank,
    );
    const isLeftOut =
      column.field !== null && isOutranked && !FED_BY_SEVERAL.includes(column.field);
    return isLeftOut ? { ...column, field: null } : column;
  });
}

export function missingFields(
  kind: ImportKind,
  columns: readonly Column[],
  updates = false,
): ImportField[] {
  return (kind === 'items' && updates ? NEEDED_TO_UPDATE : NEEDED[kind])
    .filter((fields) => !columns.some(({ field }) => field && fields.includes(field)))
    .flatMap((fields) => fields.slice(0, 1));
}
