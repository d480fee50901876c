import { PAYMENT_METHODS, type PaymentMethod } from '@optical-shop/domain/payments';
import type { ReactElement } from 'react';
import { useMethodName } from '../../hooks/useMethodName';
import { Box, Tappable } from './Box';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export const METHOD_ICONS: Record<PaymentMethod, IconName> = {
  cash: 'cash',
  card: 'card',
  transfer: 'swap-horizontal',
  other: 'ellipsis-horizontal',
};

interface Props extends FieldProps {
  value: PaymentMethod | null | undefined;
  onChange: (method: PaymentMethod) => void;
  /** One row of four, where height is short. */
  compact?: boolean;
}

export function MethodTiles({ value, onChange, compact, ...field }: Props): ReactElement {
  const nameOf = useMethodName();
  return (
    <FieldFrame {...field} bare>
      <Box role="radiogroup" aria-label={field.label} className="flex-row flex-wrap gap-2">
        {PAYMENT_METHODS.map((method) => {
          const chosen = method === value;
          const tone = chosen ? 'indigo' : 'gray';
          const label = nameOf(method);
          return (
            <Tappable
              key={method}
              role="radio"
              aria-label={label}
              aria-checked={chosen}
              onPress={() => onChange(method)}
              className={`grow items-center justify-center rounded-lg border-2 p-1 active:opacity-70 ${compact ? 'min-h-12' : 'min-h-16 basis-2/5 gap-0.5'} ${chosen ? 'border-indigo-600 bg-indigo-100' : 'border-gray-200 bg-white'}`}
            >
              <Icon name={METHOD_ICONS[method]} size={compact ? 18 : 24} tone={tone} />
              <Text variant={compact ? 'caption' : 'small'} weight="semibold" tone={tone}>
                {label}
              </Text>
            </Tappable>
          );
        })}
      </Box>
    </FieldFrame>
  );
}
