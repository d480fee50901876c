import { useEffect, useEffectEvent, type ReactNode } from 'react';
import type { ScrollRequest } from '../../hooks/editor/useEditorBase';

export interface ScrollProps {
  children: ReactNode;
  /** Classes that give it its size. Without them it is as tall as its content, or as there is room. */
  frame?: string;
  /** Classes of the content. */
  className?: string;
}

export interface TargetProps {
  request: ScrollRequest | undefined;
  children: ReactNode;
  className?: string;
  testID?: string;
}

/** The request, if it is for one of these fields or for a part of one. */
export function requestFor(
  scrollRequest: ScrollRequest | undefined,
  ...fields: string[]
): ScrollRequest | undefined {
  const isOn = fields.some((field) => `${scrollRequest?.field}.`.startsWith(`${field}.`));
  return isOn ? scrollRequest : undefined;
}

export function useScrollRequest(request: ScrollRequest | undefined, scroll: () => void): void {
  const answer = useEffectEvent(scroll);
  useEffect(() => {
    if (!request) return;
    // A frame later, when a new line or message has been laid out.
    const frame = requestAnimationFrame(() => answer());
    return () => cancelAnimationFrame(frame);
  }, [request]);
}
