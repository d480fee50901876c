// Stores the packs of days that are over. A trigger removes a day's row whenever its postings or
// its payments change, as by a merge of customers or a voided payment, and the next round makes it anew.
import { setTimeout as pause } from 'node:timers/promises';
import { addDays, daysBetween, todayIn } from '@optical-shop/domain/days';
import type { DayRange } from '@optical-shop/domain/reports';
import type { Database, Db } from '../db/database';
import { lockShop } from '../shops/lock-shop';
import { compact } from './pack-text';
import { gapsIn, packAnew, type ShopBooks, type Topic } from './packs';

interface Pace {
  /** How many share a transaction. */
  days: number;
  pauseMs: number;
  signal?: AbortSignal;
}

/** Short transactions, with sales between them. */
export const WHILE_SERVING: Pace = { days: 2, pauseMs: 10 };
const WHILE_ALONE: Pace = { days: 60, pauseMs: 0 };

export async function packClosedDays(database: Database, pace = WHILE_ALONE): Promise<void> {
  const shops = await database.db.selectFrom('shops').select(['id', 'time_zone']).execute();
  for (const shop of shops) {
    for (const gap of await unpackedDays(database.db, shop)) {
      for (let from = gap.from; from <= gap.to; from = addDays(from, pace.days)) {
        if (pace.signal?.aborted) return;
        const to = addDays(from, Math.min(pace.days - 1, daysBetween(from, gap.to)));
        await database.write((db) => storePacks({ db, shop }, { from, to }));
        await pause(pace.pauseMs);
      }
    }
  }
}

/** From the shop's first posting to yesterday. */
async function unpackedDays(db: Db, shop: { id: string; time_zone: string }): Promise<DayRange[]> {
  const first = await db
    .selectFrom('sums_by_day')
    .select('day')
    .where('shop_id', '=', shop.id)
    .orderBy('day')
    .limit(1)
    .executeTakeFirst();
  if (!first) return [];
  const range = { from: first.day, to: addDays(todayIn(shop.time_zone), -1) };
  const stored = await db
    .selectFrom('packed_days')
    .select('day')
    .where('shop_id', '=', shop.id)
    .where('day', '<=', range.to)
    .orderBy('day')
    .execute();
  return gapsIn(range, stored);
}

async function storePacks(books: ShopBooks, range: DayRange): Promise<void> {
  // Whatever changes a day holds this lock too, so no change falls between reading and storing.
  await lockShop(books);
  const days = Array.from({ length: daysBetween(range.from, range.to) + 1 }, (_, index) =>
    addDays(range.from, index),
  );
  const empty: Record<Topic, string> = {
    payments: '[]',
    doctors: '[]',
    customers: '[]',
    items: '[]',
  };
  const rows = new Map(days.map((day) => [day, { shop_id: books.shop.id, day, ...empty }]));
  for (const topic of Object.keys(empty) as Topic[]) {
    for (const { day, pack } of await packAnew(books, topic, range)) {
      const row = rows.get(day);
      if (row) row[topic] = topic === 'payments' ? pack : compact(pack);
    }
  }
  await books.db
    .insertInto('packed_days')
    .values([...rows.values()])
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
