import { latinDigits } from '@optical-shop/domain/decimals';
import { say } from '@optical-shop/domain/messages';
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
  const language = useLanguage();
  // Text that is no count stays in view, or the 5 of “1.5” would join the 1.
  const [unread, setUnread] = useState<string>();
  const { label } = field;

  function change(next: number): void {
    setUnread(undefined);
    onChange(Math.min(max, Math.max(min, next)));
  }

  function retype(text: string): void {
    const digits = latinDigits(text).trim();
    if (/^\d+$/.test(digits)) change(Number(digits));
    else setUnread(text);
  }

  return (
    <TextField
      {...field}
      className={`w-36 ${className}`}
      inputMode="numeric"
      selectTextOnFocus
      style={{ textAlign: 'center', paddingLeft: 0, paddingRight: 0 }}
      value={unread ?? String(value)}
      error={unread ? say(language, 'not_whole') : field.error}
      onChange={retype}
      onBlur={() => setUnread(undefined)}
      leading={
        <IconButton
          icon="remove"
          tone="blue"
          tabIndex={-1}
          label={t('common.fewer', { label })}
          disabled={value <= min}
          onPress={() => change(value - 1)}
        />
      }
      trailing={
        <IconButton
          icon="add"
          tone="blue"
          tabIndex={-1}
          label={t('common.more', { label })}
          disabled={value >= max}
          onPress={() => change(value + 1)}
        />
      }
    />
  );
}
