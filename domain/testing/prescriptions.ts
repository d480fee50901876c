import fc from 'fast-check';
import { newPrescriptionSchema } from '../prescription-entry';
import { PRISM_BASES } from '../prescriptions';

const steps = (least, most, perUnit) =>
  fc.integer({ min: least * perUnit, max: most * perUnit }).map((count) => count / perUnit);
const maybe = (arbitrary) => fc.option(arbitrary, { freq: 3 });

const eye = (side) => ({
  [`${side}_sph`]: maybe(fc.oneof(steps(-30, 30, 4), steps(-2, 2, 4))),
  [`${side}_cyl`]: maybe(fc.oneof(steps(-10, 10, 4), steps(-1, 1, 4))),
  [`${side}_axis`]: maybe(steps(0, 180, 1)),
  [`${side}_add`]: maybe(steps(0, 4, 4)),
  [`${side}_pd`]: maybe(steps(20, 40, 2)),
  [`${side}_prism`]: maybe(steps(0, 20, 4)),
  [`${side}_base`]: maybe(fc.constantFrom(...PRISM_BASES)),
});

/** Any prescription that the schema lets through, blanks and zeros included. */
export const anyPrescription = fc
  .record({
    ...eye('r'),
    ...eye('l'),
    pd: fc.option(steps(40, 80, 10), { freq: 2 }),
    near_pd: maybe(steps(40, 80, 2)),
    date: fc.constantFrom('2024-02-29', '2025-09-03', '2026-12-31'),
    expires_on: maybe(fc.constantFrom('2027-01-02', '2028-08-15')),
  })
  .chain((typed) =>
    fc
      .constantFrom({}, {}, { r_prism2: 1.5, r_base2: 'up' })
      .map((more) => ({ ...typed, ...more })),
  )
  .map((typed) => newPrescriptionSchema.safeParse(typed).data)
  .filter((entry) => entry !== undefined);
