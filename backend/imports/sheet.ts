import type { DecimalMark } from '@optical-shop/domain/decimals';
import {
  MAX_IMPORT_ROWS,
  type ImportField,
  type ImportKind,
  type ImportQuery,
} from '@optical-shop/domain/imports';
import { decimalsOf } from '@optical-shop/domain/money';
import type { Shop } from '@optical-shop/domain/shops';
import { assignColumns, findHeader, type Column } from './columns';
import { orderShownBy, type DateOrder } from './days';
import { tooLarge, unreadable, type TableRow } from './table';

/** The table found in a file, and how it writes what could be read two ways. */
export interface Sheet {
  header: TableRow;
  columns: Column[];
  /** The columns that feed each field, best first. */
  feeding: Map<ImportField | null, Column[]>;
  rows: TableRow[];
  isCsv: boolean;
  dateOrder: DateOrder | undefined;
  decimalMark: DecimalMark | undefined;
}

const ZIP_START = 'PK\x03\x04';

export async function readSheet(
  kind: ImportKind,
  bytes: Buffer,
  shop: Shop,
  choices: ImportQuery,
): Promise<Sheet> {
  const scoreOf = (rows: TableRow[]): number => findHeader(kind, rows).score;
  const isCsv = bytes.toString('latin1', 0, 4) !== ZIP_START;
  // Their libraries are large, and most days nobody imports anything.
  const tables = isCsv
    ? [(await import('./read-csv')).readCsv(bytes, shop.country, scoreOf)]
    : await (await import('./read-workbook')).readWorkbook(bytes);
  if (tables.every((rows) => rows.length === 0)) throw unreadable('empty_file');
  const [table = []] = tables.sort((a, b) => scoreOf(b) - scoreOf(a));

  const { at, score } = findHeader(kind, table);
  const header = table[at];
  // Control characters mean a picture, a PDF or an old xls file.
  if (!header || score === 0 || /[^\P{Cc}\s]/u.test(header.cells.join(''))) throw unreadable();
  const rows = table.slice(at + 1);
  if (rows.length > MAX_IMPORT_ROWS) throw tooLarge('too_many_rows');

  const columns = assignColumns(kind, header, choices.columns ?? {});
  const feeding = new Map(
    columns.map(({ field }) => [field, columns.filter((column) => column.field === field)]),
  );
  const textsIn = (...fields: ImportField[]): string[] =>
    fields
      .flatMap((field) => feeding.get(field) ?? [])
      .flatMap(({ index }) =>
        rows.map(({ cells }) => cells[index]).filter((cell) => typeof cell === 'string'),
      );
  const chosenMark =
    choices.decimal_mark && ({ point: '.', comma: ',' } as const)[choices.decimal_mark];
  return {
    header,
    columns,
    feeding,
    rows,
    isCsv,
    dateOrder:
      choices.date_order ??
      unanimous(textsIn('birth_date', 'prescription_date', 'expires_on').map(orderShownBy)),
    decimalMark: chosenMark ?? markOf(textsIn('price', 'cost'), shop.currency),
  };
}

/** What a file's clear values say about its unclear ones, provided that they all agree. */
function unanimous<Habit>(shown: readonly (Habit | undefined)[]): Habit | undefined {
  const habits = new Set(shown.filter((habit) => habit !== undefined));
  return habits.size === 1 ? [...habits][0] : undefined;
}

function markOf(amounts: readonly string[], currency: string): DecimalMark | undefined {
  const figures = amounts
    .map((text) => /\d[\d.,]*\d|\d/.exec(text.slice(0, 60))?.[0])
    .filter((figure) => figure !== undefined);
  // Dinars have three decimals, so a file that always gives three means them.
  if (decimalsOf(currency) === 3 && figures.every((figure) => /\.\d{3}$/.test(figure))) return '.';
  const shown = figures.map((figure) =>
    /([.,])(?:\d{1,2}|\d{4,})$|^0([.,])\d+$/.exec(figure)?.slice(1).join(''),
  );
  return unanimous(shown as (DecimalMark | undefined)[]);
}
