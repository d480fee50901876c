import {
  axisGap,
  inMinusForm,
  lensOf,
  sphericalEquivalent,
  type Lens,
} from './prescription-optics';
import { SIDES, type Refraction, type Side } from './prescriptions';

export type Slip =
  | { kind: 'eyesSwapped' | 'oppositeSigns' | 'mixedCylinders' | 'unequalAdds'; side?: undefined }
  | {
      kind:
        'signFlipped' | 'signCorrected' | 'axisTurned' | 'bigChange' | 'sphereBlank' | 'axisAlone';
      side: Side;
    };

const BIG_CHANGE = 2;
/** Two axes are at most 90° apart, so this is "about 90°". */
const TURNED_FROM = 70;
/** A quarter on either side of zero is drift, and not a wrong sign. */
const CLEAR_SIGN = 0.5;
/** Eyes that differ by less than half a dioptre each cannot be told apart. */
const TELLING_DISTANCE = 0.9;

/** What looks like a slip of the hand. An oddity that the last prescription shares is not one. */
export function likelySlips(values: Refraction, last?: Refraction): Slip[] {
  if (!last) return oddities(values);
  const known = oddities(last);
  const isNew = ({ kind, side }: Slip): boolean =>
    !known.some((slip) => slip.kind === kind && slip.side === side);
  return [...changesSince(last, values), ...oddities(values).filter(isNew)];
}

/** A correction that turns a sign over is usually right, but a retyped figure loses its minus. */
export function flippedSigns(saved: Refraction, values: Refraction): Slip[] {
  const isOpposite = (field: `${Side}_${'sph' | 'cyl'}`): boolean =>
    (saved[field] ?? 0) * (values[field] ?? 0) < 0;
  return SIDES.filter((side) => {
    const [was, is] = [minusForm(saved, side), minusForm(values, side)];
    const isSameLens = was?.sph === is?.sph && was?.cyl === is?.cyl;
    return !isSameLens && (isOpposite(`${side}_sph`) || isOpposite(`${side}_cyl`));
  }).map((side) => ({ kind: 'signCorrected', side }));
}

function minusForm(values: Refraction, side: Side): Lens | null {
  const lens = lensOf(values, side);
  return lens && inMinusForm(lens);
}

/** A plano eye with a quarter of cylinder has no sign to speak of. */
function meanPower(lens: Lens): number {
  const power = sphericalEquivalent(lens);
  return Math.abs(power) < 0.25 ? 0 : power;
}

function oddities(values: Refraction): Slip[] {
  const slips: Slip[] = [];
  const [right, left] = SIDES.map((side) => minusForm(values, side));
  if (right && left) {
    if (right.sph * left.sph < 0 || meanPower(right) * meanPower(left) < 0) {
      slips.push({ kind: 'oppositeSigns' });
    }
    if ((values.r_cyl ?? 0) * (values.l_cyl ?? 0) < 0) slips.push({ kind: 'mixedCylinders' });
    if ((values.r_add ?? 0) !== (values.l_add ?? 0)) slips.push({ kind: 'unequalAdds' });
  }
  for (const side of SIDES) {
    const cyl = values[`${side}_cyl`];
    if (cyl && values[`${side}_sph`] === null) slips.push({ kind: 'sphereBlank', side });
    if (cyl === null && values[`${side}_axis`]) slips.push({ kind: 'axisAlone', side });
  }
  return slips;
}

function changesSince(last: Refraction, values: Refraction): Slip[] {
  const slips: Slip[] = looksSwapped(last, values) ? [{ kind: 'eyesSwapped' }] : [];
  for (const side of SIDES) {
    const [before, now] = [minusForm(last, side), minusForm(values, side)];
    if (!before || !now) continue;
    // The powers along the lens's two meridians, whichever way it was written.
    const meridians = [
      [before.sph, now.sph],
      [before.sph + before.cyl, now.sph + now.cyl],
    ] as const;
    const changes = [...meridians.map(([was, is]) => is - was), now.cyl - before.cyl];
    if (meridians.some(([was, is]) => isFlipped(was, is)))
      slips.push({ kind: 'signFlipped', side });
    else if (changes.some((change) => Math.abs(change) > BIG_CHANGE))
      slips.push({ kind: 'bigChange', side });
    if (axisTurn(before, now) >= TURNED_FROM) slips.push({ kind: 'axisTurned', side });
  }
  return slips;
}

function isFlipped(was: number, is: number): boolean {
  return was * is < 0 && Math.min(Math.abs(was), Math.abs(is)) >= CLEAR_SIGN;
}

function axisTurn(before: Lens, now: Lens): number {
  if (!before.cyl || !now.cyl || before.axis === null || now.axis === null) return 0;
  return axisGap(before.axis, now.axis);
}

/** Each eye is much nearer to what the other one had, or the only eye has changed sides. */
function looksSwapped(last: Refraction, values: Refraction): boolean {
  const [wasRight, wasLeft] = SIDES.map((side) => lensOf(last, side));
  const [right, left] = SIDES.map((side) => lensOf(values, side));
  if (!wasRight || !wasLeft || !right || !left)
    return !wasRight === !left && !wasLeft === !right && !right !== !left;
  const straight = distance(right, wasRight) + distance(left, wasLeft);
  const crossed = distance(right, wasLeft) + distance(left, wasRight);
  return straight >= TELLING_DISTANCE && crossed <= straight / 2;
}

/** In dioptres, between power vectors, so that sphere, cylinder and axis all count. */
function distance(one: Lens, other: Lens): number {
  const [from, to] = [powerVector(one), powerVector(other)];
  return Math.hypot(from[0] - to[0], from[1] - to[1], from[2] - to[2]);
}

function powerVector(lens: Lens): [number, number, number] {
  const angle = ((lens.axis ?? 0) * Math.PI) / 90;
  const size = lens.cyl / Math.SQRT2;
  return [sphericalEquivalent(lens), size * Math.cos(angle), size * Math.sin(angle)];
}
