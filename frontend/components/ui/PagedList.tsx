import { FlashList } from '@shopify/flash-list';
import { createContext, use, useMemo, useState, type ReactElement } from 'react';
import { useLatest } from '../../hooks/useLatest';
import type { Paged } from '../../hooks/usePagedList';
import { Box } from './Box';
import { NotLoaded } from './Loaded';

interface Props<Item> {
  list: Paged<Item>;
  renderItem: (item: Item, selected: boolean) => ReactElement;
  /** The key of the selected row. */
  selected?: string;
  empty: ReactElement;
  header?: ReactElement | null;
  keyOf?: (item: Item) => string;
}

const PADDING = { padding: 16 };
/** A screenful at once. By default it draws two rows, measures, and draws two more. */
const FIRST_ROWS = { initialDrawBatchSize: 6 };

function idOf(item: unknown): string {
  return (item as { id: string }).id;
}

/** Goes around FlashList, so that a new selection draws two rows and not the whole list. */
const SelectedKey = createContext<string | undefined>(undefined);

interface RowProps<Item> {
  id: string;
  item: Item;
  draw: Props<Item>['renderItem'];
}

function Row<Item>({ id, item, draw }: RowProps<Item>): ReactElement {
  const selected = use(SelectedKey) === id;
  // The compiler passes over a component that has no JSX.
  return useMemo(() => draw(item, selected), [draw, item, selected]);
}

function Gap(): ReactElement {
  return <Box className="h-2" />;
}

export function PagedList<Item>({
  list: { items, shownKey, isSearch, query },
  renderItem,
  selected,
  empty,
  header,
  keyOf = idOf,
}: Props<Item>): ReactElement {
  const [pulled, setPulled] = useState(false);
  const answered = query.data !== undefined && !query.isPlaceholderData;
  const awaitingMore = query.isFetchingNextPage || query.isError;

  // The query is a new object each time. FlashList measures its rows whenever a prop changes.
  const refresh = useLatest(() => {
    setPulled(true);
    void query.refetch().finally(() => setPulled(false));
  });
  const loadMore = useLatest(() => {
    if (answered && query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  });
  const noRows = answered ? empty : <NotLoaded query={query} isSearch={isSearch} />;

  return (
    <Box className="flex-1">
      <SelectedKey value={selected}>
        <FlashList
          // Another list starts at its top, and in fresh rows: reused ones upset the Tab order.
          key={shownKey}
          data={items}
          keyExtractor={keyOf}
          renderItem={({ item }) => <Row id={keyOf(item)} item={item} draw={renderItem} />}
          ItemSeparatorComponent={Gap}
          ListHeaderComponent={header}
          ListEmptyComponent={items.length === 0 ? noRows : null}
          ListFooterComponent={
            items.length > 0 && awaitingMore ? <NotLoaded query={query} /> : null
          }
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
      </SelectedKey>
    </Box>
  );
}
