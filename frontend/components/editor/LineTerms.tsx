import { findRate, STANDARD_RATE } from '@optical-shop/domain/tax-rates';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../context/wording';
import { useTaxLabel, useTaxTerms } from '../../hooks/editor/useTaxTerms';
import { termsFor, usualRateId } from '../../utils/draft/figures';
import type { DraftLine } from '../../utils/draft/schema';
import { SelectField } from '../ui/SelectField';
import { DiscountField } from './DiscountField';
import { useOpenEditor } from './editor-context';
import { LabelledRow } from './LabelledRow';

interface Props {
  line: DraftLine;
  discountFault: string | undefined;
  set: (changes: Partial<DraftLine>) => void;
}

/** What opens from a line: its own discount and, in a shop with more than one, its tax rate. */
export function LineTerms({ line, discountFault, set }: Props): ReactElement {
  const { t } = useTranslation();
  const taxLabel = useTaxLabel();
  const { editing } = useOpenEditor().draft;
  const shop = useTaxTerms();
  const { rates } = termsFor(editing, shop);
  const usual = usualRateId(line, editing) ?? STANDARD_RATE;
  const current = line.tax_rate_id ?? usual;

  // An order may go on using a rate that the shop has deleted.
  const ids = new Set([...shop.rates.map(({ id }) => id), usual, current]);
  const options = [...ids].map((id) => {
    const name = id === STANDARD_RATE ? t('editor.line.standard') : findRate(shop.rates, id)?.name;
    const figure = findRate(rates, id);
    return { value: id, label: figure ? taxLabel(figure.rate, name) : '…' };
  });

  return (
    <View className="mb-1 gap-2 rounded-lg bg-gray-100 p-2">
      <DiscountField
        lineName={line.description}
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
    </View>
  );
}
