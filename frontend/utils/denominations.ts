/** In minor units, largest first. */
const KNOWN: Partial<Record<string, number[]>> = {
  CAD: [10000, 5000, 2000, 1000, 500, 200, 100, 25, 10, 5],
  EUR: [50000, 20000, 10000, 5000, 2000, 1000, 500, 200, 100, 50, 20, 10, 5, 2, 1],
  GBP: [5000, 2000, 1000, 500, 200, 100, 50, 20, 10, 5, 2, 1],
  INR: [50000, 20000, 10000, 5000, 2000, 1000, 500, 200, 100],
  JPY: [10000, 5000, 2000, 1000, 500, 100, 50, 10, 5, 1],
  USD: [10000, 5000, 2000, 1000, 500, 200, 100, 50, 25, 10, 5, 1],
};

/** Most other currencies step by 1, 2 and 5. */
const USUAL = [100000, ...[10000, 1000, 100, 10, 1].flatMap((unit) => [5 * unit, 2 * unit, unit])];

export function denominationsOf(currency: string): number[] {
  return KNOWN[currency] ?? USUAL;
}
