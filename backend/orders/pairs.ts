import type { ItemCategory } from '@optical-shop/domain/items';
import { labStandingOf, type LabStanding } from '@optical-shop/domain/lab';
import type { OrderContents } from '@optical-shop/domain/order-requests';
import {
  isImplied,
  joinsImpliedPair,
  pairSchema,
  type Pair,
  type PairRequest,
} from '@optical-shop/domain/pairs';
import { newId } from '../db/columns';
import { invalidField, Refusal } from '../http/refusal';
import type { OrderRow } from './tables';

const HEIGHTS = ['r_fitting_height', 'l_fitting_height'] as const;

export function pairsOf(order: Pick<OrderRow, 'pairs'>): Pair[] {
  return (JSON.parse(order.pairs) as unknown[]).map((pair) => pairSchema.parse(pair));
}

/** An order's pairs, and the columns that follow from them. Nothing else sets these. */
export function pairColumns(pairs: readonly Pair[]): LabStanding & Pick<OrderRow, 'pairs'> {
  return { pairs: JSON.stringify(pairs), ...labStandingOf(pairs) };
}

export interface Pairing {
  pairs: Pair[];
  /** The index of each line's pair, or null for plain goods. */
  ofLine: (number | null)[];
}

/** The pairs that a request gives or implies. Each keeps the lab steps of its `earlier` self. */
export function formPairs(
  contents: OrderContents,
  categories: readonly (ItemCategory | null)[],
  earlier: readonly Pair[],
): Pairing {
  const sent = contents.pairs;
  if (!sent && earlier.length > 0 && !isImplied(earlier)) throw new Refusal(409, 'pairs_left_out');
  if (!sent || isImplied(sent)) return implyPair(contents, categories, earlier);

  const ofLine = contents.lines.map(({ pair = null }, position) => {
    if (pair === null || pair < sent.length) return pair;
    throw invalidField(`lines.${position}.pair`, { key: 'no_such_pair' });
  });
  const pairs = sent.map((request, index) => {
    const isRepeat = sent.findIndex(({ id }) => id === request.id) < index;
    const kept = isRepeat ? undefined : earlier.find(({ id }) => id === request.id);
    const { r_fitting_height, l_fitting_height } = contents;
    return pairFrom(
      { ...(index === 0 && { r_fitting_height, l_fitting_height }), ...request },
      kept,
    );
  });
  return { pairs, ofLine };
}

function pairFrom(request: PairRequest, kept: Pair | undefined): Pair {
  const { use, own_frame, intermediate_add, r_fitting_height, l_fitting_height } = request;
  return pairSchema.parse({
    ...kept,
    id: kept?.id ?? newId(),
    intermediate_add: use === 'intermediate' ? intermediate_add : null,
    ...{ use, own_frame, r_fitting_height, l_fitting_height },
  });
}

/** A pair that would hold no line is not formed: nothing of it could go to a lab. */
function implyPair(
  contents: OrderContents,
  categories: readonly (ItemCategory | null)[],
  earlier: readonly Pair[],
): Pairing {
  const [sent] = contents.pairs ?? [];
  const kept = sent ? earlier.find(({ id }) => id === sent.id) : earlier[0];
  const request: PairRequest = { use: null, own_frame: kept?.own_frame, ...sent };
  // A program that sends an order back as it read it may have changed a height in either place.
  for (const height of HEIGHTS) {
    const isChanged = contents[height] !== undefined && contents[height] !== kept?.[height];
    if (!sent || isChanged) request[height] = contents[height];
  }
  const isForGlasses =
    Boolean(sent ?? contents.prescription_id) ||
    HEIGHTS.some((height) => request[height]) ||
    contents.lines.some(({ eye }) => eye);
  const ofLine = categories.map((kind) => (isForGlasses && joinsImpliedPair(kind) ? 0 : null));
  return { pairs: ofLine.includes(0) ? [pairFrom(request, kept)] : [], ofLine };
}

/** The order's own two heights are its first pair's. */
export function heightColumns(
  pairs: readonly Pair[],
  contents: OrderContents,
): Pick<OrderRow, (typeof HEIGHTS)[number]> {
  const { r_fitting_height = null, l_fitting_height = null } = pairs[0] ?? contents;
  return { r_fitting_height, l_fitting_height };
}
