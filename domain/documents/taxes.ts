import { share } from '../money';
import type { Order } from '../orders';
import { grossOf, type TaxAtRate } from '../pricing';
import { table, wordsFor, type Block, type Reader, type Sum } from './model';

/** An order's tax keeps the names that the shop had for it then. */
export function withTaxNamesOf({ tax_names }: Partial<Order>, reader: Reader): Reader {
  return { ...reader, shop: { ...reader.shop, ...tax_names } };
}

export function taxName(reader: Reader): string {
  return reader.shop.tax_name ?? wordsFor(reader)('doc_tax');
}

/** Half of a rate can have four decimals. */
export function shownRate(reader: Reader, percent: number): string {
  const rate = percent.toLocaleString(reader.locale, { maximumFractionDigits: 4 });
  return wordsFor(reader)('doc_percent', { rate });
}

export function taxLabel(reader: Reader, rate: number, name = taxName(reader)): string {
  return `${name} ${shownRate(reader, rate)}`;
}

function partNames(reader: Reader): string[] {
  const { tax_first_half: first, tax_second_half: second } = reader.shop;
  return first && second ? [first, second] : [taxName(reader)];
}

/** A rate's tax as the shop prints it: whole, or as two halves of which the first takes an odd cent. */
export function taxParts(reader: Reader, { rate, tax }: TaxAtRate): Sum[] {
  const names = partNames(reader);
  const first = share(tax, 1, names.length);
  return names.map((name, index) => ({
    label: taxLabel(reader, rate / names.length, name),
    amount: index === 0 ? first : tax - first,
  }));
}

/** Net and tax for each rate, as an accountant reads them. */
export function taxTable(reader: Reader, taxes: readonly TaxAtRate[]): Block | null {
  const word = wordsFor(reader);
  const figures = [word('doc_net'), ...partNames(reader), word('doc_total')];
  return table({
    title: word('doc_by_rate', { name: taxName(reader) }),
    columns: [
      { heading: word('doc_rate') },
      ...figures.map((heading) => ({ heading, kind: 'figure' as const })),
    ],
    rows: taxes.map((atRate) => {
      const parts = taxParts(reader, atRate);
      return [
        parts.map(({ label }) => label).join(' + '),
        { amount: atRate.net },
        ...parts.map(({ amount }) => ({ amount })),
        { amount: grossOf(atRate) },
      ];
    }),
  });
}
