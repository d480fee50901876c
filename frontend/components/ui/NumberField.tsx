import { latinDigits } from '@optical-shop/domain/decimals';
import { decimalMarkOf } from '@optical-shop/domain/money';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useTypedFigure, type Figure } from '../../hooks/useTypedFigure';
import { deviceLocale } from '../../services/language';
import { Tappable } from './Box';
import { Text } from './Text';
import { TextField, type TextFieldProps } from './TextField';

interface Props extends TextFieldProps {
  value: Figure | undefined;
  onChange: (value: Figure) => void;
  decimal?: boolean;
  /** A percentage, which may be typed with its sign. */
  percent?: boolean;
  /** Adds a +/− key, because the iOS number pad has no minus. */
  signed?: boolean;
}

const WHOLE = /^[+-]?\d+$/;
const DECIMAL = /^[+-]?(\d+\.?\d*|\.\d+)$/;
const PERCENT_SIGN = /^\s*[%％٪]|[%％٪]\s*$/;

export function NumberField({
  value,
  onChange,
  percent,
  decimal = percent,
  signed,
  ...field
}: Props): ReactElement {
  const { t } = useTranslation();
  const [text, retype] = useTypedFigure(value, onChange, {
    read(typed) {
      const figure = latinDigits(percent ? typed.replace(PERCENT_SIGN, '') : typed)
        .trim()
        .replace(',', '.')
        .replace('−', '-');
      // `1,000` in a count is refused, where reading it as 1 would pass unnoticed.
      const readable = (decimal || !/\.\d{3}/.test(figure) ? DECIMAL : WHOLE).test(figure);
      return readable ? Number(figure) : NaN;
    },
    write: (figure) => String(figure).replace('.', decimalMarkOf(deviceLocale())),
  });
  const signKey = (
    <Tappable
      role="button"
      aria-label={t('common.flipSign', { label: field.label })}
      onPress={() => retype(/^[-−]/.test(text) ? text.slice(1) : `-${text.replace('+', '')}`)}
      className="min-h-11 min-w-11 items-center justify-center rounded-md bg-gray-100 active:bg-gray-200"
    >
      <Text variant="row" tone="gray">
        +/−
      </Text>
    </Tappable>
  );
  return (
    <TextField
      inputMode={decimal ? 'decimal' : 'numeric'}
      autoComplete="off"
      autoCorrect={false}
      selectTextOnFocus={!signed}
      trailing={signed && signKey}
      {...field}
      value={text}
      onChange={retype}
    />
  );
}
