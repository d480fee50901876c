import { isImplied } from '@optical-shop/domain/pairs';
import { findRate, STANDARD_RATE } from '@optical-shop/domain/tax-rates';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useTaxLabel, useTaxTerms } from '../../hooks/editor/useTaxTerms';
import { termsFor, usualRateId } from '../../utils/draft/figures';
import type { DraftLine } from '../../utils/draft/schema';
import { Box } from '../ui/Box';
import { Button } from '../ui/Button';
import { SelectField } from '../ui/SelectField';
import { DiscountField } from './DiscountField';
import { useOpenEditor } from './editor-context';
import { LabelledRow } from './LabelledRow';

interface Props {
  line: DraftLine;
  isTwin: boolean;
  discountFault: string | undefined;
  set: (changes: Partial<DraftLine>) => void;
}

/** What opens from a line: its own discount, its pair and, in a shop with more than one, its rate. */
export function LineTerms({ line, isTwin, discountFault, set }: Props): ReactElement {
  const { t } = useTranslation();
  const taxLabel = useTaxLabel();
  const { draft } = useOpenEditor();
  const shop = useTaxTerms();
  const terms = termsFor(draft.editing, shop);
  const { rates } = terms;
  const usual = usualRateId(line, draft, terms) ?? STANDARD_RATE;
  const current = line.tax_rate_id ?? usual;

  // An order may go on using a rate that the shop has deleted.
  const ids = new Set([...shop.rates.map(({ id }) => id), usual, current]);
  const options = [...ids].map((id) => {
    const name = id === STANDARD_RATE ? t('editor.line.standard') : findRate(shop.rates, id)?.name;
    const figure = findRate(rates, id);
    return { value: id, label: figure ? taxLabel(figure.rate, name) : '…' };
  });
  const pairs = draft.pairs.map(({ key }, at) => ({
    value: key,
    label: t('pairing.pair', { number: at + 1 }),
  }));

  return (
    <Box className="mb-1 gap-2 rounded-lg bg-gray-100 p-2">
      <DiscountField
        lineName={line.description}
        perEye={isTwin}
        discount={line.discount}
        fault={discountFault}
        onChange={(discount) => set({ discount })}
      />
      {options.length > 1 && (
        <LabelledRow label={t('editor.line.rate')}>
          <SelectField
            hideLabel
            label={`${t('editor.line.rate')}: ${line.description}`}
            options={options}
            value={current}
            onChange={(tax_rate_id) => set({ tax_rate_id })}
            className="flex-1"
          />
        </LabelledRow>
      )}
      {pairs.length > 0 && !isImplied(draft.pairs) && (
        <LabelledRow label={t('pairing.inPair')}>
          <SelectField
            hideLabel
            label={`${t('pairing.inPair')}: ${line.description}`}
            options={[...pairs, { value: '', label: t('pairing.noPair') }]}
            value={line.pair}
            onChange={(pair) => set({ pair: pair || null })}
            className="flex-1"
          />
        </LabelledRow>
      )}
      {isTwin && (
        <Button
          kind="plain"
          label={t('pairing.eachEye')}
          onPress={() => set({ both_eyes: false })}
          className="self-start"
        />
      )}
    </Box>
  );
}
