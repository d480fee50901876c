import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';
import type { ScrollRequest } from '../../hooks/editor/useEditor';
import { NearestScroller } from '../ui/Scroller';

const Reveal = createContext<(target: View) => void>(() => undefined);

interface ScrollProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  /** Classes of the content. */
  className?: string;
}

/** Scrolls just far enough to show a `ScrollTarget` inside it when it is asked to. */
export function TargetScrollView({ children, style, className }: ScrollProps): ReactElement {
  const scroll = useRef<ScrollView>(null);
  const frame = useRef<View>(null);
  const offset = useRef(0);

  const reveal = useCallback((target: View) => {
    frame.current?.measureInWindow((_x, frameTop, _width, frameHeight) =>
      target.measureInWindow((_left, top, _targetWidth, height) => {
        const above = top - frameTop;
        const below = Math.max(above + height - frameHeight, 0);
        scroll.current?.scrollTo({ y: offset.current + Math.min(above, below), animated: false });
      }),
    );
  }, []);

  return (
    <View ref={frame} collapsable={false} style={style}>
      <ScrollView
        ref={scroll}
        nestedScrollEnabled
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={(event) => {
          offset.current = event.nativeEvent.contentOffset.y;
        }}
      >
        <Reveal value={reveal}>
          <NearestScroller value={scroll}>
            <View className={className}>{children}</View>
          </NearestScroller>
        </Reveal>
      </ScrollView>
    </View>
  );
}

/** The request, if it is for one of these fields or for a part of one. */
export function requestFor(
  scrollRequest: ScrollRequest | undefined,
  ...fields: string[]
): ScrollRequest | undefined {
  const isOn = fields.some((field) => `${scrollRequest?.field}.`.startsWith(`${field}.`));
  return isOn ? scrollRequest : undefined;
}

interface TargetProps {
  request: ScrollRequest | undefined;
  children: ReactNode;
  className?: string;
  testID?: string;
}

export function ScrollTarget({ request, ...view }: TargetProps): ReactElement {
  const reveal = useContext(Reveal);
  const target = useRef<View>(null);
  useEffect(() => {
    if (!request) return;
    // A frame later, when a new line or message has been laid out.
    const frame = requestAnimationFrame(() => target.current && reveal(target.current));
    return () => cancelAnimationFrame(frame);
  }, [request, reveal]);
  return <View ref={target} collapsable={false} {...view} />;
}
