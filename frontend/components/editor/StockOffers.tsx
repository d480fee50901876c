import type { Eye } from '@optical-shop/domain/orders';
import type { Refraction } from '@optical-shop/domain/prescriptions';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { sellable, useStockMatches } from '../../hooks/editor/lookups';
import { useShopFormat } from '../../hooks/useShopFormat';
import type { Sellable } from '../../utils/draft/lines';
import { Box } from '../ui/Box';
import { Chip } from '../ui/Chip';
import { Text } from '../ui/Text';

interface Props {
  category: 'lens' | 'contact_lens';
  /** A pair's made-to powers, or the contact lens prescription. */
  values: Refraction;
  /** The eyes that still need one. */
  eyes: readonly Eye[];
  pair?: string;
  onAdd: (goods: Sellable) => void;
}

const SHOWN_PER_EYE = 3;

/** What is on the shelf in each eye's power. One that fits both eyes is offered once, for both. */
export function StockOffers({ category, values, eyes, pair, onAdd }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { money } = useShopFormat();
  const right = useStockMatches(category, values, 'r', eyes.includes('right'));
  const left = useStockMatches(category, values, 'l', eyes.includes('left'));
  const forBoth = right.filter(
    (item) => item.quantity > 1 && left.some(({ id }) => id === item.id),
  );
  const single = (items: typeof right): typeof right =>
    items.filter((item) => !forBoth.some(({ id }) => id === item.id));
  const groups = [
    { name: t('pairing.bothEyes'), eyes: ['right', 'left'], items: forBoth },
    { name: t('editor.line.rightKey'), eyes: ['right'], items: single(right) },
    { name: t('editor.line.leftKey'), eyes: ['left'], items: single(left) },
  ] as const;
  if (right.length + left.length === 0) return null;
  return (
    <Box className="gap-1 border-b border-gray-200 px-4 py-2">
      <Text variant="caption" weight="semibold" tone="muted">
        {t('pairing.offers')}
      </Text>
      <Box className="flex-row flex-wrap gap-1.5">
        {groups.flatMap((group) =>
          group.items
            .slice(0, SHOWN_PER_EYE)
            .map((item) => (
              <Chip
                key={group.name + item.id}
                icon="add"
                label={`${group.name}: ${item.name} · ${money(item.price)}`}
                onPress={() => onAdd({ ...sellable(item), eyes: group.eyes, pair })}
              />
            )),
        )}
      </Box>
    </Box>
  );
}
