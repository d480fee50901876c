import { addDays } from '@optical-shop/domain/days';
import { foldText } from '@optical-shop/domain/folding';
import { customerRow } from '../customers/rows';
import { doctorKeys } from '../doctors/rows';
import type { DoctorRow } from '../doctors/tables';
import type { Books } from './books';
import type { Moment } from './calendar';
import { NAME_STOCKS, nameIn, OTHER_SCRIPTS, someHousehold } from './names';
import type { Patron } from './patron';

export const COUNTRY = 'IE';

const CLINICS = [
  'Harbour Eye Clinic',
  'Parkside Ophthalmology',
  'Northgate Vision',
  'Riverside Eye Centre',
  "St Brendan's Eye Unit",
];
const NOTES = [
  'Prefers a text to a call.',
  'Nickel allergy: titanium or acetate only.',
  'Needs receipts for insurance.',
  'Collects on Saturdays.',
];

/** Ireland has no 020 area, so no sample phone can ring anyone. Each serial gets its own. */
export function samplePhone(serial: number): string {
  const digits = String((serial * 387_413) % 1_000_000).padStart(6, '0');
  return `020 9${digits.slice(0, 2)} ${digits.slice(2)}`;
}

export function addDoctors(books: Books, count: number): DoctorRow[] {
  const { chance, calendar, shop_id } = books;
  return Array.from({ length: count }, (_, index) => {
    const name = `Dr ${nameIn(chance, someHousehold(chance, NAME_STOCKS), chance.happens(0.5))}`;
    const details = {
      name,
      clinic: chance.pick(CLINICS),
      phone: samplePhone(900_000 + index),
      registration_no: `MC-${chance.between(10_000, 99_999)}`,
    };
    const doctor: DoctorRow = {
      id: books.idAt(calendar.opening),
      shop_id,
      ...details,
      ...doctorKeys(details, COUNTRY),
      commission_pct: chance.pick([0, 5, 5, 7.5, 10, 12.5]),
      active: 1,
      created_at: calendar.opening.instant,
    };
    books.add('doctors', doctor);
    return doctor;
  });
}

/** Someone's first visit. Now and then they are family of a known customer, and share their phone. */
export function newPatron(books: Books, known: readonly Patron[], moment: Moment): Patron {
  const { chance, shop_id } = books;
  const relative = known.length > 0 && chance.happens(0.12) ? chance.pick(known) : undefined;
  const contact = relative?.row.phone ? relative : undefined;
  const household =
    contact?.household ?? someHousehold(chance, chance.happens(0.04) ? OTHER_SCRIPTS : NAME_STOCKS);
  const isWoman = chance.happens(0.53);
  const name = nameIn(chance, household, isWoman);
  const phone = contact?.row.phone ?? samplePhone(known.length + 1);
  const age = contact ? chance.between(6, 30) : chance.between(19, 84);
  const birthDate = addDays(moment.day, -age * 365 - chance.between(0, 364));
  const entry = { id: books.idAt(moment), shop_id, created_at: moment.instant, new_on: moment.day };
  const fields = {
    name,
    phone,
    contact_id: contact?.row.id ?? null,
    email: !contact && chance.happens(0.6) ? `${mailbox(name)}${known.length}@example.com` : null,
    ...(chance.happens(0.05) && {
      address: `${1 + (known.length % 90)} Sample Road, Sampletown`,
      tax_id: `SAMPLE-${1_000_000 + known.length}`,
    }),
    birth_date: chance.happens(0.8) ? birthDate : null,
    gender: chance.happens(0.7) ? (isWoman ? 'female' : 'male') : null,
    notes: chance.happens(0.06) ? chance.pick(NOTES) : null,
  };
  return { row: customerRow(entry, fields, COUNTRY), household, birthDate };
}

function mailbox(name: string): string {
  return (
    foldText(name)
      .match(/[a-z]+/g)
      ?.join('.') ?? 'customer'
  );
}
