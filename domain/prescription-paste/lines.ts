import { followsPause, isFigure, isLabel, type Token } from './tokens';

export const sameEye = (one: Token | undefined, other: Token | undefined): boolean =>
  one?.type === 'eye' && other?.type === 'eye' && one.sides.join() === other.sides.join();

export const isEye = (token: Token | undefined): boolean => token?.type === 'eye';

/** The text's lines, with a table put back together if it came as one line or as one cell a line. */
export function linesOf(tokens: Token[]): Token[][] {
  const lines: Token[][] = [[]];
  for (const [at, token] of tokens.entries()) {
    const line = lines.at(-1) ?? [];
    if (namesAcuity(tokens, at) && !line.some((one) => isEye(one) || /^[+-]./.test(one.text)))
      continue;
    if (token.type === 'newline') lines.push([]);
    else if (token.type !== 'aside' && !repeats(line.at(-1), token)) line.push(token);
  }
  const filled = lines.filter(
    (line) => line.some(({ type }) => type !== 'blank') || line.length === 1,
  );
  return joinCells(filled).flatMap(splitAfterHeadings);
}

/** The eye of "20/40 OD" is the acuity's, unless its own figures follow at once. */
function namesAcuity(tokens: Token[], at: number): boolean {
  const [before, eye, after] = [tokens[at - 1], tokens[at], tokens[at + 1]];
  const leads = (isFigure(after) || isLabel(after)) && !followsPause(after);
  return before?.type === 'aside' && isEye(eye) && !followsPause(eye) && !leads;
}

/** "Right (OD)" and "Sphere (SPH)" say one thing twice. */
function repeats(last: Token | undefined, token: Token): boolean {
  if (last?.type !== 'label' || token.type !== 'label') return sameEye(last, token);
  return last.part === token.part && last.cell === token.cell && token.role !== 'unit';
}

function joinCells(lines: Token[][]): Token[][] {
  const isCell = (line: Token[] | undefined): boolean =>
    line?.length === 1 && line[0]?.cell === 0 && line[0].type !== 'unknown';
  const joined: Token[][] = [];
  for (const [at, line] of lines.entries()) {
    const last = joined.at(-1);
    const startsEye = isEye(line[0]) && !isEye(last?.at(-1));
    if (last && isCell(line) && isCell(lines[at - 1]) && !startsEye) last.push(...line);
    else joined.push([...line]);
  }
  return joined;
}

/** "SPH CYL AXIS OD -2.25 …" has its headings and its rows on one line. */
function splitAfterHeadings(line: Token[]): Token[][] {
  const lead = line.slice(0, Math.max(line.findIndex(isFigure), 0));
  const labels = lead.filter((token) => isLabel(token) && !/[:=]/.test(token.gapAfter));
  const end = line.findIndex((token) => token === labels.at(-1)) + 1;
  const isHeadings = labels.length >= 3 || (labels.length === 2 && isEye(line[end]));
  return isHeadings ? [line.slice(0, end), line.slice(end)] : [line];
}
