import { z } from 'zod';
import { EYES } from './orders';

export const usualBoxesSchema = z.object({
  /** Null for someone who has never bought contact lenses. */
  order_id: z.string().nullable(),
  boxes: z.array(
    z.object({ description: z.string(), eye: z.enum(EYES).nullable(), qty: z.number() }),
  ),
});
export type UsualBoxes = z.output<typeof usualBoxesSchema>;
