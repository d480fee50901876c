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
import type { Spotlight } from '../../hooks/editor/useEditor';

const Reveal = createContext<(spot: View) => void>(() => undefined);

interface ScrollProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  /** Classes of the content. */
  className?: string;
}

/** Scrolls just far enough to show a `Spot` inside it when the spotlight falls there. */
export function SpotScroll({ children, style, className }: ScrollProps): ReactElement {
  const scroll = useRef<ScrollView>(null);
  const frame = useRef<View>(null);
  const offset = useRef(0);

  const reveal = useCallback((spot: View) => {
    frame.current?.measureInWindow((_x, frameTop, _width, frameHeight) =>
      spot.measureInWindow((_left, top, _spotWidth, height) => {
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
          <View className={className}>{children}</View>
        </Reveal>
      </ScrollView>
    </View>
  );
}

/** The spotlight, if it is on one of these fields or on a part of one. */
export function lightOn(
  spotlight: Spotlight | undefined,
  ...fields: string[]
): Spotlight | undefined {
  const isOn = fields.some((field) => `${spotlight?.field}.`.startsWith(`${field}.`));
  return isOn ? spotlight : undefined;
}

interface SpotProps {
  light: Spotlight | undefined;
  children: ReactNode;
  className?: string;
  testID?: string;
}

export function Spot({ light, ...view }: SpotProps): ReactElement {
  const reveal = useContext(Reveal);
  const spot = useRef<View>(null);
  useEffect(() => {
    if (!light) return;
    // A frame later, when a new line or message has been laid out.
    const frame = requestAnimationFrame(() => spot.current && reveal(spot.current));
    return () => cancelAnimationFrame(frame);
  }, [light, reveal]);
  return <View ref={spot} collapsable={false} {...view} />;
}
