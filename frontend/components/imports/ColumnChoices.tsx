import {
  IMPORT_FIELDS,
  type ImportField,
  type ImportKind,
  type ImportQuery,
  type ImportResult,
} from '@optical-shop/domain/imports';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../context/wording';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { SelectField } from '../ui/SelectField';
import { fieldName } from './field-names';

interface Props {
  kind: ImportKind;
  result: ImportResult;
  choices: ImportQuery;
  onChoose: (choices: ImportQuery) => void;
  disabled: boolean;
}

/** A till's export has dozens of columns that mean nothing here; past this many they fold away. */
const ALWAYS_SHOWN = 12;

export function ColumnChoices({ kind, result, choices, onChoose, disabled }: Props): ReactElement {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const columns = Object.entries({ ...result.columns, ...choices.columns });
  const shown = columns.filter(
    ([header, field]) =>
      showsAll ||
      columns.length <= ALWAYS_SHOWN ||
      field !== null ||
      header in (choices.columns ?? {}),
  );
  const options = [
    { value: 'none' as const, label: t('imports.leftOut') },
    ...IMPORT_FIELDS[kind].map((value) => ({ value, label: fieldName(t, value) })),
  ];
  return (
    <Card title={t('imports.columns')}>
      <View className="flex-row flex-wrap gap-3">
        {shown.map(([header, field]) => (
          <SelectField<ImportField | 'none'>
            disabled={disabled}
            className="w-full sm:w-56"
            key={header}
            label={header}
            options={options}
            value={field ?? 'none'}
            onChange={(next) =>
              onChoose({ columns: { ...choices.columns, [header]: next === 'none' ? null : next } })
            }
          />
        ))}
      </View>
      {shown.length < columns.length && (
        <Button
          kind="plain"
          label={t('imports.showLeftOut', { count: columns.length - shown.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Card>
  );
}
