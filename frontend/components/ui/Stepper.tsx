import { latinDigits } from '@optical-shop/domain/decimals';
import { say, type Problem } from '@optical-shop/domain/messages';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useLanguage } from '../../hooks/useLanguage';
import type { FieldProps } from './FieldFrame';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface Props extends FieldProps {
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max?: number;
}

function readCount(text: string, min: number, max: number): number | Problem {
  const digits = latinDigits(text).trim();
  if (!/^\d*$/.test(digits)) return { key: 'not_whole' };
  const count = Number(digits);
  if (count < min)
    return digits ? { key: 'at_least', values: { limit: min } } : { key: 'required' };
  return count > max ? { key: 'at_most', values: { limit: max } } : count;
}

/** A count that is stepped or typed. Text that is no count within the bounds is reported as NaN. */
export function Stepper({
  value,
  onChange,
  min = 1,
  max = 999,
  className = '',
  ...field
}: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [typed, setTyped] = useState<{ text: string; value: number }>();
  const isCount = !Number.isNaN(value);
  const written = isCount ? String(value) : '';
  const text = typed && Object.is(typed.value, value) ? typed.text : written;
  const reading = readCount(text, min, max);
  const { label } = field;

  function step(by: number): void {
    setTyped(undefined);
    onChange(Math.min(max, Math.max(min, (Number.parseInt(latinDigits(text), 10) || 0) + by)));
  }

  function retype(next: string): void {
    const count = readCount(next, min, max);
    const reported = typeof count === 'number' ? count : NaN;
    setTyped({ text: next, value: reported });
    onChange(reported);
  }

  return (
    <TextField
      {...field}
      className={`w-36 ${className}`}
      inputMode="numeric"
      autoComplete="off"
      autoCorrect={false}
      selectTextOnFocus
      style={{ textAlign: 'center', paddingLeft: 0, paddingRight: 0 }}
      value={text}
      error={typeof reading === 'number' ? field.error : say(language, reading.key, reading.values)}
      onChange={retype}
      onBlur={() => isCount && setTyped(undefined)}
      leading={
        <IconButton
          icon="remove"
          tone="blue"
          tabIndex={-1}
          label={t('common.fewer', { label })}
          disabled={value <= min}
          onPress={() => step(-1)}
        />
      }
      trailing={
        <IconButton
          icon="add"
          tone="blue"
          tabIndex={-1}
          label={t('common.more', { label })}
          disabled={value >= max}
          onPress={() => step(1)}
        />
      }
    />
  );
}
