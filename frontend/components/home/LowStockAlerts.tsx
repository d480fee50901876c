import type { Home } from '@optical-shop/domain/reports';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useNavigate } from '../../hooks/navigation';
import { useReportFormat } from '../../hooks/useReportFormat';
import { addresses } from '../../utils/addresses';
import { Badge } from '../ui/Badge';
import { Box, Tappable } from '../ui/Box';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export function LowStockAlerts({ home }: { home: Home }): ReactElement {
  const { t } = useTranslation();
  const { count } = useReportFormat();
  const navigate = useNavigate();
  if (home.low_stock_count === 0) {
    return (
      <Card title={t('home.lowStock.title')}>
        <Box className="flex-row items-center gap-2">
          <Icon name="checkmark-circle" tone="emerald" />
          <Text variant="small" tone="muted" className="flex-1">
            {t('home.lowStock.none')}
          </Text>
        </Box>
      </Card>
    );
  }
  const seeAll = (
    <Button
      kind="plain"
      label={t('home.lowStock.all', { total: count(home.low_stock_count) })}
      onPress={() => navigate(addresses.inventory({ low_stock: 'true' }))}
      className="-my-2 -mr-3"
    />
  );
  return (
    <Card title={t('home.lowStock.title')} edge="amber" action={seeAll}>
      <Box>
        {home.low_stock.map(({ id, name, sku, quantity, reorder_level }) => (
          <Tappable
            key={id}
            role="button"
            onPress={() => navigate(addresses.inventory({ id, low_stock: 'true' }))}
            className="min-h-[52px] flex-row items-center gap-3 border-t border-gray-100 py-1 active:bg-gray-100"
          >
            <Box className="flex-1">
              <Text variant="small" weight="semibold" numberOfLines={2}>
                {name}
              </Text>
              <Text variant="caption" tone="muted" numberOfLines={1}>
                {t('home.lowStock.level', { sku, level: reorder_level })}
              </Text>
            </Box>
            <Badge
              tone={quantity === 0 ? 'red' : 'amber'}
              label={
                quantity === 0
                  ? t('home.lowStock.out')
                  : t('home.lowStock.left', { count: quantity })
              }
            />
          </Tappable>
        ))}
      </Box>
    </Card>
  );
}
