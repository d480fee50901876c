import { expect, test } from 'vitest';
import { fitOf, stockPowersFor } from './lens-matching';
import { madeTo, PAIR_USES } from './made-to';
import { BLANK_REFRACTION } from './prescriptions';

const written = {
  ...BLANK_REFRACTION,
  ...{
    r_sph: -2.25,
    r_cyl: -0.5,
    r_axis: 10,
    r_add: 2,
    r_pd: 31.5,
    l_pd: 32,
    pd: 63.5,
    near_pd: 60,
  },
};

test.each([
  [{ use: 'near' }, { r_sph: -0.25, r_add: null, r_pd: null, l_pd: null, pd: 60, near_pd: null }],
  [
    { use: 'intermediate', intermediate_add: 1.25 },
    { r_sph: -1, r_add: null },
  ],
  [{ use: 'distance' }, { r_add: null }],
  [{ use: 'progressive' }, {}],
  [{ use: null }, {}],
])('a pair for %j is made to %j, and a blank eye stays blank', (pair, changes) => {
  expect(madeTo(written, pair)).toEqual({ powers: { ...written, ...changes }, missing: [] });
});

test('a pair that lacks a figure is made as written, and says what is missing', () => {
  const plain = { ...written, r_add: null, near_pd: null };
  const made = PAIR_USES.map((use) => madeTo(plain, { use }));
  expect(made.map(({ powers }) => powers)).toEqual(PAIR_USES.map(() => plain));
  expect(made.map(({ missing }) => missing)).toEqual([
    [],
    ['add', 'near_pd'],
    ['intermediate_add'],
    ['add'],
    ['add'],
  ]);
});

const item = (sph, cyl = null, name = 'Lens', brand = null) => ({ name, brand, sph, cyl });

test.each([
  [item(-2.25, -0.5), 'matches'],
  [item(-2.75, 0.5), 'matches'],
  [item(-2.25, 0.5), 'other_power'],
  [item(-0.5, -2.25), 'other_power'],
  [item(-2.25), 'other_power'],
  [item(null), 'no_powers'],
])('on −2.25 −0.50, %j: %s', (lens, fit) => expect(fitOf(lens, written, 'r')).toBe(fit));

test('a sphere matches its own sign only, and a blank eye matches nothing', () => {
  const sphere = { ...BLANK_REFRACTION, r_sph: -1.25 };
  expect(stockPowersFor(sphere, 'r')).toEqual([{ sph: -1.25, cyl: 0 }]);
  expect(fitOf(item(-1.25, 0), sphere, 'r')).toBe('matches');
  expect(fitOf(item(1.25), sphere, 'r')).toBe('other_power');
  expect(fitOf(item(0), sphere, 'l')).toBe('other_power');
});

test.each([
  [item(-3, null, 'Dáily, 30 pack', 'SAMPLE'), 'matches'],
  [item(-3, null, 'Monthly', 'Sample'), 'other_brand'],
  [item(-3.25, null, 'Daily', 'Sample'), 'other_power'],
  [item(null, null, 'Sample Daily'), 'no_powers'],
])('on Sample Daily −3.00 contact lenses, %j: %s', (box, fit) => {
  const lenses = {
    ...BLANK_REFRACTION,
    kind: 'contact_lenses',
    r_sph: -3,
    r_brand: 'Sample Daily',
  };
  expect(fitOf(box, lenses, 'r')).toBe(fit);
});
