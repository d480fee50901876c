import { foldText, searchWords } from './folding';
import { lensOf } from './prescription-optics';
import type { Refraction, Side } from './prescriptions';

export interface Powers {
  sph: number;
  cyl: number;
}

/** A lens or a box of contact lenses in stock. It has no axis: that is set when it is fitted. */
export interface StockLens {
  name: string;
  brand: string | null;
  sph: number | null;
  cyl: number | null;
}

/** `no_powers` is an item that does not say, such as a made-to-order one, and raises no warning. */
export type LensFit = 'matches' | 'no_powers' | 'other_power' | 'other_brand';

/** The powers that an item for this eye may carry: as written, and in the other cylinder form. */
export function stockPowersFor(values: Refraction, side: Side): Powers[] {
  const lens = lensOf(values, side);
  return lens ? bothForms(lens) : [];
}

export function bothForms({ sph, cyl }: Powers): Powers[] {
  return [{ sph, cyl }, ...(cyl === 0 ? [] : [{ sph: sph + cyl, cyl: -cyl }])];
}

/** `values` are a pair's made-to powers, or a contact lens prescription. */
export function fitOf(item: StockLens, values: Refraction, side: Side): LensFit {
  const hasPowers = item.sph !== null || item.cyl !== null;
  const isSame = ({ sph, cyl }: Powers): boolean =>
    sph === (item.sph ?? 0) && cyl === (item.cyl ?? 0);
  if (hasPowers && !stockPowersFor(values, side).some(isSame)) return 'other_power';
  // A prescriber writes the maker, the product or both, which an item spreads over two fields.
  const described = foldText(`${item.brand ?? ''} ${item.name}`);
  const brand = searchWords(values[`${side}_brand`] ?? '');
  if (!brand.every((word) => described.includes(word))) return 'other_brand';
  return hasPowers ? 'matches' : 'no_powers';
}
