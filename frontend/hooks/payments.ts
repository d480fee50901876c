import type { Order, OrderSummary, OwingPage } from '@optical-shop/domain/orders';
import type { Correction, MoneyEntry, NewPayment, NewRefund } from '@optical-shop/domain/payments';
import {
  correctPayment,
  enterMoney,
  nameCustomer,
  voidMoney,
  type MoneyKind,
  type OwingList,
} from '../services/api/payments';
import { voidCashMovement } from '../services/api/till';
import { owingRead } from './counter-queries';
import { keepOrder, useOrderWrite } from './orders';
import { afterWrite } from './topics';
import { usePagedList, type Paged } from './usePagedList';
import { useWrite, type Write, type WriteHandlers } from './useWrite';

export type Owing = Paged<OrderSummary> & { sums: Pick<OwingPage, 'count' | 'total'> | undefined };

export function useOwing(name: OwingList): Owing {
  const list = usePagedList(...owingRead(name));
  return { ...list, sums: list.query.data?.pages[0] as OwingPage | undefined };
}

export function useEnterMoney(
  orderId: string,
  kind: MoneyKind,
  handlers: WriteHandlers<Order, MoneyEntry>,
): Write<NewPayment | NewRefund> {
  return useOrderWrite<NewPayment | NewRefund>({
    ...handlers,
    send: (entry, key) => enterMoney(orderId, kind, entry, key),
  });
}

export type Voidable = MoneyKind | 'cash';

export function useVoid(kind: Voidable, id: string, handlers: WriteHandlers): Write<string> {
  return useWrite<string>({
    ...handlers,
    async send(reason, key) {
      if (kind === 'cash') await voidCashMovement(id, reason, key);
      else keepOrder(await voidMoney(kind, id, reason, key));
    },
    refresh: afterWrite.order,
  });
}

export function useCorrectPayment(id: string, handlers: WriteHandlers<Order>): Write<Correction> {
  return useOrderWrite<Correction>({
    ...handlers,
    send: (correction, key) => correctPayment(id, correction, key),
  });
}

export function useNameCustomer(orderId: string, handlers: WriteHandlers<Order>): Write<string> {
  return useOrderWrite<string>({
    ...handlers,
    send: (customerId, key) => nameCustomer(orderId, customerId, key),
  });
}
