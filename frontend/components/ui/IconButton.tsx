import type { ReactElement } from 'react';
import type { InkTone } from '../../constants/theme';
import { Tappable } from './Box';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: InkTone;
  size?: number;
  disabled?: boolean;
  /** -1 for a key whose job the keyboard does in the field beside it. */
  tabIndex?: -1;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone,
  size = 24,
  disabled,
  tabIndex,
  className = '',
}: Props): ReactElement {
  return (
    <Tappable
      role="button"
      aria-label={label}
      disabled={disabled}
      tabIndex={tabIndex}
      onPress={() => onPress()}
      className={`min-h-11 min-w-11 items-center justify-center rounded-lg active:bg-black/10 ${disabled ? 'opacity-40' : 'opacity-100'} ${className}`}
    >
      <Icon name={icon} size={size} tone={tone} />
    </Tappable>
  );
}
