import type { ScrollView, View } from 'react-native';

const MARGIN = 16;

/** Shows a field that has no keyboard focus to bring it into view. */
export function bringToView(field: View, scroller: ScrollView | null | undefined): void {
  const content = scroller?.getNativeScrollRef();
  if (!content) return;
  field.measureLayout(content, (_left, top) =>
    scroller?.scrollTo({ y: Math.max(top - MARGIN, 0) }),
  );
}
