import { Navigator, router, type StackNavigationState } from 'expo-router';
import type { ParamListBase } from 'expo-router/react-navigation';
import {
  startTransition,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { DrawnAhead } from '../../context/drawn-ahead';
import { addresses } from '../../utils/addresses';

type StackState = StackNavigationState<ParamListBase>;

export const StackScreen = Navigator.Screen;

const EDITOR = 'order-editor';
/** The screen that has just come into view is drawn first. */
const AHEAD_AFTER_MS = 200;

/** Keeps a blank Order Editor ready, so that the tap on New order only has to show it. */
function useEditorAhead({ routeNames, routes, preloadedRoutes }: StackState): void {
  const isMissing =
    routeNames.includes(EDITOR) &&
    ![...routes, ...preloadedRoutes].some(({ name }) => name === EDITOR);
  useEffect(() => {
    if (!isMissing) return;
    const timer = setTimeout(() => router.prefetch(addresses.orderEditor()), AHEAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, [isMissing]);
}

interface LayerProps {
  onTop: boolean;
  ahead: boolean;
  children: ReactNode;
}

function Layer({ onTop, ahead, children }: LayerProps): ReactElement {
  const frame = useRef<HTMLDivElement>(null);
  // The browser's Back turns a used screen into one that is ahead again. It must start afresh.
  const [drawnAhead, setDrawnAhead] = useState(false);
  if (drawnAhead && !ahead) setDrawnAhead(false);
  useEffect(() => {
    if (ahead) startTransition(() => setDrawnAhead(true));
  }, [ahead]);
  useEffect(() => {
    // What is covered is laid out only when something in it is measured.
    if (drawnAhead) frame.current?.querySelector('[role="main"] > *')?.getClientRects();
  }, [drawnAhead]);
  return (
    <div
      ref={frame}
      aria-hidden={!onTop}
      className={`view absolute inset-0 ${onTop ? 'z-10' : 'covered'} ${ahead ? 'ahead' : ''}`}
    >
      <DrawnAhead value={ahead}>{(drawnAhead || !ahead) && children}</DrawnAhead>
    </div>
  );
}

function Layers(): ReactElement {
  const { NavigationContent, descriptors, describe, ...navigator } = Navigator.useContext();
  const state = navigator.state as StackState;
  useEditorAhead(state);
  return (
    <NavigationContent>
      {[...state.routes, ...state.preloadedRoutes].map((route, at) => (
        <Layer key={route.key} onTop={at === state.index} ahead={at > state.index}>
          {(descriptors[route.key] ?? describe(route, true)).render()}
        </Layer>
      ))}
    </NavigationContent>
  );
}

/** The router's own stack hides screens with `display: none`, which drops their layout. */
export function ScreenStack({ children }: { children: ReactNode }): ReactElement {
  return (
    <Navigator>
      {children}
      <Layers />
    </Navigator>
  );
}
