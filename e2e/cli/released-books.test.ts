import { parse } from 'csv-parse/sync';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';
import { migrate, pendingMigrations } from '../../backend/db/migrate';
import { openDatabase } from '../../backend/db/open';
import { add } from '../../backend/testing/ledger';
import { ENGINES } from '../../backend/testing/postgres';
import { signInToApi } from '../support/api';
import { startServer } from '../support/program';
import { keptShop } from './kept-shops';

const RANGE = 'from=2022-01-01&to=2027-01-06';

async function opened({ location }, work) {
  const database = await openDatabase(location);
  const ask = async (text) => (await sql.raw(text).execute(database.db)).rows;
  return work(ask, database).finally(() => database.close());
}

describe.each(ENGINES)('the books of a shop that release 1.0.0 stored on %s', (engine) => {
  test('hold every day and order as it was, and its returns can be finished', async () => {
    const shop = await keptShop('1.0.0', engine);
    const [orders, returns] = await opened(shop, async (ask) => [
      await ask('select * from orders order by number'),
      await ask('select * from order_returns'),
    ]);
    const server = await startServer(shop);
    onTestFinished(() => server.stop());
    const { ok: owner } = await signInToApi(server.url, shop.credentials);

    const sales = await owner.get(`/reports/sales?${RANGE}`);
    const live = orders.filter(({ status }) => status !== 'cancelled');
    for (const { day, ...row } of sales.rows) {
      const on = (rows, name) => add(rows, (one) => (one.day === day ? (one[name] ?? 1) : 0));
      expect([row.orders, row.revenue, row.returned, row.outstanding], day).toEqual([
        on(live),
        on(live, 'total'),
        on(returns, 'amount'),
        on(live, 'balance'),
      ]);
    }
    const book = parse(await owner.get(`/exports/sales-book?${RANGE}`), {
      bom: true,
      columns: true,
    });
    const cents = (name) => add(book, (row) => Math.round(row[name] * 100));
    expect([cents('total'), cents('tax')]).toEqual([
      sales.totals.revenue - sales.totals.returned,
      sales.tax,
    ]);
    const numbers = (kind) => book.filter((row) => row.kind === kind).map(({ number }) => number);
    expect(numbers('invoice')).toEqual(orders.map(({ order_no }) => order_no));
    expect(numbers('return')).toContain('INV-000041');

    for (const { id, subtotal, discount, tax, tax_rate, total, returned } of orders) {
      const order = await owner.get(`/orders/${id}`);
      expect(order).toMatchObject({ subtotal, discount, total, returned, credit_notes: [] });
      expect(order.taxes).toEqual([{ rate: tax_rate, net: total - tax, tax }]);
      const lines = order.lines
        .map((line) => ({ line_id: line.id, qty: line.qty - line.returned_qty }))
        .filter(({ qty }) => qty > 0);
      if (returned === 0 || lines.length === 0) continue;
      const emptied = await owner.post(`/orders/${id}/returns`, {
        lines,
        restock: true,
        reason: 'All',
      });
      expect([emptied.returned, add(emptied.lines, (line) => line.returned_tax)]).toEqual([
        total,
        tax,
      ]);
    }
  });

  test('are not made when the stored figures do not add up', async () => {
    await opened(await keptShop('1.0.0', engine), async (ask, database) => {
      await ask('update order_returns set amount = amount + 1');
      await expect(migrate(database)).rejects.toThrow('The books differ from the orders');
      expect(await pendingMigrations(database)).toContain('0002');
    });
  });
});
