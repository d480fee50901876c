import type { ReactElement } from 'react';
import { Box, Tappable } from '../ui/Box';
import { Text } from '../ui/Text';

interface Props<Value> {
  options: readonly { value: Value; text: string; label: string }[];
  /** A list, where both can be down. */
  value: unknown;
  onPress: (value: Value) => void;
}

/** Two joined keys, such as right and left, or amount or percentage. */
export function KeyPair<Value extends string>({
  options,
  value,
  onPress,
}: Props<Value>): ReactElement {
  return (
    <Box className="flex-row">
      {options.map((option, index) => {
        const down = [value].flat().includes(option.value);
        return (
          <Tappable
            key={option.value}
            role="button"
            aria-label={option.label}
            aria-pressed={down}
            accessibilityState={{ selected: down }}
            onPress={() => onPress(option.value)}
            className={`min-h-12 min-w-11 items-center justify-center border px-2 active:opacity-70 ${index === 0 ? 'rounded-l-lg' : '-ml-px rounded-r-lg'} ${down ? 'z-10 border-blue-600 bg-blue-100' : 'z-0 border-gray-300 bg-white'}`}
          >
            <Text variant="small" weight="semibold" tone={down ? 'blue' : 'gray'}>
              {option.text}
            </Text>
          </Tappable>
        );
      })}
    </Box>
  );
}
