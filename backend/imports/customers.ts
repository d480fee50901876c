import { customerFields, phoneNumber } from '@optical-shop/domain/customers';
import { searchWords } from '@optical-shop/domain/folding';
import type { PrescriptionEntry } from '@optical-shop/domain/prescription-entry';
import { eyeTestDue } from '@optical-shop/domain/prescriptions';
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
}

const rowSchema = customerFields.extend({ phone: phoneNumber });
const digitsIn = (text: string): number => text.replace(/\D/g, '').length;
/** Google Contacts writes a birthday without its year as `--05-12`. */
const YEARLESS = /^--\d\d-\d\d$/;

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

function readCustomer(row: RowReader): Entry | undefined {
  const parts = (['first_name', 'middle_name', 'last_name'] as const).flatMap((field) =>
    row.texts(field),
  );
  const fullName = row.text('name');
  // Beside a surname and no first name, a column headed "Name" is the first name.
  const isFirstName =
    fullName &&
    !row.text('first_name') &&
    !parts.every((part) => searchWords(part).every((word) => searchWords(fullName).includes(word)));
  const name = isFirstName ? [fullName, ...parts].join(' ') : (fullName ?? parts.join(' '));
  const [phone, ...otherPhones] = new Set(row.codes('phone').flatMap(phonesIn));
  if (phone && digitsIn(phone) > 18) row.unreadable('phone', phone);
  const [email, ...otherEmails] = new Set(
    row
      .texts('email')
      .flatMap((cell) => cell.split(/:::|[;,\s]/))
      .filter(Boolean),
  );
  const birthday = row.texts('birth_date').filter((text) => YEARLESS.test(text));

  const fields = row.check(rowSchema, {
    name: name.replace(/\s+/g, ' '),
    phone,
    email,
    birth_date: birthday.length > 0 ? undefined : row.day('birth_date'),
    gender: row.text('gender'),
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
  return { customer, prescription };
}

/** One person is one name on one phone, whatever the order of their names. */
function personKey(holderId: string, foldedName: string): string {
  return `${holderId} ${foldedName.split(/[ ,]+/).sort().join(' ')}`;
}

async function intake({ db, shop, now }: Scope): Promise<Intake<Entry>> {
  const holders = new Map<string | null, Pick<CustomerRow, 'id' | 'phone'>>();
  const people = new Map<string, Known>();
  const existing = db
    .selectFrom('customers')
    .select(['id', 'name', 'sort_key', 'phone', 'phone_key', 'contact_id'])
    .where('shop_id', '=', shop.id);
  for (const customer of await existing.execute()) {
    if (customer.phone_key !== null) holders.set(customer.phone_key, customer);
    people.set(personKey(customer.contact_id ?? customer.id, customer.sort_key), customer);
  }

  const [customers, prescriptions]: [CustomerRow[], PrescriptionRow[]] = [[], []];
  return {
    rows: { customers, prescriptions },
    admit({ customer, prescription }, row) {
      const { id, name, phone, email, birth_date } = customer;
      const holder = holders.get(customer.phone_key);
      const key = personKey(holder?.id ?? id, customer.sort_key);
      const known = people.get(key);
      if (known) return skipAsKnown(known);

      people.set(key, { name, row });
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
          ...(prescription && shownPrescription(prescription)),
        }),
      };
    },
  };
}

export const customerImporter: Importer<Entry> = { reader: () => readCustomer, intake };
