import type { Order, OrderLine } from '@optical-shop/domain/orders';
import { isLensLine, linesToRemake } from '@optical-shop/domain/pairs';
import { contentsOf } from './draft';
import { linesIn, spelledOut, withoutPair } from './pairs';
import type { Draft } from './schema';

// Drafts that start from an earlier order.

/** Today's price for each line, where there is one. */
type Prices = readonly (number | undefined)[];

/** The same job once more. The old discounts and due date belonged to the old sale. */
function repeatOf(order: Order, blank: Draft, prices: Prices): Draft {
  const copy = contentsOf(order);
  return {
    ...blank,
    ...copy,
    customer: { id: order.customer_id, name: order.customer_name },
    pairs: copy.pairs.map((pair) => ({ ...pair, id: null })),
    lines: copy.lines.map((line, at) => ({
      ...line,
      unit_price: prices[at] ?? line.unit_price,
      discount: blank.discount,
    })),
    discount: blank.discount,
    due_date: blank.due_date,
    shop_note: '',
  };
}

const linkTo = ({ id, order_no }: Order): NonNullable<Draft['again']> => ({
  order_id: id,
  order_no,
  boxes_only: false,
});

/** A new sale gets real pairs, since an implied one would not take the prescription rate. */
export function againOf(order: Order, blank: Draft, prices: Prices): Draft {
  const draft = repeatOf(order, blank, prices);
  const [pair] = draft.pairs;
  const hasNoLenses = pair?.use === null && !linesIn(draft, pair.key).some(isLensLine);
  const goods = hasNoLenses ? withoutPair(draft, pair.key) : spelledOut(draft);
  return { ...draft, ...goods, again: linkTo(order) };
}

export function keptBoxes({ lines }: Order): OrderLine[] {
  const boxes = lines.filter(({ category }) => category === 'contact_lens');
  return linesToRemake(
    boxes.map((line) => ({ ...line, pair: null })),
    null,
  );
}

/** Only the order's contact lenses, on the customer's newest prescription for them. */
export function boxesOf(order: Order, blank: Draft, prices: Prices): Draft {
  const { customer, lines } = repeatOf({ ...order, lines: keptBoxes(order) }, blank, prices);
  return {
    ...blank,
    customer,
    lines,
    awaits_prescription: true,
    awaits_contact_prescription: true,
    again: { ...linkTo(order), boxes_only: true },
  };
}

/** The pairs of which something was kept, and null if any plain goods were. */
export function remakeChoices({ pairs, lines }: Order): (number | null)[] {
  return [...pairs.keys(), null].filter((pair) => linesToRemake(lines, pair).length > 0);
}

/** One pair, or the plain goods, at no charge and less what was returned. */
export function remakeOf(
  order: Order,
  blank: Draft,
  pair: number | null = remakeChoices(order)[0] ?? null,
): Draft {
  const kept = linesToRemake(order.lines, pair);
  const isPlain = pair === null && order.pairs.length > 0;
  const part = {
    ...order,
    pairs: order.pairs.filter((_, index) => index === pair),
    lines: kept.map((line) => ({ ...line, unit_price: 0, pair: pair === null ? null : 0 })),
    prescription_id: isPlain ? null : order.prescription_id,
    contact_prescription_id: pair === null ? order.contact_prescription_id : null,
  };
  const remake = { order_id: order.id, order_no: order.order_no, reason: '', pair };
  return { ...repeatOf(part, blank, []), remake };
}
