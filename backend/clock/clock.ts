// A machine with a flat clock battery wakes up years back, and would date the books so for good.
import type { Clock } from '@optical-shop/domain/clock';
import { dayIn } from '@optical-shop/domain/days';
import type { Shop } from '@optical-shop/domain/shops';
import type { FastifyInstance } from 'fastify';
import type { Db } from '../db/database';
import { Refusal } from '../http/refusal';

const DAY_MS = 86_400_000;
/** How far `newest_entry_at` may lag, so that a sale seldom pays for a second commit. */
const NOTE_EVERY_MS = 5 * 60_000;
/** These date nothing in the books, and are how the owner gets things right. */
const NEVER_HELD = /^\/(clock|backups|me|auth)(\/|$)/;

/** A shop that has not written since it was loaded or updated goes by its newest order. */
async function newestEntryAt(db: Db, { id }: Shop): Promise<Date> {
  const { newest_entry_at, created_at } = await db
    .selectFrom('shops')
    .select(['newest_entry_at', 'created_at'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  if (newest_entry_at) return new Date(newest_entry_at);
  const order = await db
    .selectFrom('orders')
    .select('created_at')
    .where('shop_id', '=', id)
    .orderBy('day', 'desc')
    .orderBy('number', 'desc')
    .limit(1)
    .executeTakeFirst();
  return new Date(order?.created_at ?? created_at);
}

function clockAt(now: Date, newest: Date, { time_zone }: Shop): Clock {
  return {
    today: dayIn(time_zone, now),
    newest_entry_on: dayIn(time_zone, newest),
    writes_held: newest.getTime() - now.getTime() > DAY_MS,
  };
}

export async function readClock(db: Db, shop: Shop): Promise<Clock> {
  return clockAt(new Date(), await newestEntryAt(db, shop), shop);
}

/** From here on, the clock is held against this instant, also if that is earlier than before. */
export async function acceptInstant(db: Db, { id }: Shop, instant: string): Promise<void> {
  await db.updateTable('shops').set({ newest_entry_at: instant }).where('id', '=', id).execute();
}

/** Refuses a shop's writes while the clock is over a day behind its newest entry. */
export function holdWritesOnLateClock(server: FastifyInstance, db: Db): void {
  const checkedAt = new Map<string, number>();

  server.addHook('preHandler', async ({ method, routeOptions, caller }) => {
    const shop = caller?.membership?.shop;
    if (!shop || method === 'GET' || method === 'HEAD') return;
    if (NEVER_HELD.test(routeOptions.url ?? '')) return;
    const now = new Date();
    if (Math.abs(now.getTime() - (checkedAt.get(shop.id) ?? Infinity)) < NOTE_EVERY_MS) return;

    const newest = await newestEntryAt(db, shop);
    const { today, newest_entry_on, writes_held } = clockAt(now, newest, shop);
    if (writes_held) {
      throw new Refusal(409, 'clock_behind', { values: { today, newest: newest_entry_on } });
    }
    if (now > newest) await acceptInstant(db, shop, now.toISOString());
    checkedAt.set(shop.id, now.getTime());
  });
}
