import type { ReactElement } from 'react';
import { Tappable } from './Box';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  text: string;
  icon: IconName;
  disabled?: boolean;
  onPress: () => void;
}

/** The inside of a field whose value is chosen in a dialog. */
export function FieldButton({ label, text, icon, disabled, onPress }: Props): ReactElement {
  return (
    <Tappable
      role="button"
      aria-label={label}
      aria-valuetext={text}
      disabled={disabled}
      onPress={onPress}
      className="min-h-11 flex-1 flex-row items-center gap-2 rounded-md px-3 active:bg-gray-100"
    >
      <Text className="flex-1" tone={disabled ? 'muted' : undefined}>
        {text}
      </Text>
      <Icon name={icon} />
    </Tappable>
  );
}
