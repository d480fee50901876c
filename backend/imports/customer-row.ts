import { customerFields, phoneNumber } from '@optical-shop/domain/customers';
import { searchWords } from '@optical-shop/domain/folding';
import type { z } from 'zod';
import { readPrescription, type WrittenPrescription } from './prescription-row';
import type { RowReader } from './row-reader';

export interface CustomerEntry {
  fields: z.output<typeof rowSchema>;
  /** The first phone column as it is written, which may hold several numbers. */
  phoneCell: string;
  key: string | undefined;
  isActive: boolean | undefined;
  wantsNoContact: boolean | undefined;
  prescription: WrittenPrescription | undefined;
}

const rowSchema = customerFields.extend({ phone: phoneNumber });
const NAME_PARTS = ['first_name', 'middle_name', 'last_name', 'name_suffix'] as const;
const digitsIn = (text: string): number => text.replace(/\D/g, '').length;
/** A birthday without its year is `--05-12` in Google Contacts, and `0000-05-12` in Square. */
const YEARLESS = /^(?:-|0000)-\d\d-\d\d$/;

const ONE_PHONE = /^\+?[\d ().-]{1,40}$/;

function phonesIn(cell: string): string[] {
  if (ONE_PHONE.test(cell)) return [cell];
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

/** The values in these cells, each once. Most rows have just the one. */
function valuesIn(cells: string[], split: (cell: string) => string[]): string[] {
  const values = cells.length > 1 ? cells.flatMap(split) : cells[0] ? split(cells[0]) : [];
  return values.length > 1 ? [...new Set(values)] : values;
}

const emailsIn = (cell: string): string[] => cell.split(/:::|[;,\s]/).filter(Boolean);
const asOne = (cell: string): string[] => [cell];

export function nameIn(row: RowReader): string {
  const [first, middle, last, suffix] = NAME_PARTS.map((field) => row.text(field));
  const whole = row.text('name');
  if (whole && !first && !middle && !last && !suffix) return whole;
  const isInWhole = (part = ''): boolean =>
    searchWords(part).every((word) => searchWords(whole ?? '').includes(word));
  if (whole && ((first && last) || [first, middle, last].every(isInWhole))) return whole;
  // Beside one half of a name, a column headed "Name" is the other half.
  const parts = first ? [first, middle, last ?? whole, suffix] : [whole, middle, last, suffix];
  return parts.filter(Boolean).join(' ');
}

function genderIn(row: RowReader): string | undefined {
  const text = row.text('gender');
  if (row.isOwnExport || !text || /\p{L}/u.test(text)) return text;
  // One program's 1 is another's 2.
  return row.remark({ key: 'gender_code', values: { text: text.slice(0, 60) } });
}

export function readCustomer(row: RowReader): CustomerEntry | undefined {
  const phoneCells = row.codes('phone');
  const [phone, ...otherPhones] = valuesIn(phoneCells, row.isOwnExport ? asOne : phonesIn);
  if (phone && !row.isOwnExport && digitsIn(phone) > 18) row.unreadable('phone', phone);
  const [email, ...otherEmails] = valuesIn(row.texts('email'), emailsIn);
  const birthday = row.texts('birth_date').filter((text) => YEARLESS.test(text));
  // What has no field of its own is kept in the notes, not lost.
  const extras = [...otherPhones, ...otherEmails, ...birthday];
  if (extras.length > 0)
    row.remark({ key: 'kept_in_notes', values: { text: extras.join(', ').slice(0, 120) } });

  const fields = row.check(rowSchema, {
    name: row.oneLine(nameIn(row)),
    phone,
    email,
    birth_date: birthday.length > 0 ? undefined : row.day('birth_date'),
    gender: genderIn(row),
    address: valuesIn(row.texts('address'), asOne).join('\n'),
    tax_id: row.codes('tax_id')[0],
    notes: [...row.texts('notes'), ...extras].join('\n'),
  });
  const prescription = readPrescription(row);
  const [phoneCell = ''] = phoneCells;
  const [key, isActive] = [row.text('customer_key'), row.isActive()];
  const wantsNoContact = row.truth('do_not_contact');
  return fields && { fields, phoneCell, key, isActive, wantsNoContact, prescription };
}
