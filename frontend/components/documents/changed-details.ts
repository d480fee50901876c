import type { Order } from '@optical-shop/domain/orders';
import type { TFunction } from 'i18next';

type Parties = Pick<Order, 'seller' | 'buyer'>;

/** One sentence for each name, address or tax ID that differs. */
export function changedDetails(t: TFunction, before: Parties, after: Parties): string[] {
  return (['buyer', 'seller'] as const).flatMap((party) =>
    (['name', 'address', 'tax_id'] as const)
      .filter((field) => before[party][field] !== after[party][field])
      .map((field) =>
        t('documents.details.change', {
          what: t(`documents.details.${party}.${field}`),
          before: before[party][field] ?? t('documents.details.none'),
          after: after[party][field] ?? t('documents.details.none'),
        }),
      ),
  );
}
