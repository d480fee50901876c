import { RANGES } from '../prescription-entry';
import { readFigure } from '../prescription-figures';
import { SIDES, type Side } from '../prescriptions';
import type { Placing } from './columns';
import { fill, place, type Sheet } from './sheet';
import { isFigure, type Token } from './tokens';

/** What one clause or cell says. */
export interface Statement {
  placed: Placing[];
  sides: Side[];
  tokens?: Token[];
  /** It says DS, so the eye has no cylinder unless one is given. */
  isSphere?: boolean;
  /** It comes after both eyes or before either, so its ADD or PD may be for the two. */
  isForEither?: boolean;
  isNear?: boolean;
}

const otherThan = (side: Side): Side => (side === 'r' ? 'l' : 'r');

/** Fills the sheet from the statements: distance before near, and never two prescriptions mixed. */
export function settle(sheet: Sheet, statements: Statement[]): void {
  const closed = new Set<Side>();
  const sharedAdds: Token[] = [];
  const spheres: Side[] = [];
  const distanceFirst = [false, true].flatMap((near) =>
    statements.filter(({ isNear = false }) => isNear === near),
  );
  for (const statement of distanceFirst) {
    const { placed, sides } = statement;
    if (placed.some((one) => clashes(sheet, one, one.sides ?? sides))) {
      for (const side of sides) if (!statement.isNear) closed.add(side);
      sheet.assumed.add('secondPrescription');
      continue;
    }
    const cyl = placed.find(({ part }) => part === 'cyl');
    // The angle of "43.00/44.00 @ 90" is no axis, since its figures are no powers.
    if (cyl?.token.type === 'figure' && Math.abs(readFigure('cyl', cyl.token.text)) > RANGES.sph[1])
      continue;
    for (const one of placed) {
      const own = (one.sides ?? sides).filter((side) => !closed.has(side));
      if (!one.part) continue;
      if (!isShared(sheet, statement, one)) place(sheet, one.token, one.part, own);
      else if (one.part === 'pd') place(sheet, one.token, 'pd', []);
      else if (closed.size === 0 && !hasFigureLeftAfter(statement, one)) sharedAdds.push(one.token);
    }
    noteAssumptions(sheet, placed);
    if (statement.isSphere && !hasFigureLeftAfter(statement)) spheres.push(...sides);
  }
  for (const side of spheres) {
    if (sheet.values[`${side}_sph`] !== undefined) fill(sheet, [`${side}_cyl`], 0);
  }
  spreadAdd(sheet, sharedAdds);
}

function clashes({ values }: Sheet, { part, token }: Placing, sides: Side[]): boolean {
  if ((part !== 'sph' && part !== 'cyl' && part !== 'axis') || token.type !== 'figure')
    return false;
  const figure = readFigure(part, token.text);
  return sides.some((side) => (values[`${side}_${part}`] ?? figure) !== figure);
}

function isShared({ values }: Sheet, { isForEither, sides }: Statement, one: Placing): boolean {
  const { part, label } = one;
  if (!isForEither || !label || one.sides || sides.length > 1) return false;
  if (part !== 'add' && part !== 'pd') return false;
  return sides.every((side) => values[`${otherThan(side)}_${part}`] === undefined);
}

/** A signed figure that found no column may be a cylinder, or the other eye's ADD. */
function hasFigureLeftAfter({ tokens = [], placed }: Statement, one?: Placing): boolean {
  return tokens
    .slice(one ? tokens.indexOf(one.token) : 0)
    .filter((token) => isFigure(token) && /^[+-]|^\d[.,]\d\d/.test(token.text))
    .some((token) => !placed.some((other) => other.token === token));
}

function noteAssumptions({ assumed, used }: Sheet, placed: Placing[]): void {
  const parts = placed.map(({ part }) => part);
  const byOrder = placed
    .filter(({ token, label, isTabled }) => used.has(token) && !label && !isTabled)
    .map(({ part }) => part);
  if (byOrder.includes('add')) assumed.add('unlabelledAdd');
  if (byOrder.includes('cyl') && !parts.includes('sph')) assumed.add('cylinderAlone');
  if (byOrder.includes('sph') && parts[0] === 'axis') assumed.add('axisFirst');
}

/** One ADD outside the eyes' own lines is for each eye that has none. */
function spreadAdd(sheet: Sheet, adds: Token[]): void {
  const [add] = adds;
  if (!add || adds.some(({ text }) => text !== add.text)) return;
  const lacking = SIDES.filter((side) => sheet.values[`${side}_add`] === undefined);
  for (const token of adds) place(sheet, token, 'add', lacking.length > 0 ? lacking : [...SIDES]);
  if (sheet.used.has(add) && lacking.length > 0) sheet.assumed.add('addForBoth');
}
