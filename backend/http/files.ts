import { setImmediate } from 'node:timers/promises';
import { amountAsDecimal } from '@optical-shop/domain/money';
import { stringify } from 'csv-stringify/sync';

/** An answer that is a file rather than JSON. */
export class FileAnswer {
  constructor(
    readonly mediaType: string,
    readonly content: string | Buffer,
    /** Set to have it downloaded. */
    readonly name?: string,
  ) {}
}

/** A string is someone's text; a figure is a number, an amount in minor units, or a lens power. */
export type CsvCell = string | number | { amount: number } | { power: number } | null;

const FORMULA_START = /^[\t\r]|^\s*[=+\-@＝＋－＠]/;

/** Text never runs as a formula, and −2 stays a number. */
function csvLines(currency: string, rows: readonly (readonly CsvCell[])[]): Buffer {
  const lines = stringify(rows as CsvCell[][], {
    record_delimiter: 'windows',
    // A custom record delimiter would leave a lone line feed unquoted.
    quoted_match: /[\r\n;\t]/,
    cast: {
      string: (text) => (FORMULA_START.test(text) ? `'${text}` : text),
      object: ({ amount, power }) =>
        typeof power === 'number' ? power.toFixed(2) : amountAsDecimal(amount as number, currency),
    },
  });
  return Buffer.from(lines);
}

/** The byte-order mark makes Excel read it as UTF-8. */
function csvAnswer(name: string, parts: readonly Buffer[]): FileAnswer {
  const content = Buffer.concat([Buffer.from('\ufeff'), ...parts]);
  return new FileAnswer(
    'text/csv; charset=utf-8',
    content,
    `${name.replace(/[^\w.-]+/g, '_')}.csv`,
  );
}

export function csvFile(
  name: string,
  currency: string,
  rows: readonly (readonly CsvCell[])[],
): FileAnswer {
  return csvAnswer(name, [csvLines(currency, rows)]);
}

/** The columns of a table, in order, and the kind of figure in each. */
export type CsvColumns<Row> = { [Column in keyof Row]?: 'amount' | 'power' | 'plain' };

const ROWS_AT_A_TIME = 500;

/** Records as CSV, headed by their field names. A long table lets the tills in as it goes. */
export async function csvTable<Row extends object>(
  name: string,
  currency: string,
  pages: Iterable<readonly Row[]> | AsyncIterable<readonly Row[]>,
  columns: CsvColumns<NoInfer<Row>>,
): Promise<FileAnswer> {
  const headers = Object.keys(columns) as (keyof Row & string)[];
  const cellOf = (record: Row, header: keyof Row): CsvCell => {
    const value = (record[header] ?? null) as string | number | boolean | null;
    if (typeof value === 'boolean') return String(value);
    if (typeof value !== 'number' || columns[header] === 'plain') return value;
    return columns[header] === 'amount' ? { amount: value } : { power: value };
  };
  const parts = [csvLines(currency, [headers])];
  for await (const records of pages) {
    for (let start = 0; start < records.length; start += ROWS_AT_A_TIME) {
      const some = records.slice(start, start + ROWS_AT_A_TIME);
      parts.push(
        csvLines(
          currency,
          some.map((record) => headers.map((header) => cellOf(record, header))),
        ),
      );
      await setImmediate();
    }
  }
  return csvAnswer(name, parts);
}
