import type { ReactElement } from 'react';
import { Tappable } from '../ui/Box';
import { Text } from '../ui/Text';

interface Props {
  text: string;
  label: string;
  onPress: () => void;
}

/** A key for fingers. Tab passes it by, since a keyboard has a minus and arrows of its own. */
export function PadKey({ text, label, onPress }: Props): ReactElement {
  return (
    <Tappable
      role="button"
      aria-label={label}
      tabIndex={-1}
      onPress={() => onPress()}
      className="min-h-11 min-w-11 items-center justify-center rounded-md bg-gray-100 px-1.5 active:bg-gray-200"
    >
      <Text variant="small" weight="semibold" tone="gray" figure>
        {text}
      </Text>
    </Tappable>
  );
}
