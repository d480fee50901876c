import type { Engine } from '../db/database';
import { packRows, type PackedRows } from '../db/insert-rows';
import type { Tables } from '../db/tables';

/** Each comes after those that it points at. */
export const WRITTEN_TABLES = [
  'doctors',
  'customers',
  'prescriptions',
  'suppliers',
  'inventory_items',
  'stock_movements',
] as const;
export type WrittenTable = (typeof WRITTEN_TABLES)[number];

type Values = Record<string, unknown>;

export interface Batch {
  inserts: Partial<Record<WrittenTable, PackedRows>>;
  /** Each takes effect only if the row still holds what it `was`. */
  updates: { table: WrittenTable; id: string; was: Values; set: Values }[];
}

/** Collects what one step of an import is to write. */
export class Writes {
  private inserts: Partial<Record<string, Values[]>> = {};
  private updates: Batch['updates'] = [];
  private readonly unwritten = new Map<string, Values>();

  get updateCount(): number {
    return this.updates.length;
  }

  insert<Table extends WrittenTable>(table: Table, row: Tables[Table]): void {
    const values = row as unknown as Values;
    (this.inserts[table] ??= []).push(values);
    this.unwritten.set(row.id, values);
  }

  /** Changes the stored row and `known`, the import's copy. `derived` is written unchecked. */
  change(table: WrittenTable, known: { id: string }, set: Values, derived: Values = {}): void {
    const row = this.unwritten.get(known.id);
    if (row) Object.assign(row, set, derived);
    else {
      const was = Object.keys(set).map((column) => [column, (known as Values)[column]] as const);
      this.updates.push({
        table,
        id: known.id,
        was: Object.fromEntries(was),
        set: { ...set, ...derived },
      });
    }
    Object.assign(known, set);
  }

  take(engine: Engine): Batch {
    const packed = Object.entries(this.inserts).map(([table, rows = []]) => [
      table,
      packRows(engine, rows),
    ]);
    const batch = { inserts: Object.fromEntries(packed), updates: this.updates };
    [this.inserts, this.updates] = [{}, []];
    this.unwritten.clear();
    return batch;
  }
}
