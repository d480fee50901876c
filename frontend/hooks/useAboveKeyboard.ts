import { useEffect, type RefObject } from 'react';
import { Keyboard, Platform, type ScrollView, type View } from 'react-native';
import { bringToView } from '../utils/bring-to-view';

/** While `active` on iOS, scrolls to the field once the keyboard has taken its room. */
export function useAboveKeyboard(
  field: RefObject<View | null>,
  scroller: RefObject<ScrollView | null> | undefined,
  active: boolean,
): void {
  useEffect(() => {
    if (!active || Platform.OS !== 'ios') return;
    function show(): void {
      if (field.current) bringToView(field.current, scroller?.current);
    }
    if (Keyboard.isVisible()) show();
    const listener = Keyboard.addListener('keyboardDidShow', show);
    return () => listener.remove();
  }, [field, scroller, active]);
}
