import { newTaxRateSchema, type TaxRate } from '@optical-shop/domain/tax-rates';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useSaveTaxRate } from '../../hooks/tax-rates';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { FormNumber, FormText } from '../ui/form-fields';
import { FormDialog } from '../ui/FormDialog';

interface Props {
  /** Left out for a new rate. */
  rate?: TaxRate;
  onClose: () => void;
}

export function RateDialog({ rate, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useCheckedForm(newTaxRateSchema, rate ?? { name: '', rate: null });
  const save = useSaveTaxRate(rate, { form, onDone: onClose, onAlreadySaved: onClose });
  return (
    <FormDialog
      title={rate ? t('tax.editRate', { name: rate.name }) : t('tax.addRate')}
      form={form}
      onSubmit={save.run}
      pending={save.pending}
      onClose={onClose}
    >
      <FormText
        form={form}
        name="name"
        label={t('tax.rateName')}
        hint={t('tax.rateNameHint')}
        autoFocus={!rate}
      />
      <FormNumber
        form={form}
        name="rate"
        label={t('tax.percent')}
        hint={rate && t('tax.changeHint')}
        percent
      />
    </FormDialog>
  );
}
