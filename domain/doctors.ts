import { z } from 'zod';

export const doctorSchema = z.object({
  id: z.string(),
  name: z.string(),
  clinic: z.string().nullable(),
  phone: z.string().nullable(),
  registration_no: z.string().nullable(),
  commission_pct: z.number(),
  active: z.boolean(),
});
export type Doctor = z.output<typeof doctorSchema>;
