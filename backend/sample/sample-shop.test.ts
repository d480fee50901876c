import { sql } from 'kysely';
import { beforeAll, expect, test } from 'vitest';
import { backendForSuite } from '../testing/suite';
import { addSampleShop } from './sample-shop';

const backend = backendForSuite();
const count = async (query) =>
  (await sql.raw(`select count(*) as found from ${query}`).execute(backend.database.db)).rows[0]
    .found;

beforeAll(async () => {
  await addSampleShop(backend.database, 3000, 1);
  await addSampleShop(backend.database, 1, 2);
});

test('a sample shop has N orders, N/4 customers and N/10 items', async () => {
  expect(await count('orders')).toBe(3000 + 1);
  expect(await count('customers where id <> shop_id')).toBe(750 + 1);
  expect(await count('inventory_items')).toBe(300 + 1);
  expect(await count('shops where is_sample = 1')).toBe(2);
});

test.each([
  ["orders where status = 'pending'"],
  ["orders where status = 'ready'"],
  ["orders where status = 'cancelled' and refunded > 0"],
  ["orders where status = 'delivered' and balance > 0"],
  ['orders where returned > 0'],
  ['orders where contact_prescription_id is not null'],
  ["orders where status = 'pending' and pairs_at_lab > 0"],
  ['order_lines where pair = 1'],
  ['order_lines where made_to_order = 1'],
  ['order_lines join inventory_items i on i.id = item_id where i.sph is not null'],
  ...['lab', 'check', 'told'].map((kind) => [`order_events where kind = '${kind}'`]),
  ...['return', 'credit', 'undo', 'cancel', 'edit'].map((cause) => [
    `credit_notes where cause = '${cause}'`,
  ]),
  ['orders where issued is not null'],
  ['orders where buyer_tax_id is not null'],
  ['order_lines where discount > 0'],
  ['order_lines where tax_rate_id is not null'],
  ['payments where replaces is not null'],
  ['orders where customer_id = shop_id'],
  ['orders where payer_balance > 0'],
  ['orders where payer_paid > 0'],
  ['stock_movements where count_id is not null and unit_cost > 0'],
  ['cash_movements'],
  ['till_closings'],
  ['customers where contact_id is not null'],
  ['(select 1 from prescriptions group by customer_id having count(*) > 2) as histories'],
])('it holds some %s', async (query) => {
  expect(await count(query)).toBeGreaterThan(0);
});

const sum = (column, rows) => `(select coalesce(sum(${column}), 0) from ${rows})`;

test.each(
  Object.entries({
    'stock equals its movements': `inventory_items i
      where quantity <> ${sum('delta', 'stock_movements where item_id = i.id')}`,
    'stock was never negative': `(
      select sum(delta) over (partition by item_id order by id) as stock from stock_movements
    ) as history where stock < 0`,
    'paid equals the unvoided payments': `orders o
      where paid <> ${sum('amount', 'payments where order_id = o.id and voided_at is null')}`,
    'a walk-in sale is delivered and paid': `orders
      where customer_id = shop_id and (status <> 'delivered' or balance > 0)`,
    'refunded equals the refunds': `orders o
      where refunded <> ${sum('amount', 'refunds where order_id = o.id')}`,
    'returned equals the returns': `orders o
      where returned <> ${sum('amount', 'order_returns where order_id = o.id and undone_at is null')}`,
    'the books hold what each order stands at': `orders o
      where ${sum('amount', 'sums_by_order where order_id = o.id')}
        <> case when status = 'cancelled' then 0 else total - returned end`,
    'credit notes have no gap': `shops s
      where next_credit_note_no <> 1 + (select count(*) from credit_notes where shop_id = s.id)`,
    'the lines make the total': `orders o
      where total <> ${sum('net + tax', 'order_lines where order_id = o.id')}`,
    'numbers have no gap': `shops s
      where next_invoice_no <> 1 + (select count(*) from orders where shop_id = s.id)`,
    'the last event is the status': `orders o where status <> coalesce((
      select to_status from status_events where order_id = o.id order by id desc limit 1
    ), 'pending')`,
    'nothing lies in the future': `(
      select created_at from orders union all select created_at from payments
      union all select created_at from status_events
    ) as entries where created_at > '${new Date(Date.now() + 600_000).toISOString()}'`,
  }),
)('%s', async (_, breaches) => {
  expect(await count(breaches)).toBe(0);
});

test('the database enforces its keys again afterwards', async () => {
  const { db } = backend.database;
  const order = await db.selectFrom('orders').selectAll().executeTakeFirstOrThrow();
  const insert = (fields) =>
    db
      .insertInto('orders')
      .values({ ...order, id: 'new', ...fields })
      .execute();
  await expect(insert({})).rejects.toThrow(/unique/i);
  await expect(insert({ number: 0, customer_id: 'nobody' })).rejects.toThrow(/foreign key/i);
});
