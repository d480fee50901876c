import { z } from 'zod';
import { because } from './messages';
import { MAX_AMOUNT } from './money';

/** With the `u` flag, a whole pair of surrogates is one character, and does not match. */
const HALF_CHARACTER = /[\ud800-\udfff]/u;

/** Text that may be empty. Every text field starts from this, to keep out what PostgreSQL refuses. */
export function anyText(longest: number): z.ZodString {
  return z
    .string()
    .max(longest)
    .refine((value) => !value.includes('\0'), because('holds_nul'))
    .refine((value) => !HALF_CHARACTER.test(value), because('holds_half_character'));
}

/** Required text, trimmed. */
export function text(longest: number): z.ZodString {
  return anyText(longest).trim().min(1);
}

/** A value that may be left out (no change), or be null or blank (none). */
export function optional<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodOptional<z.ZodType<z.output<Schema> | null, z.input<Schema> | '' | null>> {
  const blankAsNull = (value: z.input<Schema> | '' | null): unknown =>
    typeof value === 'string' && value.trim() === '' ? null : value;
  return z.preprocess(blankAsNull, schema.nullable()).optional();
}

/** Any short text passes, so that an id which names nothing reads as "not found". */
export const id = text(64);
export const idParams = z.object({ id });

export const emailAddress = z.string().trim().toLowerCase().max(254).pipe(z.email());

export const day = z.iso
  .date({ abort: true })
  .refine((value) => value >= '1900' && value < '2200', because('day_out_of_range'));

/** Money in minor units. */
export const amount = z
  .int()
  .min(0)
  .refine((value) => value <= MAX_AMOUNT, because('amount_too_large'));

export function percentage(decimals: number): z.ZodNumber {
  return z
    .number()
    .min(0)
    .max(100)
    .refine(
      (value) => Number(value.toFixed(decimals)) === value,
      because('too_many_decimals', { decimals }),
    );
}

/** `true` or `false` in a query string. */
export const flag = z.stringbool().optional();
export const searchText = optional(text(100));

export const pageQuery = z.object({
  limit: z.coerce.number<number>().int().min(1).max(200).default(50),
  cursor: optional(text(8000)),
});
export type PageQuery = z.output<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  next_cursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; next_cursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), next_cursor: z.string().nullable() });
}

/** The body of every answer with a status of 400 or more. */
export const refusalSchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  details: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
});
export type RefusalBody = z.output<typeof refusalSchema>;
