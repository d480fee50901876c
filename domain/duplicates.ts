import { z } from 'zod';
import { customerFields, customerSchema } from './customers';
import { id } from './fields';

export const namesakeQuery = customerFields.pick({ name: true, birth_date: true });
export type NamesakeQuery = z.output<typeof namesakeQuery>;

export const mergeSchema = z.object({ from_id: id });

/** The details that a merge fills in where they are blank, and otherwise keeps in the notes. */
export const MERGED_DETAILS = customerFields
  .omit({ contact_id: true, notes: true, do_not_contact: true })
  .keyof();
export type MergedDetail = z.output<typeof MERGED_DETAILS>;

const details = z.array(z.object({ field: MERGED_DETAILS, value: z.string() }));

export const mergePreviewSchema = z.object({
  stays: customerSchema,
  leaves: customerSchema,
  moved: z.object({ orders: z.number(), prescriptions: z.number(), family: z.number() }),
  filled: details,
  noted: details,
  total_spent: z.number(),
  balance_due: z.number(),
});
export type MergePreview = z.output<typeof mergePreviewSchema>;
