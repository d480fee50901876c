import { readFigure } from '../prescription-figures';
import { SIDES, type Side } from '../prescriptions';
import { followsPause, isFigure, isLabel, type Token } from './tokens';
import type { Part } from './vocabulary';

/** Without a part, it is a column that we have no box for. */
export interface Column {
  part?: Part;
  sides?: Side[];
}

export interface Placing extends Column {
  token: Token;
  label?: Token;
  /** A table's heading gave it its column. */
  isTabled?: boolean;
}

/** An order in which figures without a label may come, and how unlikely it is. */
export interface Order {
  columns: Column[];
  doubt: number;
  isTable?: boolean;
}

const order = (doubt: number, ...parts: Part[]): Order => ({
  doubt,
  columns: parts.map((part) => ({ part })),
});
export const LABELS_ONLY = [order(0)];
export const USUAL_ORDERS = [
  order(0, 'sph', 'cyl', 'axis', 'add'),
  order(10, 'axis', 'cyl', 'sph', 'add'),
  order(10, 'sph', 'axis', 'cyl', 'add'),
  order(10, 'cyl', 'axis', 'sph', 'add'),
];

/** What speaks against a reading. Equal amounts are deliberate: they make two readings a tie. */
const DOUBT = { leftOver: 30, incomplete: 20, bareInteger: 15, odd: 10, rare: 5, dash: 4, late: 1 };
const MOST_CELLS = 16;

/** Whether it is written like such a figure. Its range is checked only when it is placed. */
export function looksLike(part: Part | undefined, token: Token): boolean {
  if (token.type !== 'figure') return true;
  const text = token.text.replace(/^- /, '');
  if (token.prismBase || /[δ∆]$/.test(text)) return part === 'prism';
  if (part === 'axis') return /^\d{1,3}(?:[.,]0+)?(?: ?°)?$/.test(text);
  if (text.endsWith('°')) return false;
  if (part === 'sph' || part === 'cyl') return true;
  if (part === 'add') return !text.startsWith('-') && readFigure('add', text) <= 4;
  if (!/^[\d.]/.test(text)) return false;
  if (part === 'pd' || part === 'near_pd') return readFigure('pd', text) >= 20;
  return part === undefined || readFigure('pd', text) <= 25;
}

/** Tries every way to give these figures their columns, and keeps what the likeliest all agree on. */
export function certainColumns(tokens: Token[], orders: Order[]): Placing[] {
  const cells = tokens.filter((token) => isFigure(token) || token.type === 'blank');
  if (cells.length > MOST_CELLS) return [];
  let [best, least] = [[] as Placing[], Infinity];

  function extend(order: Order, placed: Placing[], at: number, from: number, doubt: number): void {
    if (doubt > least) return;
    const token = cells[at];
    if (!token) {
      const total = doubt + doubtOfWhole(tokens, placed, order);
      if (total < least) [best, least] = [placed, total];
      else if (total === least) best = best.filter((one) => placed.some(agreesWith(one)));
      return;
    }
    for (const [placing, next, more] of choices(tokens, token, placed, order, from)) {
      extend(order, [...placed, placing], at + 1, next, doubt + more);
    }
    const dropped = order.isTable ? DOUBT.dash : 0;
    extend(order, placed, at + 1, from, doubt + (isFigure(token) ? DOUBT.leftOver : dropped));
  }
  for (const order of orders) extend(order, [], 0, 0, order.doubt);
  return best;
}

const agreesWith =
  (one: Placing) =>
  (other: Placing): boolean =>
    one.token === other.token && one.part === other.part && one.sides === other.sides;

type Choice = [placing: Placing, nextColumn: number, doubt: number];

function choices(
  tokens: Token[],
  token: Token,
  placed: Placing[],
  { columns, isTable }: Order,
  from: number,
): Choice[] {
  const isFree = ({ part, sides }: Column): boolean =>
    !part || part === 'prism' || !placed.some((one) => one.part === part && one.sides === sides);
  const named = (label: Token | undefined, doubt: number): Choice[] => {
    if (label?.type !== 'label' || !looksLike(label.part, token) || !isFree(label)) return [];
    const at = columns.findIndex(({ part }, index) => index >= from && part === label.part);
    const placing = { token, label, part: label.part, sides: columns[at]?.sides };
    return [[placing, at < 0 ? from : at + 1, doubt + doubtOfFigure(label.part, token)]];
  };
  const [before, after] = [-1, 1].map((step) => tokens[tokens.indexOf(token) + step]);
  const leads =
    before?.type === 'label' &&
    before.role !== 'unit' &&
    // A label that was carried over from the start of its line is not the one before the pause.
    !(followsPause(token) && before.end + token.gapBefore.length === token.start) &&
    !placed.some(({ label }) => label === before);
  // A figure with a label before it is that or nothing, but people also put x between powers.
  const isSeparator = leads && before.text === 'x' && !looksLike('axis', token);
  if (leads && !isSeparator && !isSphereMark(tokens, before)) return named(before, 0);

  const trails =
    after?.type === 'label' &&
    after.role !== 'operator' &&
    isFigure(token) &&
    !followsPause(after) &&
    !/[:=]/.test(after.gapAfter);
  const inOrder = columns.flatMap((column, at): Choice[] => {
    const fits = at >= from && isFree(column) && looksLike(column.part, token);
    const isBareAdd = column.part === 'add' && !token.text.startsWith('+');
    if (!fits || (!isTable && (isBareAdd || !isFigure(token)))) return [];
    return [[{ token, ...column }, at + 1, doubtOfFigure(column.part, token)]];
  });
  const isPrism = token.type === 'figure' && !looksLike('sph', token) && looksLike('prism', token);
  const byItself: Choice[] = isPrism ? [[{ token, part: 'prism' }, from, DOUBT.late]] : [];
  return [...(trails ? named(after, DOUBT.late) : []), ...inOrder, ...byItself];
}

/** DS, or SPH behind a sphere or in the cylinder's place, says that the lens is only a sphere. */
export function isSphereMark(tokens: Token[], token: Token): boolean {
  if (token.type !== 'label' || token.part !== 'sph') return false;
  const at = tokens.indexOf(token);
  const followsSphere =
    tokens.findIndex(isFigure) === at - 1 &&
    at > 0 &&
    !isLabel(tokens[at - 2], 'cyl', 'axis', 'add', 'pd', 'prism') &&
    /^[+-]|^pl|^0/.test(tokens[at - 1]?.text ?? '') &&
    !/[:=]/.test(token.gapAfter);
  return (
    token.role === 'unit' ||
    followsSphere ||
    (isLabel(tokens[at - 1], 'cyl') && !isFigure(tokens[at + 1]))
  );
}

function doubtOfFigure(part: Part | undefined, token: Token): number {
  const isPower = part === 'sph' || part === 'cyl';
  if (isPower && /^\d*[1-9]\d*$/.test(token.text)) return DOUBT.bareInteger;
  // In French notation it is the cylinder that stands in brackets.
  return part === 'sph' && token.isBracketed ? DOUBT.incomplete : 0;
}

function doubtOfWhole(tokens: Token[], placed: Placing[], order: Order): number {
  const isIdle = (token: Token): boolean =>
    isLabel(token) && !isSphereMark(tokens, token) && !placed.some(({ label }) => label === token);
  const isMarked = tokens.some((token) => isSphereMark(tokens, token));
  const figures = placed.filter(({ token }) => isFigure(token));
  const eyes = figures.some(({ sides }) => sides)
    ? SIDES.map((side) => figures.filter(({ sides }) => sides?.includes(side)))
    : [figures];
  return eyes.reduce(
    (sum, eye) => sum + doubtOfEye(eye, order, isMarked),
    tokens.filter(isIdle).length * DOUBT.odd,
  );
}

function doubtOfEye(figures: Placing[], { isTable, doubt }: Order, isSphere: boolean): number {
  const [sph, cyl, axis, add] = (['sph', 'cyl', 'axis', 'add'] as const).map((part) =>
    figures.find((one) => one.part === part),
  );
  const isBare = (one: Placing | undefined): boolean => one !== undefined && !one.label;
  const isAxisMarked = axis !== undefined && (!isBare(axis) || axis.token.text.endsWith('°'));
  const rules: [applies: unknown, doubt: number][] = [
    [cyl && !axis && readFigure('cyl', cyl.token.text) !== 0, DOUBT.incomplete],
    [!cyl && isBare(axis), DOUBT.leftOver + DOUBT.rare],
    [!cyl && axis && isBare(sph), DOUBT.incomplete],
    [isSphere && isBare(cyl), DOUBT.odd],
    [isTable && !sph && !cyl, DOUBT.rare],
    [!isTable && !sph && isBare(cyl), isAxisMarked ? DOUBT.rare : DOUBT.leftOver],
    [!isTable && isBare(add) && !(sph && (cyl ?? isSphere)), DOUBT.incomplete],
    [doubt > 0 && !isAxisMarked, DOUBT.odd],
  ];
  return rules.reduce((sum, [applies, amount]) => sum + (applies ? amount : 0), 0);
}
