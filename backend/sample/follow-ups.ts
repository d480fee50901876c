import { addDays } from '@optical-shop/domain/days';
import type { Db } from '../db/database';
import { presentShop } from '../db/stored-shop';
import { recordPayout } from '../doctors/payouts';
import type { Scope } from '../http/scope';
import { recordContact } from '../recalls/contacts';
import { buyersOf, noteLensSupplies } from '../recalls/lens-supplies';
import { listRecalls } from '../recalls/recalls';
import { doctorsReport } from '../reports/doctors';
import type { Books } from './books';
import type { Moment } from './calendar';

const PAYOUTS_DAYS_AGO = [1130, 765, 400, 35];
const CONTACT_NOTES = ['No answer, left a message.', 'Will book after the holidays.', null];

/** What follows from the shop's trade: recalls, their contacts, and commission paid. */
export async function addFollowUps(db: Db, books: Books): Promise<void> {
  const { shop_id, ownerId, calendar } = books;
  const row = db.selectFrom('shops').selectAll().where('id', '=', shop_id);
  const shop = presentShop(await row.executeTakeFirstOrThrow());
  const user = { id: ownerId, email: '', name: null, role: 'owner' } as const;
  function scopeOn(daysAgo: number): Scope {
    const { instant, day } = calendar.momentOn(daysAgo, 0.5) as Moment;
    return { db, shop, user, now: instant, today: day, language: 'en' };
  }

  const boxes = await db
    .selectFrom('inventory_items')
    .select('id')
    .where('shop_id', '=', shop_id)
    .where('category', '=', 'contact_lens')
    .execute();
  const boxIds = boxes.map(({ id }) => id);
  await noteLensSupplies({ db, shop }, await buyersOf(db, boxIds));

  for (const scope of PAYOUTS_DAYS_AGO.map(scopeOn)) {
    const to = addDays(scope.today, -1);
    for (const { doctor_id, owed } of (await doctorsReport(scope, { from: to, to })).rows) {
      if (owed > 0) await recordPayout(scope, doctor_id, { amount: owed, note: 'Bank transfer' });
    }
  }

  const { items } = await listRecalls(scopeOn(45), { kind: 'eye_test', limit: 3 });
  for (const [at, { customer_id }] of items.entries()) {
    const contact = { about: 'eye_test', note: CONTACT_NOTES[at] } as const;
    await recordContact(scopeOn(45 - at * 20), customer_id, contact);
  }
}
