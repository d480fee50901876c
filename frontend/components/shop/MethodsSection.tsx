import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { Card } from '../ui/Card';
import { Columns } from '../ui/Columns';
import { FormText } from '../ui/form-fields';
import { Text } from '../ui/Text';
import type { ShopForm } from './shop-form';

export function MethodsSection({ form }: { form: ShopForm }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={t('till.methods.title')} className="gap-4">
      <Text variant="small" tone="muted">
        {t('till.methods.hint')}
      </Text>
      <Columns>
        <FormText form={form} name="transfer_name" label={t('till.methods.transfer')} />
        <FormText form={form} name="other_method_name" label={t('till.methods.other')} />
      </Columns>
    </Card>
  );
}
