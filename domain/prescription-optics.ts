import { isEyeBlank, SIDES, type Refraction, type Side } from './prescriptions';

export interface Lens {
  sph: number;
  cyl: number;
  axis: number | null;
}

/** Null for a blank eye. In one that is not, a blank power is zero. */
export function lensOf(values: Refraction, side: Side): Lens | null {
  if (isEyeBlank(values, side)) return null;
  const [sph, cyl] = [values[`${side}_sph`] ?? 0, values[`${side}_cyl`] ?? 0];
  return { sph, cyl, axis: values[`${side}_axis`] };
}

/** The same lens, written with the opposite cylinder. */
export function transpose(lens: Lens): Lens {
  const { sph, cyl, axis } = lens;
  if (cyl === 0 || axis === null) return lens;
  return { sph: sph + cyl, cyl: -cyl, axis: quarterTurn(axis) };
}

export function inMinusForm(lens: Lens): Lens {
  return lens.cyl > 0 ? transpose(lens) : lens;
}

export function quarterTurn(axis: number): number {
  return axis > 90 ? axis - 90 : axis + 90;
}

/** The angle between two axes, at most 90°: 179° is 2° from 1°. */
export function axisGap(one: number, other: number): number {
  const gap = Math.abs(one - other);
  return Math.min(gap, 180 - gap);
}

export function sphericalEquivalent({ sph, cyl }: Lens): number {
  return sph + cyl / 2;
}

export function transposed<Values extends Refraction>(values: Values): Values {
  return SIDES.reduce((result, side) => {
    const lens = lensOf(values, side);
    if (!lens?.cyl) return result;
    const { sph, cyl, axis } = transpose(lens);
    return { ...result, [`${side}_sph`]: sph, [`${side}_cyl`]: cyl, [`${side}_axis`]: axis };
  }, values);
}

/** The powers of reading glasses: each ADD goes into its sphere. */
export function nearPowers<Values extends Refraction>(values: Values): Values {
  return SIDES.reduce((result, side) => {
    const add = values[`${side}_add`];
    if (add === null) return result;
    return {
      ...result,
      [`${side}_sph`]: (values[`${side}_sph`] ?? 0) + add,
      [`${side}_add`]: null,
    };
  }, values);
}
