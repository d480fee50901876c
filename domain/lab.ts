import { z } from 'zod';
import { addDays } from './days';
import { pageOf } from './fields';
import type { PairLab } from './pairs';

export const LAB_LISTS = ['to_send', 'at_lab', 'late'] as const;
export type LabList = (typeof LAB_LISTS)[number];

export type LabStage = 'to_send' | 'at_lab' | 'received';

export function labStageOf({ sent_on, received_on }: PairLab): LabStage {
  if (received_on) return 'received';
  return sent_on ? 'at_lab' : 'to_send';
}

/** Where an order's pairs stand, taken together. It matters only while the order is pending. */
export const labStandingSchema = z.object({
  pairs_to_send: z.number(),
  pairs_at_lab: z.number(),
  /** The earliest day on which a pair that is not back is expected. */
  lab_due: z.string().nullable(),
});
export type LabStanding = z.output<typeof labStandingSchema>;

export function labStandingOf(pairs: readonly PairLab[]): LabStanding {
  const stages = pairs.map(labStageOf);
  const awaited = pairs.flatMap((pair) => (pair.received_on ? [] : (pair.expected_on ?? [])));
  return {
    pairs_to_send: stages.filter((stage) => stage === 'to_send').length,
    pairs_at_lab: stages.filter((stage) => stage === 'at_lab').length,
    lab_due: awaited.sort()[0] ?? null,
  };
}

/** A lab that the shop has used lately, with the days that it was last given for a job. */
const labSchema = z.object({ name: z.string(), days: z.number().nullable() });
export type Lab = z.output<typeof labSchema>;
export const labPageSchema = pageOf(labSchema);

/** The step that sends a pair today. It is expected after as many days as the lab was last given. */
export function sendingTo(pair: PairLab, lab: Lab | undefined, today: string): Partial<PairLab> {
  // A pair that already names its lab goes there.
  if (!lab || (pair.lab ?? lab.name) !== lab.name) return { sent_on: today };
  const expected_on = pair.expected_on ?? (lab.days === null ? null : addDays(today, lab.days));
  return { lab: lab.name, sent_on: today, expected_on };
}
