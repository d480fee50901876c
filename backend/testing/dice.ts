import fc from 'fast-check';

/** Seeded choices for a simulation, whose next step depends on what the last one answered. */
export function diceFor(seed, count) {
  const rolls = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: count });
  const below = (limit) => rolls.pop() % limit;
  return { below, pick: (choices) => choices[below(choices.length)] };
}
