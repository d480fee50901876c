import { randomUUID } from 'node:crypto';
import { open, rm, type FileHandle } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Cell } from '@optical-shop/domain/documents/model';
import { amountAsDecimal } from '@optical-shop/domain/money';
import Papa from 'papaparse';
import { FileAnswer } from './files';

export type CsvCell = Cell;
export type CsvKind = 'amount' | 'power' | 'plain';
/** The columns of a table, in order, and the kind of figure in each. */
export type CsvColumns<Row> = { [Column in keyof Row]?: CsvKind };
/** A record may also be given as its values, in the order of the columns. */
export type Records<Row> = Iterable<Row | unknown[]> | AsyncIterable<Row | unknown[]>;

/** How many rows of a long table are read, and held, at a time. */
export const CSV_BATCH = 250;

const FORMULA_START = /^[\t\r]|^\s*[=+\-@＝＋－＠]/;
/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';

/** Excel splits at these in some countries. */
const OTHER_SEPARATOR = /[;\t]/;

/** Text never runs as a formula, and −2 stays a number. */
function cellText(currency: string, cell: CsvCell): string {
  if (typeof cell === 'string') return FORMULA_START.test(cell) ? `'${cell}` : cell;
  if (cell === null || typeof cell !== 'object') return String(cell ?? '');
  return 'figure' in cell ? cell.figure.replace('−', '-') : amountAsDecimal(cell.amount, currency);
}

function csvLines(currency: string, rows: readonly (readonly CsvCell[])[]): string {
  if (rows.length === 0) return '';
  const texts = rows.map((row) => row.map((cell) => cellText(currency, cell) || null));
  return `${Papa.unparse(texts, { quotes: (text: string) => OTHER_SEPARATOR.test(text) })}\r\n`;
}

export function csvAnswer(name: string, content: FileAnswer['content']): FileAnswer {
  const fileName = `${name.replace(/[^\w.-]+/g, '_')}.csv`;
  return new FileAnswer('text/csv; charset=utf-8', content, fileName);
}

export function csvFile(
  name: string,
  currency: string,
  rows: readonly (readonly CsvCell[])[],
): FileAnswer {
  return csvAnswer(name, BYTE_ORDER_MARK + csvLines(currency, rows));
}

export async function* tableText<Row extends object>(
  currency: string,
  records: Records<Row>,
  columns: CsvColumns<Row>,
): AsyncGenerator<string> {
  const headers = Object.keys(columns) as (keyof Row & string)[];
  const kinds = Object.values(columns);
  const cellOf = (given: unknown, at: number): CsvCell => {
    const value = (given ?? null) as string | number | boolean | null;
    if (typeof value === 'boolean') return String(value);
    if (typeof value !== 'number' || kinds[at] === 'plain') return value;
    return kinds[at] === 'amount' ? { amount: value } : { figure: value.toFixed(2) };
  };
  // The header waits for the first rows, so that a failed query is known before anything is sent.
  let start = BYTE_ORDER_MARK + csvLines(currency, [headers]);
  const rows: CsvCell[][] = [];
  for await (const record of records) {
    const values = Array.isArray(record) ? record : headers.map((header) => record[header]);
    rows.push(values.map(cellOf));
    if (rows.length < CSV_BATCH) continue;
    yield start + csvLines(currency, rows.splice(0));
    start = '';
  }
  yield start + csvLines(currency, rows);
}

/** It is gone once it is closed, however the server stops. */
export async function namelessFile(): Promise<FileHandle> {
  const path = join(tmpdir(), `optical-shop-${randomUUID()}`);
  const file = await open(path, 'wx+', 0o600);
  await rm(path);
  return file;
}

/**
 * Records as CSV, headed by their field names. They pass through a nameless temporary file, so
 * that a long table does not fill the memory, and a slow download does not hold the database.
 */
export async function csvTable<Row extends object>(
  name: string,
  currency: string,
  records: Records<Row>,
  columns: CsvColumns<NoInfer<Row>>,
): Promise<FileAnswer> {
  const file = await namelessFile();
  try {
    for await (const text of tableText(currency, records, columns)) await file.appendFile(text);
  } catch (error) {
    await file.close();
    throw error;
  }
  return csvAnswer(name, file.createReadStream({ start: 0 }));
}
