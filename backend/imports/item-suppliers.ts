import { MAX_SUPPLIERS, supplierFieldsSchema } from '@optical-shop/domain/suppliers';
import { newId } from '../db/columns';
import { foldedKey } from '../db/searching';
import type { Tables } from '../db/tables';
import type { ItemEntry } from './item-row';
import type { RowReader } from './row-reader';
import type { Writes } from './writes';

type Supplier = Tables['suppliers'];

/** The shop's suppliers, and those that the file has added. */
export class ItemSuppliers {
  private readonly byName = new Map<string, Supplier>();
  /** The present row's supplier, if the shop does not have it yet. */
  private newcomer: Supplier | undefined;

  constructor(private readonly writes: Writes) {}

  readonly learn = (supplier: Supplier): void => void this.byName.set(supplier.name_key, supplier);

  nameOf(id: unknown): string | null {
    return [...this.byName.values(), this.newcomer].find((one) => one?.id === id)?.name ?? null;
  }

  /** Gives the entry the supplier that its row names. */
  read(row: RowReader, entry: ItemEntry): void {
    this.newcomer = undefined;
    const name = row.text('supplier');
    if (!name || !row.check(supplierFieldsSchema, { name }, () => 'supplier')) return;
    const name_key = foldedKey(name);
    const known = this.byName.get(name_key);
    if (!known && this.byName.size >= MAX_SUPPLIERS)
      return row.leaveOut('supplier', {
        key: 'supplier_left_out',
        values: { most: MAX_SUPPLIERS },
      });
    const shop_id = row.scope.shop.id;
    if (!known) this.newcomer = { id: newId(), shop_id, name, name_key, phone: null, email: null };
    entry.stated.supplier_id = (known ?? this.newcomer)?.id;
  }

  /** A new supplier is added only with an item that has it. */
  keep(row: RowReader): void {
    if (!this.newcomer) return;
    this.writes.insert('suppliers', this.newcomer);
    this.learn(this.newcomer);
    row.remark({ key: 'supplier_added', values: { name: this.newcomer.name } });
  }
}
