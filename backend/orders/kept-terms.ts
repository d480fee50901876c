import type { LineRequest } from '@optical-shop/domain/order-requests';
import { lineTotal } from '@optical-shop/domain/totals';
import { invalidField } from '../http/refusal';
import type { LineRow } from './tables';

type Likeness = (line: LineRequest, old: LineRow) => boolean;

const sameGoods: Likeness = (line, old) =>
  line.item_id
    ? line.item_id === old.item_id
    : !old.item_id && line.description === old.description;
const sameEye: Likeness = (line, old) => sameGoods(line, old) && (line.eye ?? null) === old.eye;
const unchanged: Likeness = (line, old) =>
  sameEye(line, old) && line.qty === old.qty && line.unit_price === old.unit_price;

/** Lines have no id in a request, so each takes the earlier one that is most like it. */
function earlierSelves(
  lines: readonly LineRequest[],
  earlier: readonly LineRow[],
): (LineRow | undefined)[] {
  const selves: (LineRow | undefined)[] = [];
  for (const isLike of [unchanged, sameEye, sameGoods]) {
    lines.forEach((line, index) => {
      selves[index] ??= earlier.find((old) => !selves.includes(old) && isLike(line, old));
    });
  }
  return selves;
}

/** A program that knows nothing of a line's discount or chosen rate must not wipe them. */
export function withKeptTerms(
  lines: readonly LineRequest[],
  earlier: readonly LineRow[],
): LineRequest[] {
  const selves = earlierSelves(lines, earlier);
  return lines.map((line, index) => {
    const old = selves[index];
    const {
      discount = old?.discount,
      tax_rate_id = old?.tax_rate_chosen ? old.tax_rate_id : null,
    } = line;
    if (lineTotal({ ...line, discount: discount ?? 0 }) < 0)
      throw invalidField(`lines.${index}.discount`, { key: 'discount_above_line' });
    return { ...line, discount, tax_rate_id };
  });
}
