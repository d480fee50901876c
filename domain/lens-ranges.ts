import { z } from 'zod';
import { text } from './fields';
import { itemFieldsSchema, newItemSchema } from './items';
import type { Powers } from './lens-matching';
import { because } from './messages';
import { plainNotation, readFigure, showPower } from './prescription-figures';

export const LENS_CATEGORIES = ['lens', 'contact_lens'] as const;
const MOST_IN_RANGE = 600;

const power = (most: number): z.ZodNumber => z.number().min(-most).max(most).multipleOf(0.25);
const step = z.number().min(0.25).max(5).multipleOf(0.25).default(0.25);

/** Each pair of ends may come in either order. */
export const gridSchema = z.object({
  sph_from: power(30),
  sph_to: power(30),
  sph_step: step,
  cyl_from: power(10).default(0),
  cyl_to: power(10).default(0),
  cyl_step: step,
});
type Grid = z.output<typeof gridSchema>;

function between(from: number, to: number, by: number): number[] {
  const length = Math.floor(Math.abs(to - from) / by) + 1;
  return Array.from({ length }, (_, index) => from + Math.sign(to - from) * index * by + 0);
}

export function powersOfGrid(grid: Grid): Powers[] {
  const cyls = between(grid.cyl_from, grid.cyl_to, grid.cyl_step);
  const sphs = between(grid.sph_from, grid.sph_to, grid.sph_step);
  return sphs.flatMap((sph) => cyls.map((cyl) => ({ sph, cyl })));
}

export const lensRangeSchema = newItemSchema
  .pick({ brand: true, cost: true, price: true, quantity: true, reorder_level: true })
  .extend({
    ...itemFieldsSchema.pick({
      tax_rate_id: true,
      tax_code: true,
      supplier_id: true,
      days_of_wear: true,
    }).shape,
    ...gridSchema.shape,
    /** Each item's name and SKU are these, followed by its powers. */
    name: text(170),
    sku: text(50),
    category: z.enum(LENS_CATEGORIES).default('lens'),
  })
  .refine((range) => powersOfGrid(range).length <= MOST_IN_RANGE, {
    ...because('range_too_large', { limit: MOST_IN_RANGE }),
    path: ['sph_to'],
    when: ({ issues }) => issues.length === 0,
  });
export type LensRange = z.output<typeof lensRangeSchema>;

/** `skipped` counts the SKUs that the shop already had. */
export const addedRangeSchema = z.object({ added: z.number(), skipped: z.number() });
export type AddedRange = z.output<typeof addedRangeSchema>;

/** With the minus that a keyboard types and a barcode can hold. */
export const typedPower = (value: number): string => showPower(value).replace('−', '-');

export function namesInRange(
  { name, sku }: Pick<LensRange, 'name' | 'sku'>,
  { sph, cyl }: Powers,
): { name: string; sku: string } {
  const short = (value: number): string => (value ? typedPower(value).replace('.', '') : '+000');
  return {
    name: `${name} SPH ${typedPower(sph)}${cyl ? ` CYL ${typedPower(cyl)}` : ''}`,
    sku: `${sku}${short(sph)}${cyl ? short(cyl) : ''}`,
  };
}

/** Without its sign, 1.50 is more likely a lens's index. */
const POWER = /^(?:[+-]\d+(?:[.,]\d+)?|0[.,]00?|pl|plano)$/;
const POWER_NAME = /^(?:sph|cyl|esf|cil)$/;

/** The SPH, or the SPH and CYL, that a search asks for, and the rest of its text. */
export function powersInSearch(search: string): (Powers & { rest: string }) | null {
  const words = plainNotation(search).split(/[\s/]+/);
  const powers = words.filter((word) => POWER.test(word)).map((word) => readFigure('sph', word));
  const [sph, cyl = 0, third] = powers;
  if (sph === undefined || third !== undefined || powers.some((value) => value % 0.25)) return null;
  const rest = words.filter((word) => !POWER.test(word) && !POWER_NAME.test(word));
  return { sph, cyl, rest: rest.join(' ') };
}
