import type { ImportField, ImportResult } from '@optical-shop/domain/imports';
import type { Problem } from '@optical-shop/domain/messages';
import type { TaxRate } from '@optical-shop/domain/tax-rates';
import type { Tables } from '../db/tables';
import type { Scope } from '../http/scope';
import type { RowReader } from './row-reader';
import type { Sheet } from './sheet';
import type { Writes } from './writes';

/** Whose import it is. A file is judged away from the database. */
export type ImportScope = Omit<Scope, 'db'> & { rates: TaxRate[]; updates: boolean };

export type Shown = Partial<Record<ImportField, string | number | null>>;
export type Change = Omit<ImportResult['changes'][number], 'row' | 'name'>;

/** What became of a row. `shown` gives its values as they were understood. */
export type Verdict =
  | { skipped: Problem }
  | { shown: () => Shown }
  | { updated: string; changes: Change[]; shown?: () => Shown };

export type ShopTable = 'doctors' | 'customers' | 'prescriptions' | 'suppliers' | 'inventory_items';

/** Judges one file's rows against the shop and against the rows before them. */
export interface Importer {
  /** The tables that it must know whole. */
  tables: ShopTable[];
  /** Each function is handed the shop's rows of that table. */
  learn: { [Table in ShopTable]?: (row: Tables[Table]) => void };
  /** Sees a row before it is taken, and answers the phones whose families it must learn by then. */
  foresee?(row: RowReader): string[];
  /** Notes what the row adds or changes. A row with an error writes nothing and has no verdict. */
  take(row: RowReader): Verdict | undefined;
}

export type StartImporter = (scope: ImportScope, sheet: Sheet, writes: Writes) => Importer;

export function addTo<Key, Value>(lists: Map<Key, Value[]>, key: Key, value: Value): void {
  const list = lists.get(key);
  if (list) list.push(value);
  else lists.set(key, [value]);
}
