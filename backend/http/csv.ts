import { randomUUID } from 'node:crypto';
import { open, rm, type FileHandle } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Cell } from '@optical-shop/domain/documents/model';
import { amountAsDecimal } from '@optical-shop/domain/money';
import { stringify } from 'csv-stringify/sync';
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

/** Text never runs as a formula, and −2 stays a number. */
function csvLines(currency: string, rows: readonly (readonly CsvCell[])[]): string {
  return stringify(rows as CsvCell[][], {
    record_delimiter: 'windows',
    // A custom record delimiter would leave a lone line feed unquoted.
    quoted_match: /[\r\n;\t]/,
    cast: {
      string: (text) => (FORMULA_START.test(text) ? `'${text}` : text),
      object: ({ amount, figure }) =>
        typeof figure === 'string'
          ? figure.replace('−', '-')
          : amountAsDecimal(amount as number, currency),
    },
  });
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
