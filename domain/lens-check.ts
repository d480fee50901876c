import type { PairUse } from './made-to';
import { axisGap, inMinusForm, lensOf, quarterTurn, type Lens } from './prescription-optics';
import { SIDES, type Refraction, type Side } from './prescriptions';

export const READING_FIELDS = [
  ...(['r_sph', 'r_cyl', 'r_axis', 'r_add', 'r_pd'] as const),
  ...(['l_sph', 'l_cyl', 'l_axis', 'l_add', 'l_pd'] as const),
] as const;
export type ReadingField = (typeof READING_FIELDS)[number];

/** What the lensmeter showed, in either cylinder form. What is left out is not checked. */
export type Readings = Partial<Record<ReadingField, number | null>>;

export interface LensCheck {
  passed: boolean;
  failures: ReadingField[];
}

/** Fixed limits, each up to an ordered power in dioptres, and beyond those a share of the power. */
interface Tolerance {
  steps: [upTo: number, limit: number][];
  share: number;
}

// The limits of ANSI Z80.1-2015, from a published summary. ISO 21987 differs.
const SINGLE_VISION: Record<'sph' | 'cyl', Tolerance> = {
  sph: { steps: [[6.5, 0.13]], share: 0.02 },
  cyl: {
    steps: [
      [2, 0.13],
      [4.5, 0.15],
    ],
    share: 0.04,
  },
};
const PROGRESSIVE: typeof SINGLE_VISION = {
  sph: { steps: [[8, 0.16]], share: 0.02 },
  cyl: {
    steps: [
      [2, 0.16],
      [3.5, 0.18],
    ],
    share: 0.05,
  },
};
const AXIS_DEGREES: Tolerance['steps'] = [
  [0.25, 14],
  [0.5, 7],
  [0.75, 5],
  [1.5, 3],
  [Infinity, 2],
];
const ADD_LIMIT = 0.12;
const PD_LIMIT = { together: 2.5, eachEye: 1 };

function limitAt({ steps, share }: Tolerance, power: number): number {
  const size = Math.abs(power);
  return steps.find(([upTo]) => size <= upTo)?.[1] ?? size * share;
}

/** Hundredths are not exact in binary, and a reading right on its limit passes. */
const exceeds = (difference: number, limit: number): boolean => Math.abs(difference) > limit + 1e-6;

/** Compares readings with a pair's made-to powers. Prism and heights are not checked. */
export function checkLenses(
  ordered: Refraction,
  use: PairUse | null,
  readings: Readings,
): LensCheck {
  const isProgressive = use === 'progressive';
  const failures = SIDES.flatMap((side) => {
    const written = lensOf(ordered, side);
    const lens = written && inMinusForm(written);
    const add = readings[`${side}_add`] ?? null;
    const failed = {
      ...(lens && powerFailures(lens, readings, side, isProgressive ? PROGRESSIVE : SINGLE_VISION)),
      add: add !== null && exceeds(add - (ordered[`${side}_add`] ?? 0), ADD_LIMIT),
      pd: isProgressive
        ? failsEyePd(ordered, readings, side)
        : failsWholePd(ordered, readings, side),
    };
    return (['sph', 'cyl', 'axis', 'add', 'pd'] as const)
      .filter((part) => failed[part])
      .map((part): ReadingField => `${side}_${part}`);
  });
  return { passed: failures.length === 0, failures };
}

/** What a reading should be, in the cylinder form in which it was ordered. */
export function orderedFigure(ordered: Refraction, field: ReadingField): number | null {
  const half = field.endsWith('_pd') && ordered.pd !== null ? ordered.pd / 2 : null;
  return ordered[field] ?? half;
}

function powerFailures(
  lens: Lens,
  readings: Readings,
  side: Side,
  limits: typeof SINGLE_VISION,
): Record<keyof Lens, boolean> {
  const [sph = null, cyl = null, axis = null] = (['sph', 'cyl', 'axis'] as const).map(
    (part) => readings[`${side}_${part}`],
  );
  const plus = Math.max(cyl ?? 0, 0);
  const degrees = limitAt({ steps: AXIS_DEGREES, share: 0 }, lens.cyl);
  return {
    sph: sph !== null && exceeds(sph + plus - lens.sph, limitAt(limits.sph, lens.sph)),
    cyl: cyl !== null && exceeds(-Math.abs(cyl) - lens.cyl, limitAt(limits.cyl, lens.cyl)),
    axis:
      axis !== null &&
      lens.cyl !== 0 &&
      lens.axis !== null &&
      exceeds(axisGap(plus > 0 ? quarterTurn(axis) : axis, lens.axis), degrees),
  };
}

function failsEyePd(ordered: Refraction, readings: Readings, side: Side): boolean {
  const measured = readings[`${side}_pd`] ?? null;
  const wanted = orderedFigure(ordered, `${side}_pd`);
  return measured !== null && wanted !== null && exceeds(measured - wanted, PD_LIMIT.eachEye);
}

/** The limit is on the two halves together. One that was not read is taken to be as ordered. */
function failsWholePd(ordered: Refraction, readings: Readings, side: Side): boolean {
  if (!ordered.pd || !readings[`${side}_pd`]) return false;
  const half = (field: ReadingField): number =>
    readings[field] ?? orderedFigure(ordered, field) ?? 0;
  return exceeds(half('r_pd') + half('l_pd') - ordered.pd, PD_LIMIT.together);
}
