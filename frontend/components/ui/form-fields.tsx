import {
  use,
  useImperativeHandle,
  useRef,
  type ComponentProps,
  type ReactElement,
  type RefCallback,
  type RefObject,
} from 'react';
import type { FieldValues } from 'react-hook-form';
import type { View } from 'react-native';
import { bringToView } from '../../utils/bring-to-view';
import { AmountField } from './AmountField';
import type { DayFieldOptions } from './day-field-props';
import { DayField } from './DayField';
import type { FieldProps } from './FieldFrame';
import { lookOf, useBinding, type Bound } from './form-binding';
import { MethodTiles } from './MethodTiles';
import { NumberField } from './NumberField';
import { NearestScroller } from './Scroller';
import { SelectField, type SelectProps } from './SelectField';
import { SwitchField } from './SwitchField';
import type { TextFieldProps } from './TextField';

export { FormText } from './FormText';

/** Lets the form scroll to a field in error that is not typed in. */
function useFrame(ref: RefCallback<unknown>): RefObject<View | null> {
  const frame = useRef<View>(null);
  const scroller = use(NearestScroller);
  useImperativeHandle(
    ref,
    () => ({ focus: () => frame.current && bringToView(frame.current, scroller?.current) }),
    [scroller],
  );
  return frame;
}

export function FormAmount<Values extends FieldValues, Checked>(
  props: Bound<Values, Checked, TextFieldProps>,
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
  props: Bound<Values, Checked, SelectProps<string>>,
): ReactElement {
  const [binding, ref] = useBinding<string, Values, Checked>(props);
  return <SelectField frameRef={useFrame(ref)} {...lookOf(props)} {...binding} />;
}

/** `blankAs` is what the form holds while the box is empty. */
export function FormDay<Values extends FieldValues, Checked>(
  props: Bound<Values, Checked, DayFieldOptions & { blankAs?: string | null }>,
): ReactElement {
  const [{ value, onChange, error }, ref] = useBinding<string | null, Values, Checked>(props);
  const { blankAs = null, ...look } = lookOf(props);
  return (
    <DayField
      frameRef={useFrame(ref)}
      {...look}
      error={error}
      value={value === blankAs ? null : value}
      onChange={(day) => onChange(day ?? blankAs)}
    />
  );
}

export function FormSwitch<Values extends FieldValues, Checked>(
  props: Bound<Values, Checked, FieldProps>,
): ReactElement {
  const [binding] = useBinding<boolean, Values, Checked>(props);
  return <SwitchField {...lookOf(props)} {...binding} />;
}

export function FormMethod<Values extends FieldValues, Checked>(
  props: Bound<Values, Checked, FieldProps>,
): ReactElement {
  const [binding, ref] = useBinding<ComponentProps<typeof MethodTiles>['value'], Values, Checked>(
    props,
  );
  return <MethodTiles frameRef={useFrame(ref)} {...lookOf(props)} {...binding} />;
}
