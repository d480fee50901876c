import type { Side } from '../prescriptions';
import { certainColumns, USUAL_ORDERS } from './columns';
import { isEye, sameEye } from './lines';
import { followsPause, isFigure, isLabel, type Token } from './tokens';
import type { Part } from './vocabulary';

/** The part of a line that speaks of one eye, or of none. */
export interface Clause {
  tokens: Token[];
  eye?: Token;
  /** Undefined when no eye is named, and empty when it cannot be told which. */
  sides?: Side[];
  /** Its eye is named behind it, or its label before the eyes, so it is for that eye alone. */
  isPointed?: boolean;
}

const clauseOf = (tokens: Token[], eye: Token | undefined, isPointed = false): Clause => ({
  tokens,
  eye,
  sides: eye?.type === 'eye' ? eye.sides : undefined,
  isPointed,
});

/** Splits a line at its eyes, which may stand before their figures or behind them. */
export function clausesOf(line: Token[]): Clause[] {
  const eyes = line.filter(isEye);
  const runs: Token[][] = [[]];
  for (const token of line) {
    if (isEye(token)) runs.push([]);
    else runs.at(-1)?.push(token);
  }
  const [first = [], second = []] = runs;
  const last = runs.at(-1) ?? [];
  if (eyes.length === 0) return [clauseOf(line, undefined)];

  const trails = (at: number): boolean => {
    const [eye, end] = [eyes[at], runs[at]?.at(-1)];
    const isPointedAt = end?.type !== 'unknown' && !followsPause(eye);
    return isPointedAt && Boolean(runs[at]?.some(isFigure)) && !/[:=]/.test(eye?.gapAfter ?? '');
  };
  const subject = trails(0) ? subjectsOf(first)[0] : undefined;
  const isEchoed = subject !== undefined && subjectsOf(last).includes(subject);
  if (subject === 'power' && isEchoed) return [{ tokens: line, sides: [] }];
  const isRepeated =
    subject === 'power' || eyes.length === 1 || !subjectsOf(second).includes('power');
  if (subject && !isEchoed && isRepeated && (subject === 'power' || !last.some(isFigure))) {
    const label = isLabel(first[0]) && first.filter(isFigure).length === 1 ? first[0] : undefined;
    return runs.map((run, at) => {
      if (at === eyes.length) return clauseOf(run, undefined);
      const tokens = label && at > 0 && isFigure(run[0]) ? [label, ...run] : run;
      return trails(at) ? clauseOf(tokens, eyes[at], true) : { tokens, sides: [] };
    });
  }

  // "The right eye was worse, at -3.00 OD and -2.00 OS": the first eye is only prose.
  const trailsPower = (at: number): boolean =>
    trails(at) && subjectsOf(runs[at] ?? []).includes('power');
  const endsTrailing =
    !last.some(isFigure) && [1, 2].every((back) => trailsPower(eyes.length - back));
  if (endsTrailing && eyes.length > 2) {
    const isProse = second[0]?.type === 'unknown' || followsPause(second[0]) || second.length === 0;
    if (isProse) return clausesOf(line.filter((token) => token !== eyes[0]));
  }
  const tail = trails(eyes.length - 1) && last.length === 0 ? startOfTail(line) : -1;
  if (tail > 0) return [...clausesOf(line.slice(0, tail)), ...clausesOf(line.slice(tail))];
  return eyesLeading(runs, eyes);
}

function subjectsOf(run: Token[]): (Part | 'power' | undefined)[] {
  const words = run.map(({ type }) => type).lastIndexOf('unknown');
  const figures = run.slice(0, words).some(isFigure) && !run.slice(words).some(isFigure);
  return certainColumns(figures ? run.slice(0, words) : run.slice(words + 1), USUAL_ORDERS)
    .filter(({ token, label }) => label ?? /^[+-]|^pl|°$/.test(token.text))
    .map(({ part }) => (part === 'sph' || part === 'cyl' || part === 'axis' ? 'power' : part));
}

/** Where a last clause with its eye behind it starts: "… ADD +1.50 OU", "… +2.00 add OU". */
function startOfTail(line: Token[]): number {
  const at = line.map((token) => isLabel(token, 'add', 'pd', 'prism')).lastIndexOf(true);
  const start = isEye(line[at + 1]) && isFigure(line[at - 1]) ? at - 1 : at;
  return line.slice(0, Math.max(start, 0)).some(isFigure) ? start : -1;
}

function eyesLeading(runs: Token[][], eyes: Token[]): Clause[] {
  // A label before the eyes holds for each of them: "PD R 31 L 32".
  let carried: Token | undefined;
  return runs.map((run, at) => {
    const [eye, next] = [eyes[at - 1], eyes[at]];
    const label = carried && isFigure(run[0]) ? [carried] : [];
    const comesAgain = eyes.slice(0, at).some((named) => sameEye(named, next));
    const opens =
      isLabel(run.at(-1)) &&
      isFigure(runs[at + 1]?.[0]) &&
      (comesAgain || at === 0 || followsPause(run.at(-1)));
    // In "OS -1.25 ADD +2.00 OD PD 63" the ADD may be either eye's.
    const isTorn =
      comesAgain &&
      next?.type === 'eye' &&
      next.sides.length === 1 &&
      isLabel(run.at(-2), 'add') &&
      !followsPause(next) &&
      !isLabel(runs[at + 1]?.[0], 'add');
    const tokens = [...label, ...run.slice(0, opens || isTorn ? -1 : undefined)];
    if (opens) carried = run.at(-1);
    else if (run.some((token) => isLabel(token))) carried = undefined;
    // "OD OS -1.00" and "right and left" leave open whose the figure is.
    const isCrowded = at > 1 && runs[at - 1]?.length === 0 && !sameEye(eye, eyes[at - 2]);
    return isCrowded ? { tokens, sides: [] } : clauseOf(tokens, eye, label.length > 0);
  });
}
