import type { Side } from '../prescriptions';
import { looksLike, type Column, type Placing } from './columns';
import { isEye, sameEye } from './lines';
import { isFigure, isLabel, type Token } from './tokens';

export type Heading = Column & { cell: number };

const hasCells = (line: { cell: number }[]): boolean =>
  line.some(({ cell }) => cell !== line[0]?.cell);
const sidesOf = (token: Token | undefined): Side[] | undefined =>
  token?.type === 'eye' ? token.sides : undefined;

/** A table's headings, if this line is that: parts, eyes or both, and no figure. */
export function headingsOf(line: Token[], above: Heading[] = []): Heading[] | undefined {
  const [labels, eyes] = [line.filter((token) => isLabel(token)), line.filter(isEye)];
  const others = line.length - labels.length - eyes.length;
  const isProse = !hasCells(line) && others > Math.max(labels.length / 2, 1);
  if (line.some(isFigure) || isProse) return undefined;
  const hasBothEyes = eyes.some((eye) => !sameEye(eye, eyes[0]));
  if (labels.length < 2) {
    const named = line.slice(line.findIndex(isEye)).filter(({ type }) => type !== 'blank');
    return hasBothEyes ? named.map((one) => ({ cell: one.cell, sides: sidesOf(one) })) : undefined;
  }

  const eyesLead = line.findIndex(isEye) < line.findIndex((token) => isLabel(token));
  const headings = line.flatMap((token): Heading[] => {
    const near = eyes.filter(({ start }) => eyesLead === start < token.start);
    const sides = hasBothEyes ? sidesOf(near.at(eyesLead ? -1 : 0)) : undefined;
    if (token.type === 'label') return [{ cell: token.cell, part: token.part, sides }];
    const sharesCell = hasCells(line) && labels.some(({ cell }) => cell === token.cell);
    const isColumn = token.type === 'unknown' && token.start > (labels[0]?.start ?? 0);
    return isColumn && !sharesCell ? [{ cell: token.cell }] : [];
  });
  return hasBothEyes ? headings : underEyes(headings, above);
}

/** "SPH CYL AXIS SPH CYL AXIS" takes its eyes from the line above, or they cannot be told. */
function underEyes(headings: Heading[], above: Heading[]): Heading[] {
  const again = headings.findIndex(({ part }, at) => at > 0 && part === headings[0]?.part);
  if (again < 0 || headings[0]?.part !== 'sph') return headings;
  const eyes = above.filter(({ sides, part }) => sides && !part);
  // With no eyes above, the second group is another prescription, such as the near one.
  if (eyes.length !== 2)
    return headings.map((one, at) => (at < again ? one : { ...one, sides: [] }));
  return headings.map((one, at) => ({ ...one, sides: eyes[at < again ? 0 : 1]?.sides }));
}

/**
 * The tokens under each heading, by position: by tabs or bars, or else because there are just as
 * many as headings. `name` is the eye or label that the row starts with.
 */
export function cellsUnder(
  headings: Heading[],
  row: Token[],
  name: Token | undefined,
): Token[][] | undefined {
  const first = headings[0]?.cell ?? 0;
  if (hasCells(headings) && hasCells([name ?? { cell: 0 }, ...row])) {
    // Copying a table often loses the empty corner above the rows' names.
    const shift = name ? Math.max(name.cell + 1 - first, 0) : 0;
    const cells = headings.map(({ cell }) => row.filter((token) => token.cell - shift === cell));
    const placed = cells.flat();
    const isWhole = row.filter(isFigure).every((figure) => placed.includes(figure));
    if (isWhole && new Set(placed).size === placed.length) return cells;
  }
  const spaced: Token[][] = [];
  for (const [at, token] of row.entries()) {
    // An eye's two prisms share a cell.
    if (token.prismBase && row[at - 1]?.prismBase) spaced.at(-1)?.push(token);
    else spaced.push([token]);
  }
  const hasLabels = row.some((token) => isLabel(token, 'cyl', 'axis', 'add', 'pd'));
  return spaced.length === headings.length && !hasLabels ? spaced : undefined;
}

/** A row's figures in their columns, provided that each looks like what its heading says. */
export function byPosition(
  headings: Heading[],
  row: Token[],
  name: Token | undefined,
): Placing[] | undefined {
  const cells = cellsUnder(headings, row, name);
  const placed = cells?.flatMap((tokens, at) =>
    tokens.filter(isFigure).map((token) => ({ ...headings[at], token })),
  );
  const isSound = ({ part, token }: Placing): boolean => !part || looksLike(part, token);
  const isSingle = (tokens: Token[], at: number): boolean => {
    const part = headings[at]?.part;
    const contradicts = (token: Token): boolean =>
      token.type === 'label' && token.part !== part && token.part !== 'sph';
    return !tokens.some(contradicts) && (part === 'prism' || tokens.filter(isFigure).length <= 1);
  };
  return placed?.every(isSound) && cells?.every(isSingle) ? placed : undefined;
}
