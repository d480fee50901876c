import type { ViewProps } from 'react-native';
import type { Tap } from './last-tap';

let latest: Tap | undefined;

window.addEventListener(
  'pointerup',
  ({ clientX, clientY }) => (latest = { x: clientX, y: clientY, at: Date.now() }),
  { capture: true },
);

export const lastTap = (): Tap | undefined => latest;

export const noticesTaps: ViewProps = {};

/** The field that has the focus keeps it. */
export const swallowsTaps = {
  onMouseDown: (event: Event) => event.preventDefault(),
} as ViewProps;
