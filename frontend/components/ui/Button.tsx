import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { inkOf, tones, type Tone } from '../../constants/theme';
import { Tappable } from './Box';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const KINDS = {
  solid: 'min-h-12 px-5 active:opacity-80',
  outline: 'min-h-12 border border-gray-300 bg-white px-4 active:bg-gray-100',
  plain: 'min-h-11 px-3 active:bg-gray-100',
  onBand: 'min-h-11 bg-black/25 px-3 active:bg-black/40',
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: keyof typeof KINDS;
  tone?: Tone;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  className?: string;
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  kind = 'solid',
  tone = 'blue',
  icon,
  disabled = false,
  busy = false,
  className = '',
  accessibilityLabel,
}: ButtonProps): ReactElement {
  const ink = kind === 'solid' || kind === 'onBand' ? 'white' : tone;
  return (
    <Tappable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={busy}
      disabled={disabled}
      // A busy button stays enabled, so that it keeps the keyboard's focus.
      onPress={() => !busy && onPress()}
      className={`max-w-full flex-row items-center justify-center gap-2 rounded-lg py-2 ${KINDS[kind]} ${disabled ? 'opacity-50' : 'opacity-100'} ${className}`}
      style={
        kind === 'solid' ? { backgroundColor: tones[disabled ? 'gray' : tone].strong } : undefined
      }
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={inkOf(ink)} />
      ) : (
        icon && <Icon name={icon} tone={ink} />
      )}
      <Text variant="row" tone={ink} className="shrink text-center">
        {label}
      </Text>
    </Tappable>
  );
}
