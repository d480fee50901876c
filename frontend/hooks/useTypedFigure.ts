import { useState } from 'react';

/** null is a blank field, and NaN a text that cannot be read. */
export type Figure = number | null;

/** Keeps a figure's text as it was typed, until the figure is changed from outside. */
export function useTypedFigure(
  value: Figure | undefined,
  onChange: (value: Figure) => void,
  { read, write }: { read: (text: string) => number; write: (value: number) => string },
): [text: string, retype: (text: string) => void] {
  const [typed, setTyped] = useState<{ text: string; value: Figure }>();
  const written = typeof value === 'number' && Number.isFinite(value) ? write(value) : '';
  const text = typed && Object.is(typed.value, value ?? null) ? typed.text : written;

  function retype(next: string): void {
    const figure = next.trim() === '' ? null : read(next);
    setTyped({ text: next, value: figure });
    onChange(figure);
  }
  return [text, retype];
}
