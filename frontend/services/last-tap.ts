import type { GestureResponderEvent, ViewProps } from 'react-native';
import { noteActivity } from './activity';

export interface Tap {
  x: number;
  y: number;
  at: number;
}

let latest: Tap | undefined;

export const lastTap = (): Tap | undefined => latest;

/** Props for the app's outermost view, which every touch reaches, also from a dialog. */
export const noticesTaps: ViewProps = {
  onTouchStart: noteActivity,
  onTouchEnd({ nativeEvent }: GestureResponderEvent) {
    latest = { x: nativeEvent.pageX, y: nativeEvent.pageY, at: Date.now() };
  },
};

/** Props for a view that takes a tap and does nothing with it. */
export const swallowsTaps: ViewProps = { onStartShouldSetResponder: () => true };
