import type { OrderChange } from '@optical-shop/domain/order-history';
import type { TFunction } from 'i18next';
import type { ShopFormat } from '../../hooks/useShopFormat';

type LineChange = Extract<OrderChange, { what: 'line' }>;

function lineWords(t: TFunction, { money, locale }: ShopFormat, change: LineChange): string {
  const { description, eye, before, after } = change;
  const name = eye ? `${description} (${t(`orders.eyes.${eye}`)})` : description;
  const showsRate = before && after && before.tax_rate !== after.tax_rate;
  const [old, figures] = [before, after].map(
    (line) =>
      line &&
      [
        `${line.qty} × ${money(line.unit_price)}`,
        line.discount > 0 && t('tax.lineDiscount', { amount: money(line.discount) }),
        showsRate && `${line.tax_rate.toLocaleString(locale)}%`,
      ]
        .filter(Boolean)
        .join(' · '),
  );
  if (!old) return t('course.edit.added', { name, figures });
  if (!figures) return t('course.edit.removed', { name, figures: old });
  return t('course.edit.fromTo', { name, before: old, after: figures });
}

/** One line of the history for one thing that an edit changed. */
export function changeWords(t: TFunction, format: ShopFormat, change: OrderChange): string {
  const fromTo = (name: string, [before, after]: (string | null)[]): string =>
    t('course.edit.fromTo', {
      name,
      before: before ?? t('course.edit.none'),
      after: after ?? t('course.edit.none'),
    });
  switch (change.what) {
    case 'line':
      return lineWords(t, format, change);
    case 'discount':
      return fromTo(t('orders.discount'), [
        format.money(change.before),
        format.money(change.after),
      ]);
    case 'due_date':
      return fromTo(
        t('orders.dueDate'),
        [change.before, change.after].map((day) => day && format.day(day)),
      );
    case 'notes':
      return fromTo(t('orders.notes'), [change.before, change.after]);
    case 'shop_note':
      return fromTo(t('course.shopNote'), [change.before, change.after]);
    default:
      return t(`course.edit.${change.what}`);
  }
}
