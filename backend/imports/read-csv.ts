import { isUtf8 } from 'node:buffer';
import { MAX_IMPORT_ROWS } from '@optical-shop/domain/imports';
import { CsvError, parse } from 'csv-parse/sync';
import { decodeBuffer } from 'encoding-sniffer';
import { HEADER_WITHIN, isBlank, tooLarge, unreadable, type Table, type TableRow } from './table';

const SEPARATORS = [',', ';', '\t', '|'];
const LONGEST_SHARED = 7;

/** Excel saves plain "CSV" in the code page of its country, and says so nowhere in the file. */
const CODE_PAGES = {
  'windows-1250': 'AL BA CZ HR HU PL RO SI SK',
  'windows-1251': 'BG BY KG KZ MK RU UA',
  'windows-1253': 'CY GR',
  'windows-1254': 'AZ TR',
  'windows-1255': 'IL',
  'windows-1256': 'AE BH EG IQ IR JO KW OM QA SA',
  'windows-1257': 'EE LT LV',
  'windows-874': 'TH',
  shift_jis: 'JP',
  gbk: 'CN',
  big5: 'HK TW',
  'euc-kr': 'KR',
};

/** The file's rows, split by the separator under which `score` finds the best header. */
export function readCsv(
  bytes: Buffer,
  country: string,
  score: (rows: TableRow[]) => number,
): Table {
  const codePage = Object.entries(CODE_PAGES).find(([, countries]) => countries.includes(country));
  const defaultEncoding = isUtf8(bytes) ? 'utf-8' : (codePage?.[0] ?? 'windows-1252');
  // Three bytes are the byte-order mark. Excel hides a first line that names the separator.
  const text = decodeBuffer(bytes, { defaultEncoding, maxBytes: 3 }).replace(
    /^"?sep=."?\r?\n/i,
    '',
  );

  const scores = SEPARATORS.map((separator) =>
    score(split(text.slice(0, 2 ** 16), separator, HEADER_WITHIN)),
  );
  const separator = SEPARATORS[scores.indexOf(Math.max(...scores))] ?? ',';
  return { rows: split(withoutEmptyEnd(text), separator), separator, signs: [] };
}

/** A sheet that was formatted to its last row is saved with a million empty ones. */
function withoutEmptyEnd(text: string): string {
  let end = text.length;
  while (end > 0 && /[\s,;|]/.test(text.charAt(end - 1))) end--;
  return text.slice(0, end + text.slice(end).search(/[\r\n]|$/));
}

/** Powers, prices and first names come again and again, and one copy of each is enough. */
function shortTextsOnce(): (text: string) => string {
  const seen = new Map<string, string>();
  return (text) => {
    if (text.length > LONGEST_SHARED) return text;
    if (!seen.has(text)) seen.set(text, text);
    return seen.get(text) ?? text;
  };
}

function split(text: string, delimiter: string, firstRows?: number): TableRow[] {
  const rows: TableRow[] = [];
  const shared = shortTextsOnce();
  try {
    parse(text, {
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      ltrim: delimiter !== '\t',
      skip_empty_lines: true,
      to: firstRows,
      on_record(cells, { records, empty_lines }) {
        if (!cells.every(isBlank))
          rows.push({ number: records + empty_lines, cells: cells.map(shared) });
        // Rows of bare separators do not count, but each takes time to pass over.
        if (Math.max(rows.length, records / 3) > MAX_IMPORT_ROWS + HEADER_WITHIN)
          throw tooLarge('too_many_rows');
        return null;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    if (!firstRows) throw unreadable('broken_quotes', { row: rows.at(-1)?.number ?? 0 });
  }
  return rows;
}
