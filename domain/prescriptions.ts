import { z } from 'zod';

export const PRISM_BASES = ['up', 'down', 'in', 'out'] as const;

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
  created_at: z.string(),
});
export type Prescription = z.output<typeof prescriptionSchema>;
