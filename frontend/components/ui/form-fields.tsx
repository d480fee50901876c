import type { ComponentProps, ReactElement, RefCallback } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { AmountField } from './AmountField';
import type { DayLook } from './day-field-props';
import { DayField } from './DayField';
import type { FieldLook } from './FieldFrame';
import { MethodTiles } from './MethodTiles';
import { NumberField } from './NumberField';
import { SelectField, type SelectLook } from './SelectField';
import { SwitchField } from './SwitchField';
import { TextField, type TextFieldLook } from './TextField';

/** A field's own props, with a form's field in place of `value` and `onChange`. */
type Bound<Values extends FieldValues, Checked, Look> = Omit<Look, 'value' | 'onChange'> & {
  form: { control: Control<Values, unknown, Checked> };
  name: Path<Values>;
};

interface Binding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
}

/** The second part lets the form move the focus to the first field in error. */
function useBinding<Value, Values extends FieldValues, Checked>({
  form,
  name,
  error,
}: Bound<Values, Checked, { error?: string }>): [Binding<Value>, RefCallback<unknown>] {
  const { field, fieldState } = useController({ control: form.control, name });
  const { value, onChange, ref } = field;
  return [{ value: value as Value, onChange, error: fieldState.error?.message ?? error }, ref];
}

function lookOf<Props extends { form: unknown; name: string }>({
  form,
  name,
  ...look
}: Props): Omit<Props, 'form' | 'name'> {
  return look;
}

export function FormText<Values extends FieldValues, Checked>(
  props: Bound<Values, Checked, TextFieldLook>,
): ReactElement {
  const [binding, ref] = useBinding<string, Values, Checked>(props);
  return <TextField ref={ref} {...lookOf(props)} {...binding} />;
}

export function FormAmount<Values extends FieldValues, Checked>(
  props: Bound<Values, Checked, TextFieldLook>,
): ReactElement {
  const [binding, ref] = useBinding<number | null, Values, Checked>(props);
  return <AmountField ref={ref} {...lookOf(props)} {...binding} />;
}

export function FormNumber<Values extends FieldValues, Checked>(
  props: Bound<Values, Checked, ComponentProps<typeof NumberField>>,
): ReactElement {
  const [binding, ref] = useBinding<number | null, Values, Checked>(props);
  return <NumberField ref={ref} {...lookOf(props)} {...binding} />;
}

export function FormSelect<Values extends FieldValues, Checked>(
  props: Bound<Values, Checked, SelectLook<string>>,
): ReactElement {
  const [binding] = useBinding<string, Values, Checked>(props);
  return <SelectField {...lookOf(props)} {...binding} />;
}

export function FormDay<Values extends FieldValues, Checked>(
  props: Bound<Values, Checked, DayLook>,
): ReactElement {
  const [binding] = useBinding<string | null, Values, Checked>(props);
  return <DayField {...lookOf(props)} {...binding} />;
}

export function FormSwitch<Values extends FieldValues, Checked>(
  props: Bound<Values, Checked, FieldLook>,
): ReactElement {
  const [binding] = useBinding<boolean, Values, Checked>(props);
  return <SwitchField {...lookOf(props)} {...binding} />;
}

export function FormMethod<Values extends FieldValues, Checked>(
  props: Bound<Values, Checked, FieldLook>,
): ReactElement {
  const [binding] = useBinding<ComponentProps<typeof MethodTiles>['value'], Values, Checked>(props);
  return <MethodTiles {...lookOf(props)} {...binding} />;
}
