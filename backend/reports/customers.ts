import { addDays } from '@optical-shop/domain/days';
import { TOP_ROWS, type CustomersReport, type DayRange } from '@optical-shop/domain/reports';
import { hasRowidIn, listOf, numbersIn, ROWID } from '../db/rowids';
import { sum } from '../db/sums';
import type { Scope } from '../http/scope';
import { ordersOwing } from '../payments/owing';
import { within } from './counted';
import { bands, sumOver, tally, type Tally } from './tally';

type Spender = CustomersReport['rows'][number];
type Buyers = CustomersReport['buyers']['new'];
/** Each customer's orders in the range, and their spend net of the returns made in it. */
type Spends = Tally<'customers'>;

const CSV_BAND = 1000;

/** Someone who only returned goods counts too, since their spend is in the sum. */
function spendersAmong(rowids: readonly number[], { of }: Spends, walkIn?: number): number[] {
  return rowids.filter(
    (rowid) => rowid !== walkIn && (of.orders(rowid) !== 0 || of.amount(rowid) !== 0),
  );
}

function buyers(rowids: readonly number[], { of }: Spends): Buyers {
  const [orders, spend] = [sumOver(rowids, of.orders), sumOver(rowids, of.amount)];
  return { customers: rowids.length, orders, spend };
}

async function walkInRowid({ db, shop }: Scope): Promise<number | undefined> {
  const walkIn = db.selectFrom('customers').select(ROWID.as('rowid')).where('id', '=', shop.id);
  return (await walkIn.executeTakeFirst())?.rowid;
}

/** The highest spend first, and then by id. */
async function named({ db }: Scope, rowids: readonly number[], { of }: Spends): Promise<Spender[]> {
  const people = await db
    .selectFrom('customers')
    .select(['id', 'name', ROWID.as('rowid')])
    .where(hasRowidIn(rowids))
    .orderBy('id')
    .execute();
  return people
    .map(({ id, name, rowid }) => ({
      customer_id: id,
      name,
      orders: of.orders(rowid),
      spend: of.amount(rowid),
    }))
    .sort((a, b) => b.spend - a.spend);
}

export async function* everySpender(scope: Scope, range: DayRange): AsyncGenerator<Spender> {
  const spends = await tally(scope, 'customers', range);
  const spenders = spendersAmong(spends.rowids, spends, await walkInRowid(scope));
  for (const { rowids } of bands(spenders, spends.of.amount, CSV_BAND))
    yield* await named(scope, rowids, spends);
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
  const spenders = spendersAmong(spends.rowids, spends, walkIn);
  const [top] = bands(spenders, spends.of.amount, TOP_ROWS);
  const all = buyers(spenders, spends);
  const fresh = buyers(spendersAmong(everyNew, spends), spends);
  const returning = {
    customers: all.customers - fresh.customers,
    orders: all.orders - fresh.orders,
    spend: all.spend - fresh.spend,
  };
  return {
    rows: (await named(scope, top?.rowids ?? [], spends)).slice(0, TOP_ROWS),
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
