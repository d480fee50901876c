import { addDays, dayIn } from '@optical-shop/domain/days';
import type { Page, PageQuery } from '@optical-shop/domain/fields';
import {
  DAYS_TO_COLLECT,
  LENS_RECALL_LAPSES_AFTER,
  QUIET_DAYS,
  type Recall,
  type RecallKind,
  type RecallQuery,
} from '@optical-shop/domain/recalls';
import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import { e164Of } from '../customers/phones';
import { isAmong, packIds } from '../db/searching';
import { fetchPage, mapPage, type Ordering } from '../http/paging';
import { found } from '../http/refusal';
import type { Scope } from '../http/scope';
import { CUSTOMER_ON_ORDER } from '../orders/customer-on-order';

type Due = Pick<Recall, 'customer_id' | 'due_on'> &
  Partial<Pick<Recall, 'order_id' | 'order_no' | 'runs_out_on' | 'last_contact_on'>>;

const longestFirst = (day: string, id: string): Ordering => ({
  by: { [day]: 'text', [id]: 'text' },
  direction: 'asc',
});

const LISTS: Record<RecallKind, (scope: Scope, page: PageQuery) => Promise<Page<Due>>> = {
  eye_test: eyeTestsDue,
  contact_lenses: lensesRunningOut,
  uncollected: ordersWaiting,
};

export async function listRecalls(scope: Scope, query: RecallQuery): Promise<Page<Recall>> {
  const { kind } = query;
  const page = await LISTS[kind](scope, query);
  const people = await scope.db
    .selectFrom('customers')
    .leftJoin('customers as contacts', 'contacts.id', 'customers.contact_id')
    .select(['customers.id', ...CUSTOMER_ON_ORDER])
    .select(lastContactOn(kind).as('last_contact_on'))
    .where(isAmong('customers.id', packIds(page.items.map(({ customer_id }) => customer_id))))
    .execute();
  return mapPage(page, (due) => {
    const person = found(people.find(({ id }) => id === due.customer_id));
    return {
      kind,
      name: person.customer_name,
      phone: person.customer_phone ?? '',
      phone_e164: e164Of(person.phone_key),
      order_id: null,
      order_no: null,
      runs_out_on: null,
      last_contact_on: person.last_contact_on,
      ...due,
    };
  });
}

function lastContactOn(about: RecallKind): RawBuilder<string | null> {
  return sql`(select max(day) from customer_contacts
    where customer_id = customers.id and about = ${about})`;
}

/** True for a row of `customers`. It starts as the condition of the eye tests' index does. */
function mayBeRecalled({ today }: Scope, about: RecallKind): Expression<SqlBool> {
  return sql`active = 1 and do_not_contact = 0 and not exists (select 1 from customer_contacts
    where customer_id = customers.id and about = ${about} and day > ${addDays(today, -QUIET_DAYS)})`;
}

async function eyeTestsDue(scope: Scope, page: PageQuery): Promise<Page<Due>> {
  const due = scope.db
    .selectFrom('customers')
    .select(['id', 'eye_test_due'])
    .where('shop_id', '=', scope.shop.id)
    .where('eye_test_due', '<=', scope.today)
    .where(mayBeRecalled(scope, 'eye_test'))
    .$narrowType<{ eye_test_due: string }>();
  const rows = await fetchPage(due, longestFirst('eye_test_due', 'id'), page);
  return mapPage(rows, ({ id, eye_test_due }) => ({ customer_id: id, due_on: eye_test_due }));
}

function lensesRunningOut(scope: Scope, page: PageQuery): Promise<Page<Due>> {
  const { db, shop, today } = scope;
  const due = db
    .selectFrom('lens_supplies')
    .innerJoin('customers', 'customers.id', 'lens_supplies.customer_id')
    .select(['customer_id', 'due_on', 'runs_out_on', 'order_id'])
    .select(sql<string>`(select order_no from orders where id = order_id)`.as('order_no'))
    .where('lens_supplies.shop_id', '=', shop.id)
    .where('due_on', '<=', today)
    .where('due_on', '>=', addDays(today, -LENS_RECALL_LAPSES_AFTER))
    .where(mayBeRecalled(scope, 'contact_lenses'));
  return fetchPage(due, longestFirst('due_on', 'customer_id'), page);
}

/** Ready orders are few, so their instants become the shop's days here and not in an index. */
async function ordersWaiting({ db, shop, today }: Scope, page: PageQuery): Promise<Page<Due>> {
  const dayOf = (instant: string): string => dayIn(shop.time_zone, new Date(instant));
  const dueOn = (readyAt: string): string => addDays(dayOf(readyAt), DAYS_TO_COLLECT);
  const orders = db
    .selectFrom('orders')
    .select(['id', 'order_no', 'customer_id', 'ready_at', 'told_at'])
    .$narrowType<{ ready_at: string }>();
  const ready = await orders
    .where('shop_id', '=', shop.id)
    .where(sql<SqlBool>`segment = 'pending' and status = 'ready' and ready_at is not null`)
    // No time zone is a whole day from UTC.
    .where('ready_at', '<', addDays(today, 2 - DAYS_TO_COLLECT))
    .execute();
  const waiting = ready.filter(({ ready_at, told_at }) => {
    const [due, told] = [dueOn(ready_at), told_at && dayOf(told_at)];
    // Saying that the glasses have arrived is no reminder to collect them.
    const isReminded = told !== null && told >= due && told > addDays(today, -QUIET_DAYS);
    return due <= today && !isReminded;
  });
  const due = orders.where(isAmong('id', packIds(waiting.map(({ id }) => id))));
  return mapPage(await fetchPage(due, longestFirst('ready_at', 'id'), page), (order) => ({
    customer_id: order.customer_id,
    order_id: order.id,
    order_no: order.order_no,
    due_on: dueOn(order.ready_at),
    last_contact_on: order.told_at && dayOf(order.told_at),
  }));
}
