import { Platform, useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE, WIDE_FROM } from '../constants/theme';

export function useWide(): boolean {
  return useWindowDimensions().width >= WIDE_FROM;
}

const PHONE_BELOW = 600;

export function useIsPhone(): boolean {
  return useWindowDimensions().width < PHONE_BELOW;
}

const UPRIGHT_TABLET = { width: 768, height: 500 };

export function useHasTwoColumns(): boolean {
  return useWindowDimensions().width >= UPRIGHT_TABLET.width;
}

/** The editor has no rail, so an upright tablet has room for its panel too. A phone on its side has not. */
export function useHasOrderPanel(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= WIDE_FROM || (width >= UPRIGHT_TABLET.width && height >= UPRIGHT_TABLET.height);
}

/** Elsewhere, putting the cursor in a field would bring up a keyboard over the screen. */
export function useHasKeyboard(): boolean {
  return useWide() && Platform.OS === 'web';
}

/** How many times its usual size text is drawn. A browser zooms the whole page instead. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}
