import type { Role } from './accounts';

export const ORDER_STATUSES = ['pending', 'ready', 'delivered', 'cancelled'] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export const ORDER_SEGMENTS = ['pending', 'completed', 'cancelled'] as const;
export type OrderSegment = (typeof ORDER_SEGMENTS)[number];

/** A way back from a status that was a mistake. It needs a reason. */
export interface Undo {
  name: 'back_to_pending' | 'back_to_ready';
  to: OrderStatus;
  ownerOnly: boolean;
}

/** The status table: it decides both the buttons that show and the moves the server allows. */
const STATUS_TABLE: Record<
  OrderStatus,
  { segment: OrderSegment; next: readonly OrderStatus[]; undo?: Undo }
> = {
  pending: { segment: 'pending', next: ['ready', 'cancelled'] },
  ready: {
    segment: 'pending',
    next: ['delivered', 'cancelled'],
    undo: { name: 'back_to_pending', to: 'pending', ownerOnly: false },
  },
  delivered: {
    segment: 'completed',
    next: [],
    undo: { name: 'back_to_ready', to: 'ready', ownerOnly: true },
  },
  cancelled: { segment: 'cancelled', next: [] },
};

export function undoOf(status: OrderStatus): Undo | undefined {
  return STATUS_TABLE[status].undo;
}

export function segmentOf(status: OrderStatus): OrderSegment {
  return STATUS_TABLE[status].segment;
}

export function mayMove(from: OrderStatus, to: OrderStatus): boolean {
  return STATUS_TABLE[from].next.includes(to);
}

/** An open order is still in the shop's hands, so it can be edited and can fall overdue. */
export function isOpen(status: OrderStatus): boolean {
  return segmentOf(status) === 'pending';
}

export function takesReturns(status: OrderStatus): boolean {
  return status === 'delivered';
}

export function mayVoid(
  payment: { created_by: string; entered_on: string },
  user: { id: string; role: Role },
  today: string,
): boolean {
  return user.role === 'owner' || (payment.created_by === user.id && payment.entered_on === today);
}
