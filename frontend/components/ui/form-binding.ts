import type { RefCallback } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';

/** A field's own props, with a form's field in place of `value` and `onChange`. */
export type Bound<Values extends FieldValues, Checked, Props> = Omit<
  Props,
  'value' | 'onChange'
> & {
  form: { control: Control<Values, unknown, Checked> };
  name: Path<Values>;
};

interface Binding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
}

/** The second part lets the form move the focus to the first field in error. */
export function useBinding<Value, Values extends FieldValues, Checked>({
  form,
  name,
  error,
}: Bound<Values, Checked, { error?: string }>): [Binding<Value>, RefCallback<unknown>] {
  const { field, fieldState } = useController({ control: form.control, name });
  const { value, onChange, ref } = field;
  return [{ value: value as Value, onChange, error: fieldState.error?.message ?? error }, ref];
}

export function lookOf<Props extends { form: unknown; name: string }>({
  form,
  name,
  ...props
}: Props): Omit<Props, 'form' | 'name'> {
  return props;
}
