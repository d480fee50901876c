import { ROLES } from '@optical-shop/domain/accounts';
import type { ComponentProps, ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from '../../context/wording';
import { FormSelect } from '../ui/form-fields';

export function FormRole<Values extends FieldValues, Checked>(
  props: Pick<ComponentProps<typeof FormSelect<Values, Checked>>, 'form' | 'name'>,
): ReactElement {
  const { t } = useTranslation();
  const options = ROLES.map((value) => ({ value, label: t(`common.roles.${value}`) }));
  return (
    <FormSelect {...props} label={t('staff.role')} hint={t('staff.roleHint')} options={options} />
  );
}
