import { z } from 'zod';
import { daysBetween } from './days';
import { day } from './fields';

export const clockSchema = z.object({
  /** The shop's day by the server's clock. */
  today: z.string(),
  newest_entry_on: z.string(),
  writes_held: z.boolean(),
});
export type Clock = z.output<typeof clockSchema>;

/** The day that the owner was shown, so that they confirm no other. */
export const clockConfirmationSchema = z.object({ today: day });

/** Around midnight, two good clocks can be a day apart. */
export function areFarApart(one: string, other: string): boolean {
  return Math.abs(daysBetween(one, other)) > 1;
}
