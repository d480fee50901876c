import { addDays } from '@optical-shop/domain/days';
import { TOP_ROWS, type CustomersReport, type DayRange } from '@optical-shop/domain/reports';
import { sql, type SqlBool } from 'kysely';
import { listOf, numbersIn, ROWID } from '../db/rowids';
import { sum } from '../db/sums';
import { CSV_BATCH } from '../http/csv';
import type { Scope } from '../http/scope';
import { ordersOwing } from '../payments/owing';
import { within } from './counted';
import { leaders, ranks, sumOver, tally, type Tally } from './tally';

type Spender = CustomersReport['rows'][number];
type Buyers = CustomersReport['buyers']['new'];
/** Each customer's orders in the range, and their spend net of the returns made in it. */
type Spends = Tally<'customers'>;

/** Someone who only returned goods counts too, since their spend is in the sum. */
function isSpender({ orders, amount }: Spends, rowid: number): boolean {
  return Boolean(orders[rowid]) || Boolean(amount[rowid]);
}

function spendersIn(spends: Spends, walkIn?: number): number[] {
  const spenders = [];
  for (let rowid = 0; rowid < spends.lines.length; rowid++)
    if (rowid !== walkIn && isSpender(spends, rowid)) spenders.push(rowid);
  return spenders;
}

function buyers(rowids: readonly number[], spends: Spends): Buyers {
  const [orders, spend] = [sumOver(rowids, spends.orders), sumOver(rowids, spends.amount)];
  return { customers: rowids.length, orders, spend };
}

async function walkInRowid({ db, shop }: Scope): Promise<number | undefined> {
  const walkIn = db.selectFrom('customers').select(ROWID.as('rowid')).where('id', '=', shop.id);
  return (await walkIn.executeTakeFirst())?.rowid;
}

/** The highest spend first, and then by id. */
async function* named(
  { db }: Scope,
  rowids: readonly number[],
  spends: Spends,
): AsyncGenerator<Spender> {
  const people = db
    .selectFrom(ranks(rowids, spends.amount))
    .innerJoin('customers', (join) => join.on(sql<SqlBool>`customers.rowid = ranked`))
    .select(['id', 'name', 'ranked'])
    .orderBy(sql`score desc, id`);
  for await (const { id, name, ranked } of people.stream(CSV_BATCH)) {
    const [orders, spend] = [spends.orders[ranked] ?? 0, spends.amount[ranked] ?? 0];
    yield { customer_id: id, name, orders, spend };
  }
}

export async function* everySpender(scope: Scope, range: DayRange): AsyncGenerator<Spender> {
  const spends = await tally(scope, 'customers', range);
  yield* named(scope, spendersIn(spends, await walkInRowid(scope)), spends);
}

async function topSpenders(scope: Scope, rowids: number[], spends: Spends): Promise<Spender[]> {
  const { above, tied } = leaders(rowids, spends.amount, TOP_ROWS);
  const rows = [];
  for await (const row of named(scope, [...above, ...tied], spends))
    if (rows.push(row) === TOP_ROWS) break;
  return rows;
}

/** Those who became customers in the range. */
async function newcomers({ db, shop }: Scope, range: DayRange): Promise<number[]> {
  const { rowids } = await db
    .selectFrom('customers')
    .select(listOf(ROWID).as('rowids'))
    .where('shop_id', '=', shop.id)
    .where(within('new_on', range))
    .executeTakeFirstOrThrow();
  return numbersIn(rowids);
}

export async function customersReport(scope: Scope, range: DayRange): Promise<CustomersReport> {
  // The database answers the others while the days are added up here.
  const [spends, everyNew, walkIn, owed] = await Promise.all([
    tally(scope, 'customers', range),
    newcomers(scope, range),
    walkInRowid(scope),
    owedByAge(scope),
  ]);
  const spenders = spendersIn(spends, walkIn);
  const all = buyers(spenders, spends);
  const fresh = buyers(
    everyNew.filter((rowid) => isSpender(spends, rowid)),
    spends,
  );
  const returning = {
    customers: all.customers - fresh.customers,
    orders: all.orders - fresh.orders,
    spend: all.spend - fresh.spend,
  };
  return {
    rows: await topSpenders(scope, spenders, spends),
    totals: { new_customers: everyNew.length },
    buyers: { new: fresh, returning },
    walk_ins: buyers(walkIn === undefined ? [] : [walkIn], spends),
    owed,
  };
}

function owedByAge(scope: Scope): Promise<CustomersReport['owed']> {
  const ago = (days: number): string => addDays(scope.today, -days);
  return ordersOwing(scope, 'balance')
    .select((order) => [
      sum('customer_balance', order('due_date', '>=', scope.today)).as('not_yet_due'),
      sum('customer_balance', order.between('due_date', ago(30), ago(1))).as('days_1_30'),
      sum('customer_balance', order.between('due_date', ago(60), ago(31))).as('days_31_60'),
      sum('customer_balance', order('due_date', '<', ago(60))).as('over_60'),
    ])
    .executeTakeFirstOrThrow();
}
