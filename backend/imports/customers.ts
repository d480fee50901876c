import { customerFields, phoneNumber } from '@optical-shop/domain/customers';
import { searchWords } from '@optical-shop/domain/folding';
import type { PrescriptionEntry } from '@optical-shop/domain/prescription-entry';
import { eyeTestDue } from '@optical-shop/domain/prescriptions';
import { phoneKeys } from '../customers/phones';
import { customerRow, keyedColumns } from '../customers/rows';
import type { CustomerRow } from '../customers/tables';
import { bit, newId } from '../db/columns';
import type { Scope } from '../http/scope';
import type { PrescriptionRow } from '../prescriptions/tables';
import { skipAsKnown, type Importer, type Intake, type Known } from './importer';
import { readPrescription, shownPrescription } from './prescriptions';
import type { RowReader } from './row-reader';

/** Read as the holder of their phone; they become a family member if it turns out to have one. */
interface Entry {
  customer: CustomerRow;
  prescription: PrescriptionEntry | undefined;
  /** Several phones that were typed into the form's one field are stored under one key. */
  wholeCellKey: string | undefined;
}

const rowSchema = customerFields.extend({ phone: phoneNumber });
const NAME_PARTS = ['first_name', 'middle_name', 'last_name', 'name_suffix'] as const;
const digitsIn = (text: string): number => text.replace(/\D/g, '').length;
/** A birthday without its year is `--05-12` in Google Contacts, and `0000-05-12` in Square. */
const YEARLESS = /^(?:-|0000)-\d\d-\d\d$/;

function phonesIn(cell: string): string[] {
  const split = (text: string, at: RegExp): string[] => {
    const parts = text
      .split(at)
      .map((part) => part.trim())
      .filter(Boolean);
    // A slash or a comma can also stand inside one number, as in 030/1234567.
    return parts.every((part) => digitsIn(part) >= 7) ? parts : [text];
  };
  return split(cell.slice(0, 500), /:::|[;|\n]|\b(?:or|o)\b/).flatMap((part) =>
    split(part, /[/,]|(?<=\d) (?=\+)/),
  );
}

function nameIn(row: RowReader): string {
  const [first, middle, last, suffix] = NAME_PARTS.map((field) => row.text(field));
  const whole = row.text('name');
  const isInWhole = (part = ''): boolean =>
    searchWords(part).every((word) => searchWords(whole ?? '').includes(word));
  if (whole && ((first && last) || [first, middle, last].every(isInWhole))) return whole;
  // Beside one half of a name, a column headed "Name" is the other half.
  const parts = first ? [first, middle, last ?? whole, suffix] : [whole, middle, last, suffix];
  return parts.filter(Boolean).join(' ');
}

function readCustomer(row: RowReader): Entry | undefined {
  const phoneCells = row.codes('phone');
  const [phone, ...otherPhones] = new Set(phoneCells.flatMap(phonesIn));
  if (phone && digitsIn(phone) > 18) row.unreadable('phone', phone);
  const [email, ...otherEmails] = new Set(
    row
      .texts('email')
      .flatMap((cell) => cell.split(/:::|[;,\s]/))
      .filter(Boolean),
  );
  const birthday = row.texts('birth_date').filter((text) => YEARLESS.test(text));

  const fields = row.check(rowSchema, {
    name: nameIn(row).replace(/\s+/g, ' '),
    phone,
    email,
    birth_date: birthday.length > 0 ? undefined : row.day('birth_date'),
    gender: row.text('gender'),
    address: row.text('address'),
    tax_id: row.codes('tax_id')[0],
    // What has no field of its own is kept in the notes, not lost.
    notes: [...row.texts('notes'), ...otherPhones, ...otherEmails, ...birthday].join('\n'),
  });
  const prescription = readPrescription(row);
  const active = bit(row.isActive());
  if (!fields) return undefined;
  const { shop, now } = row.scope;
  const customer = customerRow(
    { id: newId(), shop_id: shop.id, created_at: now, new_on: null },
    fields,
    shop.country,
  );
  customer.active = active;
  if (prescription) customer.eye_test_due = eyeTestDue(prescription);
  const [cell = ''] = phoneCells;
  const wholeCellKey = cell === phone ? undefined : phoneKeys(cell, shop.country).key;
  return { customer, prescription, wholeCellKey };
}

type Person = Known & Pick<CustomerRow, 'birth_date'>;

/** One name on one phone, whatever the order of its words. */
function personKey(holderId: string, foldedName: string): string {
  return `${holderId} ${foldedName.split(/[ ,]+/).sort().join(' ')}`;
}

async function intake({ db, shop, now }: Scope): Promise<Intake<Entry>> {
  const holders = new Map<string | null, Pick<CustomerRow, 'id' | 'phone'>>();
  const people = new Map<string, Person[]>();
  function remember(key: string, person: Person): void {
    people.set(key, [...(people.get(key) ?? []), person]);
  }
  const existing = db
    .selectFrom('customers')
    .select(['id', 'name', 'sort_key', 'phone', 'phone_key', 'contact_id', 'birth_date'])
    .where('shop_id', '=', shop.id);
  for (const customer of await existing.execute()) {
    if (customer.phone_key !== null) holders.set(customer.phone_key, customer);
    remember(personKey(customer.contact_id ?? customer.id, customer.sort_key), customer);
  }

  const [customers, prescriptions]: [CustomerRow[], PrescriptionRow[]] = [[], []];
  return {
    rows: { customers, prescriptions },
    admit({ customer, prescription, wholeCellKey }, row) {
      const { id, name, phone, email, birth_date } = customer;
      const holder = holders.get(wholeCellKey ?? null) ?? holders.get(customer.phone_key);
      const key = personKey(holder?.id ?? id, customer.sort_key);
      // A father and a son can share a name and a phone, but not a birthday.
      const known = people
        .get(key)
        ?.find((other) => !birth_date || !other.birth_date || other.birth_date === birth_date);
      if (known) return skipAsKnown(known, 'person');

      remember(key, { name, row, birth_date });
      if (!holder) holders.set(customer.phone_key, customer);
      const inFamily =
        holder &&
        keyedColumns(name, { phone: holder.phone ?? '', contact_id: holder.id }, shop.country);
      customers.push(inFamily ? { ...customer, ...inFamily } : customer);
      if (prescription)
        prescriptions.push({
          id: newId(),
          shop_id: shop.id,
          customer_id: id,
          created_at: now,
          ...prescription,
        });
      return {
        added: () => ({
          name,
          phone,
          email,
          birth_date,
          address: customer.address,
          tax_id: customer.tax_id,
          ...(prescription && shownPrescription(prescription)),
        }),
      };
    },
  };
}

export const customerImporter: Importer<Entry> = { reader: () => readCustomer, intake };
