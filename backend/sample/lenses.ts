import type { ItemCategory } from '@optical-shop/domain/items';
import { stockPowersFor } from '@optical-shop/domain/lens-matching';
import { showPower } from '@optical-shop/domain/prescription-figures';
import type { Refraction, Side } from '@optical-shop/domain/prescriptions';
import type { ItemRow } from '../inventory/tables';
import type { Stocked } from './stock';

/** The first items on the shelf of lenses, by what they are for. */
export const TO_ORDER = ['progressive', 'bifocal', 'single vision'] as const;

const SPHERES = Array.from({ length: 28 }, (_, step) => -0.5 - step / 4);
const CYLINDERS = [0, -0.25, -0.5, -0.75, -1];
const COATINGS = ['anti-reflective', 'hard coat', 'blue filter', 'photochromic'];
const PACKS = [
  ['Monthly 6-pack', 180],
  ['Daily 30-pack', 30],
  ['Daily 90-pack', 90],
] as const;

const nthOf = <Choice>(choices: readonly Choice[], nth: number): Choice =>
  choices[Math.floor(nth) % choices.length] as Choice;

/** What sets the nth item of its shelf apart, where that is its power or its being made to order. */
export function lensTraits(category: ItemCategory, nth: number): Partial<ItemRow> {
  const [sph, round] = [nthOf(SPHERES, nth), nth / SPHERES.length];
  if (category === 'contact_lens') {
    const [pack, days_of_wear] = nthOf(PACKS, round);
    return { name: `${pack} ${showPower(sph)}`, sph, days_of_wear };
  }
  if (category !== 'lens') return {};
  const design = TO_ORDER[nth];
  if (design) {
    const price = nthOf([18_900, 9900, 7500], nth);
    return { name: `Made-to-order ${design} 1.60`, made_to_order: 1, price, cost: price * 0.4 };
  }
  const cyl = nthOf(CYLINDERS, round);
  const powers = cyl === 0 ? showPower(sph) : `${showPower(sph)} ${showPower(cyl)}`;
  return {
    name: `Stock lens 1.56 ${nthOf(COATINGS, round / CYLINDERS.length)} ${powers}`,
    sph,
    cyl,
  };
}

/** The first round of powers is enough to look through, and holds the monthly contact lenses. */
export function stockedFor(
  shelf: readonly Stocked[],
  values: Refraction,
  side: Side,
): Stocked | undefined {
  const [wanted] = stockPowersFor(values, side);
  const rounds = values.kind === 'glasses' ? CYLINDERS.length : 1;
  return shelf
    .slice(0, SPHERES.length * rounds)
    .find(({ row }) => row.sph === wanted?.sph && (row.cyl ?? 0) === wanted.cyl);
}
