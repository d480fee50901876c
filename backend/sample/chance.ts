export interface Chance {
  /** From 0 up to, but not including, 1. */
  fraction(): number;
  between(least: number, most: number): number;
  happens(probability: number): boolean;
  pick<Choice>(choices: readonly Choice[]): Choice;
  /** Earlier choices come up more often, as best sellers do. */
  favour<Choice>(choices: readonly Choice[]): Choice;
}

/** The same seed gives the same run of choices. */
export function chanceFrom(seed: number): Chance {
  let state = seed;
  function fraction(): number {
    // A counter, scrambled by MurmurHash3's finaliser.
    state = (state + 0x9e3779b9) | 0;
    let bits = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
    bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
    return ((bits ^ (bits >>> 16)) >>> 0) / 2 ** 32;
  }
  const at = <Choice>(choices: readonly Choice[], place: number): Choice =>
    choices[Math.floor(place * choices.length)] as Choice;
  return {
    fraction,
    between: (least, most) => least + Math.floor(fraction() * (most - least + 1)),
    happens: (probability) => fraction() < probability,
    pick: (choices) => at(choices, fraction()),
    favour: (choices) => at(choices, fraction() ** 2),
  };
}
