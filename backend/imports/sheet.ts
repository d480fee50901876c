import type { DecimalMark } from '@optical-shop/domain/decimals';
import {
  MAX_IMPORT_ROWS,
  type ImportField,
  type ImportKind,
  type ImportQuery,
} from '@optical-shop/domain/imports';
import type { Shop } from '@optical-shop/domain/shops';
import { assignColumns, findHeader, missingFields, type Column } from './columns';
import { orderShownBy, type DateOrder } from './days';
import { joinEyeRows } from './eye-columns';
import { currenciesOf, markOf, unanimous, type Currencies } from './habits';
import { isBlank, tooLarge, unreadable, type Table, type TableRow } from './table';

/** The table found in a file, and how it writes what could be read two ways. */
export interface Sheet extends Currencies {
  header: TableRow;
  /** The first row is a record, whose values stand in for the headers. */
  isHeaderless: boolean;
  hasRecordsAbove: boolean;
  /** Its text is taken to the letter: a customer may well be called "Total". */
  isOwnExport: boolean;
  columns: Column[];
  /** The columns that feed each field, best first. */
  feeding: Map<ImportField | null, Column[]>;
  /** Whole only until the first of them is judged, as is `textsIn`. */
  rows: TableRow[];
  /** Every text in the columns that feed these fields. */
  textsIn(...fields: ImportField[]): string[];
  separator: string | undefined;
  /** The names of a workbook's sheets that could each be the one meant. */
  rivals: string[];
  dateOrder: DateOrder | undefined;
  decimalMark: DecimalMark | undefined;
}

const ZIP_START = 'PK\x03\x04';
/** A price, a phone, a date or an e-mail address, which no header is. */
const VALUE = /^[^\p{L}]*\d[^\p{L}]*$|.@.+\./u;
const OWN_HEADERS = /\b(?:customer|doctor)_key\b|^sku,barcode,name,.*,reorder_level,active\b/;

const filledIn = ({ cells }: TableRow): number => cells.filter((cell) => !isBlank(cell)).length;
const holdsValues = ({ cells }: TableRow): boolean =>
  cells.some((cell) => cell instanceof Date || VALUE.test(String(cell).slice(0, 100)));

export async function readSheet(
  kind: ImportKind,
  bytes: Buffer,
  shop: Shop,
  choices: ImportQuery,
): Promise<Sheet> {
  const { table, rivals } = await chooseTable(kind, bytes, shop, choices);
  const all = kind === 'customers' ? joinEyeRows(table.rows) : table.rows;
  const found = findHeader(kind, all);
  const fullest = all[found.at];
  // Control characters mean a picture, a PDF or an old xls file.
  if (!fullest || found.score === 0 || /[^\P{Cc}\s]/u.test(fullest.cells.join('')))
    throw unreadable();
  const first = all.findIndex((row) => filledIn(row) > 1);
  const isHeaderless =
    !found.namesFields && holdsValues(all[first] ?? fullest) && holdsValues(fullest);
  const header = (isHeaderless && all[first]) || fullest;
  const rows = all.slice(isHeaderless ? first : found.at + 1);
  if (rows.length > MAX_IMPORT_ROWS) throw tooLarge('too_many_rows');

  const columns = assignColumns(kind, header, choices.columns ?? {}, rows);
  const feeding = new Map(
    columns.map(({ field }) => [field, columns.filter((column) => column.field === field)]),
  );
  const columnsOf = (...fields: ImportField[]): Column[] =>
    fields.flatMap((field) => feeding.get(field) ?? []);
  const textsIn = (...fields: ImportField[]): string[] =>
    columnsOf(...fields).flatMap(({ index }) =>
      rows.map(({ cells }) => cells[index]).filter((cell) => typeof cell === 'string'),
    );
  const chosenMark =
    choices.decimal_mark && ({ point: '.', comma: ',' } as const)[choices.decimal_mark];
  const amounts = textsIn('price', 'cost');
  const labels = [...columnsOf('price', 'cost').map((column) => column.header), ...table.signs];
  const currencies = currenciesOf(amounts, labels, shop.currency);
  return {
    header,
    isHeaderless,
    hasRecordsAbove: all
      .slice(0, all.indexOf(header))
      .some((row) => filledIn(row) >= Math.max(2, filledIn(header) / 2) && holdsValues(row)),
    isOwnExport: OWN_HEADERS.test(header.cells.join()),
    columns,
    feeding,
    rows,
    textsIn,
    separator: table.separator,
    rivals,
    dateOrder:
      choices.date_order ??
      unanimous(
        [...new Set(textsIn('birth_date', 'prescription_date', 'expires_on'))].map(orderShownBy),
      ),
    decimalMark: chosenMark ?? markOf(amounts, shop.currency),
    foreignSigns: currencies.foreignSigns,
    foreignThroughout: choices.face_value ? undefined : currencies.foreignThroughout,
  };
}

async function chooseTable(
  kind: ImportKind,
  bytes: Buffer,
  shop: Shop,
  choices: ImportQuery,
): Promise<{ table: Table; rivals: string[] }> {
  const scoreOf = (rows: TableRow[]): number => findHeader(kind, rows).score;
  const isCsv = bytes.toString('latin1', 0, 4) !== ZIP_START;
  // Each has large libraries, and a file needs only one of the two.
  const tables = isCsv
    ? [(await import('./read-csv')).readCsv(bytes, shop.country, scoreOf)]
    : await (await import('./read-workbook')).readWorkbook(bytes);
  if (tables.every(({ rows }) => rows.length === 0)) throw unreadable('empty_file');

  const usable = tables.filter(({ rows }) => {
    const { at } = findHeader(kind, rows);
    const [header, firstRecord] = rows.slice(at, at + 2);
    const columns = header && firstRecord && assignColumns(kind, header, {});
    return columns && missingFields(kind, columns, choices.update).length === 0;
  });
  const [table] = choices.sheet
    ? tables.filter(({ name }) => name?.trim() === choices.sheet)
    : [...usable, ...tables.sort((a, b) => scoreOf(b.rows) - scoreOf(a.rows))];
  if (!table) throw unreadable('no_such_sheet', { name: choices.sheet ?? '' });
  return {
    table,
    rivals: usable.length > 1 ? usable.flatMap(({ name }) => name?.trim() ?? []) : [],
  };
}
