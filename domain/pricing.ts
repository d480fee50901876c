import { percentOf, share, shareOut, sumOf } from './money';
import { lineTotal, type PricedLine, type Totals } from './totals';

export interface NetAndTax {
  net: number;
  tax: number;
}

export interface TaxAtRate extends NetAndTax {
  rate: number;
}

export interface Basket<Line> {
  lines: readonly Line[];
  /** The order's discount, which is shared over its lines. */
  discount: number;
  prices_include_tax: boolean;
}

export interface PricedOrder<Line> extends Totals {
  lines: (Line & NetAndTax & { line_total: number })[];
  taxes: TaxAtRate[];
}

export function subtotalOf(lines: readonly PricedLine[]): number {
  return sumOf(lines.map(lineTotal));
}

/**
 * The editor's live figures and the server's stored ones. Tax is rounded once for each rate, and
 * then shared over that rate's lines, so the lines add up to the rates and the rates to the total.
 */
export function priceOrder<Line extends PricedLine & { tax_rate: number }>(
  basket: Basket<Line>,
): PricedOrder<Line> {
  const { discount, prices_include_tax } = basket;
  const discounts = shareOut(discount, basket.lines.map(lineTotal));
  const lines = basket.lines.map((line, index) => {
    const line_total = lineTotal(line);
    return { ...line, line_total, net: line_total - (discounts[index] ?? 0), tax: 0 };
  });

  for (const rate of ratesOn(lines)) {
    const atRate = lines.filter(({ tax_rate }) => tax_rate === rate);
    const amounts = atRate.map(({ net }) => net);
    const taxes = shareOut(taxOn(sumOf(amounts), rate, prices_include_tax), amounts);
    atRate.forEach((line, index) => {
      line.tax = taxes[index] ?? 0;
      if (prices_include_tax) line.net -= line.tax;
    });
  }

  const tax = sumOf(lines.map((line) => line.tax));
  const total = sumOf(lines.map(grossOf));
  return { lines, taxes: taxesOf(lines), subtotal: subtotalOf(lines), discount, tax, total };
}

function taxOn(amount: number, rate: number, isIncluded: boolean): number {
  if (!isIncluded) return percentOf(amount, rate);
  const thousandths = Math.round(rate * 1000);
  return share(amount, thousandths, 100_000 + thousandths);
}

export function grossOf({ net, tax }: NetAndTax): number {
  return net + tax;
}

function ratesOn(lines: readonly { tax_rate: number }[]): number[] {
  return [...new Set(lines.map(({ tax_rate }) => tax_rate))].sort((a, b) => a - b);
}

/** The lines' net and tax added up by rate, lowest rate first. */
export function taxesOf(lines: readonly (NetAndTax & { tax_rate: number })[]): TaxAtRate[] {
  return ratesOn(lines).map((rate) => {
    const atRate = lines.filter(({ tax_rate }) => tax_rate === rate);
    const sum = (figure: keyof NetAndTax): number => sumOf(atRate.map((line) => line[figure]));
    return { rate, net: sum('net'), tax: sum('tax') };
  });
}
