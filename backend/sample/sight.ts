import { addDays, daysBetween } from '@optical-shop/domain/days';
import { eyeTestDue, type PrescriptionValues } from '@optical-shop/domain/prescriptions';
import type { DoctorRow } from '../doctors/tables';
import type { Books } from './books';
import type { Moment } from './calendar';
import type { Chance } from './chance';
import type { Examination, EyeSight, Patron } from './patron';

const RETEST_DAYS = 500;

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
    date,
    expires_on: chance.happens(0.5) ? addDays(date, 730) : null,
    ...{ r_sph: right.sph, r_cyl: right.cyl, r_axis: right.axis, r_add: add, r_pd: right.pd },
    ...{ l_sph: left.sph, l_cyl: left.cyl, l_axis: left.axis, l_add: add, l_pd: left.pd },
    ...{ r_prism: null, r_base: null, l_prism: null, l_base: null },
    pd: right.pd + left.pd,
    near_pd: add === null ? null : right.pd + left.pd - 3,
    notes: chance.happens(0.05) ? 'For driving and screen work.' : null,
  };
  const doctor = last?.doctor ?? (chance.happens(0.5) ? chance.favour(doctors) : null);
  const id = books.idAt(moment);
  books.add('prescriptions', {
    id,
    shop_id,
    customer_id: patron.row.id,
    doctor_id: doctor?.id ?? null,
    created_at: moment.instant,
    ...values,
  });
  patron.row.eye_test_due = eyeTestDue(values);
  patron.lastExamination = { id, doctor, eyes, values };
  return patron.lastExamination;
}
