import {
  createContext,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';

/** A browser brings a field into view without being told what scrolls. */
export const NearestScroller = createContext(undefined);

interface Props {
  ref?: Ref<{ scrollTo: (place: { y: number }) => void }>;
  className: string;
  tabIndex?: 0;
  children: ReactNode;
}

export function Scroller({ ref, className, tabIndex, children }: Props): ReactElement {
  const frame = useRef<HTMLDivElement>(null);
  useImperativeHandle(
    ref,
    () => ({ scrollTo: ({ y }) => frame.current?.scrollTo({ top: y }) }),
    [],
  );
  return (
    <div
      ref={frame}
      tabIndex={tabIndex}
      className={`view relative overflow-y-auto overflow-x-hidden will-change-scroll ${className}`}
    >
      {children}
    </div>
  );
}
