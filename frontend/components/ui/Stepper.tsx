import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import type { FieldLook } from './FieldFrame';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface Props extends FieldLook {
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max?: number;
}

/** A count that can be stepped or typed. It only ever reports a value within its bounds. */
export function Stepper({
  value,
  onChange,
  min = 1,
  max = 999,
  className = '',
  ...field
}: Props): ReactElement {
  const { t } = useTranslation();
  const [emptied, setEmptied] = useState(false);
  const { label } = field;

  function change(next: number): void {
    setEmptied(false);
    onChange(Math.min(max, Math.max(min, next)));
  }

  function retype(text: string): void {
    const digits = text.replace(/\D/g, '');
    if (digits === '') setEmptied(true);
    else change(Number(digits));
  }

  return (
    <TextField
      {...field}
      className={`w-36 ${className}`}
      inputMode="numeric"
      selectTextOnFocus
      style={{ textAlign: 'center', paddingLeft: 0, paddingRight: 0 }}
      value={emptied ? '' : String(value)}
      onChange={retype}
      onBlur={() => setEmptied(false)}
      leading={
        <IconButton
          icon="remove"
          tone="blue"
          label={t('common.fewer', { label })}
          disabled={value <= min}
          onPress={() => change(value - 1)}
        />
      }
      trailing={
        <IconButton
          icon="add"
          tone="blue"
          label={t('common.more', { label })}
          disabled={value >= max}
          onPress={() => change(value + 1)}
        />
      }
    />
  );
}
