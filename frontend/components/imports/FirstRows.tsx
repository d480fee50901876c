import type { ImportField, ImportResult } from '@optical-shop/domain/imports';
import type { ItemCategory } from '@optical-shop/domain/items';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../context/wording';
import { useShopFormat } from '../../hooks/useShopFormat';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { fieldName } from './field-names';

/** The first records as the server understood them, so that a misread shows before it is saved. */
export function FirstRows({ rows }: { rows: ImportResult['first_rows'] }): ReactElement | null {
  const { t } = useTranslation();
  const { money, day } = useShopFormat();
  if (rows.length === 0) return null;

  function shown(field: string, value: string | number): string | number {
    if (field === 'price' || field === 'cost') return money(Number(value));
    if (field === 'category') return t(`common.categories.${value as ItemCategory}`);
    return /_(date|on)$/.test(field) ? day(String(value)) : value;
  }

  return (
    <Card title={t('imports.firstRows')}>
      {rows.map(({ row, values: { name, ...values } }) => (
        <View key={row} className="gap-1 border-t border-gray-200 pt-2">
          <Text weight="semibold">{name}</Text>
          <View className="flex-row flex-wrap gap-x-4">
            {Object.entries(values).map(([field, value]) => (
              <Text key={field} variant="small" tone="muted" className="shrink">
                {fieldName(t, field as ImportField)}{' '}
                <Text variant="small">{shown(field, value)}</Text>
              </Text>
            ))}
          </View>
        </View>
      ))}
    </Card>
  );
}
