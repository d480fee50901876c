import { fitOf, type StockLens } from '@optical-shop/domain/lens-matching';
import { madeTo } from '@optical-shop/domain/made-to';
import { MAX_QTY } from '@optical-shop/domain/order-requests';
import { EYES, type Eye } from '@optical-shop/domain/orders';
import { isImplied, joinsImpliedPair, MAX_PAIRS } from '@optical-shop/domain/pairs';
import type { PrescriptionKind, Refraction } from '@optical-shop/domain/prescriptions';
import { lineFor, newLine, withLine, type Sellable } from './lines';
import {
  isLens,
  isService,
  linesIn,
  waitingFrame,
  withLikelyUses,
  withNewPair,
  type Goods,
} from './pairs';
import type { Draft, DraftLine } from './schema';

/** The prescription of each kind that the order has, or gets as soon as it needs one. */
export type Prescribed = Partial<Record<PrescriptionKind, Refraction>>;

export const SIDE_OF = { right: 'r', left: 'l' } as const;

export function eyesWithoutLens(lines: readonly DraftLine[]): Eye[] {
  const lenses = lines.filter(isLens);
  return EYES.filter((eye) => !lenses.some((line) => (line.eye ?? eye) === eye));
}

type Placed = Goods & { key: string | null };

/** The pair that goods of this kind go to, which may have to be formed first. */
export function placeFor(
  goods: Goods & Pick<Draft, 'walk_in'>,
  kind: Pick<Sellable, 'item_id' | 'category'>,
): Placed {
  const { lines, pairs } = goods;
  const into = (key: string | undefined): Placed => ({ lines, pairs, key: key ?? null });
  const latestWith = (hasRoom: (held: DraftLine[]) => boolean): string | undefined =>
    pairs.filter(({ key }) => hasRoom(linesIn(goods, key))).at(-1)?.key;
  if (goods.walk_in) return into(undefined);
  if (isImplied(pairs))
    return into(joinsImpliedPair(kind.category ?? null) ? pairs[0]?.key : undefined);

  if (kind.category === 'frame') {
    if (pairs.length === 0 && lines.some(isService) && !waitingFrame(goods))
      return withNewPair(goods);
    const bare = pairs.filter(({ own_frame }) => !own_frame).map(({ key }) => key);
    const framed = lines.flatMap((line) => (line.category === 'frame' ? line.pair : []));
    return into(bare.filter((key) => !framed.includes(key)).at(-1));
  }
  if (kind.category !== 'lens' && !isService(kind)) return into(undefined);

  const unglazed = latestWith((held) => eyesWithoutLens(held).length > 0);
  const last = pairs.at(-1)?.key;
  if (kind.category === 'lens' && unglazed) return into(unglazed);
  const formsOne = waitingFrame(goods) ?? (kind.category === 'lens' && !last);
  return formsOne && pairs.length < MAX_PAIRS ? withNewPair(goods) : into(last);
}

function matchingEyes(stock: StockLens | undefined, values: Refraction | undefined): Eye[] {
  return EYES.filter((eye) => stock && values && fitOf(stock, values, SIDE_OF[eye]) === 'matches');
}

/** A lens goes to the eyes that its power fits, or else to each eye that has none yet. */
function eyesForLens(placed: Placed, goods: Sellable, written: Refraction | undefined): Eye[] {
  const pair = placed.pairs.find(({ key }) => key === placed.key);
  const held = linesIn(placed, placed.key);
  const matching = matchingEyes(goods.stock, written && pair && madeTo(written, pair).powers);
  const bare = eyesWithoutLens(held);
  const choices = [matching.filter((eye) => bare.includes(eye)), bare, matching];
  const eyes = choices.find((choice) => choice.length > 0) ?? EYES;
  // Scanning the second of two like lenses must not make four.
  const has = (eye: Eye): boolean =>
    held.some((line) => line.item_id === goods.item_id && (line.eye ?? eye) === eye);
  return eyes.filter((eye) => !has(eye));
}

/** The draft with these goods, and the line that holds them. Nothing, if their pair has them. */
export function withGoods(
  draft: Draft,
  goods: Sellable,
  prescribed: Prescribed = {},
): (Goods & { added: DraftLine }) | undefined {
  const placed = goods.pair ? { ...draft, key: goods.pair } : placeFor(draft, goods);
  const wanted = { ...goods, pair: placed.key };
  let { lines } = placed;
  let added: DraftLine | undefined;

  const fitting =
    goods.category === 'contact_lens' ? matchingEyes(goods.stock, prescribed.contact_lenses) : [];
  const eyes =
    goods.eyes ??
    (goods.category === 'lens' && placed.key
      ? eyesForLens(placed, goods, prescribed.glasses)
      : undefined) ??
    (fitting.length === 1 ? fitting : undefined);
  for (const eye of eyes ?? [null]) {
    const now = { ...draft, lines };
    const same = linesIn(now, placed.key).find(
      (line) => line.item_id === goods.item_id && line.eye === eye && line.qty < MAX_QTY,
    );
    const line = !eye
      ? lineFor(now, wanted)
      : same
        ? { ...same, qty: same.qty + 1 }
        : { ...newLine(now, wanted), eye, both_eyes: eyes?.length === 2 };
    lines = withLine(lines, line);
    added ??= line;
  }
  return added && { ...withLikelyUses({ lines, pairs: placed.pairs }), added };
}
