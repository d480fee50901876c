import { hasLapsed } from '@optical-shop/domain/quotes';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useShopFormat } from '../../hooks/useShopFormat';
import { Notice } from '../ui/Notice';
import { useOpenEditor } from './editor-context';

/** Says how the order differs from the quote that the customer holds. */
export function QuoteNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { money, day, today } = useShopFormat();
  const { draft, figures } = useOpenEditor();
  const { quote } = draft;
  if (!quote) return null;
  const lapsed = hasLapsed(quote, today());
  if (!lapsed && quote.total === figures.total) return null;
  const changes = quote.changes.map(({ description, was, now }) =>
    t('quotes.change', { name: description, was: money(was), now: money(now) }),
  );
  const sentences = [
    lapsed &&
      t(quote.repriced ? 'quotes.lapsedOn' : 'quotes.lapsedOnHold', {
        day: day(quote.valid_until),
      }),
    ...new Set(changes),
    t(quote.total === figures.total ? 'quotes.sameTotal' : 'quotes.otherTotal', {
      was: money(quote.total),
      now: money(figures.total),
    }),
  ];
  return (
    <Notice
      tone={quote.changes.length > 0 ? 'amber' : 'blue'}
      message={sentences.filter(Boolean).join('\n')}
      className="mx-4 my-2"
    />
  );
}
