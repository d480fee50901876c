import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { lookOf, useBinding, type Bound } from './form-binding';
import { TextField, type TextFieldProps } from './TextField';

/** Apart from form-fields.tsx, so that the way in loads no other kind of field. */
export function FormText<Values extends FieldValues, Checked>(
  props: Bound<Values, Checked, TextFieldProps>,
): ReactElement {
  const [binding, ref] = useBinding<string, Values, Checked>(props);
  return <TextField ref={ref} {...lookOf(props)} {...binding} />;
}
