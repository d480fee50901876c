import { z } from 'zod';

export const customerSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** A family member shows the phone of the customer that `contact_id` names. */
  phone: z.string(),
  contact_id: z.string().nullable(),
  email: z.string().nullable(),
  birth_date: z.string().nullable(),
  gender: z.string().nullable(),
  notes: z.string().nullable(),
  active: z.boolean(),
  order_count: z.number(),
  balance_due: z.number(),
  created_at: z.string(),
  updated_at: z.string(),
});
export type Customer = z.output<typeof customerSchema>;
