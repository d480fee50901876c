import type { ImportField } from '@optical-shop/domain/imports';
import type { Problem } from '@optical-shop/domain/messages';
import type { Tables } from '../db/tables';
import type { Scope } from '../http/scope';
import type { RowReader } from './row-reader';

/** Skipped as already there; refused for a cause in one field; or new, with its values to show. */
export type Verdict =
  | { skipped: Problem }
  | { refused: Problem; field: ImportField }
  | { added: () => Partial<Record<ImportField, string | number | null>>; remark?: Problem };

export interface Intake<Entry> {
  /** Judges an entry against the shop and the rows before it, and keeps it if it is new. */
  admit(entry: Entry, row: number): Verdict;
  /** What was kept, each table after those it points at. */
  rows: { [Table in keyof Tables]?: Tables[Table][] };
}

/** What one kind of file means. */
export interface Importer<Entry> {
  /** Starts on a file. The function answers nothing for a row with errors. */
  reader(): (row: RowReader) => Entry | { skipped: Problem } | undefined;
  intake(scope: Scope, entries: readonly Entry[]): Promise<Intake<Entry>>;
}

/** A record that is in the shop, or on an earlier row of the file. */
export interface Known {
  name: string;
  row?: number;
}

export function skipAsKnown(
  { name, row }: Known,
  shared: 'sku' | 'barcode' | 'label' | 'person',
): Verdict {
  return {
    skipped: row
      ? { key: `repeated_${shared}`, values: { row } }
      : { key: 'already_there', values: { name } },
  };
}
