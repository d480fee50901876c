import type { ReactElement } from 'react';
import { useWatch, type Control, type FieldValues, type Path } from 'react-hook-form';
import { useTranslation } from '../../context/wording';
import { useCustomerNamesakes } from '../../hooks/duplicates';
import { useShopFormat } from '../../hooks/useShopFormat';
import { NamesakeHint } from './NamesakeHint';

interface Props<Values extends FieldValues, Checked> {
  control: Control<Values, unknown, Checked>;
  /** Someone whom the form already offers, for having the same phone. */
  exceptId?: string;
  onChoose: (id: string) => void;
}

/** It watches the form itself, so that typing a name does not draw the whole form again. */
export function CustomerNamesakes<Values extends FieldValues, Checked>({
  control,
  exceptId,
  onChoose,
}: Props<Values, Checked>): ReactElement {
  const { t } = useTranslation();
  const { day } = useShopFormat();
  const name: string = useWatch({ control, name: 'name' as Path<Values> });
  const born: unknown = useWatch({ control, name: 'birth_date' as Path<Values> });
  return (
    <NamesakeHint
      message={t('customers.namesakes.found')}
      people={useCustomerNamesakes(name, born).filter(({ id }) => id !== exceptId)}
      particulars={({ phone, birth_date }) => [
        phone,
        birth_date && t('customers.namesakes.born', { day: day(birth_date) }),
      ]}
      onChoose={({ id }) => onChoose(id)}
    />
  );
}
