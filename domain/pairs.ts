import { z } from 'zod';
import { day, id, optional, text } from './fields';
import type { ItemCategory } from './items';
import { READING_FIELDS } from './lens-check';
import { PAIR_USES } from './made-to';
import { because } from './messages';

export const MAX_PAIRS = 10;

export const fittingHeight = optional(z.number().min(5).max(50).multipleOf(0.5));
export const pairIndex = z
  .int()
  .min(0)
  .max(MAX_PAIRS - 1);

export const pairRequestSchema = z.object({
  /** An edit sends it back, so that the pair keeps its lab steps and its check. */
  id: optional(id),
  /** Null only for an implied pair that an edit sends back. */
  use: z.enum(PAIR_USES).nullable(),
  /** Describes the customer's own frame, which stands in for a frame line. */
  own_frame: optional(text(200)),
  intermediate_add: optional(z.number().min(0.25).max(4).multipleOf(0.25)),
  r_fitting_height: fittingHeight,
  l_fitting_height: fittingHeight,
});
export type PairRequest = z.output<typeof pairRequestSchema>;

export const pairParams = z.object({ id, index: z.coerce.number<number>().int().min(0) });

/** `pair_id` is the pair that the person saw. If another has taken its place, nothing is saved. */
const aboutPair = z.object({ pair_id: optional(id) });

export const labStepSchema = aboutPair.extend({
  lab: optional(text(100)),
  lab_reference: optional(text(100)),
  sent_on: optional(day),
  expected_on: optional(day),
  received_on: optional(day),
});
export type LabStep = z.output<typeof labStepSchema>;

const reading = (least: number, most: number): typeof fittingHeight =>
  optional(
    z
      .number()
      .min(least)
      .max(most)
      .refine(
        (value) => Number(value.toFixed(2)) === value,
        because('too_many_decimals', { decimals: 2 }),
      ),
  );
const [sph, cyl, axis, add, pd] = [
  reading(-40, 40),
  reading(-20, 20),
  reading(0, 180),
  reading(0, 10),
  reading(10, 50),
];

export const readingsSchema = aboutPair
  .extend({
    ...{ r_sph: sph, r_cyl: cyl, r_axis: axis, r_add: add, r_pd: pd },
    ...{ l_sph: sph, l_cyl: cyl, l_axis: axis, l_add: add, l_pd: pd },
  })
  .refine((readings) => READING_FIELDS.some((field) => typeof readings[field] === 'number'), {
    path: ['r_sph'],
    ...because('no_readings'),
  });
export type NewReadings = z.output<typeof readingsSchema>;

const CHECK_OUTCOMES = ['sent_back', 'accepted'] as const;

/** What is done about a pair that failed its check. */
export const outcomeSchema = aboutPair
  .extend({ outcome: z.enum(CHECK_OUTCOMES), reason: optional(text(500)) })
  .refine(({ outcome, reason }) => outcome === 'sent_back' || Boolean(reason), {
    path: ['reason'],
    ...because('accepting_needs_reason'),
  });
export type CheckOutcome = z.output<typeof outcomeSchema>;

const word = z.string().nullable().default(null);
const figure = z.number().nullable().default(null);

export const pairCheckSchema = z.object({
  passed: z.boolean(),
  failures: z.array(z.enum(READING_FIELDS)),
  readings: z.partialRecord(z.enum(READING_FIELDS), z.number().nullable()),
  outcome: z.enum(CHECK_OUTCOMES).nullable(),
  reason: z.string().nullable(),
});
export type PairCheck = z.output<typeof pairCheckSchema>;

export const pairLabSchema = z.object({
  lab: word,
  lab_reference: word,
  sent_on: word,
  expected_on: word,
  received_on: word,
});
export type PairLab = z.output<typeof pairLabSchema>;

/** The defaults complete a pair that is new, or was stored before a field existed. */
export const pairSchema = z.object({
  id: z.string(),
  use: z.enum(PAIR_USES).nullable().default(null),
  own_frame: word,
  intermediate_add: figure,
  r_fitting_height: figure,
  l_fitting_height: figure,
  ...pairLabSchema.shape,
  check: pairCheckSchema.nullable().default(null),
});
export type Pair = z.output<typeof pairSchema>;

/** It passed its check, or was accepted all the same. */
export function isCleared({ check }: Pair): boolean {
  return check !== null && (check.passed || check.outcome === 'accepted');
}

/** It failed its check, and has neither been accepted nor come back from the lab since. */
export function hasOpenFailure(pair: Pair): boolean {
  const isRemade = pair.check?.outcome === 'sent_back' && pair.received_on !== null;
  return pair.check !== null && !isCleared(pair) && !isRemade;
}

export function hasGoneToLab({ pairs }: { pairs: readonly Pair[] }): boolean {
  return pairs.some(({ sent_on }) => sent_on !== null);
}

/** An implied pair stands alone and has no use. Its lines follow from their categories. */
export function isImplied(pairs: readonly Pick<Pair, 'use'>[]): boolean {
  return pairs.length === 1 && pairs[0]?.use === null;
}

/** A service has no category. */
export function joinsImpliedPair(category: ItemCategory | null): boolean {
  return category !== 'contact_lens' && category !== 'solution';
}

/** What makes a pair's lenses: lens items, and services such as a coating. */
export function isLensLine({ category }: { category: ItemCategory | null }): boolean {
  return category === null || category === 'lens';
}

/** What a remake of one pair copies: its lines, less what was returned. Null is the plain goods. */
export function linesToRemake<
  Line extends { pair: number | null; qty: number; returned_qty: number },
>(lines: readonly Line[], pair: number | null): Line[] {
  return lines
    .filter((line) => line.pair === pair && line.qty > line.returned_qty)
    .map((line) => ({ ...line, qty: line.qty - line.returned_qty }));
}
