import { Platform, useWindowDimensions } from 'react-native';
import { WIDE_FROM } from '../constants/theme';

export function useWide(): boolean {
  return useWindowDimensions().width >= WIDE_FROM;
}

/** Elsewhere, putting the cursor in a field would bring up a keyboard over the screen. */
export function useHasKeyboard(): boolean {
  return useWide() && Platform.OS === 'web';
}
