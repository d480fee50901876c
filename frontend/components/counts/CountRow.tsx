import type { CountLine } from '@optical-shop/domain/stock-counts';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useShopFormat } from '../../hooks/useShopFormat';
import { Box } from '../ui/Box';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface Props {
  line: CountLine;
  /** Given while the count is open. */
  onEdit?: () => void;
}

export function CountRow({ line, onEdit }: Props): ReactElement {
  const { t } = useTranslation();
  const { money } = useShopFormat();
  const { sku, counted, expected, quantity, difference, value, set_aside } = line;
  const tone = difference < 0 ? 'red' : 'emerald';
  return (
    <Card className="flex-row items-center gap-3" onPress={onEdit}>
      <Box className="flex-1">
        <Text variant="row">{line.name}</Text>
        <Text variant="small" tone="muted" figure>
          {counted === null
            ? t('counts.uncounted', { sku, expected })
            : t('counts.line', { sku, counted, expected })}
          {onEdit && quantity !== expected ? ` · ${t('counts.movedSince', { quantity })}` : ''}
        </Text>
        {onEdit && set_aside > 0 && (
          <Text variant="small" tone="amber" weight="semibold">
            {t('counts.setAside', { count: set_aside })}
          </Text>
        )}
      </Box>
      {difference !== 0 && (
        <Box className="items-end">
          <Text variant="row" tone={tone} figure>
            {difference > 0 ? `+${difference}` : `−${-difference}`}
          </Text>
          {value !== undefined && (
            <Text variant="small" tone="muted" figure>
              {money(value)}
            </Text>
          )}
        </Box>
      )}
      {counted === expected && <Icon name="checkmark-circle" tone="emerald" />}
    </Card>
  );
}
