import fc from 'fast-check';

const line = fc
  .record({
    qty: fc.oneof(fc.integer({ min: 1, max: 4 }), fc.integer({ min: 1, max: 999 })),
    unit_price: fc.oneof(fc.nat(9), fc.nat(50_000), fc.nat(500_000_000)),
    discount: fc.oneof(fc.constant(0), fc.maxSafeNat()),
    tax_rate: fc.oneof(
      fc.constantFrom(0, 5.5, 21, 100),
      fc.nat(100_000).map((thousandths) => thousandths / 1000),
    ),
  })
  .map((made) => ({ ...made, discount: made.discount % (made.qty * made.unit_price + 1) }));

/** Orders from a few cents to billions, with tax on top or included, and both kinds of discount. */
export const baskets = fc
  .record({
    lines: fc.array(line, { minLength: 1, maxLength: 10 }),
    discount: fc.oneof(fc.constant(0), fc.maxSafeNat()),
    prices_include_tax: fc.boolean(),
  })
  .map((made) => {
    const subtotal = made.lines.reduce((sum, at) => sum + at.qty * at.unit_price - at.discount, 0);
    return { ...made, discount: made.discount % (subtotal + 1) };
  });
