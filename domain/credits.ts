import { share, shareOut, sumOf } from './money';
import type { OrderLine } from './orders';
import { grossOf, type NetAndTax } from './pricing';

type SoldLine = Pick<
  OrderLine,
  'id' | 'qty' | 'net' | 'tax' | 'returned_qty' | 'returned_net' | 'returned_tax'
>;

/** What a return or a credit takes off one line. A credit takes no units. */
export interface LineCredit extends NetAndTax {
  line_id: string;
  qty: number;
}

export function creditTotal(credits: readonly NetAndTax[]): number {
  return sumOf(credits.map(grossOf));
}

/** What no return or credit has taken off the line yet. */
export function restOf(line: SoldLine): LineCredit {
  return {
    line_id: line.id,
    qty: line.qty - line.returned_qty,
    net: line.net - line.returned_net,
    tax: line.tax - line.returned_tax,
  };
}

const isSomething = ({ qty, net, tax }: LineCredit): boolean => qty !== 0 || net !== 0 || tax !== 0;

/** Returning k of a line's r remaining units credits k/r of what remains of it, rounded once. */
export function creditForReturn(
  lines: readonly SoldLine[],
  unitsOf: (lineId: string) => number,
): LineCredit[] {
  const rests = lines.map(restOf);
  const credits = rests.map((rest) => {
    const qty = unitsOf(rest.line_id);
    const part = (figure: number): number => (grossOf(rest) > 0 ? share(figure, qty, rest.qty) : 0);
    const tax = part(rest.tax);
    return { line_id: rest.line_id, qty, net: part(grossOf(rest)) - tax, tax };
  });
  // The first release rounded returns by order, which can leave a cent on a line that is all back.
  const emptiesOrder =
    rests.every(({ line_id, qty }) => unitsOf(line_id) === qty) ||
    creditTotal(credits) > creditTotal(rests);
  const all = rests.map((rest) => ({ ...rest, qty: unitsOf(rest.line_id) }));
  return (emptiesOrder ? all : credits).filter(isSomething);
}

/** Shares an amount, at most what remains, over the lines, each share with tax in proportion. */
export function creditForAmount(lines: readonly SoldLine[], amount: number): LineCredit[] {
  const rests = lines.map((line) => ({ ...restOf(line), qty: 0 }));
  if (amount === creditTotal(rests)) return rests.filter(isSomething);
  const weights = rests.map((rest) => Math.max(grossOf(rest), 0));
  const shares = shareOut(amount, weights);
  return rests
    .map((rest, index) => {
      const gross = shares[index] ?? 0;
      const tax = share(rest.tax, gross, weights[index] ?? 0);
      return { ...rest, net: gross - tax, tax };
    })
    .filter(isSomething);
}

/** The one return or credit that can be undone. Ids are in the order of time. */
export function latestStanding<Entry extends { id: string; undone_at: string | null }>(
  entries: readonly Entry[],
): Entry | undefined {
  return entries
    .filter(({ undone_at }) => undone_at === null)
    .sort((a, b) => (a.id < b.id ? -1 : 1))
    .pop();
}
