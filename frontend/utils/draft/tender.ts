import { sumOf } from '@optical-shop/domain/money';
import type { PaymentMethod } from '@optical-shop/domain/payments';
import type { Draft } from './schema';

export interface Tender {
  /** What the first method pays: all of it, less what the second does. */
  first: number;
  /** The part that is paid in cash. */
  cash: number;
  /** Negative when too little was handed over, and NaN when that is not known. */
  change: number;
}

/** How `paid` is handed over. */
export function tenderOf({ method, second, received }: Draft, paid: number): Tender {
  const bySecond = second?.amount || 0;
  const parts: [PaymentMethod | undefined, number][] = [
    [method, paid - bySecond],
    [second?.method, bySecond],
  ];
  const cash = sumOf(parts.filter(([by]) => by === 'cash').map(([, amount]) => amount));
  const change = cash > 0 && received !== null ? received - cash : NaN;
  return { first: paid - bySecond, cash, change };
}
