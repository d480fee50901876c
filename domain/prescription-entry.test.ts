import fc from 'fast-check';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { newPrescriptionSchema, soundPrescriptionSchema } from './prescription-entry';

const seldom = (...values) =>
  fc.oneof(
    { arbitrary: fc.constant(undefined), weight: 8 },
    { arbitrary: fc.constantFrom(...values), weight: 1 },
  );
const ofEye = (side) => ({
  [`${side}_sph`]: fc.constantFrom(-1.25, 0, 2, 0.3, null, ''),
  [`${side}_cyl`]: seldom(-0.5, 0, 11),
  [`${side}_axis`]: seldom(90, 181),
  [`${side}_pd`]: seldom(31, 62, 10),
  [`${side}_prism`]: seldom(1, 0),
  [`${side}_base`]: seldom('in', 'up'),
  [`${side}_prism2`]: seldom(1),
  [`${side}_base2`]: seldom('out', 'down'),
  [`${side}_bc`]: seldom(8.6),
});
const entries = fc.record({
  kind: seldom('contact_lenses', 'other'),
  date: fc.constant('2024-05-01'),
  expires_on: seldom('2023-01-01', '2026-01-01'),
  pd: seldom(62, 63.5),
  ...ofEye('r'),
  ...ofEye('l'),
});

test('the schema that imports compile takes just what the form’s takes', () => {
  const compiled = z.compile(soundPrescriptionSchema, { strict: true });
  let taken = 0;
  for (const entry of fc.sample(entries, { seed: 1, numRuns: 3000 })) {
    const { data } = newPrescriptionSchema.safeParse(entry);
    expect(compiled.safeParse(entry).data).toEqual(data);
    if (data) taken++;
  }
  expect(taken).toBeGreaterThan(100);
});
