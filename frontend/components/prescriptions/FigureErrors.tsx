import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import type { FigureName, PrescriptionForm } from '../../utils/prescription-form';
import { FieldError } from '../ui/FieldFrame';
import { Text } from '../ui/Text';

interface Props {
  form: PrescriptionForm;
  boxes: [name: FigureName, label: string][];
}

/** A figure's box is too narrow for a sentence, so its error stands under the whole row. */
export function FigureErrors({ form, boxes }: Props): ReactElement {
  'use no memo'; // react-hook-form changes its state in place.
  const { errors } = useFormState({ control: form.control });
  return (
    <>
      {boxes.map(([name, label]) =>
        errors[name] ? (
          <FieldError key={name}>
            <Text variant="small" tone="red" weight="semibold">
              {label}:
            </Text>{' '}
            <Text variant="small" tone="red">
              {errors[name].message}
            </Text>
          </FieldError>
        ) : null,
      )}
    </>
  );
}
