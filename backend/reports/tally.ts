import type { DayRange } from '@optical-shop/domain/reports';
import { readPacks, type ShopBooks } from '../books/packs';

const FIGURES = {
  items: ['units', 'net', 'cost'],
  customers: ['orders', 'amount'],
} as const;

type Tallied = keyof typeof FIGURES;

/** A range's sums for each item or each customer. */
export interface Tally<Topic extends Tallied> {
  /** Those with a line in the range. */
  rowids: number[];
  has(rowid: number): boolean;
  /** Each figure by rowid. It is 0 without a line. */
  of: Record<(typeof FIGURES)[Topic][number], (rowid: number) => number>;
}

export async function tally<Topic extends Tallied>(
  books: ShopBooks,
  topic: Topic,
  range: DayRange,
): Promise<Tally<Topic>> {
  const width = 1 + FIGURES[topic].length;
  const rowids: number[] = [];
  // Laid out as a pack is, with a line for every rowid. A Map would take three times as long.
  let lines = new Float64Array(0);
  await readPacks(books, topic, range, (pack) => {
    for (let at = 0; at < pack.length; at += width) {
      const rowid = pack[at] ?? 0;
      const line = rowid * width;
      if (line + width > lines.length) lines = grown(lines, 2 * (line + width));
      if (lines[line] === 0) rowids.push(rowid);
      lines[line] = 1;
      for (let figure = 1; figure < width; figure++)
        lines[line + figure] = (lines[line + figure] ?? 0) + (pack[at + figure] ?? 0);
    }
  });
  const figures = FIGURES[topic].map((name, index) => [
    name,
    (rowid: number): number => lines[rowid * width + 1 + index] ?? 0,
  ]);
  return {
    rowids,
    has: (rowid) => lines[rowid * width] === 1,
    of: Object.fromEntries(figures) as Tally<Topic>['of'],
  };
}

function grown(figures: Float64Array, length: number): Float64Array<ArrayBuffer> {
  const larger = new Float64Array(length);
  larger.set(figures);
  return larger;
}

export function sumOver(rowids: readonly number[], figure: (rowid: number) => number): number {
  return rowids.reduce((total, rowid) => total + figure(rowid), 0);
}

/** The next places by a score, best first: `size` of them, and all that tie with the last. */
export interface Band {
  rowids: number[];
  least: number;
}

export function* bands(
  rowids: readonly number[],
  scoreOf: (rowid: number) => number,
  size: number,
): Generator<Band, void> {
  const scores = new Float64Array(rowids.map(scoreOf)).sort();
  for (let left = scores.length, ceiling = Infinity; left > 0;) {
    const least = scores[Math.max(left - size, 0)] ?? 0;
    const band = rowids.filter((rowid) => scoreOf(rowid) >= least && scoreOf(rowid) < ceiling);
    yield { rowids: band, least };
    left -= band.length;
    ceiling = least;
  }
}
