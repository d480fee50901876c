import { randomUUID } from 'node:crypto';
import { open, rm, type FileHandle } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Cell } from '@optical-shop/domain/documents/model';
import { amountAsDecimal } from '@optical-shop/domain/money';
import { remembered } from '@optical-shop/domain/remembered';
import { FileAnswer } from './files';

export type CsvCell = Cell;
export type CsvKind = 'amount' | 'power' | 'plain';
/** The columns of a table, in order, and the kind of figure in each. */
export type CsvColumns<Row> = { [Column in keyof Row]?: CsvKind };
/** A record may also be given as its values, in the order of the columns. */
export type Records<Row> = Iterable<Row | unknown[]> | AsyncIterable<Row | unknown[]>;

/** How many rows of a long table are read, and held, at a time. */
export const CSV_BATCH = 500;

const FORMULA_START = /^[\t\r]|^\s*[=+\-@＝＋－＠]/;
/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';

/** Besides commas, Excel splits at semicolons and tabs in some countries. */
const NEEDS_QUOTES = /[",;\t\r\n\ufeff]|^ | $/;

/** Text never runs as a formula, and −2 stays a number. */
function cellText(currency: string, cell: CsvCell): string {
  if (typeof cell === 'string') return quoted(FORMULA_START.test(cell) ? `'${cell}` : cell);
  if (cell === null || typeof cell !== 'object') return String(cell ?? '');
  return 'figure' in cell
    ? quoted(cell.figure.replace('−', '-'))
    : amountAsDecimal(cell.amount, currency);
}

function quoted(text: string): string {
  return NEEDS_QUOTES.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}

function csvLine<Value>(
  row: readonly Value[],
  textOf: (value: Value, at: number) => string,
): string {
  let line = '';
  for (let at = 0; at < row.length; at++)
    line += (at > 0 ? ',' : '') + textOf(row[at] as Value, at);
  return `${line}\r\n`;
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
  const lines = rows.map((row) => csvLine(row, (cell) => cellText(currency, cell)));
  return csvAnswer(name, BYTE_ORDER_MARK + lines.join(''));
}

export async function* tableText<Row extends object>(
  currency: string,
  records: Records<Row>,
  columns: CsvColumns<Row>,
): AsyncGenerator<string> {
  const headers = Object.keys(columns) as (keyof Row & string)[];
  const kinds = Object.values(columns);
  const amountText = remembered((amount: number) => cellText(currency, { amount }));
  const textOf = (value: unknown, at: number): string => {
    if (typeof value !== 'number' || kinds[at] === 'plain')
      return cellText(currency, value as CsvCell);
    return kinds[at] === 'amount' ? amountText(value) : value.toFixed(2);
  };
  // The header waits for the first rows, so that a failed query is known before anything is sent.
  let text = BYTE_ORDER_MARK + csvLine(headers, textOf);
  let count = 0;
  for await (const record of records) {
    const values = Array.isArray(record) ? record : headers.map((header) => record[header]);
    text += csvLine(values, textOf);
    if (++count % CSV_BATCH > 0) continue;
    yield text;
    text = '';
  }
  yield text;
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
