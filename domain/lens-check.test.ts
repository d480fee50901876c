import { describe, expect, test } from 'vitest';
import { checkLenses } from './lens-check';
import { BLANK_REFRACTION } from './prescriptions';

const right = ([r_sph = null, r_cyl = null, r_axis = null, r_add = null]) => ({
  r_sph,
  r_cyl,
  r_axis,
  r_add,
});
const failuresOf = (ordered, readings, use = 'distance') =>
  checkLenses({ ...BLANK_REFRACTION, ...ordered }, use, readings).failures;

test.each([
  [[-3, 1, 30], [-2.06, -1.06, 122], []],
  [[-2, -1, 120], [-3.06, 1.06, 32], []],
  [[-2, -1.75, 1], [-2, -1.75, 179], []],
  [[-2, -1.75, 1], [-2, -1.75, 178], ['r_axis']],
  [
    [-2, -1, 120],
    [-2, 1, 120],
    ['r_sph', 'r_axis'],
  ],
  [[-2], [-2, -0.06, 77], []],
  [[-2, -1, 120, 2], [], []],
  [[-1.25], [1.25], ['r_sph']],
])('ordered %j and measured %j fails on %j', (ordered, measured, failures) => {
  expect(checkLenses({ ...BLANK_REFRACTION, ...right(ordered) }, null, right(measured))).toEqual({
    passed: failures.length === 0,
    failures,
  });
});

/** A reading that far off either way passes, and one step further fails. */
function expectLimit(use, ordered, field, limit, step) {
  const readAt = (off) => ({ [field]: Number((ordered[field] + off).toFixed(2)) });
  for (const sign of [1, -1]) {
    expect(failuresOf(ordered, readAt(sign * limit), use)).toEqual([]);
    expect(failuresOf(ordered, readAt(sign * (limit + step)), use)).toEqual([field]);
  }
}

describe('on both sides of each limit', () => {
  test.each([
    ['distance', -0.25, 0.13],
    ['bifocal', 6.5, 0.13],
    ['near', -6.75, 0.13],
    ['near', -7, 0.14],
    ['distance', 10, 0.2],
    ['progressive', -1, 0.16],
    ['progressive', -8, 0.16],
    ['progressive', 8.5, 0.17],
    ['progressive', -12, 0.24],
  ])('%s, SPH %s: ±%s', (use, l_sph, limit) => expectLimit(use, { l_sph }, 'l_sph', limit, 0.01));

  test.each([
    ['distance', -2, 0.13],
    ['distance', -2.25, 0.15],
    ['bifocal', -4.5, 0.15],
    ['distance', -4.75, 0.19],
    ['progressive', -2, 0.16],
    ['progressive', -2.25, 0.18],
    ['progressive', -3.5, 0.18],
    ['progressive', -3.75, 0.18],
    ['progressive', -4, 0.2],
  ])('%s, CYL %s: ±%s', (use, cyl, limit) =>
    expectLimit(use, right([0, cyl, 90]), 'r_cyl', limit, 0.01),
  );

  test.each([
    [-0.25, 14],
    [-0.5, 7],
    [-0.75, 5],
    [-1, 3],
    [-1.5, 3],
    [-1.75, 2],
  ])('AXIS with CYL %s: ±%s°', (cyl, limit) => {
    for (const use of ['distance', 'progressive'])
      expectLimit(use, right([0, cyl, 90]), 'r_axis', limit, 1);
  });

  test.each(['bifocal', 'progressive'])('%s, ADD: ±0.12', (use) =>
    expectLimit(use, right([0, null, null, 2]), 'r_add', 0.12, 0.01),
  );

  test('a progressive’s PD: ±1 mm for each eye, from half the whole if need be', () => {
    expectLimit('progressive', { r_sph: 1, r_pd: 31, l_pd: 33, pd: 64 }, 'r_pd', 1, 0.01);
    const readings = { r_pd: 33, l_pd: 33.01 };
    expect(failuresOf({ r_sph: 1, pd: 64 }, readings, 'progressive')).toEqual(['l_pd']);
  });

  test.each([
    [36.5, []],
    [36.51, ['r_pd', 'l_pd']],
    [31.5, []],
    [31.49, ['r_pd', 'l_pd']],
  ])('any other PD: ±2.5 mm together, so 30 and %s against 64 fail on %j', (l_pd, failures) => {
    expect(failuresOf({ r_sph: 1, pd: 64 }, { r_pd: 30, l_pd })).toEqual(failures);
  });

  test('a PD read for one eye is held to that limit, with the other as ordered', () => {
    const ordered = { r_sph: 1, r_pd: 31, l_pd: 33, pd: 64 };
    expect(failuresOf(ordered, { r_pd: 33.5 })).toEqual([]);
    expect(failuresOf(ordered, { r_pd: 33.51 })).toEqual(['r_pd']);
    expect(failuresOf({ r_sph: 1, pd: 64 }, { l_pd: 25 })).toEqual(['l_pd']);
  });
});
