import { addDays, daysBetween } from '@optical-shop/domain/days';
import {
  BLANK_REFRACTION,
  eyeTestDue,
  type PrescriptionValues,
} from '@optical-shop/domain/prescriptions';
import type { DoctorRow } from '../doctors/tables';
import type { Books } from './books';
import type { Moment } from './calendar';
import type { Chance } from './chance';
import type { Examination, EyeSight, Patron } from './patron';

const RETEST_DAYS = 500;
const TWO_PRISMS = { r_prism: 1.5, r_base: 'in', r_prism2: 0.5, r_base2: 'up' } as const;

const quarters = (chance: Chance, least: number, most: number): number =>
  chance.between(least * 4, most * 4) / 4;

function firstSight(chance: Chance): Examination['eyes'] {
  const sph = chance.happens(0.65) ? quarters(chance, -6, -0.75) : quarters(chance, 0.75, 3.5);
  const pd = chance.between(58, 68) / 2;
  const eye = (): EyeSight => {
    const cyl = chance.happens(0.55) ? quarters(chance, -1.75, -0.25) : 0;
    return {
      sph: sph + quarters(chance, -0.5, 0.5),
      cyl,
      axis: cyl === 0 ? null : chance.between(1, 36) * 5,
      pd: pd + chance.pick([0, 0, 0.5]),
    };
  };
  return [eye(), eye()];
}

/** Short sight and long sight both tend to deepen a little between tests. */
function laterSight(chance: Chance, [right, left]: Examination['eyes']): Examination['eyes'] {
  const drift = (eye: EyeSight): EyeSight => ({
    ...eye,
    sph: eye.sph + Math.sign(eye.sph) * quarters(chance, 0, 0.5),
  });
  return [drift(right), drift(left)];
}

/** Soft spheres, a quarter weaker than strong glasses because they sit on the eye. */
function contactLenses(
  { date, expires_on }: PrescriptionValues,
  eyes: EyeSight[],
): PrescriptionValues {
  const [r_sph = 0, l_sph = 0] = eyes.map(({ sph }) => (sph <= -4 ? sph + 0.25 : sph));
  return {
    ...BLANK_REFRACTION,
    ...{ kind: 'contact_lenses', date, expires_on, notes: null },
    ...{ r_sph, r_bc: 8.6, r_dia: 14.2, r_brand: 'Monthly' },
    ...{ l_sph, l_bc: 8.6, l_dia: 14.2, l_brand: 'Monthly' },
  };
}

/** The customer's prescription, after a new eye test if theirs is old or missing. */
export function currentExamination(
  books: Books,
  patron: Patron,
  doctors: readonly DoctorRow[],
  moment: Moment,
): Examination {
  const { chance, shop_id } = books;
  const last = patron.lastExamination;
  if (last && daysBetween(last.values.date, moment.day) < RETEST_DAYS) return last;

  const eyes = last ? laterSight(chance, last.eyes) : firstSight(chance);
  const [right, left] = eyes;
  const age = daysBetween(patron.birthDate, moment.day) / 365;
  const add = age < 44 ? null : Math.min(2.75, 1 + Math.floor((age - 44) / 3) / 4);
  const date = addDays(moment.day, -chance.between(0, 9));
  const values: PrescriptionValues = {
    ...BLANK_REFRACTION,
    date,
    expires_on: chance.happens(0.5) ? addDays(date, 730) : null,
    ...{ r_sph: right.sph, r_cyl: right.cyl, r_axis: right.axis, r_add: add, r_pd: right.pd },
    ...{ l_sph: left.sph, l_cyl: left.cyl, l_axis: left.axis, l_add: add, l_pd: left.pd },
    ...(add !== null && right.axis === 90 && TWO_PRISMS),
    pd: right.pd + left.pd,
    near_pd: add === null ? null : right.pd + left.pd - 3,
    notes: chance.happens(0.05) ? 'For driving and screen work.' : null,
  };
  const doctor = last?.doctor ?? (chance.happens(0.5) ? chance.favour(doctors) : null);
  const id = books.idAt(moment);
  const owner = { shop_id, customer_id: patron.row.id, doctor_id: doctor?.id ?? null };
  books.add('prescriptions', { id, ...owner, created_at: moment.instant, ...values });
  let contacts: Examination['contacts'];
  if (add === null && right.sph < 0 && Math.min(right.cyl, left.cyl) >= -0.5) {
    contacts = { id: books.idAt(moment), values: contactLenses(values, eyes) };
    books.add('prescriptions', {
      id: contacts.id,
      ...contacts.values,
      ...owner,
      created_at: moment.instant,
    });
  }
  patron.row.eye_test_due = eyeTestDue(values);
  patron.lastExamination = { id, doctor, eyes, values, contacts };
  return patron.lastExamination;
}
