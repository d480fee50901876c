import type { DecimalMark } from '@optical-shop/domain/decimals';
import {
  MAX_IMPORT_ROWS,
  type ImportField,
  type ImportKind,
  type ImportQuery,
} from '@optical-shop/domain/imports';
import { decimalsOf } from '@optical-shop/domain/money';
import type { Shop } from '@optical-shop/domain/shops';
import { assignColumns, findHeader, missingFields, type Column } from './columns';
import { orderShownBy, type DateOrder } from './days';
import { tooLarge, unreadable, type Table, type TableRow } from './table';

/** The table found in a file, and how it writes what could be read two ways. */
export interface Sheet {
  header: TableRow;
  columns: Column[];
  /** The columns that feed each field, best first. */
  feeding: Map<ImportField | null, Column[]>;
  rows: TableRow[];
  separator: string | undefined;
  /** The names of a workbook's sheets that could each be the one meant. */
  rivals: string[];
  dateOrder: DateOrder | undefined;
  decimalMark: DecimalMark | undefined;
  foreignSigns: string[];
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
  if (tables.every(({ rows }) => rows.length === 0)) throw unreadable('empty_file');
  const usable = tables.filter((table) => holdsRecords(kind, table));
  const [table] = choices.sheet
    ? tables.filter(({ name }) => name?.trim() === choices.sheet)
    : [...usable, ...tables.sort((a, b) => scoreOf(b.rows) - scoreOf(a.rows))];
  if (!table) throw unreadable('no_such_sheet', { name: choices.sheet ?? '' });

  const { at, score } = findHeader(kind, table.rows);
  const header = table.rows[at];
  // Control characters mean a picture, a PDF or an old xls file.
  if (!header || score === 0 || /[^\P{Cc}\s]/u.test(header.cells.join(''))) throw unreadable();
  const rows = table.rows.slice(at + 1);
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
  const amounts = textsIn('price', 'cost');
  return {
    header,
    columns,
    feeding,
    rows,
    separator: table.separator,
    rivals: usable.length > 1 ? usable.flatMap(({ name }) => name?.trim() ?? []) : [],
    dateOrder:
      choices.date_order ??
      unanimous(textsIn('birth_date', 'prescription_date', 'expires_on').map(orderShownBy)),
    decimalMark: chosenMark ?? markOf(amounts, shop.currency),
    foreignSigns: foreignSignsOf(amounts, shop.currency),
  };
}

function holdsRecords(kind: ImportKind, { rows }: Table): boolean {
  const { at } = findHeader(kind, rows);
  const [header, firstRecord] = rows.slice(at, at + 2);
  return Boolean(
    header && firstRecord && missingFields(kind, assignColumns(kind, header, {})).length === 0,
  );
}

/** One sign throughout is how the spreadsheet was formatted. Several are several currencies. */
function foreignSignsOf(amounts: readonly string[], currency: string): string[] {
  const signs = [...new Set(amounts.flatMap((text) => text.match(/\p{Sc}/gu) ?? []))];
  const own = (0).toLocaleString('en', {
    style: 'currency',
    currency,
    currencyDisplay: 'narrowSymbol',
  });
  return signs.length > 1 ? signs.filter((sign) => !own.includes(sign.normalize('NFKC'))) : [];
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
