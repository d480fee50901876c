import {
  IMPORT_FIELDS,
  type ImportColumns,
  type ImportField,
  type ImportKind,
} from '@optical-shop/domain/imports';
import type { Problem } from '@optical-shop/domain/messages';
import { meaningOf } from './headers';
import { HEADER_WITHIN, isBlank, type TableRow } from './table';

export interface Column {
  index: number;
  header: string;
  field: ImportField | null;
}

const MOST_COLUMNS = 500;

/** Fields that several columns may feed. Any other is read from its best column alone. */
const FED_BY_SEVERAL: readonly ImportField[] = [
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
};

/** Of the first rows, the one that names the most fields; failing that, the fullest. */
export function findHeader(
  kind: ImportKind,
  rows: readonly TableRow[],
): { at: number; score: number } {
  const scores = rows.slice(0, HEADER_WITHIN).map(({ cells }) => {
    const filled = cells.slice(0, MOST_COLUMNS).filter((cell) => !isBlank(cell));
    const fields = new Set(filled.flatMap((cell) => meaningOf(kind, String(cell))?.field ?? []));
    return filled.length < 2
      ? 0
      : (fields.size < 2 ? 0 : fields.size * MOST_COLUMNS) + filled.length;
  });
  const score = Math.max(0, ...scores);
  return { at: scores.indexOf(score), score };
}

/** What each column is read as, best column first. `corrections` are the person's own choices. */
export function assignColumns(
  kind: ImportKind,
  header: TableRow,
  corrections: ImportColumns,
): Column[] {
  const seen = new Set<string>();
  const offered: readonly ImportField[] = IMPORT_FIELDS[kind];
  const candidates = header.cells.slice(0, MOST_COLUMNS).flatMap((cell, index) => {
    if (isBlank(cell)) return [];
    const written = String(cell).trim();
    const name = seen.has(written) ? `${written} (${index + 1})` : written;
    seen.add(name);
    const meaning = Object.hasOwn(corrections, name)
      ? { field: offered.find((field) => field === corrections[name]), rank: -1 }
      : meaningOf(kind, written);
    return [{ index, header: name, field: meaning?.field ?? null, rank: meaning?.rank ?? 0 }];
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

export function missingFields(kind: ImportKind, columns: readonly Column[]): ImportField[] {
  return NEEDED[kind]
    .filter((fields) => !columns.some(({ field }) => field && fields.includes(field)))
    .flatMap((fields) => fields.slice(0, 1));
}

/** What keeps the file as a whole from being read: a missing column, or a choice between two. */
export function columnProblems(
  kind: ImportKind,
  columns: readonly Column[],
): (Problem & { field: string })[] {
  const headersOf = (field: ImportField): string[] =>
    columns.filter((column) => column.field === field).map(({ header }) => header);
  const missing = missingFields(kind, columns);
  const contested = IMPORT_FIELDS[kind].filter(
    (field) => !FED_BY_SEVERAL.includes(field) && headersOf(field).length > 1,
  );
  return [
    ...missing.map((field) => ({ field, key: 'column_missing' as const, values: { field } })),
    ...contested.map((field) => ({
      field,
      key: 'column_twice' as const,
      values: { field, columns: headersOf(field).join(', ') },
    })),
  ];
}
