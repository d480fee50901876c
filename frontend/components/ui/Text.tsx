import { Children, type ReactElement } from 'react';
import { Platform, Text as PlainText, type TextProps } from 'react-native';
import { fonts, inkOf, type InkTone } from '../../constants/theme';

const VARIANTS = {
  title: { fontSize: 28, lineHeight: 34, fontFamily: fonts.bold },
  heading: { fontSize: 20, lineHeight: 26, fontFamily: fonts.bold },
  row: { fontSize: 16, lineHeight: 22, fontFamily: fonts.semibold },
  body: { fontSize: 16, lineHeight: 22, fontFamily: fonts.regular },
  small: { fontSize: 14, lineHeight: 20, fontFamily: fonts.regular },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: fonts.regular },
};

// Otherwise a browser moves an Arabic name to the right edge of its row.
const LEFT_TO_RIGHT: object = { dir: 'ltr' };

// A browser keeps a box as wide as its longest word, where a device breaks the word. Only long
// words may give way, so that amounts and labels stay whole in a tight row.
const LONG_WORD = /\p{L}\S{13,40}\p{L}/u;
const BREAKABLE: object = { overflowWrap: 'anywhere' };

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  tone?: InkTone;
  weight?: keyof typeof fonts;
  /** Digits of equal width, so that amounts line up. */
  figure?: boolean;
  heading?: boolean;
}

export function Text({
  variant = 'body',
  tone,
  weight,
  figure,
  heading,
  style,
  ...text
}: Props): ReactElement {
  const breaks = Platform.OS === 'web' && LONG_WORD.test(Children.toArray(text.children).join(''));
  const look = {
    ...VARIANTS[variant],
    color: inkOf(tone),
    ...(weight && { fontFamily: fonts[weight] }),
    ...(figure && { fontVariant: ['tabular-nums' as const] }),
    ...(breaks && BREAKABLE),
  };
  return (
    <PlainText
      {...(heading && { role: 'heading', 'aria-level': 2 })}
      {...LEFT_TO_RIGHT}
      maxFontSizeMultiplier={1.8}
      style={[look, style]}
      {...text}
    />
  );
}
