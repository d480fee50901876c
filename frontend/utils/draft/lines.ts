import type { Item } from '@optical-shop/domain/items';
import type { StockLens } from '@optical-shop/domain/lens-matching';
import type { Problem } from '@optical-shop/domain/messages';
import { MAX_QTY } from '@optical-shop/domain/order-requests';
import type { Eye } from '@optical-shop/domain/orders';
import { draftLineSchema, type Draft, type DraftLine } from './schema';

/** A stock item or a free-text service, on its way to a draft. */
export type Sellable = Pick<DraftLine, 'item_id' | 'description' | 'unit_price'> &
  Partial<Pick<DraftLine, 'tax_rate_id' | 'item_tax_rate_id' | 'category' | 'pair'>> & {
    stock?: StockLens;
    /** Given where it was offered for these. */
    eyes?: readonly Eye[];
  };

export function nextLineKey(lines: readonly DraftLine[]): number {
  return Math.max(-1, ...lines.map((line) => line.key)) + 1;
}

/**
 * The line that holds `goods` once it is added. Adding the same again raises the quantity, except
 * on a line tagged for one eye: the next one is most likely for the other eye.
 */
export function lineFor(draft: Draft, goods: Sellable): DraftLine {
  const same = draft.lines.filter(
    ({ item_id, description, pair }) =>
      pair === (goods.pair ?? null) &&
      (goods.item_id ? item_id === goods.item_id : !item_id && description === goods.description),
  );
  const untagged = same.find((line) => line.eye === null && line.qty < MAX_QTY);
  if (untagged) return { ...untagged, qty: untagged.qty + 1 };

  const taken = same.length === 1 ? same[0]?.eye : null;
  const eye = taken ? ({ right: 'left', left: 'right' } as const)[taken] : null;
  return { ...newLine(draft, goods), eye };
}

export function newLine({ lines, remake }: Draft, goods: Sellable): DraftLine {
  const unit_price = remake ? 0 : goods.unit_price;
  return draftLineSchema.parse({ ...goods, key: nextLineKey(lines), qty: 1, unit_price });
}

/** The same goods on the same terms, for the right eye and then the left. */
export function areTwins(right: DraftLine | undefined, left: DraftLine | undefined): boolean {
  const terms = (line: DraftLine): string => JSON.stringify({ ...line, key: 0, eye: null });
  return right?.eye === 'right' && left?.eye === 'left' && terms(right) === terms(left);
}

/** Replaces the line that has this key, or adds it at the end. */
export function withLine(lines: readonly DraftLine[], line: DraftLine): DraftLine[] {
  const known = lines.some(({ key }) => key === line.key);
  return known ? lines.map((old) => (old.key === line.key ? line : old)) : [...lines, line];
}

/** What the server will say to `wanted` units, for an order that already has `held` of them. */
export function stockProblem(
  item: Pick<Item, 'name' | 'quantity' | 'active' | 'made_to_order'>,
  wanted: number,
  held: number,
): Problem | undefined {
  if (!item.active && held === 0) return { key: 'inactive', values: { name: item.name } };
  const left = item.quantity + held;
  if (wanted > left && !item.made_to_order)
    return { key: 'insufficient_stock', values: { left, item: item.name } };
}
