import type { ItemCategory } from '@optical-shop/domain/items';
import { madeTo, type PairUse } from '@optical-shop/domain/made-to';
import type { Eye } from '@optical-shop/domain/orders';
import type { Pair } from '@optical-shop/domain/pairs';
import { SIDES, type Side } from '@optical-shop/domain/prescriptions';
import { SERVICES, type Offer } from './catalogue';
import type { Chance } from './chance';
import { stockedFor, TO_ORDER } from './lenses';
import type { Examination } from './patron';
import type { Shelves, Stocked } from './stock';

export interface BasketLine {
  item: Stocked | null;
  description: string;
  qty: number;
  unit_price: number;
  eye: Eye | null;
  pair: number | null;
}

export interface Basket {
  lines: BasketLine[];
  /** Zero for goods that leave at once. */
  daysToMake: number;
  examination?: Examination;
  /** Set when it is for contact lenses. */
  contacts?: Examination['contacts'];
  pairs?: Partial<Pair>[];
}

function service([description, unit_price]: Offer): BasketLine {
  return { item: null, description, qty: 1, unit_price, eye: null, pair: null };
}

function lineOf(item: Stocked): BasketLine {
  return { ...service([item.row.name, item.row.price]), item };
}

/** What a customer buys on one visit: glasses, contact lenses, or something over the counter. */
export function fillBasket(chance: Chance, shelves: Shelves, examine: () => Examination): Basket {
  const goods = (category: ItemCategory): BasketLine => {
    // A very small shop has empty shelves.
    const shelf = shelves.get(category) ?? [];
    if (shelf.length === 0) return service(chance.favour(SERVICES.counter));
    return lineOf(chance.favour(shelf));
  };
  const sometimes = (probability: number, line: () => BasketLine): BasketLine[] =>
    chance.happens(probability) ? [line()] : [];

  const kind = chance.fraction();
  if (kind < 0.25) {
    const first = chance.happens(0.35)
      ? service(chance.favour(SERVICES.counter))
      : goods(chance.pick(['other', 'solution']));
    return { lines: [first, ...sometimes(0.3, () => goods('accessory'))], daysToMake: 0 };
  }

  const examination = examine();
  const forEyes = (lineFor: (side: Side) => BasketLine): BasketLine[] =>
    SIDES.map((side) => ({ ...lineFor(side), eye: side === 'r' ? 'right' : 'left' }));

  const { contacts } = examination;
  if (contacts && kind < 0.75) {
    const boxes = forEyes((side) => {
      const box = stockedFor(shelves.get('contact_lens') ?? [], contacts.values, side);
      return box ? lineOf(box) : service(['Monthly contact lenses, 6-pack', 3900]);
    });
    const lines = [...boxes, ...sometimes(0.5, () => goods('solution'))];
    return { lines, daysToMake: chance.between(2, 4), examination, contacts };
  }

  const lensShelf = shelves.get('lens') ?? [];
  function lenses(use: PairUse): BasketLine[] {
    const design = use === 'progressive' || use === 'bifocal' ? use : 'single vision';
    const toOrder = lensShelf[TO_ORDER.indexOf(design)];
    const offer = chance.favour<Offer>(
      use === 'progressive' ? SERVICES.progressive : SERVICES.singleVision,
    );
    const { powers } = madeTo(examination.values, { use });
    const isListed = design === 'bifocal' || chance.happens(0.6);
    return forEyes((side) => {
      const item = (design === 'single vision' && stockedFor(lensShelf, powers, side)) || toOrder;
      return item && isListed ? lineOf(item) : service(offer);
    });
  }

  const needsAdd = examination.values.r_add !== null;
  const first = needsAdd
    ? chance.favour<PairUse>(['progressive', 'near', 'distance', 'bifocal'])
    : 'distance';
  const uses: PairUse[] = chance.happens(0.08) ? [first, needsAdd ? 'near' : 'distance'] : [first];
  const pairs = uses.map((use) => {
    const height = use === 'progressive' || use === 'bifocal' ? chance.between(18, 24) : null;
    const own_frame = chance.happens(0.07) ? 'Own frame, brown acetate' : null;
    return { use, own_frame, r_fitting_height: height, l_fitting_height: height };
  });
  const lines = pairs.flatMap(({ use, own_frame }, pair) =>
    [
      ...(own_frame ? [] : [goods('frame')]),
      ...lenses(use),
      ...sometimes(0.3, () => service(chance.favour(SERVICES.coatings))),
    ].map((line) => ({ ...line, pair })),
  );
  return { lines, pairs, daysToMake: chance.between(5, 10), examination };
}
