import { sumOf } from '@optical-shop/domain/money';
import { RECENT_DAYS, type ReorderGroup } from '@optical-shop/domain/suppliers';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useNavigate } from '../../hooks/navigation';
import { useOrderGoods } from '../../hooks/suppliers';
import { useShopFormat } from '../../hooks/useShopFormat';
import { addresses } from '../../utils/addresses';
import { Box } from '../ui/Box';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { SaveButton } from '../ui/SaveButton';
import { Text } from '../ui/Text';
import { OrderedRows } from './OrderedRows';

interface Props {
  group: ReorderGroup;
  onEdit: () => void;
}

export function ReorderCard({ group: { supplier, lines, more }, onEdit }: Props): ReactElement {
  const { t } = useTranslation();
  const { money } = useShopFormat();
  const navigate = useNavigate();
  const order = useOrderGoods({ onDone: ({ id }) => navigate(addresses.supplierOrder({ id })) });
  const wanted = lines.map(({ item, suggested }) => ({
    item_id: item.id,
    qty: suggested,
    unit_cost: item.cost ?? 0,
    expected_on_order: item.on_order,
  }));
  const count = sumOf(wanted.map(({ qty }) => qty));
  const total = money(sumOf(wanted.map(({ qty, unit_cost }) => qty * unit_cost)));
  return (
    <Card title={supplier?.name ?? t('supplies.noSupplier')} edge="amber">
      <OrderedRows
        rows={lines.map(({ item, sold, suggested }) => ({
          item,
          qty: suggested,
          unit_cost: item.cost ?? 0,
          detail: [
            t('inventory.inStock', item),
            item.on_order > 0 && t('supplies.onOrderCount', { count: item.on_order }),
            t('supplies.reorder.why', { level: item.reorder_level, sold, days: RECENT_DAYS }),
          ]
            .filter(Boolean)
            .join(' · '),
        }))}
      />
      {more > 0 && (
        <Text variant="small" tone="muted">
          {t('supplies.reorder.more', { count: more })}
        </Text>
      )}
      <Box className="flex-row flex-wrap items-start justify-end gap-2">
        <Button
          kind="outline"
          className="grow sm:grow-0"
          tone={supplier ? 'gray' : 'emerald'}
          label={t(supplier ? 'supplies.reorder.edit' : 'supplies.reorder.choose')}
          onPress={onEdit}
        />
        {supplier && (
          <SaveButton
            tone="emerald"
            className="grow sm:grow-0"
            label={t('supplies.order.save', { count, total })}
            busy={order.pending}
            onPress={() => order.run({ supplier_id: supplier.id, lines: wanted })}
          />
        )}
      </Box>
    </Card>
  );
}
