import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useNavigate } from '../../hooks/navigation';
import { useQuoteList } from '../../hooks/quotes';
import { addresses } from '../../utils/addresses';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { QuoteCard } from './QuoteCard';

/** Those that have not become orders. */
export function CustomerQuotes({ id }: { id: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { items, query } = useQuoteList({ customer_id: id, open: true, limit: 5 });
  if (items.length === 0 || query.isPlaceholderData) return null;
  return (
    <>
      <Text variant="row" heading className="mt-2">
        {t('quotes.title')}
      </Text>
      {items.map((quote) => (
        <QuoteCard
          key={quote.id}
          quote={quote}
          onPress={() => navigate(addresses.orders({ quotes: 'true', id: quote.id }))}
        />
      ))}
      {query.hasNextPage && (
        <Button
          kind="outline"
          label={t('quotes.more')}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </>
  );
}
