import { PAPERS } from '@optical-shop/domain/shops';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { Card } from '../ui/Card';
import { FormSelect, FormText } from '../ui/form-fields';
import type { ShopForm } from './shop-form';

export function PaperSection({ form }: { form: ShopForm }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={t('documents.paper')} className="gap-4">
      <FormSelect
        form={form}
        name="paper"
        label={t('documents.paperSize')}
        hint={t('documents.paperHint')}
        options={PAPERS.map((value) => ({ value, label: t(`documents.papers.${value}`) }))}
      />
      <FormText
        form={form}
        name="invoice_footer"
        label={t('documents.footer')}
        hint={t('documents.footerHint')}
        multiline
      />
    </Card>
  );
}
