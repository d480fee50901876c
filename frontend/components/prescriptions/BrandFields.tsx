import { SIDES } from '@optical-shop/domain/prescriptions';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import type { PrescriptionForm } from '../../utils/prescription-form';
import { Columns } from '../ui/Columns';
import { FormText } from '../ui/form-fields';

export function BrandFields({ form }: { form: PrescriptionForm }): ReactElement {
  const { t } = useTranslation();
  return (
    <Columns>
      {SIDES.map((side) => (
        <FormText
          key={side}
          form={form}
          name={`${side}_brand`}
          label={t(`prescriptions.brand.${side}`)}
          autoCorrect={false}
        />
      ))}
    </Columns>
  );
}
