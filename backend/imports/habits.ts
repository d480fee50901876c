// How a file writes what could be read two ways.
import type { DecimalMark } from '@optical-shop/domain/decimals';
import { decimalsOf, isCurrency } from '@optical-shop/domain/money';

/** What a file's clear values say about its unclear ones, provided that they all agree. */
export function unanimous<Habit>(shown: readonly (Habit | undefined)[]): Habit | undefined {
  const habits = new Set(shown.filter((habit) => habit !== undefined));
  return habits.size === 1 ? [...habits][0] : undefined;
}

export function markOf(amounts: readonly string[], currency: string): DecimalMark | undefined {
  const figures = amounts
    .map((text) => /\d[\d.,]*\d|\d/.exec(text.slice(0, 60))?.[0])
    .filter((figure) => figure !== undefined);
  // Dinars have three decimals, so a file that always gives three means them.
  if (decimalsOf(currency) === 3 && figures.every((figure) => /\.\d{3}$/.test(figure))) return '.';
  const shown = figures.map((figure) =>
    /([.,])(?:\d{1,2}|\d{4,})$|^0([.,])\d+$/.exec(figure)?.slice(1).join(''),
  );
  return unanimous(shown as (DecimalMark | undefined)[]);
}

export interface Currencies {
  /** Among several signs, those that are not the shop's. */
  foreignSigns: string[];
  /** The one currency of the whole file, when it is not the shop's. It may be only formatting. */
  foreignThroughout: string | undefined;
}

/** `labels` are the headers and number formats of the amounts, which may name a currency too. */
export function currenciesOf(
  amounts: readonly string[],
  labels: readonly string[],
  currency: string,
): Currencies {
  const own = (0).toLocaleString('en', {
    style: 'currency',
    currency,
    currencyDisplay: 'narrowSymbol',
  });
  const signsIn = (texts: readonly string[]): string[] => [
    ...new Set(texts.flatMap((text) => text.match(/\p{Sc}/gu) ?? [])),
  ];
  const isForeign = (sign: string): boolean => !own.includes(sign.normalize('NFKC'));
  const signs = signsIn(amounts);
  if (signs.length > 1)
    return { foreignSigns: signs.filter(isForeign), foreignThroughout: undefined };
  const codes = labels
    .flatMap((label) => label.match(/\b[A-Z]{3}\b/g) ?? [])
    .filter((code) => code !== currency && isCurrency(code));
  const [foreignThroughout] = [...[...signs, ...signsIn(labels)].filter(isForeign), ...codes];
  return { foreignSigns: [], foreignThroughout };
}
