import type { ImportField, ImportResult } from '@optical-shop/domain/imports';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { Box } from '../ui/Box';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { fieldName } from './field-names';
import { useShownValue } from './useShownValue';

/** The first records as the server understood them, so that a misread shows before it is saved. */
export function FirstRows({ rows }: { rows: ImportResult['first_rows'] }): ReactElement | null {
  const { t } = useTranslation();
  const shown = useShownValue();
  if (rows.length === 0) return null;
  return (
    <Card title={t('imports.firstRows')}>
      {rows.map(({ row, values: { name, ...values } }) => (
        <Box key={row} className="gap-1 border-t border-gray-200 pt-2">
          <Text weight="semibold">{name}</Text>
          <Box className="flex-row flex-wrap gap-x-4">
            {Object.entries(values).map(([field, value]) => (
              <Text key={field} variant="small" tone="muted" className="shrink">
                {fieldName(t, field as ImportField)}{' '}
                <Text variant="small">{shown(field, value)}</Text>
              </Text>
            ))}
          </Box>
        </Box>
      ))}
    </Card>
  );
}
