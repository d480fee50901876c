import type { TextProps as NativeTextProps } from 'react-native';
import type { InkTone, TextVariant, Weight } from '../../constants/theme';

/** What both twins of `Text` take. */
export interface TextProps extends Pick<
  NativeTextProps,
  | 'children'
  | 'className'
  | 'style'
  | 'role'
  | 'aria-label'
  | 'aria-live'
  | 'selectable'
  | 'maxFontSizeMultiplier'
> {
  variant?: TextVariant;
  tone?: InkTone;
  weight?: Weight;
  /** Digits of equal width, so that amounts line up. */
  figure?: boolean;
  heading?: boolean;
  'aria-level'?: number;
  numberOfLines?: number;
}
