import { z } from 'zod';
import { authorSchema } from './authors';
import { addDays } from './days';
import { optional, pageOf, pageQuery, text } from './fields';
import type { Eye } from './orders';

export const RECALL_KINDS = ['eye_test', 'contact_lenses', 'uncollected'] as const;
export type RecallKind = (typeof RECALL_KINDS)[number];
const kind = z.enum(RECALL_KINDS);

/** How long a contact keeps someone off a list. */
export const QUIET_DAYS = 30;
export const DAYS_TO_COLLECT = 7;
export const LENS_RECALL_LAPSES_AFTER = 365;
const DAYS_TO_REORDER = 14;
/** Keeps the day within the calendar, whatever was typed. */
const LONGEST_SUPPLY = 36_500;

export const recallQuery = pageQuery.extend({ kind });
export type RecallQuery = z.output<typeof recallQuery>;

const recallSchema = z.object({
  kind,
  customer_id: z.string(),
  due_on: z.string(),
  name: z.string(),
  phone: z.string(),
  phone_e164: z.string().nullable(),
  /** The order that waits to be collected, or that the lenses came on. */
  order_id: z.string().nullable(),
  order_no: z.string().nullable(),
  /** For contact lenses: the day on which the first eye has none left. */
  runs_out_on: z.string().nullable(),
  last_contact_on: z.string().nullable(),
});
export type Recall = z.output<typeof recallSchema>;
export const recallPageSchema = pageOf(recallSchema);

export const newContactSchema = z.object({ about: kind, note: optional(text(500)) });
export type NewContact = z.output<typeof newContactSchema>;

export const contactSchema = z.object({
  id: z.string(),
  customer_id: z.string(),
  about: kind,
  note: z.string().nullable(),
  day: z.string(),
  ...authorSchema.shape,
});
export type Contact = z.output<typeof contactSchema>;
export const contactPageSchema = pageOf(contactSchema);

export interface LensBoxes {
  eye: Eye | null;
  /** How many the customer kept. */
  boxes: number;
  days_of_wear: number | null;
}

/** When the first eye runs out, and when to say so. Null if no box tells how long it lasts. */
export function lensSupply(
  deliveredOn: string,
  lines: readonly LensBoxes[],
): { runs_out_on: string; due_on: string } | null {
  const daysFor = (eye: Eye | null): number =>
    lines
      .filter((line) => line.eye === eye)
      .reduce((days, line) => days + line.boxes * (line.days_of_wear ?? 0), 0);
  // Some people wear a lens in one eye only.
  const worn = [daysFor('right'), daysFor('left')]
    .map((days) => days + daysFor(null) / 2)
    .filter((days) => days > 0);
  if (worn.length === 0) return null;
  const days = Math.floor(Math.min(...worn, LONGEST_SUPPLY));
  return {
    runs_out_on: addDays(deliveredOn, days),
    due_on: addDays(deliveredOn, Math.max(days - DAYS_TO_REORDER, Math.ceil(days / 2))),
  };
}
