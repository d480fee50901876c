import { foldText } from '@optical-shop/domain/folding';
import { orderNoOf, type Shop } from '@optical-shop/domain/shops';
import { preparedQuery, type Parameter } from '../db/prepared-query';
import { found, Refusal } from '../http/refusal';
import type { Scope } from '../http/scope';
import { presentShop } from '../db/stored-shop';
import type { OrderRow } from './tables';

const countOneMore = preparedQuery((db, parameter: Parameter<{ id: string }>) =>
  db
    .updateTable('shops')
    .set((row) => ({
      next_invoice_no: row('next_invoice_no', '+', 1),
      orders_taken: row('orders_taken', '+', 1),
    }))
    .where('id', '=', parameter('id'))
    .returningAll(),
);

/**
 * Locks the shop until the commit, so numbers have no twins, and a rollback leaves no gap. It also
 * answers the shop as it is under that lock, whose terms the order takes.
 */
export async function takeNumber(
  scope: Scope,
): Promise<Pick<OrderRow, 'number' | 'order_no'> & { shop: Shop }> {
  const shop = presentShop(found((await countOneMore(scope.db, scope.shop)).rows[0]));
  if (shop.currency !== scope.shop.currency) throw new Refusal(409, 'changed_meanwhile');
  const number = shop.next_invoice_no - 1;
  return { number, order_no: orderNoOf(shop.invoice_prefix, number), shop };
}

const spelled = (text: string): string => foldText(text).replace(/[^\p{L}\p{N}]/gu, '');

/** The orders that a typed number means: `INV-000012`, `inv 12`, `000012` or `12`. */
export async function ordersNumbered(
  { db, shop }: Scope,
  text: string,
): Promise<{ number: number; order_no: string }[]> {
  const typed = spelled(text);
  const digits = /\d{1,15}$/.exec(typed)?.[0] ?? '';
  // A prefix may itself end in digits, so every place to cut is tried.
  const readings = [...digits].map((_, cut) => ({
    prefix: typed.slice(0, typed.length - digits.length + cut),
    number: Number(digits.slice(cut)),
  }));
  if (readings.length === 0) return [];
  const orders = await db
    .selectFrom('orders')
    .select(['number', 'order_no'])
    .where('shop_id', '=', shop.id)
    .where(
      'number',
      'in',
      readings.map(({ number }) => number),
    )
    .execute();
  return orders.filter((order) =>
    readings.some(
      ({ prefix, number }) =>
        number === order.number &&
        (prefix === '' || orderNoOf(prefix, number) === spelled(order.order_no)),
    ),
  );
}
