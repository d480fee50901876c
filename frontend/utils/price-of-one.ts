import { priceOrder, type PricedOrder } from '@optical-shop/domain/pricing';

/** What one unit rings up as, sold alone. */
export function priceOfOne(
  unit_price: number,
  tax_rate: number,
  prices_include_tax: boolean,
): PricedOrder<unknown> {
  return priceOrder({ lines: [{ qty: 1, unit_price, tax_rate }], discount: 0, prices_include_tax });
}
