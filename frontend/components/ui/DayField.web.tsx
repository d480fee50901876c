import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import type { DayFieldProps } from './day-field-props';
import { FieldFrame } from './FieldFrame';
import { useSubmitOnEnter } from './Form';
import { IconButton } from './IconButton';

// Without a latest day, the browser takes years of six digits.
const LATEST = '2199-12-31';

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
  const submit = useSubmitOnEnter();
  const { label, error } = field;
  return (
    <FieldFrame {...field} focused={focused}>
      <input
        type="date"
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={value ?? ''}
        min={min}
        max={max}
        onChange={(event) => onChange(event.target.value || null)}
        onKeyDown={(event) => event.key === 'Enter' && submit?.()}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        className="min-h-11 min-w-0 flex-1 bg-transparent px-3 font-regular text-[16px] text-gray-800"
      />
      {clearable && Boolean(value) && (
        <IconButton
          icon="close-circle"
          size={20}
          label={t('common.clear', { label })}
          onPress={() => onChange(null)}
        />
      )}
    </FieldFrame>
  );
}
