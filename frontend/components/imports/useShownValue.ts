import type { ItemCategory } from '@optical-shop/domain/items';
import { useTranslation } from '../../context/wording';
import { useShopFormat } from '../../hooks/useShopFormat';

const FLAGS = ['active', 'made_to_order', 'do_not_contact'];

/** Words a value that the server read from a file. */
export function useShownValue(): (field: string, value: string | number | null) => string {
  const { t } = useTranslation();
  const { money, day } = useShopFormat();
  return (field, value) => {
    if (value === null) return '—';
    if (field === 'price' || field === 'cost') return money(Number(value));
    if (field === 'category') return t(`common.categories.${value as ItemCategory}`);
    if (FLAGS.includes(field)) return t(value ? 'imports.yes' : 'imports.no');
    return /_(date|on)$/.test(field) ? day(String(value)) : String(value);
  };
}
