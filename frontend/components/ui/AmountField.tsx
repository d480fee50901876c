import { say } from '@optical-shop/domain/messages';
import { amountForInput, readAmount } from '@optical-shop/domain/money';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useLanguage } from '../../hooks/useLanguage';
import { useShopFormat } from '../../hooks/useShopFormat';
import { useTypedFigure, type Figure } from '../../hooks/useTypedFigure';
import { Text } from './Text';
import { TextField, type TextFieldProps } from './TextField';

interface Props extends TextFieldProps {
  /** In minor units. */
  value: Figure | undefined;
  onChange: (value: Figure) => void;
}

export function AmountField({ value, onChange, error, hint, ...field }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { currency, locale, money } = useShopFormat();
  const [text, retype] = useTypedFigure(value, onChange, {
    read: (typed) => readAmount(typed, currency, locale).units ?? NaN,
    write: (amount) => amountForInput(amount, currency, locale),
  });
  const { units, problem } = readAmount(text, currency, locale);
  // `1,234` is a thousand in one country and one in the next.
  const ambiguous = units !== undefined && /[.,]\d{3}/.test(text);
  return (
    <TextField
      inputMode="decimal"
      autoComplete="off"
      autoCorrect={false}
      selectTextOnFocus
      trailing={
        !field.hideLabel && (
          <Text variant="small" tone="muted" className="pr-3">
            {currency}
          </Text>
        )
      }
      {...field}
      value={text}
      onChange={retype}
      error={problem && Number.isNaN(value) ? say(language, problem.key, problem.values) : error}
      hint={ambiguous ? t('common.readAs', { value: money(units) }) : hint}
    />
  );
}
