import type { ReactElement, ReactNode } from 'react';
import { tones, type Tone } from '../../constants/theme';
import { useFontScale } from '../../hooks/useWide';
import { Box, Tappable } from './Box';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  label: string;
  value: string | number;
  tone?: Tone;
  onPress?: () => void;
  className?: string;
  /** A line under the value. */
  children?: ReactNode;
}

/** A long figure is set smaller and its tile grows, so that it never breaks in two. */
const LONGEST_LARGE = 11;
const DIGIT_WIDTH = { heading: 12, row: 9.6 };
const PADDING = 34;

/** Tiles share a row (`flex-row flex-wrap gap-3`) and wrap when it is too narrow. */
export function FigureTile({
  icon,
  label,
  value,
  tone = 'blue',
  onPress,
  className = '',
  children,
}: Props): ReactElement {
  const frame = `grow basis-36 gap-1 rounded-xl border border-b-[3px] border-gray-200 bg-white p-4 shadow-sm ${className}`;
  const fontScale = useFontScale();
  const { length } = String(value);
  const variant = length > LONGEST_LARGE ? 'row' : 'heading';
  const style = {
    borderBottomColor: tones[tone].strong,
    minWidth: length * DIGIT_WIDTH[variant] * fontScale + PADDING,
  };
  const content = (
    <>
      <Icon name={icon} size={24} tone={tone} />
      <Text variant="small" tone="muted">
        {label}
      </Text>
      <Text variant={variant} weight="bold" tone={tone} figure>
        {value}
      </Text>
      {children}
    </>
  );
  if (!onPress)
    return (
      <Box accessible className={frame} style={style}>
        {content}
      </Box>
    );
  return (
    <Tappable
      role="button"
      aria-label={`${label}: ${value}`}
      onPress={() => onPress()}
      className={`${frame} active:bg-gray-100`}
      style={style}
    >
      {content}
    </Tappable>
  );
}
