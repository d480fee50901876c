import { z } from 'zod';
import { addDays } from './days';
import { pageOf } from './fields';

export const PRISM_BASES = ['up', 'down', 'in', 'out'] as const;
export type PrismBase = (typeof PRISM_BASES)[number];

/** Right comes first, as on paper. */
export const SIDES = ['r', 'l'] as const;
export type Side = (typeof SIDES)[number];

const figure = z.number().nullable();
const prismBase = z.enum(PRISM_BASES).nullable();

/** What the prescriber wrote. An order keeps its own copy of exactly these fields. */
export const prescriptionValuesSchema = z.object({
  date: z.string(),
  expires_on: z.string().nullable(),
  r_sph: figure,
  r_cyl: figure,
  r_axis: figure,
  r_add: figure,
  r_pd: figure,
  r_prism: figure,
  r_base: prismBase,
  l_sph: figure,
  l_cyl: figure,
  l_axis: figure,
  l_add: figure,
  l_pd: figure,
  l_prism: figure,
  l_base: prismBase,
  pd: figure,
  near_pd: figure,
  notes: z.string().nullable(),
});
export type PrescriptionValues = z.output<typeof prescriptionValuesSchema>;

export const prescriptionSchema = prescriptionValuesSchema.extend({
  id: z.string(),
  customer_id: z.string(),
  doctor_id: z.string().nullable(),
  doctor_name: z.string().nullable(),
  has_orders: z.boolean(),
  created_at: z.string(),
});
export type Prescription = z.output<typeof prescriptionSchema>;
export const prescriptionPageSchema = pageOf(prescriptionSchema);

/** The figures alone, without the dates and notes. */
export type Refraction = Omit<PrescriptionValues, 'date' | 'expires_on' | 'notes'>;

export const BLANK_REFRACTION: Refraction = {
  ...{ r_sph: null, r_cyl: null, r_axis: null, r_add: null, r_pd: null },
  ...{ l_sph: null, l_cyl: null, l_axis: null, l_add: null, l_pd: null },
  ...{ r_prism: null, r_base: null, l_prism: null, l_base: null },
  pd: null,
  near_pd: null,
};

/** An axis or a PD alone prescribes nothing. */
export function isEyeBlank(values: Refraction, side: Side): boolean {
  return (['sph', 'cyl', 'add', 'prism'] as const).every(
    (part) => values[`${side}_${part}`] === null,
  );
}

type Dated = Pick<PrescriptionValues, 'date' | 'expires_on'>;

/** A prescription is still good on the day that it expires. */
export function isExpired({ expires_on }: Dated, today: string): boolean {
  return expires_on !== null && expires_on < today;
}

/** The first day on which the prescription is expired or over two years old. */
export function eyeTestDue({ date, expires_on }: Dated): string {
  const twoYearsOn = `${Number(date.slice(0, 4)) + 2}${date.slice(4).replace('-02-29', '-02-28')}`;
  return addDays(expires_on !== null && expires_on < twoYearsOn ? expires_on : twoYearsOn, 1);
}
