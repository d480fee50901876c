import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';
import { inkOf, type InkTone } from '../../constants/theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface Props {
  name: IconName;
  size?: number;
  tone?: InkTone;
}

/** Decoration only: the control around it carries the label. */
export function Icon({ name, size = 20, tone = 'muted' }: Props): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={inkOf(tone)} />;
}
