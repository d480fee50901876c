import { UNDATED } from '@optical-shop/domain/days';
import {
  BLANK_REFRACTION,
  eyeTestDue,
  type PrescriptionValues,
  type Refraction,
} from '@optical-shop/domain/prescriptions';
import { remembered } from '@optical-shop/domain/remembered';
import type { PrescriptionRow } from '../prescriptions/tables';
import type { Doctors } from './doctors';
import { fillIn } from './fill-in';
import { type Change, type ImportScope } from './importer';
import type { Person } from './people';
import type { WrittenPrescription } from './prescription-row';
import { idFor, notSpokenFor, withKey, type Keyed } from './record-keys';
import type { RowReader } from './row-reader';
import type { Sheet } from './sheet';
import type { Writes } from './writes';

export interface Kept
  extends Keyed, Pick<PrescriptionRow, 'date' | 'expires_on' | 'notes' | 'doctor_id'> {
  figures: string;
}

const LONGEST_NOTES = 2000;
const FIGURES = Object.keys(BLANK_REFRACTION) as (keyof Refraction)[];
const figuresOf = (values: PrescriptionValues): string =>
  FIGURES.map((field) => values[field]).join();

const dueAfter = remembered((date: string) => eyeTestDue({ date, expires_on: null }));

export function keptOf(row: PrescriptionRow, key?: string, figures = figuresOf(row)): Kept {
  const { id, date, expires_on, notes, doctor_id } = row;
  return { id, key, date, expires_on, notes, doctor_id, figures };
}

/** Judges the file's prescriptions against those that each person has. */
export class Prescriptions {
  private readonly keysInFile: Set<string>;

  constructor(
    private readonly scope: ImportScope,
    sheet: Sheet,
    private readonly writes: Writes,
    private readonly doctors: Doctors,
  ) {
    this.keysInFile = new Set(sheet.textsIn('prescription_key'));
  }

  /** Adds a prescription once. For one that the person has, it answers what the row filled in. */
  add(row: RowReader, person: Person, written: WrittenPrescription): 'added' | Change[] {
    const { values, key, doctor } = written;
    const doctor_id = doctor === undefined ? null : this.doctors.prescriber(row, doctor);
    const theirs = person.prescriptions;
    const figures = figuresOf(values);
    const alike = theirs.filter(
      (kept) =>
        kept.figures === figures &&
        (kept.date === values.date || (values.date === UNDATED && key === undefined)) &&
        (kept.doctor_id === doctor_id || kept.doctor_id === null || doctor_id === null),
    );
    const twin = withKey(alike, key) ?? notSpokenFor(alike, key, this.keysInFile)[0];
    if (twin) return this.complete(row, person, twin, written, doctor_id);

    const { shop, now } = this.scope;
    const id = idFor(key);
    const whose = { shop_id: shop.id, customer_id: person.id, doctor_id };
    const stored = Object.assign(values, whose, { id, created_at: now });
    if (values.date === UNDATED) row.remark({ key: 'no_prescription_date' });
    const isNewest = theirs.every(
      (kept) => kept.date < values.date || (kept.date === values.date && kept.id < id),
    );
    const eye_test_due = values.expires_on === null ? dueAfter(values.date) : eyeTestDue(values);
    if (isNewest && person.eye_test_due !== eye_test_due)
      this.writes.change('customers', person, { eye_test_due });
    this.writes.insert('prescriptions', stored);
    theirs.push(keptOf(stored, key, figures));
    return 'added';
  }

  /** Its figures and dates stay as they are, since orders hold copies of them. */
  private complete(
    row: RowReader,
    { name }: Person,
    kept: Kept,
    { values, key, doctor }: WrittenPrescription,
    doctor_id: string | null,
  ): Change[] {
    kept.key = key ?? kept.key;
    if (values.expires_on !== null && values.expires_on !== kept.expires_on)
      row.leaveOut('expires_on', { key: 'value_left_out', values: { name } });
    const { set, changes } = fillIn(
      row,
      { name, prescription_notes: kept.notes },
      { prescription_notes: values.notes },
      LONGEST_NOTES,
    );
    if (changes.length > 0)
      this.writes.change('prescriptions', kept, { notes: set.prescription_notes });
    if (doctor === undefined || kept.doctor_id !== null) return changes;
    this.writes.change('prescriptions', kept, { doctor_id });
    return [...changes, { field: 'doctor', from: null, to: doctor }];
  }
}
