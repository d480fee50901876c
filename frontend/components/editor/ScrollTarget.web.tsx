import { useRef, type ReactElement } from 'react';
import { useScrollRequest, type ScrollProps, type TargetProps } from './scroll-requests';

const SCROLLS = 'overflow-y-auto overflow-x-hidden';

export function TargetScrollView({ children, frame, className = '' }: ScrollProps): ReactElement {
  const content = <div className={`view ${className}`}>{children}</div>;
  if (!frame) return <div className={`${SCROLLS} min-h-0 shrink`}>{content}</div>;
  // Out of the flow and contained, so that a keystroke inside lays out nothing around it.
  return (
    <div className={`view relative ${frame}`}>
      <div className={`${SCROLLS} absolute inset-0 contained [scrollbar-gutter:inherit]`}>
        {content}
      </div>
    </div>
  );
}

export function ScrollTarget(props: TargetProps): ReactElement {
  const { request, children, className = '', testID } = props;
  const target = useRef<HTMLDivElement>(null);
  useScrollRequest(request, () => target.current?.scrollIntoView({ block: 'nearest' }));
  return (
    <div ref={target} className={`view ${className}`} data-testid={testID}>
      {children}
    </div>
  );
}
