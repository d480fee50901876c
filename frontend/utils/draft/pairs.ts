import { foldText } from '@optical-shop/domain/folding';
import type { PairUse } from '@optical-shop/domain/made-to';
import { isImplied, isLensLine } from '@optical-shop/domain/pairs';
import { draftPairSchema, type Draft, type DraftLine, type DraftPair } from './schema';

/** The part of a draft that says what belongs together. */
export type Goods = Pick<Draft, 'lines' | 'pairs'>;

type Kind = Pick<DraftLine, 'item_id' | 'category' | 'eye'>;

export const isService = ({ item_id }: Pick<Kind, 'item_id'>): boolean => item_id === null;
export const isFrame = ({ category }: Kind): boolean => category === 'frame';

/** A lens item, or a service for one eye, as against a coating for the whole pair. */
export function isLens(line: Kind): boolean {
  return line.category === 'lens' || (isService(line) && line.eye !== null);
}

export function linesIn({ lines }: Pick<Goods, 'lines'>, pair: string | null): DraftLine[] {
  return lines.filter((line) => line.pair === pair);
}

export function pairIndexOf({ pairs }: Pick<Goods, 'pairs'>, line: DraftLine): number | null {
  const index = pairs.findIndex(({ key }) => key === line.pair);
  return index < 0 ? null : index;
}

/** Only uses that leave the powers as written are read from a name. */
function namedUse(lines: readonly DraftLine[]): PairUse {
  const names = foldText(lines.map((line) => (isFrame(line) ? '' : line.description)).join(' '));
  if (/progres|varifocal|multifocal/.test(names)) return 'progressive';
  return /bifocal/.test(names) ? 'bifocal' : 'distance';
}

/** Until someone chooses a pair's use, it follows the names of its lenses. */
export function withLikelyUses({ lines, pairs }: Goods): Goods {
  const likely = (pair: DraftPair): DraftPair => {
    const use = pair.use_guessed ? namedUse(linesIn({ lines }, pair.key)) : pair.use;
    return use === pair.use ? pair : { ...pair, use };
  };
  const next = pairs.map(likely);
  return { lines, pairs: next.every((pair, at) => pair === pairs[at]) ? pairs : next };
}

export function withPairChanged(goods: Goods, key: string, changes: Partial<DraftPair>): Goods {
  const { lines, pairs } = changes.use ? spelledOut(goods) : goods;
  return { lines, pairs: pairs.map((pair) => (pair.key === key ? { ...pair, ...changes } : pair)) };
}

/** An implied pair holds cases and cloths too. One that has a use holds only what is made. */
export function spelledOut(goods: Goods): Goods {
  if (!isImplied(goods.pairs)) return goods;
  const lines = goods.lines.map((line) =>
    isFrame(line) || isLensLine(line) ? line : { ...line, pair: null },
  );
  const pairs = goods.pairs.map((pair) => ({ ...pair, use_guessed: true }));
  return withLikelyUses({ lines, pairs });
}

/** The frame that was picked last, unless a pair has been worked on since. */
export function waitingFrame({ lines }: Goods): DraftLine | undefined {
  const last = lines.filter((line) => line.pair !== null || isFrame(line)).at(-1);
  return last?.pair === null ? last : undefined;
}

/** A new pair takes the waiting frame. The first also takes the services that were typed so far. */
export function withNewPair(before: Goods): Goods & { key: string } {
  const goods = spelledOut(before);
  let count = goods.pairs.length;
  while (goods.pairs.some((pair) => pair.key === `new-${count}`)) count += 1;
  const key = `new-${count}`;
  const frame = waitingFrame(goods);
  const joins = (line: DraftLine): boolean =>
    line === frame || (goods.pairs.length === 0 && (isService(line) || isLens(line)));
  const lines = goods.lines.map((line) => (joins(line) ? { ...line, pair: key } : line));
  const pair = draftPairSchema.parse({ key, use: 'distance', use_guessed: true });
  return { ...withLikelyUses({ lines, pairs: [...goods.pairs, pair] }), key };
}

/** "Add another pair" starts empty: a frame that lies loose may be plain sunglasses. */
export function withAnotherPair(goods: Goods): Goods {
  const { lines, pairs } = withNewPair(goods);
  return { pairs, lines: goods.pairs.length === 0 ? lines : spelledOut(goods).lines };
}

export function withoutPair({ lines, pairs }: Goods, key: string): Goods {
  return {
    lines: lines.map((line) => (line.pair === key ? { ...line, pair: null } : line)),
    pairs: pairs.filter((pair) => pair.key !== key),
  };
}

/** A lone pair that formed by itself, and was told nothing, goes when its lenses do. */
export function withoutLines(before: Goods, keys: readonly number[]): Goods {
  const goods = {
    pairs: before.pairs,
    lines: before.lines.filter(({ key }) => !keys.includes(key)),
  };
  const [pair, second] = goods.pairs;
  if (!pair || second) return withLikelyUses(goods);
  const isUntouched =
    pair.use_guessed &&
    !(pair.id ?? pair.r_fitting_height ?? pair.l_fitting_height ?? pair.own_frame);
  const isSpent = isUntouched && !linesIn(goods, pair.key).some(isLensLine);
  return isSpent ? withoutPair(goods, pair.key) : withLikelyUses(goods);
}
