import type { ReactElement } from 'react';

/** What both twins of `RowList` take. */
export interface RowListProps<Item> {
  items: Item[];
  keyOf: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  header?: ReactElement | null;
  empty: ReactElement | null;
  footer: ReactElement | null;
  onNearEnd: () => void;
  /** Pulling down, which only a device has. */
  onRefresh: () => void;
  refreshing: boolean;
}
