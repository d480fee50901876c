import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { Box } from './Box';
import type { RowListProps } from './row-list-props';

const PADDING = { padding: 16 };
/** A screenful at once. By default it draws two rows, measures, and draws two more. */
const FIRST_ROWS = { initialDrawBatchSize: 6 };

function Gap(): ReactElement {
  return <Box className="h-2" />;
}

/** A scrolling list that mounts only the rows near the view. */
export function RowList<Item>({
  items,
  keyOf,
  renderRow,
  header,
  empty,
  footer,
  onNearEnd,
  onRefresh,
  refreshing,
}: RowListProps<Item>): ReactElement {
  return (
    <FlashList
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item }) => renderRow(item)}
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      ListFooterComponent={footer}
      contentContainerStyle={PADDING}
      overrideProps={FIRST_ROWS}
      keyboardShouldPersistTaps="handled"
      // Otherwise a new first row would arrive out of sight, above the old one.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={onNearEnd}
      onEndReachedThreshold={1}
      onRefresh={onRefresh}
      refreshing={refreshing}
    />
  );
}
