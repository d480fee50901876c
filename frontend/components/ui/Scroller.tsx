import {
  createContext,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type Ref,
  type RefObject,
} from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

/** The scrolling area around a field. */
export const NearestScroller = createContext<RefObject<ScrollView | null> | undefined>(undefined);

/** No more than the browser's twin can do. */
interface Props extends Pick<ScrollViewProps, 'children' | 'className' | 'tabIndex'> {
  ref?: Ref<ScrollView | null>;
}

export function Scroller({ ref, children, ...props }: Props): ReactElement {
  const scroll = useRef<ScrollView>(null);
  useImperativeHandle(ref, () => scroll.current as ScrollView, []);
  return (
    <ScrollView ref={scroll} keyboardShouldPersistTaps="handled" {...props}>
      <NearestScroller value={scroll}>{children}</NearestScroller>
    </ScrollView>
  );
}
