import { createContext, useCallback, useContext, useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { NearestScroller } from '../ui/Scroller';
import { useScrollRequest, type ScrollProps, type TargetProps } from './scroll-requests';

const Reveal = createContext<(target: View) => void>(() => undefined);
const FILLING = { flexGrow: 1 };

/** Scrolls just far enough to show a `ScrollTarget` inside it when it is asked to. */
export function TargetScrollView({
  children,
  frame = 'shrink',
  className,
}: ScrollProps): ReactElement {
  const scroll = useRef<ScrollView>(null);
  const area = useRef<View>(null);
  const offset = useRef(0);

  const reveal = useCallback((target: View) => {
    area.current?.measureInWindow((_x, frameTop, _width, frameHeight) =>
      target.measureInWindow((_left, top, _targetWidth, height) => {
        const above = top - frameTop;
        const below = Math.max(above + height - frameHeight, 0);
        scroll.current?.scrollTo({ y: offset.current + Math.min(above, below), animated: false });
      }),
    );
  }, []);

  return (
    <View ref={area} collapsable={false} className={frame}>
      <ScrollView
        ref={scroll}
        nestedScrollEnabled
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={FILLING}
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

export function ScrollTarget({ request, ...view }: TargetProps): ReactElement {
  const reveal = useContext(Reveal);
  const target = useRef<View>(null);
  useScrollRequest(request, () => target.current && reveal(target.current));
  return <View ref={target} collapsable={false} {...view} />;
}
