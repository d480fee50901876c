import type { Order } from '@optical-shop/domain/orders';
import type { TFunction } from 'i18next';

type Details = Pick<Order, 'seller' | 'buyer' | 'tax_names'>;
type Detail = [what: string, value: string | null];

function listed(t: TFunction, details: Details): Detail[] {
  const { tax_name, tax_first_half: first, tax_second_half: second } = details.tax_names;
  return [
    ...(['buyer', 'seller'] as const).flatMap((party) =>
      (['name', 'address', 'tax_id'] as const).map((field): Detail => [
        t(`documents.details.${party}.${field}`),
        details[party][field],
      ]),
    ),
    [t('documents.details.taxName'), tax_name],
    [t('documents.details.taxHalves'), first && second && `${first} + ${second}`],
  ];
}

/** One sentence for each name, address or tax ID that differs. */
export function changedDetails(t: TFunction, before: Details, after: Details): string[] {
  const none = t('documents.details.none');
  const earlier = listed(t, before);
  return listed(t, after)
    .map(([what, value], at) => ({ what, before: earlier[at]?.[1] ?? none, after: value ?? none }))
    .filter((change) => change.before !== change.after)
    .map((change) => t('documents.details.change', change));
}
