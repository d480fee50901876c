import { randomBytes, randomInt } from 'node:crypto';
import { hashPassword } from '../accounts/passwords';
import { packClosedDays } from '../books/pack-days';
import { addShopToSums } from '../books/sums';
import { walkInRow } from '../customers/walk-in';
import { bulkLoad } from '../db/bulk-load';
import type { Database } from '../db/database';
import { foldedKey } from '../db/searching';
import { fillBasket } from './baskets';
import { openBooks, type Books } from './books';
import { orderMoments, sampleCalendar } from './calendar';
import { SERVICES } from './catalogue';
import { chanceFrom } from './chance';
import { addFollowUps } from './follow-ups';
import { liveOrder } from './order-life';
import { addDoctors, COUNTRY, newPatron, samplePhone } from './people';
import type { Examination, Patron } from './patron';
import { numberNotes } from './postings';
import { addQuotes } from './quotes';
import { currentExamination } from './sight';
import { stockShelves } from './stock';
import { addSupplies } from './supplies';
import { takeOrder } from './take-order';
import { HIGHER_RATE, TERMS } from './terms';
import { closeTills } from './till';

export interface SampleSignIn {
  email: string;
  staffEmail: string;
  password: string;
}

const ORDERS_PER_FLUSH = 1000;

/** Adds an invented shop with five years of trade. */
export async function addSampleShop(
  database: Database,
  orders: number,
  seed = randomInt(2 ** 32),
): Promise<SampleSignIn> {
  const password = randomBytes(9).toString('hex');
  const passwordHash = await hashPassword(password);
  // A database can hold several sample shops, so each has a domain of its own.
  const domain = `sample-${randomBytes(3).toString('hex')}.example`;

  const books = await bulkLoad(database, async (insert, db) => {
    const books = openBooks(insert, chanceFrom(seed), sampleCalendar(new Date()));
    addShop(books, orders);
    addTeam(books, domain, passwordHash);
    await trade(books, orders);
    await closeTills(books, db);
    await addShopToSums(db, books.shop_id);
    await db
      .updateTable('shops')
      .set({ next_credit_note_no: books.notes.length + 1 })
      .where('id', '=', books.shop_id)
      .execute();
    return books;
  });
  // These read the shop back, and so wait for its indexes.
  await packClosedDays(database);
  await database.write((db) => addQuotes(books, db));
  await database.write((db) => addFollowUps(db, books));
  await database.refreshStatistics();
  return { email: `owner@${domain}`, staffEmail: `counter@${domain}`, password };
}

function addShop({ add, shop_id, higherRateId, calendar }: Books, orders: number): void {
  add('shops', {
    id: shop_id,
    phone: samplePhone(999_999),
    currency: 'EUR',
    ...TERMS,
    next_invoice_no: orders + 1,
    orders_taken: orders,
    next_supplier_order_no: 2,
    time_zone: calendar.timeZone,
    country: COUNTRY,
    is_sample: 1,
    created_at: calendar.opening.instant,
  });
  add('tax_rates', { id: higherRateId, shop_id, ...HIGHER_RATE });
  for (const [description, unit_price] of Object.values(SERVICES).flat()) {
    const search_key = foldedKey(description);
    const last_sold_at = calendar.opening.instant;
    add('services', { shop_id, search_key, description, unit_price, last_sold_at });
  }
}

function addTeam(books: Books, domain: string, password_hash: string): void {
  const { shop_id, ownerId, staffIds } = books;
  const created_at = books.calendar.opening.instant;
  [ownerId, ...staffIds].forEach((id, index) => {
    const email = `${['owner', 'counter', 'workshop'][index]}@${domain}`;
    const role = id === ownerId ? 'owner' : 'staff';
    const name = ['Alice Sample', 'Ben Sample', 'Claire Sample'][index];
    books.add('users', { id, email, name, password_hash, verified_at: created_at, created_at });
    books.add('members', {
      user_id: id,
      shop_id,
      role,
      active: 1,
      invited_email: email,
      created_at,
    });
  });
}

async function trade(books: Books, orders: number): Promise<void> {
  const { chance, calendar } = books;
  const shelves = stockShelves(books, Math.ceil(orders / 10));
  const doctors = addDoctors(books, Math.min(4 + Math.ceil(orders / 500), 60));
  const patrons: Patron[] = [];

  const walkIn = walkInRow(books.shop_id, 'Walk-in', calendar.opening.instant);
  books.add('customers', walkIn);
  await books.flush();

  let number = 0;
  for (const moment of orderMoments(calendar, chance, orders)) {
    // At first nearly everyone is new; later most are regulars.
    const isNew = patrons.length < (orders / 4) * (++number / orders) ** 0.7;
    const patron = isNew ? newPatron(books, patrons, moment) : chance.pick(patrons);
    if (isNew) patrons.push(patron);
    const examine = (): Examination => currentExamination(books, patron, doctors, moment);
    const basket = fillBasket(chance, shelves, examine);
    const isNameless = !isNew && basket.daysToMake === 0 && chance.happens(0.6);
    liveOrder(books, takeOrder(books, number, isNameless ? walkIn : patron.row, basket, moment));
    if (number % ORDERS_PER_FLUSH === 0) await books.flush();
  }

  addSupplies(books, shelves);
  // These come last, now that their stock and their next eye test are known.
  for (const { row } of patrons) books.add('customers', row);
  for (const { row } of [...shelves.values()].flat()) books.add('inventory_items', row);
  numberNotes(books);
  await books.flush();
}
