import { readFigure, showFigure } from '@optical-shop/domain/prescription-figures';
import { useRef, useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { TextInput } from 'react-native';
import { useTranslation } from '../../context/wording';
import {
  fillBoxes,
  kindOf,
  stepFigure,
  type FigureName,
  type PrescriptionForm,
} from '../../utils/prescription-form';
import { TextField, type TextFieldProps } from '../ui/TextField';
import { PadKey } from './PadKey';

interface Props extends TextFieldProps {
  form: PrescriptionForm;
  name: FigureName;
  /** Far more than one figure arrived at once. */
  onPaste?: (text: string) => void;
}

const ARROWS: Partial<Record<string, 1 | -1>> = { ArrowUp: 1, ArrowDown: -1 };
const LONGEST_FIGURE = 9;

/** What was pasted at the cursor, without the figure that the box already held around it. */
function insertedInto(held: string, next: string): string {
  // After a space it is the pasted text's own last figure, which replaced an equal one.
  if (next.endsWith(` ${held}`)) return next;
  for (let at = held.length; at >= 0; at -= 1) {
    const [before, after] = [held.slice(0, at), held.slice(at)];
    if (next.startsWith(before) && next.endsWith(after))
      return next.slice(at, next.length - after.length);
  }
  return next;
}

/** Keeps what is typed until the box is left, and then shows how it was read: -125 as −1.25. */
export function FigureBox({ form, name, onPaste, ...props }: Props): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name });
  const input = useRef<TextInput>(null);
  const [typed, setTyped] = useState<{ text: string; value: number | null }>();
  const kind = kindOf(name);
  const value = typeof field.value === 'number' ? field.value : null;
  const shown = value === null || Number.isNaN(value) ? '' : showFigure(kind, value);
  const text = typed && Object.is(typed.value, value) ? typed.text : shown;

  function retype(next: string): void {
    if (onPaste && next.length > LONGEST_FIGURE && next.length > text.length + 1)
      return onPaste(insertedInto(text, next));
    const figure = next.trim() === '' ? null : readFigure(kind, next);
    setTyped({ text: next, value: figure });
    fillBoxes(form, { [name]: figure });
  }

  function leave(): void {
    if (value === null) return;
    // A figure that was not read, or that showing would round, stays as it was typed.
    if (readFigure(kind, shown) === value) setTyped(undefined);
    void form.trigger(name);
  }

  function flipSign(): void {
    if (value) return fillBoxes(form, { [name]: -value });
    retype(/^[-−]/.test(text) ? text.slice(1) : `-${text.replace('+', '')}`);
    input.current?.focus();
  }

  const signKey = (
    <PadKey
      text="+/−"
      label={t('common.flipSign', { label: props['aria-label'] ?? props.label })}
      onPress={flipSign}
    />
  );
  return (
    <TextField
      {...props}
      ref={(box) => {
        input.current = box;
        field.ref(box);
      }}
      inputMode={kind === 'axis' ? 'numeric' : 'decimal'}
      autoComplete="off"
      autoCorrect={false}
      value={text}
      error={fieldState.error?.message}
      hideError
      onChange={retype}
      onBlur={leave}
      onKeyPress={(event) => {
        const direction = ARROWS[event.nativeEvent.key];
        if (!direction) return;
        event.preventDefault();
        stepFigure(form, name, direction);
      }}
      trailing={(kind === 'sph' || kind === 'cyl') && signKey}
    />
  );
}
