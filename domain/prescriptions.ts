import { z } from 'zod';
import { addDays, UNDATED } from './days';
import { pageOf, pageQuery } from './fields';

export const PRESCRIPTION_KINDS = ['glasses', 'contact_lenses'] as const;
export type PrescriptionKind = (typeof PRESCRIPTION_KINDS)[number];
const kind = z.enum(PRESCRIPTION_KINDS).default('glasses');

export const PRISM_BASES = ['up', 'down', 'in', 'out'] as const;
export type PrismBase = (typeof PRISM_BASES)[number];

/** An eye's two prisms lie across each other: one horizontal and one vertical. */
export function areCrossed(one: PrismBase, other: PrismBase): boolean {
  const isVertical = (base: PrismBase): boolean => base === 'up' || base === 'down';
  return isVertical(one) !== isVertical(other);
}

/** Right comes first, as on paper. */
export const SIDES = ['r', 'l'] as const;
export type Side = (typeof SIDES)[number];

const figure = z.number().nullable();
const prismBase = z.enum(PRISM_BASES).nullable();

/**
 * What the prescriber wrote. An order keeps its own copy of exactly these fields, and the defaults
 * complete a copy that was stored before a field existed.
 */
export const prescriptionValuesSchema = z.object({
  kind,
  date: z.string(),
  expires_on: z.string().nullable(),
  r_sph: figure,
  r_cyl: figure,
  r_axis: figure,
  r_add: figure,
  r_pd: figure,
  r_prism: figure,
  r_base: prismBase,
  r_prism2: figure.default(null),
  r_base2: prismBase.default(null),
  r_bc: figure.default(null),
  r_dia: figure.default(null),
  r_brand: z.string().nullable().default(null),
  l_sph: figure,
  l_cyl: figure,
  l_axis: figure,
  l_add: figure,
  l_pd: figure,
  l_prism: figure,
  l_base: prismBase,
  l_prism2: figure.default(null),
  l_base2: prismBase.default(null),
  l_bc: figure.default(null),
  l_dia: figure.default(null),
  l_brand: z.string().nullable().default(null),
  pd: figure,
  near_pd: figure,
  notes: z.string().nullable(),
});
export type PrescriptionValues = z.output<typeof prescriptionValuesSchema>;

/** An order's stored copy. */
export function parseCopy(stored: string | null): PrescriptionValues | null {
  return stored === null ? null : prescriptionValuesSchema.parse(JSON.parse(stored));
}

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
export const prescriptionQuery = pageQuery.extend({ kind });
export type PrescriptionQuery = z.output<typeof prescriptionQuery>;

/** The figures alone, without the dates and notes. */
export type Refraction = Omit<PrescriptionValues, 'date' | 'expires_on' | 'notes'>;

export const BLANK_REFRACTION: Refraction = {
  kind: 'glasses',
  ...{ r_sph: null, r_cyl: null, r_axis: null, r_add: null, r_pd: null },
  ...{ l_sph: null, l_cyl: null, l_axis: null, l_add: null, l_pd: null },
  ...{ r_prism: null, r_base: null, l_prism: null, l_base: null },
  ...{ r_prism2: null, r_base2: null, l_prism2: null, l_base2: null },
  ...{ r_bc: null, r_dia: null, r_brand: null, l_bc: null, l_dia: null, l_brand: null },
  pd: null,
  near_pd: null,
};

/** The fields that must stay blank in each kind, because they belong to the other. */
export const FOREIGN_FIELDS: Record<PrescriptionKind, (keyof Refraction)[]> = {
  glasses: ['r_bc', 'r_dia', 'r_brand', 'l_bc', 'l_dia', 'l_brand'],
  contact_lenses: [
    ...(['r_pd', 'r_prism', 'r_base', 'r_prism2', 'r_base2'] as const),
    ...(['l_pd', 'l_prism', 'l_base', 'l_prism2', 'l_base2'] as const),
    ...(['pd', 'near_pd'] as const),
  ],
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
  if (date === UNDATED) return UNDATED;
  const twoYearsOn = `${Number(date.slice(0, 4)) + 2}${date.slice(4).replace('-02-29', '-02-28')}`;
  return addDays(expires_on !== null && expires_on < twoYearsOn ? expires_on : twoYearsOn, 1);
}
