import { itemSchema } from '@optical-shop/domain/items';
import { sumOf } from '@optical-shop/domain/money';
import { z } from 'zod';

/** Only what the lines show, so that a stored line outlasts changes to the rest of an item. */
const listedItem = itemSchema.pick({
  id: true,
  name: true,
  sku: true,
  barcode: true,
  price: true,
  cost: true,
  quantity: true,
  active: true,
});

/** An item and how many: to order, to receive or to label. NaN is text that cannot be read. */
export interface GoodsLine {
  item: z.output<typeof listedItem>;
  qty: number;
  unit_cost: number | null;
}

/** JSON holds NaN as null. */
export const storedLineSchema: z.ZodType<GoodsLine> = z.object({
  item: listedItem,
  qty: z.number().catch(NaN),
  unit_cost: z.number().nullable(),
});

/** The latest item goes to the top, where the person scanning can see it. */
export function withOneMore(
  lines: readonly GoodsLine[],
  item: GoodsLine['item'],
  usualCost: number | null,
): GoodsLine[] {
  const earlier = lines.find((line) => line.item.id === item.id);
  const line = { item, qty: (earlier?.qty ?? 0) + 1, unit_cost: earlier?.unit_cost ?? usualCost };
  return [line, ...lines.filter((other) => other !== earlier)];
}

export const unitsOf = (lines: readonly GoodsLine[]): number => sumOf(lines.map(({ qty }) => qty));

export function unreadLine(lines: readonly GoodsLine[]): GoodsLine | undefined {
  return lines.find(({ qty, unit_cost }) => Number.isNaN(qty) || Number.isNaN(unit_cost));
}

export function linesToSend(
  lines: readonly GoodsLine[],
): { item_id: string; qty: number; unit_cost: number | null }[] {
  return lines.flatMap(({ item, qty, unit_cost }) =>
    qty > 0 ? { item_id: item.id, qty, unit_cost } : [],
  );
}
