import type { ImportField } from '@optical-shop/domain/imports';
import type { TFunction } from 'i18next';

type EyeField = Extract<ImportField, `${'r' | 'l'}_${string}`>;
type Figure = EyeField extends `${string}_${infer Name}` ? Name : never;

export function fieldName(t: TFunction, field: ImportField): string {
  const [, side, figure] = /^([rl])_(.+)$/.exec(field) ?? [];
  if (!figure) return t(`imports.fields.${field as Exclude<ImportField, EyeField>}`);
  return t(side === 'r' ? 'imports.right' : 'imports.left', {
    figure: t(`imports.fields.${figure as Figure}`),
  });
}
