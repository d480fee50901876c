import { defaultRangeExtractor, useVirtualizer, type Range } from '@tanstack/react-virtual';
import { useCallback, useDeferredValue, useEffect, useRef, type ReactElement } from 'react';
import type { RowListProps } from './row-list-props';

/** Guesses for the first draw, which is measured and put right before it is painted. */
const GUESS = { view: { width: 400, height: 560 }, header: 300, row: 100 };
const ROWS_BEYOND_VIEW = 6;

/** The header is the list's item 0, and stays mounted, since it may hold a dialog. */
const withHeader = (range: Range): number[] => [...new Set([0, ...defaultRangeExtractor(range)])];

/** Rows stay in the page's flow, between two spacers. FlashList lays them out three times over. */
export function RowList<Item>(props: RowListProps<Item>): ReactElement {
  'use no memo'; // The virtualizer changes its state in place.
  const { items, keyOf, renderRow, header, empty, footer, onNearEnd } = props;
  const scroller = useRef<HTMLDivElement>(null);
  // eslint-disable-next-line react-hooks/incompatible-library -- this component opts out above.
  const list = useVirtualizer({
    count: items.length + 1,
    getScrollElement: () => scroller.current,
    getItemKey: useCallback(
      (at: number) => (at === 0 ? '' : keyOf(items[at - 1] as Item)),
      [items, keyOf],
    ),
    estimateSize: (at) => (at > 0 ? GUESS.row : header ? GUESS.header : 0),
    initialRect: GUESS.view,
    rangeExtractor: withHeader,
    overscan: useDeferredValue(ROWS_BEYOND_VIEW, 0),
  });
  const [top, ...rows] = list.getVirtualItems();
  const [first, last] = [rows[0], rows.at(-1) ?? top];

  const isNearEnd = items.length > 0 && last?.index === items.length;
  useEffect(() => {
    if (isNearEnd) onNearEnd();
  }, [isNearEnd, items, onNearEnd]);

  return (
    <div
      ref={scroller}
      className="view flex-1 overflow-y-auto overflow-x-hidden px-4 will-change-scroll [overflow-anchor:none]"
    >
      <div ref={list.measureElement} data-index={0} className="view pt-4">
        {header}
      </div>
      <div
        className="view"
        style={{
          paddingTop: first && top ? first.start - top.end : 0,
          paddingBottom: last ? list.getTotalSize() - last.end : 0,
        }}
      >
        {rows.map(({ key, index }) => (
          <div key={key} ref={list.measureElement} data-index={index} className="view pb-2">
            {renderRow(items[index - 1] as Item)}
          </div>
        ))}
      </div>
      <div className="view pb-2">{empty ?? footer}</div>
    </div>
  );
}
