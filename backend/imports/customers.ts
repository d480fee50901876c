import { phoneKeys } from '../customers/phones';
import { customerRow, keyedColumns } from '../customers/rows';
import type { CustomerRow } from '../customers/tables';
import { bit } from '../db/columns';
import { readCustomer, type CustomerEntry } from './customer-row';
import { Doctors } from './doctors';
import { fillIn } from './fill-in';
import type { Importer, ImportScope, Shown, Verdict } from './importer';
import { People, personOf, type Holder, type Person } from './people';
import { shownPrescription } from './prescription-row';
import { Prescriptions } from './prescriptions';
import { idFor } from './record-keys';
import type { RowReader } from './row-reader';
import type { Sheet } from './sheet';
import type { Writes } from './writes';

const LONGEST_NOTES = 4000;

function shown({ fields, prescription }: CustomerEntry): Shown {
  const { name, phone, email, birth_date, address, tax_id } = fields;
  const details = { name, phone, email, birth_date, address, tax_id };
  return { ...details, ...(prescription && shownPrescription(prescription)) };
}

export function customerImporter(scope: ImportScope, sheet: Sheet, writes: Writes): Importer {
  const { shop, now } = scope;
  const people = new People(scope, sheet);
  const doctors = new Doctors(scope, sheet, writes);
  const prescriptions = new Prescriptions(scope, sheet, writes, doctors);
  const foreseen = new Map<
    RowReader,
    { entry: CustomerEntry; read: CustomerRow; phones: string[] }
  >();

  function add(
    row: RowReader,
    entry: CustomerEntry,
    customer: CustomerRow,
    holder?: Holder,
  ): Verdict {
    customer.active = bit(entry.isActive ?? true);
    customer.do_not_contact = bit(entry.wantsNoContact ?? false);
    if (holder) {
      const source = { phone: holder.phone, contact_id: holder.id };
      Object.assign(customer, keyedColumns(customer.name, source, shop.country));
      row.remark({ key: 'linked_as_family', values: { name: holder.name, phone: holder.phone } });
    }
    writes.insert('customers', customer);
    const person = personOf(customer, entry.key, row.number);
    if (entry.prescription) prescriptions.add(row, person, entry.prescription);
    people.add(customer, person);
    return { shown: () => shown(entry) };
  }

  function complete(row: RowReader, entry: CustomerEntry, person: Person): Verdict {
    const { email, birth_date, gender, address, tax_id, notes } = entry.fields;
    const active = entry.isActive === undefined ? undefined : bit(entry.isActive);
    const stated = { email, birth_date, gender, address, tax_id, notes, active };
    const { set, changes } = fillIn(row, person, stated, LONGEST_NOTES);
    // A wish not to be contacted is always taken, and no file takes it back.
    if (entry.wantsNoContact && !person.do_not_contact) {
      set.do_not_contact = 1;
      changes.push({ field: 'do_not_contact', from: 0, to: 1 });
    } else if (entry.wantsNoContact === false && person.do_not_contact)
      row.leaveOut('do_not_contact', { key: 'value_left_out', values: { name: person.name } });
    if (changes.length > 0) writes.change('customers', person, set, { updated_at: now });
    person.key = entry.key ?? person.key;

    const outcome = entry.prescription && prescriptions.add(row, person, entry.prescription);
    const isNew = outcome === 'added';
    if (Array.isArray(outcome)) changes.push(...outcome);
    const { name } = person;
    if (!isNew && changes.length === 0) return row.skipAsKnown(name, person.row);
    row.remark(
      person.row
        ? { key: 'joined_to_row', values: { name, row: person.row } }
        : { key: 'joined_to_customer', values: { name } },
    );
    return { updated: name, changes, shown: isNew ? () => shown(entry) : undefined };
  }

  function foresee(row: RowReader): string[] {
    const entry = readCustomer(row);
    if (!entry || row.hasErrors) return [];
    const { fields, phoneCell } = entry;
    const identity = { id: idFor(entry.key), shop_id: shop.id, created_at: now, new_on: null };
    const read = customerRow(identity, fields, shop.country);
    // Several phones that were typed into the form's one field are stored under one key.
    const wholeCellKey = phoneCell === fields.phone ? null : phoneKeys(phoneCell, shop.country).key;
    const phones = [wholeCellKey, read.phone_key].filter((key) => key !== null);
    foreseen.set(row, { entry, read, phones });
    return phones.filter((key) => !people.holderOf(key));
  }

  function take(row: RowReader): Verdict | undefined {
    const known = foreseen.get(row);
    if (!known) return undefined;
    foreseen.delete(row);
    const { entry, read, phones } = known;
    const holder = phones.map((key) => people.holderOf(key)).find(Boolean);
    const [person, namesake] = holder ? people.meantBy(entry, holder, read.sort_key) : [];
    if (!person) return add(row, entry, read, holder);
    if (!namesake) return complete(row, entry, person);
    return row.complain('name', { key: 'several_customers', values: { name: read.name } });
  }

  return {
    tables: ['doctors'],
    learn: {
      doctors: doctors.learn,
      customers: people.learn,
      prescriptions: people.learnPrescription,
    },
    foresee,
    take,
  };
}
