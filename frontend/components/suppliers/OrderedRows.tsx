import type { Item } from '@optical-shop/domain/items';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useNavigate } from '../../hooks/navigation';
import { useShopFormat } from '../../hooks/useShopFormat';
import { addresses } from '../../utils/addresses';
import { Box, Tappable } from '../ui/Box';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

const FIRST_ROWS = 8;

interface Row {
  item: Item;
  qty: number;
  unit_cost: number;
  detail: string;
}

/** What an order holds, or would hold. */
export function OrderedRows({ rows }: { rows: readonly Row[] }): ReactElement {
  const { t } = useTranslation();
  const { money } = useShopFormat();
  const navigate = useNavigate();
  const [whole, setWhole] = useState(false);
  const shown = whole ? rows : rows.slice(0, FIRST_ROWS);
  return (
    <Box>
      {shown.map(({ item, qty, unit_cost, detail }) => (
        <Tappable
          key={item.id}
          role="button"
          onPress={() => navigate(addresses.inventory({ id: item.id }))}
          className="min-h-[52px] flex-row items-center gap-3 border-t border-gray-100 py-1.5 active:bg-gray-100"
        >
          <Box className="flex-1">
            <Text weight="semibold">{item.name}</Text>
            <Text variant="small" tone="muted">{`${item.sku} · ${detail}`}</Text>
          </Box>
          <Box className="items-end">
            <Text variant="row" figure>{`× ${qty}`}</Text>
            <Text variant="small" tone="muted" figure>
              {money(qty * unit_cost)}
            </Text>
          </Box>
        </Tappable>
      ))}
      {shown.length < rows.length && (
        <Button
          kind="plain"
          label={t('supplies.lines.more', { count: rows.length - shown.length })}
          onPress={() => setWhole(true)}
        />
      )}
    </Box>
  );
}
