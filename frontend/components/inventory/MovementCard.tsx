import type { Movement } from '@optical-shop/domain/items';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useNavigate } from '../../hooks/navigation';
import { useShopFormat } from '../../hooks/useShopFormat';
import { addresses } from '../../utils/addresses';
import { Box } from '../ui/Box';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export function MovementCard({ movement }: { movement: Movement }): ReactElement {
  const { t } = useTranslation();
  const { instant } = useShopFormat();
  const navigate = useNavigate();
  const { delta, order_id, order_no, note } = movement;
  const tone = delta > 0 ? 'emerald' : 'red';
  return (
    <Card
      className="flex-row items-center gap-3"
      onPress={order_id ? () => navigate(addresses.orders({ id: order_id })) : undefined}
    >
      <Icon name={delta > 0 ? 'add-circle' : 'remove-circle'} size={24} tone={tone} />
      <Box className="flex-1">
        <Text variant="row">
          {t(movement.count_id ? 'counts.title' : `inventory.reasons.${movement.reason}`)}
          {order_no && <Text variant="row" tone="blue">{` ${order_no}`}</Text>}
        </Text>
        {note && <Text variant="small">{note}</Text>}
        <Text variant="caption" tone="muted">
          {instant(movement.created_at)} · {movement.created_by_name}
        </Text>
      </Box>
      <Box className="items-end">
        <Text variant="row" tone={tone} figure>
          {delta > 0 ? `+${delta}` : `−${-delta}`}
        </Text>
        <Text variant="caption" tone="muted" figure>
          {t('inventory.history.left', { quantity: movement.quantity_after })}
        </Text>
      </Box>
    </Card>
  );
}
