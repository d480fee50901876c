import type { Part, Token } from './tokens';

const isValue = ({ type }: Token): boolean =>
  type === 'figure' || type === 'sphere' || type === 'blank';

/** Rewrites the other layouts, line by line, so that each eye stands before its figures. */
export function eyesFirst(tokens: Token[]): Token[] {
  const lines: Token[][] = [[]];
  for (const token of tokens) {
    if (token.type === 'newline') lines.push([]);
    lines.at(-1)?.push(token);
  }
  let eyeColumns: Token[] = [];
  return lines.flatMap((withBreak) => {
    const lineBreak = withBreak.filter(({ type }) => type === 'newline');
    const line = withBreak.slice(lineBreak.length);
    const eyes = line.filter(({ type }) => type === 'eye');
    const [first, second] = eyes.filter((eye, at) => sidesOf(eye) !== sidesOf(eyes[at - 1]));
    if (first && second && line.every(({ type }) => type === 'eye' || type === 'blank')) {
      eyeColumns = [first, second];
      return lineBreak;
    }
    return [
      ...lineBreak,
      ...(eyes.length > 0 ? eyesMovedForward(line) : underEyeColumns(line, eyeColumns)),
    ];
  });
}

function sidesOf(token: Token | undefined): string | undefined {
  return token?.type === 'eye' ? token.sides.join() : undefined;
}

/** "SPH -2.25 -2.00" under the headings "OD OS". */
function underEyeColumns(line: Token[], eyes: Token[]): Token[] {
  const [label, ...cells] = line;
  if (label?.type !== 'label' || cells.length !== eyes.length || !cells.every(isValue)) return line;
  return cells.flatMap((cell, at) => [...eyes.slice(at, at + 1), label, cell]);
}

/** "-2.25 OD, -2.00 OS", and a last clause such as "ADD +1.50 OU". */
function eyesMovedForward(line: Token[]): Token[] {
  const last = line.at(-1);
  if (last?.type !== 'eye') return line;
  const types = line.map(({ type }) => type);
  if (!types.slice(0, types.indexOf('eye')).includes('figure')) {
    const clause = types.lastIndexOf('label');
    const hasFigure = clause >= 0 && types.slice(clause).includes('figure');
    const isOwnClause = hasFigure && clause > types.lastIndexOf('eye', -2);
    return isOwnClause ? [...line.slice(0, clause), last, ...line.slice(clause, -1)] : line;
  }
  const moved: Token[] = [];
  let clause = types[0] === 'label' ? 1 : 0;
  for (const token of line) {
    if (token.type === 'eye') {
      moved.splice(clause, 0, token);
      clause = moved.length;
    } else moved.push(token);
  }
  return moved;
}

export interface Headings {
  /** Undefined is a column that we have no box for. */
  columns: (Part | undefined)[];
  length: number;
}

/** A table's headings, if they start here: labels that include SPH, with no figure among them. */
export function headingsAt(tokens: Token[], start: number): Headings | undefined {
  let end = start;
  while (['label', 'unknown', 'newline'].includes(tokens[end]?.type ?? '')) end += 1;
  const run = tokens.slice(start, end);
  const columns = run.flatMap((token) => {
    if (token.type === 'newline') return [];
    return [token.type === 'label' ? token.part : undefined];
  });
  const endsHere = tokens[end]?.type === 'eye' || run.at(-1)?.type === 'newline';
  const isTable = endsHere && columns.includes('sph') && columns.includes('cyl');
  return isTable ? { columns, length: run.length } : undefined;
}
