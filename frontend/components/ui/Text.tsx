import type { ReactElement } from 'react';
import { Text as PlainText } from 'react-native';
import { fonts, inkOf, MAX_FONT_SCALE, textVariants } from '../../constants/theme';
import type { TextProps } from './text-props';

export function Text({
  variant = 'body',
  tone,
  weight = textVariants[variant].weight,
  figure,
  heading,
  style,
  ...text
}: TextProps): ReactElement {
  const { fontSize, lineHeight } = textVariants[variant];
  const look = {
    fontSize,
    lineHeight,
    fontFamily: fonts[weight],
    color: inkOf(tone),
    ...(figure && { fontVariant: ['tabular-nums' as const] }),
  };
  return (
    <PlainText
      {...(heading && { role: 'heading' })}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[look, style]}
      {...text}
    />
  );
}
