import type { ItemCategory } from '@optical-shop/domain/items';
import type { Eye } from '@optical-shop/domain/orders';
import { SERVICES, type Offer } from './catalogue';
import type { Chance } from './chance';
import type { Examination } from './patron';
import type { Shelves, Stocked } from './stock';

export interface BasketLine {
  item: Stocked | null;
  description: string;
  qty: number;
  unit_price: number;
  eye: Eye | null;
}

export interface Basket {
  lines: BasketLine[];
  /** Zero for goods that leave at once. */
  daysToMake: number;
  examination?: Examination;
}

function service([description, unit_price]: Offer, eye: Eye | null = null): BasketLine {
  return { item: null, description, qty: 1, unit_price, eye };
}

/** What a customer buys on one visit: glasses, contact lenses, or something over the counter. */
export function fillBasket(chance: Chance, shelves: Shelves, examine: () => Examination): Basket {
  const goods = (category: ItemCategory, qty = 1): BasketLine => {
    // A very small shop has empty shelves.
    const shelf = shelves.get(category) ?? [];
    if (shelf.length === 0) return service(chance.favour(SERVICES.counter));
    const item = chance.favour(shelf);
    return { item, description: item.row.name, qty, unit_price: item.row.price, eye: null };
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
  if (kind < 0.42) {
    const boxes = goods('contact_lens', chance.pick([2, 2, 4]));
    const lines = [boxes, ...sometimes(0.5, () => goods('solution'))];
    return { lines, daysToMake: chance.between(2, 4), examination };
  }

  const isMultifocal = examination.values.r_add !== null && chance.happens(0.6);
  const design = chance.favour<Offer>(isMultifocal ? SERVICES.multifocal : SERVICES.singleVision);
  const lenses =
    !isMultifocal && chance.happens(0.35)
      ? [goods('lens', 2)]
      : [
          service(design, 'right'),
          service(design, 'left'),
          ...sometimes(0.4, () => service(chance.favour(SERVICES.coatings))),
        ];
  return { lines: [goods('frame'), ...lenses], daysToMake: chance.between(5, 10), examination };
}
