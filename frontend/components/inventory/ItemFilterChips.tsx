import { ITEM_CATEGORIES } from '@optical-shop/domain/items';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import type { ItemFilters } from '../../services/api/inventory';
import { Box } from '../ui/Box';
import { Chip } from '../ui/Chip';

interface Props {
  filters: ItemFilters;
  onChange: (change: ItemFilters) => void;
  /** Shows every choice. Otherwise only the filters in force show, each to be removed. */
  choosing: boolean;
}

export function ItemFilterChips({ filters, onChange, choosing }: Props): ReactElement | null {
  const { t } = useTranslation();
  const choices: { name: keyof ItemFilters; value: string; label: string }[] = [
    { name: 'low_stock', value: 'true', label: t('inventory.lowStock') },
    ...ITEM_CATEGORIES.map((value) => ({
      name: 'category' as const,
      value,
      label: t(`common.categories.${value}`),
    })),
    { name: 'inactive', value: 'true', label: t('inventory.showInactive') },
  ];
  const shown = choices.filter(({ name, value }) => choosing || filters[name] === value);
  if (shown.length === 0) return null;

  return (
    <Box className="flex-row flex-wrap gap-2">
      {shown.map(({ name, value, label }) => {
        const selected = filters[name] === value;
        const toggle = (): void => onChange({ [name]: selected ? undefined : value });
        const behaviour = choosing ? { selected, onPress: toggle } : { onRemove: toggle };
        return <Chip key={label} label={label} {...behaviour} />;
      })}
    </Box>
  );
}
