import { createContext, use, useMemo, useState, type ReactElement } from 'react';
import { useLatest } from '../../hooks/useLatest';
import type { Paged } from '../../hooks/usePagedList';
import { Box } from './Box';
import { NotLoaded } from './Loaded';
import { RowList } from './RowList';

interface Props<Item> {
  list: Paged<Item>;
  renderItem: (item: Item, selected: boolean) => ReactElement;
  /** The key of the selected row. */
  selected?: string;
  empty: ReactElement;
  header?: ReactElement | null;
  keyOf?: (item: Item) => string;
}

function idOf(item: unknown): string {
  return (item as { id: string }).id;
}

/** Goes around RowList, so that a new selection draws two rows and not the whole list. */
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

  // The query is a new object each time. A list measures its rows whenever a prop changes.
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
        <RowList
          // Another list starts at its top, and in fresh rows.
          key={shownKey}
          items={items}
          keyOf={keyOf}
          renderRow={(item) => <Row id={keyOf(item)} item={item} draw={renderItem} />}
          header={header}
          empty={items.length === 0 ? noRows : null}
          footer={items.length > 0 && awaitingMore ? <NotLoaded query={query} /> : null}
          onNearEnd={loadMore}
          onRefresh={refresh}
          refreshing={pulled && !query.isPaused}
        />
      </SelectedKey>
    </Box>
  );
}
