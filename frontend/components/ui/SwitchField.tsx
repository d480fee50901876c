import type { ReactElement } from 'react';
import { Box, Tappable } from './Box';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { Text } from './Text';

interface Props extends FieldProps {
  value: boolean | null | undefined;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, because the platform's own is too small a target in a browser. */
export function SwitchField({ value, onChange, disabled, ...field }: Props): ReactElement {
  const toggle = (): void => onChange(!value);
  return (
    <FieldFrame {...field} bare hideLabel>
      <Tappable
        role="switch"
        aria-label={field.label}
        aria-checked={Boolean(value)}
        disabled={disabled}
        onPress={toggle}
        className={`min-h-11 flex-row items-center justify-between gap-3 rounded-lg active:opacity-70 ${disabled ? 'opacity-50' : 'opacity-100'}`}
      >
        <Text className="shrink">{field.label}</Text>
        <Box
          className={`w-12 rounded-full p-0.5 ${value ? 'items-end bg-blue-600' : 'items-start bg-gray-400'}`}
        >
          <Box className="h-6 w-6 rounded-full bg-white" />
        </Box>
      </Tappable>
    </FieldFrame>
  );
}
