import { queryClient } from '../services/query-client';

/** The first part of every query key. */
export type Topic =
  | 'orders'
  | 'customers'
  | 'doctors'
  | 'prescriptions'
  | 'items'
  | 'home'
  | 'reports'
  | 'payments'
  | 'staff'
  | 'support'
  | 'shop';

export type TopicKey = readonly [Topic, ...unknown[]];

/** What each kind of write can change. */
export const afterWrite = {
  order: [
    'orders',
    'payments',
    'customers',
    'doctors',
    'prescriptions',
    'items',
    'home',
    'reports',
  ],
  customer: ['customers', 'orders', 'payments', 'home', 'reports'],
  doctor: ['doctors', 'prescriptions', 'orders', 'reports'],
  prescription: ['prescriptions', 'customers', 'orders'],
  item: ['items', 'home', 'reports'],
  member: ['staff', 'orders', 'payments', 'items', 'reports'],
  shop: ['shop', 'items', 'home', 'reports'],
  import: ['customers', 'prescriptions', 'doctors', 'items', 'home', 'reports'],
} satisfies Record<string, Topic[]>;

export function refreshTopics(topics: readonly Topic[]): void {
  for (const topic of topics) void queryClient.invalidateQueries({ queryKey: [topic] });
}
