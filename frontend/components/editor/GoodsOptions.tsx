import { isLowStock, type Item, type ItemCategory } from '@optical-shop/domain/items';
import type { Service } from '@optical-shop/domain/orders';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from '../../context/wording';
import { useShopFormat } from '../../hooks/useShopFormat';
import { Box } from '../ui/Box';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

const ICONS: Record<ItemCategory, IconName> = {
  frame: 'glasses-outline',
  lens: 'ellipse-outline',
  contact_lens: 'eye-outline',
  solution: 'water-outline',
  accessory: 'briefcase-outline',
  other: 'cube-outline',
};

interface RowProps {
  icon: IconName;
  /** Units on the draft, shown in the icon's place. */
  count?: number;
  name: string;
  detail: string;
  price: number;
  children?: ReactNode;
}

function GoodsRow({ icon, count, name, detail, price, children }: RowProps): ReactElement {
  const { t } = useTranslation();
  const { money } = useShopFormat();
  return (
    <Box testID="editor-option" className="flex-row items-center gap-3">
      <Box
        className={`h-9 w-9 items-center justify-center rounded-lg ${count ? 'bg-blue-600' : 'bg-gray-100'}`}
      >
        {count ? (
          <Text
            variant="small"
            weight="bold"
            tone="white"
            aria-label={t('editor.goods.onOrder', { count })}
          >
            {count}
          </Text>
        ) : (
          <Icon name={icon} />
        )}
      </Box>
      <Box className="flex-1">
        <Text variant="row" numberOfLines={3} maxFontSizeMultiplier={1.3}>
          {name}
        </Text>
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {detail}
        </Text>
      </Box>
      <Box className="items-end">
        <Text variant="row" tone="emerald" figure maxFontSizeMultiplier={1.3}>
          {money(price)}
        </Text>
        {children}
      </Box>
    </Box>
  );
}

interface ItemProps {
  item: Item;
  onOrder: number;
  /** Units of it that the saved order already has. */
  held: number;
}

export const ItemOption = memo(function ItemOption({
  item,
  onOrder,
  held,
}: ItemProps): ReactElement {
  const { t } = useTranslation();
  const { name, category, brand, sku, price, quantity } = item;
  const detail = `${brand ?? t(`common.categories.${category}`)} · ${sku}`;
  const isShort = onOrder > quantity + held;
  const isOut = !item.made_to_order && (quantity === 0 || isShort);
  const tone = isOut ? 'red' : isLowStock(item) ? 'amber' : 'muted';
  const stock =
    quantity === 0
      ? t('editor.goods.outOfStock')
      : t(isShort ? 'editor.goods.onlyInStock' : 'editor.goods.inStock', { count: quantity });
  return (
    <GoodsRow icon={ICONS[category]} count={onOrder} {...{ name, detail, price }}>
      <Text variant="caption" tone={tone} weight={tone === 'muted' ? 'regular' : 'semibold'}>
        {item.made_to_order ? t('pairing.madeToOrder') : stock}
      </Text>
    </GoodsRow>
  );
});

export function ServiceOption({ service }: { service: Service }): ReactElement {
  const { t } = useTranslation();
  return (
    <GoodsRow
      icon="construct-outline"
      name={service.description}
      detail={t('editor.goods.soldBefore')}
      price={service.unit_price}
    />
  );
}
