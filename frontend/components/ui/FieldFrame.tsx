import type { ReactElement, ReactNode, Ref } from 'react';
import type { View } from 'react-native';
import { Box } from './Box';
import { Icon } from './Icon';
import { Text } from './Text';

/** What every field takes. */
export interface FieldProps {
  label: string;
  hideLabel?: boolean;
  error?: string;
  hint?: string;
  className?: string;
  /** The whole field, with its label and its error. */
  frameRef?: Ref<View>;
}

interface Props extends FieldProps {
  focused?: boolean;
  hideError?: boolean;
  /** For controls that draw their own borders. */
  bare?: boolean;
  children: ReactNode;
}

export function FieldError({ children }: { children: ReactNode }): ReactElement {
  return (
    <Box role="alert" className="flex-row gap-1">
      <Icon name="alert-circle" size={18} tone="red" />
      <Text variant="small" tone="red" className="flex-1">
        {children}
      </Text>
    </Box>
  );
}

export function FieldFrame({
  label,
  hideLabel,
  error,
  hideError,
  hint,
  className = '',
  focused,
  bare,
  frameRef,
  children,
}: Props): ReactElement {
  const colour = error ? 'border-red-600' : focused ? 'border-blue-600' : 'border-gray-400';
  // The focused border is thicker, and the padding makes up for it so that nothing moves.
  const box = `min-h-12 flex-row items-center rounded-lg bg-white ${colour} ${focused ? 'border-2 p-0' : 'border p-px'}`;
  return (
    <Box className={`gap-1 ${className}`} {...(frameRef && { ref: frameRef, collapsable: false })}>
      {!hideLabel && (
        <Text variant="small" weight="semibold">
          {label}
        </Text>
      )}
      {bare ? children : <Box className={box}>{children}</Box>}
      {error && !hideError ? (
        <FieldError>{error}</FieldError>
      ) : hint ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </Box>
  );
}
