import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Paged } from '../../hooks/usePagedList';
import { NotLoaded } from './Loaded';

interface Props<Item> {
  list: Paged<Item>;
  renderItem: (item: Item) => ReactElement;
  empty: ReactElement;
  header?: ReactElement | null;
  keyOf?: (item: Item) => string;
}

const PADDING = { padding: 16 };
/** A screenful at once. By default it draws two rows, measures, and draws two more. */
const FIRST_ROWS = { initialDrawBatchSize: 6 };

function Gap(): ReactElement {
  return <View className="h-2" />;
}

export function PagedList<Item>({
  list: { items, shownKey, query },
  renderItem,
  empty,
  header,
  keyOf = (item) => (item as { id: string }).id,
}: Props<Item>): ReactElement {
  const [pulled, setPulled] = useState(false);
  const answered = query.data !== undefined && !query.isPlaceholderData;
  const awaitingMore = query.isFetchingNextPage || query.isError;

  function refresh(): void {
    setPulled(true);
    void query.refetch().finally(() => setPulled(false));
  }

  function loadMore(): void {
    if (answered && query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  return (
    <View className="flex-1">
      <FlashList
        // Another list starts at its top, and in fresh rows: reused ones upset the Tab order.
        key={shownKey}
        data={items}
        keyExtractor={keyOf}
        renderItem={({ item }) => renderItem(item)}
        ItemSeparatorComponent={Gap}
        ListHeaderComponent={header}
        ListEmptyComponent={answered ? empty : <NotLoaded query={query} />}
        ListFooterComponent={items.length > 0 && awaitingMore ? <NotLoaded query={query} /> : null}
        contentContainerStyle={PADDING}
        overrideProps={FIRST_ROWS}
        keyboardShouldPersistTaps="handled"
        // Otherwise a new first row would arrive out of sight, above the old one.
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={loadMore}
        onEndReachedThreshold={1}
        onRefresh={refresh}
        refreshing={pulled && !query.isPaused}
      />
    </View>
  );
}
