import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useQuoteList } from '../../hooks/quotes';
import { useSearchText } from '../../hooks/useSearchText';
import type { OrdersParamsProps } from '../../utils/order-filters';
import type { BandAction } from '../shared/BandAction';
import { Box } from '../ui/Box';
import { Chip } from '../ui/Chip';
import { EmptyState } from '../ui/EmptyState';
import { PagedList } from '../ui/PagedList';
import { SearchBar } from '../ui/SearchBar';
import { QuoteCard } from './QuoteCard';

interface WayProps extends Pick<OrdersParamsProps, 'setParams'> {
  /** Beside a record the chips have no room for it, so there it is a button on the band. */
  as: typeof Chip | typeof BandAction;
}

/** Shows in a shop that has open quotes. */
export function WayToQuotes({ as: Control, setParams }: WayProps): ReactElement | null {
  const { t } = useTranslation();
  const { items } = useQuoteList({ open: true, limit: 1 });
  if (items.length === 0) return null;
  const onPress = (): void => setParams({ quotes: 'true', id: undefined });
  return <Control icon="document-text" label={t('quotes.title')} onPress={onPress} />;
}

/** The open quotes. A search also finds those that have become orders. */
export function QuoteList({ params, setParams }: OrdersParamsProps): ReactElement {
  const { t } = useTranslation();
  const { q } = params;
  const [text, setText] = useSearchText(q, (typed) => setParams({ q: typed }));
  const list = useQuoteList(q ? { q } : { open: true });
  return (
    <>
      <Box className="gap-2 px-4 pt-3">
        <SearchBar label={t('quotes.search')} value={text} onChange={setText} />
        <Box className="flex-row">
          <Chip
            icon="document-text"
            label={t('quotes.title')}
            onRemove={() => setParams({ quotes: undefined, id: undefined })}
          />
        </Box>
      </Box>
      <PagedList
        list={list}
        empty={
          <EmptyState
            icon={q ? 'search' : 'document-text'}
            title={t(q ? 'quotes.noMatch' : 'quotes.none')}
            hint={t(q ? 'quotes.noMatchHint' : 'quotes.noneHint')}
          />
        }
        selected={params.id}
        renderItem={(quote, selected) => (
          <QuoteCard
            quote={quote}
            selected={selected}
            onPress={() => setParams({ id: quote.id })}
          />
        )}
      />
    </>
  );
}
