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
  inserts: Partial<Record<WrittenTable, Values[]>>;
  /** Each takes effect only if the row still holds what it `was`. */
  updates: { table: WrittenTable; id: string; was: Values; set: Values }[];
}

/** Collects what one step of an import is to write. */
export class Writes {
  private batch: Batch = { inserts: {}, updates: [] };
  private readonly unwritten = new Map<string, Values>();

  get updateCount(): number {
    return this.batch.updates.length;
  }

  insert<Table extends WrittenTable>(table: Table, row: Tables[Table]): void {
    const values = row as unknown as Values;
    const inserts: Partial<Record<string, Values[]>> = this.batch.inserts;
    (inserts[table] ??= []).push(values);
    this.unwritten.set(row.id, values);
  }

  /** Changes the stored row and `known`, the import's copy. `derived` is written unchecked. */
  change(table: WrittenTable, known: { id: string }, set: Values, derived: Values = {}): void {
    const all = { ...set, ...derived };
    const row = this.unwritten.get(known.id);
    if (row) Object.assign(row, all);
    else {
      const was = Object.keys(set).map((column) => [column, (known as Values)[column]] as const);
      this.batch.updates.push({ table, id: known.id, was: Object.fromEntries(was), set: all });
    }
    Object.assign(known, set);
  }

  take(): Batch {
    const { batch } = this;
    this.batch = { inserts: {}, updates: [] };
    this.unwritten.clear();
    return batch;
  }
}
