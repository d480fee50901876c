import { readFigure } from '../prescription-figures';
import { SIDES, type Side } from '../prescriptions';
import { clausesOf, type Clause } from './clauses';
import {
  certainColumns,
  isSphereMark,
  LABELS_ONLY,
  looksLike,
  USUAL_ORDERS,
  type Placing,
} from './columns';
import { isEye } from './lines';
import type { Statement } from './settle';
import { byPosition, cellsUnder, headingsOf, type Heading } from './tables';
import { isFigure, isLabel, type Token } from './tokens';

/** What the lines so far mean for the next. */
interface Context {
  headings?: Heading[];
  named: Set<Side>;
  /** The eye that a line naming none goes on about, and whether it has had a figure. */
  current?: { sides: Side[]; isFresh: boolean };
  /** An eye has been spread over several lines, so the next may be as well. */
  hasBlocks: boolean;
  /** Powers came before any eye was named, so an eye on a line of its own may follow its figures. */
  hasOrphans: boolean;
  isNear: boolean;
}

const isWord = ({ type }: Token): boolean => type === 'unknown' || type === 'near';

/** Finds each figure's column and eye, where the text leaves no doubt of them. */
export function statementsOf(lines: Token[][]): Statement[] {
  const context: Context = { named: new Set(), hasBlocks: false, hasOrphans: false, isNear: false };
  return lines.flatMap((line) => {
    const isNear = line.some(({ type }) => type === 'near');
    // A heading such as "Near" holds until the text says "Distance".
    if (isNear && !line.some((token) => isLabel(token))) context.isNear = true;
    else if (/dist|far|lejos|loin|fern|longe/.test(line[0]?.gapBefore ?? ''))
      context.isNear = false;
    return readLine(context, line).map((one) => ({ ...one, isNear: isNear || context.isNear }));
  });
}

function readLine(context: Context, line: Token[]): Statement[] {
  const headings = headingsOf(line, context.headings);
  if (headings) {
    context.headings = headings;
    const [eye] = line.filter(isEye);
    if (headings.some(({ sides }) => sides?.length)) context.current = undefined;
    else if (eye?.type === 'eye') context.current = { sides: eye.sides, isFresh: true };
    return [];
  }
  const underEyes = rowUnderEyes(context.headings, line);
  if (underEyes) return underEyes;

  const [pairs, rest] = takePairs(line);
  const clauses = clausesOf(rest);
  const eyes = new Set(clauses.flatMap(({ sides }) => sides ?? []));
  const statements = clauses.map((clause) => readClause(context, clause, line, eyes.size));
  const last = clauses.at(-1);
  const hasFigures = rest.some(isFigure);
  const isOrphan = eyes.size === 0 && !context.current && !line.some(isWord);
  if (isOrphan && /^[+-]./.test(line[0]?.text ?? '') && !line.some((one) => isLabel(one, 'add')))
    context.hasOrphans = true;
  if (last?.sides) {
    const isHeading = isEye(line[0]) || line.at(-1)?.gapAfter.includes(':') || !line.some(isWord);
    const goesOn =
      eyes.size === 1 && !last.isPointed && (hasFigures || (isHeading && !context.hasOrphans));
    context.current = goesOn ? { sides: last.sides, isFresh: !hasFigures } : undefined;
  } else if (eyes.size > 0 || line.filter(isWord).length > 2) context.current = undefined;
  else if (context.current && hasFigures) context.current.isFresh = false;
  return [...statements, ...pairs];
}

/** A row under the headings "OD OS": each cell is read by itself, with the row's label. */
function rowUnderEyes(headings: Heading[] | undefined, line: Token[]): Statement[] | undefined {
  if (!headings || headings.some(({ part }) => part) || line.some(isEye)) return undefined;
  const [first, second] = line;
  // In "SPH -1.00→SPH -1.25" the first label is its cell's own, and not the row's.
  const isInCell = first?.cell === second?.cell && first?.cell !== line.at(-1)?.cell;
  const name = isFigure(first) || first?.type === 'blank' || isInCell ? undefined : first;
  if (name && !isLabel(name)) return [];
  return cellsUnder(headings, line.slice(name ? 1 : 0), name)?.map((cell, at) => {
    const tokens = name ? [name, ...cell] : cell;
    const placed = certainColumns(tokens, name ? LABELS_ONLY : USUAL_ORDERS);
    return { placed, sides: headings[at]?.sides ?? [], isSphere: hasSphereMark(tokens) };
  });
}

const hasSphereMark = (tokens: Token[]): boolean =>
  tokens.some((token) => isSphereMark(tokens, token));

/** "PD 31.5/32" and "ADD +1.50/+1.75" are right and left; "PD 60/57" is far and near. */
function takePairs(line: Token[]): [Statement[], Token[]] {
  const at = line.findIndex((label, index) => {
    const pair = line.slice(index + 1, index + 3);
    return (
      label.type === 'label' &&
      isLabel(label, 'pd', 'add') &&
      pair.every((token) => token.type === 'figure' && looksLike(label.part, token)) &&
      /^ ?(?:mm)? ?\/ ?$/.test(pair[1]?.gapBefore ?? '') &&
      ![-1, 3].some((step) => isEye(line[index + step]))
    );
  });
  const [label, first, second] = line.slice(at);
  if (at < 0 || label?.type !== 'label' || !first || !second) return [[], line];
  const isWhole = readFigure('pd', first.text) > 40 && label.part === 'pd';
  const placed: Placing[] = [
    { token: first, label, part: label.part, sides: ['r'] },
    { token: second, label, part: isWhole ? 'near_pd' : label.part, sides: ['l'] },
  ];
  const [more, rest] = takePairs([...line.slice(0, at), ...line.slice(at + 3)]);
  return [[{ placed, sides: [] }, ...more], rest];
}

function readClause(context: Context, clause: Clause, line: Token[], eyes: number): Statement {
  const { tokens, isPointed } = clause;
  const { named, headings } = context;
  const current = eyes === 0 && !clause.sides ? context.current : undefined;
  // A line below both eyes is the second's only if the first had such lines too.
  const goesOn = current && (current.isFresh || named.size < 2 || context.hasBlocks);
  const sides = clause.sides ?? (goesOn ? current.sides : []);
  const isOpening = clause.sides !== undefined || Boolean(current?.isFresh);
  const isRow = headings?.some(({ part }) => part) && tokens.filter(isWord).length <= 2;
  const placed =
    headings && isRow && (isOpening || headings.some((one) => one.sides?.length))
      ? readRow(headings, clause)
      : readWords(
          tokens,
          isOpening && !followsEmptyCells(clause),
          line.some(({ type }) => type === 'near'),
        );

  const isFirstMention = sides.some((side) => !named.has(side));
  if (placed.length > 0) for (const side of sides) named.add(side);
  if (current && !current.isFresh && named.size < 2 && placed.length > 0) context.hasBlocks = true;
  const hasPower = placed.some(({ part }) => part === 'sph' || part === 'cyl');
  const endsBothEyes = eyes === SIDES.length && isFirstMention && hasPower && !isPointed && !isRow;
  const isForEither = clause.sides ? endsBothEyes && named.size === 2 : named.size !== 1;
  return { placed, sides, tokens, isSphere: hasSphereMark(tokens), isForEither };
}

/** In a table copied without its headings, a lone figure far from its eye may be the ADD. */
function followsEmptyCells({ tokens, eye }: Clause): boolean {
  const [figure, second] = tokens.filter(isFigure);
  return eye !== undefined && figure !== undefined && !second && figure.cell - eye.cell > 2;
}

function readRow(headings: Heading[], { tokens, eye }: Clause): Placing[] {
  const row = tokens.slice(
    Math.max(
      tokens.findIndex((token) => !isWord(token) || token.cell !== eye?.cell),
      0,
    ),
  );
  const cells = row.map((token): Token => (isWord(token) ? { ...token, type: 'blank' } : token));
  return (
    byPosition(headings, row, eye) ??
    certainColumns(withoutIdleDashes(cells), [{ columns: headings, doubt: 0, isTable: true }])
  ).map((one) => ({ ...one, isTabled: true }));
}

/** A figure after a strange word may be that word's ("changed by -0.25"), unless it is a whole lens. */
function readWords(tokens: Token[], isOpening: boolean, isNear: boolean): Placing[] {
  const pieces: Token[][] = [[]];
  for (const token of withoutIdleDashes(tokens)) {
    if (isWord(token)) pieces.push([]);
    else pieces.at(-1)?.push(token);
  }
  const first = pieces.findIndex((piece) => piece.some(isFigure));
  return pieces.flatMap((piece, at) => {
    const inOrder = isOpening && at === first ? certainColumns(piece, USUAL_ORDERS) : undefined;
    const isLens = inOrder?.some(({ part }) => part === 'axis') ?? false;
    return inOrder && (isLens || (at === 0 && !isNear))
      ? inOrder
      : certainColumns(piece, LABELS_ONLY);
  });
}

export function isIdleDash(tokens: Token[], at: number): boolean {
  const [before, dash, after] = [tokens[at - 1], tokens[at], tokens[at + 1]];
  return (
    dash?.text === '-' && before?.type === 'label' && before.role !== 'unit' && isFigure(after)
  );
}

const withoutIdleDashes = (tokens: Token[]): Token[] =>
  tokens.filter((_, at) => !isIdleDash(tokens, at));
