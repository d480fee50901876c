// These loops run over every customer or item for each report, and so are kept to typed arrays.
import type { DayRange } from '@optical-shop/domain/reports';
import { sql, type AliasedRawBuilder } from 'kysely';
import { numbersOfPack, type Numbers } from '../books/pack-text';
import { readPacks, type ShopBooks } from '../books/packs';

/** As they follow the rowid in a line of a pack. */
const FIGURES = {
  items: ['units', 'net', 'cost'],
  customers: ['orders', 'amount'],
} as const;

type Tallied = keyof typeof FIGURES;

/** A figure of each item or customer, by rowid. Those beyond its end have 0. */
export type Column = Float64Array;

/** A range's sums. `lines` counts the days on which the item or customer is in the books. */
export type Tally<Topic extends Tallied> = Record<
  (typeof FIGURES)[Topic][number] | 'lines',
  Column
>;

export async function tally<Topic extends Tallied>(
  books: ShopBooks,
  topic: Topic,
  range: DayRange,
): Promise<Tally<Topic>> {
  const names = ['lines', ...FIGURES[topic]];
  let columns = names.map((): Column => new Float64Array(0));
  await readPacks(books, topic, range, (text) => {
    const pack = numbersOfPack(text);
    const needed = highestRowid(pack, names.length) + 1;
    if (columns.some(({ length }) => length < needed))
      columns = columns.map((column) => grown(column, Math.ceil(1.25 * needed)));
    columns.forEach((column, place) => addTo(column, pack, names.length, place));
  });
  return Object.fromEntries(names.map((name, place) => [name, columns[place]])) as Tally<Topic>;
}

function highestRowid(pack: Numbers, width: number): number {
  let highest = 0;
  for (let at = 0; at < pack.length; at += width) highest = Math.max(highest, pack[at] ?? 0);
  return highest;
}

function grown(column: Column, length: number): Column {
  const larger = new Float64Array(length);
  larger.set(column);
  return larger;
}

/** The first place in a line is the rowid, and its column counts the lines. */
function addTo(column: Column, pack: Numbers, width: number, place: number): void {
  for (let at = 0; at < pack.length; at += width) {
    const rowid = pack[at] ?? 0;
    column[rowid] = (column[rowid] ?? 0) + (place === 0 ? 1 : (pack[at + place] ?? 0));
  }
}

export function sumOver(rowids: readonly number[], column: Column): number {
  let total = 0;
  for (const rowid of rowids) total += column[rowid] ?? 0;
  return total;
}

/** The first places by a score: those above the last place's score, and all who tie for it. */
export function leaders(
  rowids: readonly number[],
  scores: Column,
  places: number,
): { above: number[]; tied: number[] } {
  const least = scoreOfPlace(rowids, scores, places);
  const [above, tied]: [number[], number[]] = [[], []];
  for (const rowid of rowids) {
    const score = scores[rowid] ?? 0;
    if (score >= least) (score > least ? above : tied).push(rowid);
  }
  return { above, tied };
}

function scoreOfPlace(rowids: readonly number[], scores: Column, place: number): number {
  // The best so far, lowest first. Few get in, so this is far quicker than sorting them all.
  const best = new Float64Array(place).fill(-Infinity);
  for (const rowid of rowids) {
    const score = scores[rowid] ?? 0;
    if (score <= (best[0] ?? 0)) continue;
    best[0] = score;
    best.sort();
  }
  return best[0] ?? 0;
}

/** A table `ranks` of the rowids, as `ranked`, each with its `score`, for a query to join and sort by. */
export function ranks(
  rowids: readonly number[],
  scores: Column,
): AliasedRawBuilder<{ ranked: number; score: number }, 'ranks'> {
  const pairs = `{${rowids.map((rowid) => `"${rowid}":${scores[rowid] ?? 0}`).join()}}`;
  return sql<{ ranked: number; score: number }>`(
    select cast(key as bigint) as ranked, cast(cast(value as text) as bigint) as score
    from json_each(${pairs})
  )`.as('ranks');
}
