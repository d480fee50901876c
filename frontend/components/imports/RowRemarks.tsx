import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { Box } from '../ui/Box';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

interface Props {
  title: string;
  hint?: string;
  remarks: readonly { row: number; message: string; column?: string | null }[];
  /** How many more there are than the server lists. */
  unlisted: number;
}

const AT_FIRST = 10;
const AT_A_TIME = 200;

export function RowRemarks({ title, hint, remarks, unlisted }: Props): ReactElement | null {
  const { t } = useTranslation();
  const [count, setCount] = useState(AT_FIRST);
  if (remarks.length === 0) return null;
  return (
    <Card title={title}>
      {hint !== undefined && (
        <Text variant="small" tone="muted">
          {hint}
        </Text>
      )}
      {remarks.slice(0, count).map(({ row, column, message }, index) => (
        <Box key={index} className="border-t border-gray-200 pt-2">
          <Text variant="small" weight="semibold">
            {[t('imports.row', { row }), column].filter(Boolean).join(' · ')}
          </Text>
          <Text variant="small">{message}</Text>
        </Box>
      ))}
      {remarks.length > count && (
        <Button
          kind="plain"
          label={t('imports.showMore', { count: remarks.length + unlisted - count })}
          onPress={() => setCount(count + AT_A_TIME)}
        />
      )}
      {unlisted > 0 && remarks.length <= count && (
        <Text variant="small" tone="muted">
          {t('imports.unlisted', { count: unlisted })}
        </Text>
      )}
    </Card>
  );
}
