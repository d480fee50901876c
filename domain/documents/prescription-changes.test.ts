import { expect, test } from 'vitest';
import { prescriptionChanges } from './prescription-changes';

const parts = ['sph', 'cyl', 'axis', 'add', 'pd', 'prism', 'base', 'bc', 'dia', 'brand'];
const blank = Object.fromEntries(
  parts.flatMap((part) => ['r', 'l'].map((side) => [`${side}_${part}`, null])),
);
const written = { ...blank, kind: 'glasses', r_sph: -2.25, l_sph: -2, pd: 63, near_pd: null };

test.each([
  [{}, []],
  [{ r_sph: 2.25, l_add: 1.5 }, ['Right SPH: −2.25 → +2.25', 'Left ADD: — → +1.50']],
  [{ l_prism: 2, l_base: 'in' }, [expect.stringMatching(/^Left Prism: — → 2\.00Δ .*in$/)]],
  [{ pd: 64 }, ['PD 63 mm → PD 64 mm']],
])('a correction of %o is named figure by figure', (change, named) => {
  expect(prescriptionChanges('en', written, { ...written, ...change })).toEqual(named);
});
