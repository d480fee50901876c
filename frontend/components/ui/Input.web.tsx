import type { ChangeEvent, KeyboardEvent, ReactElement } from 'react';
import type { InputProps } from './input-props';

type Field = HTMLInputElement | HTMLTextAreaElement;

/** Safari ends a composition before it sends the Enter that chose the word, under this code. */
const COMPOSING = 229;

/** A bare element, as `Text` is: the prescription form alone has a dozen. */
export function Input(props: InputProps): ReactElement {
  'use no memo'; // Its props are new whenever it is drawn.
  const {
    multiline,
    numberOfLines,
    editable,
    secureTextEntry,
    autoCorrect = true,
    blurOnSubmit = true,
    placeholderTextColor,
    onChangeText,
    onKeyPress,
    onSubmit,
    accessibilityHint,
    selectTextOnFocus,
    textAlignVertical,
    ...same
  } = props;

  function keyDown(event: KeyboardEvent<Field>): void {
    const { key, shiftKey, nativeEvent, currentTarget: field } = event;
    event.stopPropagation();
    onKeyPress?.(event as never);
    const isComposing = nativeEvent.isComposing || nativeEvent.keyCode === COMPOSING;
    if (key !== 'Enter' || shiftKey || multiline || isComposing) return;
    event.preventDefault();
    onSubmit?.(field.value);
    if (blurOnSubmit) field.blur();
  }

  const attributes: object = {
    autoCapitalize: 'sentences',
    ...same,
    dir: 'auto',
    readOnly: editable === false,
    autoCorrect: autoCorrect ? 'on' : 'off',
    spellCheck: autoCorrect,
    className: `input ${same.className}`,
    style: { '--placeholder': placeholderTextColor, ...same.style },
    onKeyDown: keyDown,
    onChange(event: ChangeEvent<Field>) {
      same.onChange?.(event as never);
      onChangeText?.(event.target.value);
    },
  };
  if (multiline) return <textarea rows={numberOfLines} {...attributes} />;
  const type = ['email', 'tel', 'url'].find((mode) => mode === same.inputMode) ?? 'text';
  const field = <input type={secureTextEntry ? 'password' : type} {...attributes} />;
  if (same.autoComplete !== 'off') return field;
  // To focus a field that has no form, Chrome's autofill reads every other one in the page.
  return (
    <form className="contents" onSubmit={(event) => event.preventDefault()}>
      {field}
    </form>
  );
}
