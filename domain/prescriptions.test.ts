import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { readFigure, showAxis, showPower } from './prescription-figures';
import {
  lensOf,
  nearPowers,
  sphericalEquivalent,
  transpose,
  transposed,
} from './prescription-optics';
import { likelySlips } from './prescription-warnings';
import { BLANK_REFRACTION, eyeTestDue, isExpired, SIDES } from './prescriptions';
import { anyPrescription } from './testing/prescriptions';

const SEEDED = { seed: 4, numRuns: 300 };
const eye = (side, [sph = null, cyl = null, axis = null, add = null]) => ({
  [`${side}_sph`]: sph,
  [`${side}_cyl`]: cyl,
  [`${side}_axis`]: axis,
  [`${side}_add`]: add,
});
const eyes = (right, left) => ({ ...BLANK_REFRACTION, ...eye('r', right), ...eye('l', left) });

test.each([
  ['sph', '-125', -1.25],
  ['sph', '−2,25', -2.25],
  ['sph', '1.5', 1.5],
  ['sph', '-.75', -0.75],
  ['sph', '-12', -12],
  ['sph', '-1050', -10.5],
  ['cyl', '-050', -0.5],
  ['cyl', '-75', -0.75],
  ['sph', 'pl', 0],
  ['sph', 'Plano', 0],
  ['cyl', 'DS', 0],
  ['sph', '-0', 0],
  ['sph', '-٢٫٢٥', -2.25],
  ['add', '200', 2],
  ['axis', 'x090', 90],
  ['axis', '180º', 180],
  ['eye_pd', '315', 31.5],
  ['eye_pd', '63', 63],
  ['sph', '-', NaN],
  ['sph', '1.2.5', NaN],
  ['sph', '1e1', NaN],
  ['axis', 'pl', NaN],
])('%s typed as %s is %s', (kind, typed, value) => {
  expect(readFigure(kind, typed)).toBe(value);
});

test('powers show a sign and two decimals, and an axis three digits', () => {
  expect([-2.25, 1, 0].map(showPower)).toEqual(['−2.25', '+1.00', '0.00']);
  expect([0, 5, 180].map(showAxis)).toEqual(['000', '005', '180']);
});

test('transposing, the near power and the spherical equivalent', () => {
  const lens = { sph: -3, cyl: 2, axis: 30 };
  expect(transpose(lens)).toEqual({ sph: -1, cyl: -2, axis: 120 });
  expect(transpose({ ...lens, axis: 90 }).axis).toBe(180);
  expect(sphericalEquivalent(lens)).toBe(-2);
  expect(nearPowers(eyes([-1, -0.5, 10, 2.25], []))).toEqual(eyes([1.25, -0.5, 10], []));
});

const powerAlong = (degrees, lens) =>
  lens ? lens.sph + lens.cyl * Math.sin(((degrees - lens.axis) * Math.PI) / 180) ** 2 : 0;

test('transposing keeps the power along every meridian, and twice gives the same lens', () => {
  const plain = (lens) => lens && { ...lens, axis: lens.axis % 180 };
  const holds = (written, degrees) => {
    for (const side of SIDES) {
      const lens = lensOf(written, side);
      expect(powerAlong(degrees, lensOf(transposed(written), side))).toBeCloseTo(
        powerAlong(degrees, lens),
      );
      expect(plain(lensOf(transposed(transposed(written)), side))).toEqual(plain(lens));
    }
  };
  fc.assert(fc.property(anyPrescription, fc.nat(180), holds), SEEDED);
});

describe('likely slips', () => {
  test('a transposed copy raises none', () => {
    const holds = (last) => void expect(likelySlips(transposed(last), last)).toEqual([]);
    fc.assert(fc.property(anyPrescription, holds), SEEDED);
  });

  const last = eyes([-2.25, -0.75, 175], [-1, -0.5, 10]);
  test.each([
    ['ordinary drift', [-2.75, -1, 5], [-1.25, -0.5, 15], []],
    ['a change of exactly 2 D', [-4.25, -0.75, 175], [-1, -0.5, 10], []],
    ['a change of more', [-4.5, -0.75, 175], [-1, -0.5, 10], ['bigChange r']],
    ['one lost minus', [2.25, -0.75, 175], [-1, -0.5, 10], ['signFlipped r', 'oppositeSigns']],
    ['two lost minuses', [2.25, -0.75, 175], [1, -0.5, 10], ['signFlipped r', 'signFlipped l']],
    ['swapped eyes', [-1, -0.5, 10], [-2.25, -0.75, 175], ['eyesSwapped']],
    ['swapped eyes that also drifted', [-1.25, -0.5, 10], [-2.5, -0.75, 180], ['eyesSwapped']],
    ['a turned axis', [-2.25, -0.75, 175], [-1, -0.5, 95], ['axisTurned l']],
    ['a lost minus on CYL', [-2.25, 0.75, 175], [-1, -0.5, 10], ['axisTurned r', 'mixedCylinders']],
    ['unequal ADDs', [-2.25, -0.75, 175, 1.5], [-1, -0.5, 10, 1.75], ['unequalAdds']],
    ['one ADD left out', [-2.25, -0.75, 175, 1.5], [-1, -0.5, 10], ['unequalAdds']],
    ['an AXIS whose CYL was skipped', [-2.25, null, 175], [-1, -0.5, 10], ['axisAlone r']],
  ])('%s', (_, right, left, expected) => {
    const slips = likelySlips(eyes(right, left), last);
    expect(slips.map(({ kind, side }) => (side ? `${kind} ${side}` : kind))).toEqual(expected);
  });

  test('the only eye changing sides looks swapped', () => {
    expect(likelySlips(eyes([], [-2]), eyes([-2], []))).toEqual([{ kind: 'eyesSwapped' }]);
  });

  test('opposite signs are pointed out on a first prescription, and not again', () => {
    expect(likelySlips(eyes([1], [-1]))).toEqual([{ kind: 'oppositeSigns' }]);
    expect(likelySlips(eyes([1, -0.5, 90], [0, -0.25, 85]))).toEqual([]);
    expect(likelySlips(eyes([1.25], [-1]), eyes([1], [-1]))).toEqual([]);
  });
});

test('an eye test is due the day after the expiry, or after two years if that is sooner', () => {
  expect(eyeTestDue({ date: '2024-03-10', expires_on: null })).toBe('2026-03-11');
  expect(eyeTestDue({ date: '2024-02-29', expires_on: '2030-01-01' })).toBe('2026-03-01');
  const dated = { date: '2024-03-10', expires_on: '2025-03-10' };
  expect(eyeTestDue(dated)).toBe('2025-03-11');
  expect([isExpired(dated, '2025-03-10'), isExpired(dated, '2025-03-11')]).toEqual([false, true]);
});
