import type { Holder } from './people';

/** Gives a record's values as a list, and the record back. All must have the same fields. */
class Fields<Row extends object> {
  private names?: (keyof Row)[];

  readonly valuesOf = (row: Row): unknown[] =>
    (this.names ??= Object.keys(row) as (keyof Row)[]).map((name) => row[name]);

  readonly rowOf = (values: unknown[]): Row =>
    Object.fromEntries(values.map((value, at) => [this.names?.[at], value])) as Row;
}

/**
 * Most customers whom a file adds are never met in it again. Until one is, they and their
 * prescriptions are kept as lines of text, in half the memory.
 */
export class Shelf {
  private readonly byPhone = new Map<string, string>();
  private readonly ofHolder = new Fields<Omit<Holder, 'prescriptions'>>();
  private readonly ofPrescription = new Fields<Holder['prescriptions'][number]>();

  put(phoneKey: string, { prescriptions, ...holder }: Holder): void {
    const lists = [
      this.ofHolder.valuesOf(holder),
      ...prescriptions.map(this.ofPrescription.valuesOf),
    ];
    this.byPhone.set(phoneKey, lists.map((list) => JSON.stringify(list)).join('\n'));
  }

  take(phoneKey: string): Holder | undefined {
    const text = this.byPhone.get(phoneKey);
    if (text === undefined) return undefined;
    this.byPhone.delete(phoneKey);
    const [holder = [], ...kept] = text.split('\n').map((line) => JSON.parse(line) as unknown[]);
    return { prescriptions: kept.map(this.ofPrescription.rowOf), ...this.ofHolder.rowOf(holder) };
  }
}
