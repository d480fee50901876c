import { foldText } from '@optical-shop/domain/folding';
import { nameKey } from '../customers/rows';
import type { CustomerRow } from '../customers/tables';
import type { PrescriptionRow } from '../prescriptions/tables';
import { nameIn, type CustomerEntry } from './customer-row';
import { addTo, type ImportScope } from './importer';
import { keptOf, type Kept } from './prescriptions';
import { notSpokenFor, withKey, type Keyed } from './record-keys';
import { RowReader } from './row-reader';
import type { Sheet } from './sheet';
import { Shelf } from './shelf';
import type { TableRow } from './table';

type Details = 'email' | 'birth_date' | 'gender' | 'address' | 'tax_id' | 'notes';

export interface Person
  extends
    Keyed,
    Pick<CustomerRow, 'name' | 'active' | 'do_not_contact' | 'eye_test_due' | Details> {
  /** The row of this file that added them. */
  row?: number | null;
  prescriptions: Kept[];
}

export type Holder = Person & { phone: string };

/** A name is the same whatever the order of its words. */
const inAnyOrder = (foldedName: string): string => foldedName.split(/[ ,]+/).sort().join(' ');

const phoneEnd = (phoneCell: string): string => phoneCell.replace(/\D/g, '').slice(-7);

function spelling(name: string, phoneCell: string, hasBirthDate: boolean): string {
  return `${inAnyOrder(foldText(name))} ${phoneEnd(phoneCell)} ${hasBirthDate}`;
}

/** The spellings of the rows whose phone comes both with a birth date and without one. */
function doubtfulSpellings(scope: ImportScope, sheet: Sheet): Set<string> {
  const read = (cells: TableRow): RowReader => new RowReader(sheet, cells, scope);
  const phoneIn = (row: RowReader): string => row.codes('phone')[0] ?? '';
  const isDated = (row: RowReader): boolean => Boolean(row.text('birth_date'));
  const endOf = (cells: TableRow): string => phoneEnd(phoneIn(read(cells)));
  const undated = sheet.rows.filter((cells) => !isDated(read(cells)));
  if (undated.length === 0 || undated.length === sheet.rows.length) return new Set();
  const undatedEnds = new Set(undated.map(endOf));
  const dated = sheet.rows.filter((cells) => isDated(read(cells)) && undatedEnds.has(endOf(cells)));
  const datedEnds = new Set(dated.map(endOf));
  const rows = [...dated, ...undated.filter((cells) => datedEnds.has(endOf(cells)))].map(read);
  return new Set(rows.map((row) => spelling(nameIn(row), phoneIn(row), isDated(row))));
}

export function personOf(customer: CustomerRow, key?: string, row?: number): Holder {
  const { id, name, active, do_not_contact, eye_test_due } = customer;
  const { email, birth_date, gender, address, tax_id, notes } = customer;
  const phone = customer.phone ?? '';
  return {
    id,
    name,
    phone,
    active,
    do_not_contact,
    eye_test_due,
    email,
    birth_date,
    gender,
    address,
    tax_id,
    notes,
    key,
    row,
    prescriptions: [],
  };
}

/** The shop's customers on the file's phones, and those that the file has added. */
export class People {
  private readonly holders = new Map<string, Holder>();
  /** Those who share a phone, by its holder and their own name. */
  private readonly members = new Map<string, Person[]>();
  private readonly shelf = new Shelf();
  /** The shop's own, whose prescriptions are learnt after them. */
  private readonly taught = new Map<string, Person>();
  private readonly keysInFile: Set<string>;
  private readonly spellings: Set<string>;

  constructor(
    scope: ImportScope,
    private readonly sheet: Sheet,
  ) {
    this.keysInFile = new Set(sheet.textsIn('customer_key'));
    this.spellings = doubtfulSpellings(scope, sheet);
  }

  readonly learn = (customer: CustomerRow): void => {
    const person = personOf(customer);
    this.taught.set(person.id, person);
    if (customer.phone_key === null) this.add(customer, person);
    else this.holders.set(customer.phone_key, person);
  };

  readonly learnPrescription = (row: PrescriptionRow): void => {
    this.taught.get(row.customer_id)?.prescriptions.push(keptOf(row));
  };

  /** One whom the file adds. Later changes must be made to the person that `meantBy` gives. */
  add({ phone_key, contact_id, sort_key }: CustomerRow, person: Holder): void {
    if (phone_key !== null) this.shelf.put(phone_key, person);
    else addTo(this.members, `${contact_id} ${inAnyOrder(sort_key)}`, person);
  }

  holderOf(phoneKey: string): Holder | undefined {
    const shelved = this.shelf.take(phoneKey);
    if (shelved) this.holders.set(phoneKey, shelved);
    return this.holders.get(phoneKey);
  }

  /** Who a row can mean. A father and a son can share a name and a phone, but not a birthday. */
  meantBy(entry: CustomerEntry, holder: Holder, foldedName: string): readonly Person[] {
    const name = inAnyOrder(foldedName);
    const members = this.members.get(`${holder.id} ${name}`) ?? [];
    const namesakes = inAnyOrder(nameKey(holder.name)) === name ? [holder, ...members] : members;
    const keyed = withKey(namesakes, entry.key);
    if (keyed) return [keyed];
    const free = notSpokenFor(namesakes, entry.key, this.keysInFile);
    if (!this.sheet.feeding.has('birth_date')) return free;

    const born = entry.fields.birth_date ?? null;
    const exact = free.filter(({ birth_date }) => birth_date === born);
    if (exact.length > 0) return exact;
    const possible = free.filter(({ birth_date }) => birth_date === null || born === null);
    return possible.length > 0 && this.isWrittenBothWays(entry) ? [] : possible;
  }

  /** A file that has one name both with and without a birth date has two people. */
  private isWrittenBothWays({ fields, phoneCell }: CustomerEntry): boolean {
    return [true, false].every((hasBirthDate) =>
      this.spellings.has(spelling(fields.name, phoneCell, hasBirthDate)),
    );
  }
}
