import { newDoctorSchema, withoutTitle, type NewDoctor } from '@optical-shop/domain/doctors';
import { searchWords } from '@optical-shop/domain/folding';
import { bit, type Bit } from '../db/columns';
import { doctorKeys } from '../doctors/rows';
import type { DoctorRow } from '../doctors/tables';
import { fillIn } from './fill-in';
import { addTo, type Importer, type ImportScope, type Verdict } from './importer';
import { idFor, notSpokenFor, withKey, type Keyed } from './record-keys';
import type { RowReader } from './row-reader';
import type { Sheet } from './sheet';
import type { Writes } from './writes';

type KnownDoctor = DoctorRow & Keyed;

const nameKey = (name: string): string => searchWords(withoutTitle(name)).sort().join(' ');

/** The shop's doctors, and those that the file has added. */
export class Doctors {
  private readonly byName = new Map<string, KnownDoctor[]>();
  private readonly keysInFile: Set<string>;

  constructor(
    private readonly scope: ImportScope,
    sheet: Sheet,
    private readonly writes: Writes,
  ) {
    this.keysInFile = new Set(sheet.textsIn('doctor_key'));
  }

  readonly learn = (doctor: KnownDoctor): void => addTo(this.byName, nameKey(doctor.name), doctor);

  /** The doctors that a name can mean. */
  named(name: string, key: string | undefined): readonly KnownDoctor[] {
    const namesakes = this.byName.get(nameKey(name)) ?? [];
    const keyed = withKey(namesakes, key);
    return keyed ? [keyed] : notSpokenFor(namesakes, key, this.keysInFile);
  }

  add(fields: NewDoctor, key: string | undefined, active: Bit = 1): KnownDoctor {
    const { shop, now } = this.scope;
    const { name, clinic = null, phone = null, registration_no = null } = fields;
    const details = { name, clinic, phone, registration_no };
    const doctor = {
      id: idFor(key),
      shop_id: shop.id,
      created_at: now,
      commission_pct: fields.commission_pct ?? 0,
      active,
      ...details,
      ...doctorKeys(details, shop.country),
    };
    this.writes.insert('doctors', doctor);
    const known = { ...doctor, key };
    this.learn(known);
    return known;
  }

  /** The id of a prescription's doctor, who is added if the shop has none of that name. */
  prescriber(row: RowReader, name: string): string {
    const key = row.text('doctor_key');
    const [known, namesake] = this.named(name, key);
    if (namesake) row.remark({ key: 'several_doctors', values: { name } });
    if (!known) row.remark({ key: 'doctor_added', values: { name } });
    const doctor = known ?? this.add({ name }, key);
    doctor.key = key ?? doctor.key;
    return doctor.id;
  }
}

export function doctorImporter(scope: ImportScope, sheet: Sheet, writes: Writes): Importer {
  const doctors = new Doctors(scope, sheet, writes);

  function take(row: RowReader): Verdict | undefined {
    const written = row.text('name');
    // A list may be names alone, and then nothing else tells a ruled line from a doctor.
    if (written && !row.isOwnExport && !/[\p{L}\p{N}]/u.test(written))
      row.unreadable('name', written);
    const fields = row.check(newDoctorSchema, {
      name: written && row.oneLine(written),
      clinic: row.text('clinic'),
      phone: row.codes('phone')[0],
      registration_no: row.codes('registration_no')[0],
      commission_pct: row.percent('commission_pct'),
    });
    const [key, isActive] = [row.text('doctor_key'), row.isActive()];
    if (!fields || row.hasErrors) return undefined;
    const { name, clinic, phone, registration_no, commission_pct } = fields;

    const named = doctors.named(name, key);
    const known =
      withKey(named, key) ??
      named.find(
        ({ registration_no: theirs }) => !theirs || !registration_no || theirs === registration_no,
      );
    if (!known) {
      doctors.add(fields, key, bit(isActive ?? true));
      return { shown: () => fields };
    }
    known.key = key ?? known.key;
    // One who came in as a prescriber has only a name, and no terms that the shop chose.
    const isBare = !(known.clinic ?? known.phone ?? known.registration_no) && !known.commission_pct;
    const active = isActive === undefined ? undefined : bit(isActive);
    const { set, changes } = fillIn(
      row,
      {
        ...known,
        commission_pct: isBare && commission_pct ? null : known.commission_pct,
        active: isBare && known.active && active === 0 ? null : known.active,
      },
      { clinic, phone, registration_no, commission_pct, active },
    );
    if (changes.length === 0) return row.skipAsKnown(known.name);
    writes.change('doctors', known, set, doctorKeys({ ...known, ...set }, scope.shop.country));
    return { updated: known.name, changes };
  }

  return { tables: ['doctors'], learn: { doctors: doctors.learn }, take };
}
