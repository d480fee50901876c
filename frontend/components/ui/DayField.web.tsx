import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import type { DayFieldProps } from './day-field-props';
import { FieldFrame } from './FieldFrame';
import { useSubmitOnEnter } from './Form';
import { IconButton } from './IconButton';

// Without a latest day, the browser takes years of six digits.
const LATEST = '2199-12-31';
/** Stands for a day with a part missing, which the browser reports as blank. No schema takes it. */
const UNFINISHED = 'unfinished';

export function DayField({
  value,
  onChange,
  min,
  max = LATEST,
  clearable,
  ...field
}: DayFieldProps): ReactElement {
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  const [cleared, setCleared] = useState(0);
  const submit = useSubmitOnEnter();
  // The box keeps what is typed, or a value that arrives late would undo the next keystroke.
  const [typed, setTyped] = useState<string>();
  const { label, error } = field;

  function retype(day: string): void {
    setTyped(day);
    onChange(day || null);
  }

  function finish(box: HTMLInputElement): void {
    setTyped(undefined);
    if (box.validity.badInput) onChange(UNFINISHED);
    else if (value === UNFINISHED) onChange(null);
  }

  return (
    <FieldFrame {...field} focused={focused}>
      <input
        // Only a new box is rid of an unfinished day.
        key={cleared}
        type="date"
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={typed ?? (value === UNFINISHED ? '' : (value ?? ''))}
        min={min}
        max={max}
        onChange={(event) => retype(event.target.value)}
        onKeyDown={(event) => {
          if (event.key !== 'Enter') return;
          finish(event.currentTarget);
          submit?.();
        }}
        onFocus={() => setFocused(true)}
        onBlur={(event) => {
          setFocused(false);
          finish(event.currentTarget);
        }}
        className="min-h-11 min-w-0 flex-1 bg-transparent px-3 font-regular text-[16px] text-gray-800"
      />
      {clearable && Boolean(value) && (
        <IconButton
          icon="close-circle"
          size={20}
          label={t('common.clear', { label })}
          onPress={() => {
            setCleared(cleared + 1);
            onChange(null);
          }}
        />
      )}
    </FieldFrame>
  );
}
