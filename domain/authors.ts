import { z } from 'zod';

/** Who made an entry. Until they have given a name, their e-mail address stands for it. */
export const authorSchema = z.object({ created_by_email: z.string(), created_by_name: z.string() });
export type Author = z.output<typeof authorSchema>;
