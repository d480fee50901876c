import type { Item, ItemFields } from '@optical-shop/domain/items';
import { LENS_CATEGORIES } from '@optical-shop/domain/lens-ranges';

type Kind = Pick<ItemFields, 'category' | 'made_to_order'>;

/** The fields that only some items have. One that an item already uses is always shown. */
export function fieldsInView(
  { category, made_to_order }: Kind,
  opened: Item | undefined,
): Record<'madeToOrder' | 'powers' | 'wear' | 'stock', boolean> {
  const isLens = LENS_CATEGORIES.some((lens) => lens === category);
  return {
    madeToOrder: isLens || Boolean(made_to_order) || Boolean(opened?.made_to_order),
    powers: (isLens && !made_to_order) || typeof (opened?.sph ?? opened?.cyl) === 'number',
    wear: category === 'contact_lens' || Boolean(opened?.days_of_wear),
    stock: !made_to_order || Boolean(opened?.quantity),
  };
}

/** What was typed into a field that then went out of view is not saved. */
export function withoutHidden(fields: ItemFields, opened: Item | undefined): ItemFields {
  const { powers, wear, stock } = fieldsInView(fields, opened);
  return {
    ...fields,
    ...(!powers && { sph: null, cyl: null }),
    ...(!wear && { days_of_wear: null }),
    ...(!stock && { quantity: 0 }),
  };
}
