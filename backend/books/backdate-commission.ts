import { todayIn } from '@optical-shop/domain/days';
import type { Doctor } from '@optical-shop/domain/doctors';
import type { Database } from '../db/database';
import { letSalesIn } from '../db/let-sales-in';
import { Refusal } from '../http/refusal';
import type { Scope } from '../http/scope';
import { lockShop } from '../shops/lock-shop';
import { postToBooks } from './post';
import { countedLines } from './posting';

type Referrer = Pick<Doctor, 'id' | 'commission_pct'>;

const ORDERS_AT_ONCE = 20;

/**
 * Gives the commission to a doctor's orders from a day on. Their own days stay as they were: the
 * difference is posted today. It takes many short transactions, so that sales go on between them.
 * One that was cut short is finished by asking again, since it passes over the orders it has done.
 */
export async function backdateCommission(
  database: Database,
  caller: Omit<Scope, 'db'>,
  doctor: Referrer,
  from: string,
): Promise<void> {
  await database.inSteps(`commission ${doctor.id}`, async (write) => {
    for (let day: string | undefined = from; day; await letSalesIn()) {
      const start: string = day;
      day = await write((db) =>
        backdateSome({ ...caller, db, today: todayIn(caller.shop.time_zone) }, doctor, start),
      );
    }
  });
}

/** Answers the day to go on from, unless no order was left. */
async function backdateSome(
  scope: Scope,
  { id, commission_pct }: Referrer,
  from: string,
): Promise<string | undefined> {
  const { db } = scope;
  await lockShop(scope);
  const orders = await db
    .selectFrom('orders')
    .selectAll()
    .where('doctor_id', '=', id)
    .where('day', '>=', from)
    .where('commission_pct', '<>', commission_pct)
    .orderBy('day')
    .limit(ORDERS_AT_ONCE)
    .execute();
  if (orders.length === 0) return undefined;
  const current = await db
    .selectFrom('doctors')
    .select('commission_pct')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  if (current.commission_pct !== commission_pct) throw new Refusal(409, 'commission_changed');

  const ids = orders.map((order) => order.id);
  const lines = await db
    .selectFrom('order_lines')
    .selectAll()
    .where('order_id', 'in', ids)
    .execute();
  for (const order of orders) {
    const own = lines.filter(({ order_id }) => order_id === order.id);
    const before = countedLines(order, own);
    const after = before.map((line) => ({ ...line, commission_pct }));
    await postToBooks(scope, order, { kind: 'commission' }, before, after);
  }
  await db.updateTable('orders').set({ commission_pct }).where('id', 'in', ids).execute();
  return orders.at(-1)?.day;
}
