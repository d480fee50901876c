import type { ReactElement } from 'react';
import { Text as PlainText, type TextProps } from 'react-native';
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
  const look = {
    ...VARIANTS[variant],
    color: inkOf(tone),
    ...(weight && { fontFamily: fonts[weight] }),
    ...(figure && { fontVariant: ['tabular-nums' as const] }),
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
