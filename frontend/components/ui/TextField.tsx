import { use, useRef, useState, type ReactElement, type ReactNode } from 'react';
import type { View } from 'react-native';
import { palette } from '../../constants/theme';
import { useAboveKeyboard } from '../../hooks/useAboveKeyboard';
import { noteActivity } from '../../services/activity';
import { selectOnFocus } from '../../utils/select-on-focus';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { useSubmitOnEnter } from './Form';
import { Input } from './Input';
import type { InputProps } from './input-props';
import { NearestScroller } from './Scroller';

export interface TextFieldProps extends FieldProps, Omit<InputProps, 'value' | 'onChange'> {
  /** The box is marked, and its message is shown elsewhere. */
  hideError?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

interface Props extends TextFieldProps {
  value: string | null | undefined;
  onChange: (text: string) => void;
}

export function TextField({
  label,
  hideLabel,
  error,
  hideError,
  hint,
  className,
  value,
  onChange,
  leading,
  trailing,
  onFocus,
  onBlur,
  selectTextOnFocus,
  ...input
}: Props): ReactElement {
  const [focused, setFocused] = useState(false);
  const submit = useSubmitOnEnter();
  const selecting = selectTextOnFocus ? selectOnFocus : undefined;
  const frame = useRef<View>(null);
  // iOS scrolls a one-line field into view by itself, and not a taller one.
  useAboveKeyboard(frame, use(NearestScroller), focused && Boolean(input.multiline));
  return (
    <FieldFrame
      {...{ label, hideLabel, error, hideError, hint, className, focused }}
      frameRef={input.multiline ? frame : undefined}
    >
      {leading}
      <Input
        aria-label={label}
        aria-invalid={Boolean(error)}
        accessibilityHint={error ?? hint}
        value={value ?? ''}
        onChangeText={onChange}
        // A tablet's own keyboard sends the app no touches.
        onChange={noteActivity}
        onSubmit={input.multiline ? undefined : submit}
        blurOnSubmit={submit ? false : undefined}
        selectTextOnFocus={selecting?.selectTextOnFocus}
        onFocus={(event) => {
          setFocused(true);
          selecting?.onFocus?.(event);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        placeholderTextColor={palette.gray[500]}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        className={`min-w-0 flex-1 rounded-md px-3 py-2.5 font-regular text-[16px] ${input.multiline ? 'min-h-24' : 'min-h-11'} ${input.editable === false ? 'bg-gray-100 text-gray-600' : 'text-gray-800'}`}
        {...input}
      />
      {trailing}
    </FieldFrame>
  );
}
