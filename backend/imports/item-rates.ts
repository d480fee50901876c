import { foldText } from '@optical-shop/domain/folding';
import type { TaxRate } from '@optical-shop/domain/tax-rates';
import type { RowReader } from './row-reader';

/** What a row says of its item's tax rate. */
export interface WrittenRate {
  texts: string[];
  percents: number[];
}

export function writtenRate(row: RowReader): WrittenRate {
  const texts = [...row.texts('tax_rate_name'), ...row.texts('tax_rate')];
  // The figure may follow the tax's name, as in "VAT 21%".
  const [figure] =
    /(?<=^[\p{L} @]*)\d+(?:[.,]\d+)?(?= ?%?$)/u.exec(row.text('tax_rate') ?? '') ?? [];
  if (figure === undefined) return { texts, percents: [] };
  const percent = Number(figure.replace(',', '.'));
  // A workbook keeps a cell that shows 21% as 0.21.
  const isFraction = row.isNumberCell('tax_rate') && percent < 1;
  return {
    texts,
    percents: [percent, ...(isFraction ? [Number((percent * 100).toFixed(3))] : [])],
  };
}

/** By its name, unless the row gives another figure for it; then by its figure. */
export function matchingRate(
  rates: readonly TaxRate[],
  { texts, percents }: WrittenRate,
): TaxRate | undefined {
  const fitting = rates.filter(({ rate }) => percents.includes(rate));
  const named = (among: readonly TaxRate[]): TaxRate | undefined =>
    among.find(({ name }) => texts.some((text) => foldText(text) === foldText(name)));
  return percents.length > 0 ? (named(fitting) ?? fitting[0]) : named(rates);
}
