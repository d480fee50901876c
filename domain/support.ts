import { z } from 'zod';
import { anyText, text } from './fields';
import { because } from './messages';

const MOST_FACTS = 30;
const plainFact = z.union([anyText(500), z.number(), z.boolean(), z.null()]);
const fact = z.union([
  plainFact,
  z.array(plainFact).max(MOST_FACTS),
  z.record(text(60), plainFact),
]);

export const newTicketSchema = z.object({
  subject: text(150),
  message: text(5000),
  app_info: z
    .record(text(60), fact)
    .refine(
      (facts) => Object.keys(facts).length <= MOST_FACTS,
      because('too_many', { limit: MOST_FACTS }),
    )
    .default({}),
});
export type NewTicket = z.output<typeof newTicketSchema>;

export const ticketSchema = z.object({
  id: z.string(),
  shop_id: z.string(),
  user_id: z.string(),
  /** The author's. */
  email: z.string(),
  subject: z.string(),
  message: z.string(),
  app_info: z.record(z.string(), fact),
  status: z.enum(['open', 'answered', 'closed']),
  reply: z.string().nullable(),
  created_at: z.string(),
});
export type Ticket = z.output<typeof ticketSchema>;
