import { sumOf } from '@optical-shop/domain/money';
import { PAYMENT_METHODS, type Takings } from '@optical-shop/domain/payments';
import { AUTHOR } from '../db/authors';
import type { Scope } from '../http/scope';

type Entry = Takings['entries'][number];

/** A day's money by method, less refunds, with the entries behind it. */
export async function takingsOn(scope: Scope, day: string): Promise<Takings> {
  const entries = [
    ...(await entriesOn(scope, 'payment', day)),
    ...(await entriesOn(scope, 'refund', day)),
  ];
  const methods = PAYMENT_METHODS.map((method) => ({
    method,
    ...sums(entries.filter((entry) => entry.method === method)),
  }));
  return {
    day,
    ...sums(entries),
    methods,
    entries: entries.sort((a, b) => (a.id < b.id ? 1 : -1)),
  };
}

function sums(entries: readonly Entry[]): Pick<Takings, 'collected' | 'refunded' | 'net'> {
  const sum = (kind: Entry['kind']): number =>
    sumOf(
      entries
        .filter((entry) => entry.kind === kind && !entry.voided_at)
        .map(({ amount }) => amount),
    );
  const [collected, refunded] = [sum('payment'), sum('refund')];
  return { collected, refunded, net: collected - refunded };
}

async function entriesOn({ db, shop }: Scope, kind: Entry['kind'], day: string): Promise<Entry[]> {
  const rows = await db
    .selectFrom(db.dynamic.table(kind === 'payment' ? 'payments' : 'refunds').as('entries'))
    .innerJoin('orders', 'orders.id', 'entries.order_id')
    .innerJoin('customers', 'customers.id', 'orders.customer_id')
    .innerJoin('users', 'users.id', 'entries.created_by')
    .selectAll('entries')
    .select(['orders.order_no', 'customers.name as customer_name', ...AUTHOR])
    .where('entries.shop_id', '=', shop.id)
    .where('entries.paid_at', '=', day)
    .execute();
  return rows.map((row) => ({ kind, voided_at: null, ...row }));
}
