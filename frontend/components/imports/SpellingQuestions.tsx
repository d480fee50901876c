import type { ImportQuery, ImportResult } from '@optical-shop/domain/imports';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { SelectField } from '../ui/SelectField';

interface Props {
  result: ImportResult;
  choices: ImportQuery;
  onChoose: (choices: ImportQuery) => void;
  disabled: boolean;
}

/** Asks about dates and numbers that could be read two ways. Until then, their rows are errors. */
export function SpellingQuestions({ result, choices, onChoose, disabled }: Props): ReactElement {
  const { t } = useTranslation();
  const asks = (option: ImportResult['undecided'][number]): boolean =>
    result.undecided.includes(option) || Boolean(choices[option]);
  return (
    <>
      {asks('date_order') && (
        <SelectField
          disabled={disabled}
          label={t('imports.dateOrder')}
          options={(['day_first', 'month_first'] as const).map((value) => ({
            value,
            label: t(`imports.${value}`),
          }))}
          value={choices.date_order}
          onChange={(date_order) => onChoose({ date_order })}
        />
      )}
      {asks('decimal_mark') && (
        <SelectField
          disabled={disabled}
          label={t('imports.decimalMark')}
          options={
            [
              { value: 'point', label: '1,234.50' },
              { value: 'comma', label: '1.234,50' },
            ] as const
          }
          value={choices.decimal_mark}
          onChange={(decimal_mark) => onChoose({ decimal_mark })}
        />
      )}
    </>
  );
}
