import type { Supplier } from '@optical-shop/domain/suppliers';
import type { TFunction } from 'i18next';

export function supplierOptions(
  t: TFunction,
  suppliers: readonly Supplier[],
): { value: string; label: string }[] {
  const named = suppliers.map(({ id, name }) => ({ value: id, label: name }));
  return [{ value: '', label: t('supplies.noSupplier') }, ...named];
}
