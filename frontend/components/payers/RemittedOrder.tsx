import { takesReturns } from '@optical-shop/domain/order-status';
import type { OrderSummary } from '@optical-shop/domain/orders';
import type { Shortfall } from '@optical-shop/domain/payers';
import type { ReactElement } from 'react';
import { useIsOwner } from '../../context/account';
import { useTranslation } from '../../context/wording';
import { useShopFormat } from '../../hooks/useShopFormat';
import { AmountField } from '../ui/AmountField';
import { Box, Tappable } from '../ui/Box';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export interface Part {
  amount: number | null;
  shortfall: Shortfall | null;
}

export const inFull = (order: OrderSummary): Part => ({
  amount: order.payer_balance,
  shortfall: null,
});

export function isPayable({ amount }: Part, order: OrderSummary): boolean {
  return amount !== null && amount >= 0 && amount <= order.payer_balance;
}

interface Props {
  order: OrderSummary;
  /** Unset while the remittance does not cover the order. */
  part: Part | undefined;
  onChange: (id: string, part: Part | undefined) => void;
}

export function RemittedOrder({ order, part, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { money, day } = useShopFormat();
  const mayWriteOff = useIsOwner() && takesReturns(order.status);
  const owed = money(order.payer_balance);
  const rest = part && isPayable(part, order) ? order.payer_balance - (part.amount ?? 0) : 0;
  const outcomes = [null, 'customer', ...(mayWriteOff ? (['write_off'] as const) : [])] as const;
  const toggle = (): void => onChange(order.id, part ? undefined : inFull(order));
  return (
    <Box testID="remitted-order" className="gap-2 border-t border-gray-200 py-2">
      <Box className="flex-row items-center gap-3">
        <Tappable
          role="checkbox"
          aria-checked={part !== undefined}
          onPress={toggle}
          className="min-h-12 flex-1 flex-row items-center gap-3 active:bg-gray-100"
        >
          <Icon name={part ? 'checkbox' : 'square-outline'} size={24} tone="indigo" />
          <Box className="flex-1">
            <Text>{`${order.order_no} · ${order.customer_name}`}</Text>
            <Text variant="small" tone="muted">
              {[day(order.day), order.payer?.reference, part && owed].filter(Boolean).join(' · ')}
            </Text>
          </Box>
          {!part && <Text figure>{owed}</Text>}
        </Tappable>
        {part && (
          <AmountField
            hideLabel
            className="w-28"
            label={t('payers.remit.paidOn', { order: order.order_no })}
            value={part.amount}
            onChange={(amount) => onChange(order.id, { ...part, amount })}
            error={isPayable(part, order) ? undefined : t('payers.remit.tooMuch', { amount: owed })}
          />
        )}
      </Box>
      {part && rest > 0 && (
        <Box className="flex-row flex-wrap items-center justify-end gap-2">
          <Text variant="small" weight="semibold" tone="amber">
            {t('payers.remit.rest', { amount: money(rest) })}
          </Text>
          <Box className="shrink flex-row flex-wrap justify-end gap-2">
            {outcomes.map((shortfall) => (
              <Chip
                key={shortfall ?? 'stays'}
                label={t(`payers.remit.${shortfall ?? 'stays'}`)}
                selected={shortfall === part.shortfall}
                onPress={() => onChange(order.id, { ...part, shortfall })}
              />
            ))}
          </Box>
        </Box>
      )}
    </Box>
  );
}
