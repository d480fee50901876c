import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';
import type { Icon as DeviceIcon } from './Icon';

/** A bare element, as `Text` is. The font is loaded before the first screen. */
export function Icon({
  name,
  size = 20,
  tone = 'muted',
}: ComponentProps<typeof DeviceIcon>): ReactElement {
  return (
    <span aria-hidden className={`icon text-ink-${tone}`} style={{ fontSize: size }}>
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </span>
  );
}
