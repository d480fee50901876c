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

/** A string is someone's text; a figure is a number, or an amount in minor units. */
export type CsvCell = string | number | { amount: number } | null;

const FORMULA_START = /^[\t\r]|^\s*[=+\-@＝＋－＠]/;

/** CSV that Excel opens as UTF-8, in which text never runs as a formula and −2 stays a number. */
export function csvFile(
  name: string,
  currency: string,
  rows: readonly (readonly CsvCell[])[],
): FileAnswer {
  const content = stringify(rows as CsvCell[][], {
    bom: true,
    record_delimiter: 'windows',
    // A custom record delimiter would leave a lone line feed unquoted.
    quoted_match: /[\r\n;\t]/,
    cast: {
      string: (text) => (FORMULA_START.test(text) ? `'${text}` : text),
      object: ({ amount }) => amountAsDecimal(amount as number, currency),
    },
  });
  return new FileAnswer(
    'text/csv; charset=utf-8',
    content,
    `${name.replace(/[^\w.-]+/g, '_')}.csv`,
  );
}

/** The columns of a table, in order, and which of them hold amounts. */
export type CsvColumns<Row> = { [Column in keyof Row]?: 'amount' | 'plain' };

/** Records as CSV, headed by their field names. */
export function csvTable<Row extends object>(
  name: string,
  currency: string,
  records: readonly Row[],
  columns: CsvColumns<NoInfer<Row>>,
): FileAnswer {
  const headers = Object.keys(columns) as (keyof Row & string)[];
  const cellOf = (record: Row, header: keyof Row): CsvCell => {
    const value = (record[header] ?? null) as string | number | boolean | null;
    if (typeof value === 'boolean') return String(value);
    return typeof value === 'number' && columns[header] === 'amount' ? { amount: value } : value;
  };
  const rows = records.map((record) => headers.map((header) => cellOf(record, header)));
  return csvFile(name, currency, [headers, ...rows]);
}
