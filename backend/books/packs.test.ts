import { addDays, dayIn } from '@optical-shop/domain/days';
import { parse } from 'csv-parse/sync';
import { sql } from 'kysely';
import { beforeAll, describe, expect, test } from 'vitest';
import { addSampleShop } from '../sample/sample-shop';
import { diceFor } from '../testing/dice';
import { add } from '../testing/ledger';
import { addCustomer, addDoctor, addItem, addOrder, addWalkIn, lineOf } from '../testing/records';
import { backendForSuite, setClock } from '../testing/suite';
import { packClosedDays } from './pack-days';

const backend = backendForSuite();
const ask = async (text) => (await sql.raw(text).execute(backend.database.db)).rows;
const packedDays = async ({ shop }) =>
  (await ask(`select day from packed_days where shop_id = '${shop.id}' order by day`)).map(
    ({ day }) => day,
  );

describe('a sample shop', () => {
  let owner;
  beforeAll(async () => {
    await addSampleShop(backend.database, 6000, 5);
    owner = await backend.addMember((await ask('select * from shops'))[0], 'owner');
  });

  async function compareWithEntries(from, to) {
    const read = (name, more = '') => owner.ok.get(`/reports/${name}?from=${from}&to=${to}${more}`);
    const csv = async (name) =>
      parse(await read(name, '&format=csv'), { bom: true, columns: true });
    const inRange = `entries.day between '${from}' and '${to}'`;
    const cents = (text) => Math.round(text * 100);

    const items = await ask(`
      select id, category, brand, quantity, coalesce(sum(units), 0) as units,
        coalesce(sum(net), 0) as sales, coalesce(sum(net - entries.cost), 0) as margin,
        sum(units) filter (where kind in ('order', 'edit', 'cancel')
          and (units > 0 or order_day >= '${from}')) as ordered
      from inventory_items left join book_entries as entries on item_id = id and ${inRange}
      group by id order by 5 desc, sort_key, id`);
    const ranked = items.map(({ id, units, sales, margin }) => [id, units, sales, margin]);
    const inventory = await read('inventory');
    expect(inventory.rows.map((r) => [r.item_id, r.units_sold, r.sales, r.margin])).toEqual(
      ranked.slice(0, 100),
    );
    expect(
      (await csv('inventory')).map((r) => [
        r.item_id,
        +r.units_sold,
        cents(r.sales),
        cents(r.margin),
      ]),
    ).toEqual(ranked);
    const total = (figure, test) => add(items.filter(test), (item) => item[figure]);
    for (const { category, units_sold } of inventory.categories)
      expect(units_sold).toBe(total('units', (item) => item.category === category));
    const unsold = items.filter((item) => item.quantity && item.units <= 0 && !(item.ordered > 0));
    expect(inventory.unsold.items).toBe(unsold.length);
    const { brands } = await read('inventory/breakdown');
    expect(add(brands, ({ margin }) => margin)).toBe(total('margin', Boolean));
    for (const { name, sales } of brands)
      expect(sales).toBe(total('sales', ({ brand }) => brand === name));

    const spenders = await ask(`
      select customer_id, sum(entries.orders) as orders, sum(net + entries.tax) as spend
      from book_entries as entries join orders on orders.id = order_id
      where ${inRange} and customer_id <> orders.shop_id group by customer_id
      having sum(entries.orders) <> 0 or sum(net + entries.tax) <> 0 order by 3 desc, 1`);
    const { rows, buyers } = await read('customers');
    expect(rows).toMatchObject(spenders.slice(0, 100));
    expect(buyers.new.customers + buyers.returning.customers).toBe(spenders.length);
    expect((await csv('customers')).map((row) => [row.customer_id, cents(row.spend)])).toEqual(
      spenders.map(({ customer_id, spend }) => [customer_id, spend]),
    );

    const referred = await ask(`select doctor_id, sum(net + tax) as revenue
      from book_entries as entries where ${inRange} group by doctor_id`);
    for (const { doctor_id, name: _, ...totals } of (await read('doctors')).rows) {
      expect(totals.revenue).toBe(
        referred.find((row) => row.doctor_id === doctor_id)?.revenue ?? 0,
      );
      expect((await read(`doctors/${doctor_id}`)).totals).toEqual(totals);
    }

    const methods = await ask(`select method, sum(amount) as collected from payments
      where paid_at between '${from}' and '${to}' and voided_at is null group by method`);
    const sales = await read('sales');
    expect(sales.methods).toEqual(expect.arrayContaining(methods));
    expect(sales.totals.collected).toBe(add(methods, ({ collected }) => collected));
  }

  test('has every day but today packed', async () => {
    const days = await packedDays(owner);
    expect(days.length).toBeGreaterThan(1700);
    expect(addDays(days[0], days.length - 1)).toBe(days.at(-1));
    expect(days.at(-1) < dayIn(owner.shop.time_zone)).toBe(true);
  });

  test.each([
    ['all its packs', 'false'],
    ['some', "day like '%7' or day like '%-03-%'"],
    ['none', 'true'],
  ])('reports what its entries add up to, with %s', async (_, removed) => {
    await ask(`delete from packed_days where ${removed}`);
    const { below } = diceFor(removed.length, 10);
    const today = dayIn(owner.shop.time_zone);
    for (const days of [0, below(40), below(500)]) {
      const to = addDays(today, -below(1500));
      await compareWithEntries(addDays(to, -days), to);
    }
    await compareWithEntries(addDays(today, -2000), addDays(today, 9));
    await packClosedDays(backend.database);
  });

  test('pages through hundreds of unsold items from A to Z', async () => {
    const inStock = await ask(
      'select id from inventory_items where quantity > 0 order by sort_key, id',
    );
    expect(inStock.length).toBeGreaterThan(500);
    const listed = [];
    for (let cursor = ''; cursor !== undefined;) {
      const { rows, next_cursor } = await owner.ok.get(
        `/reports/inventory?from=1999-01-01&to=1999-01-31&view=unsold&limit=70${cursor}`,
      );
      listed.push(...rows.map(({ item_id }) => ({ id: item_id })));
      cursor = next_cursor ? `&cursor=${next_cursor}` : undefined;
    }
    expect(listed).toEqual(inStock);
  });
});

describe('a day that was packed', () => {
  const [DAY, NEXT] = ['2027-03-10', '2027-03-11'];

  async function packedAfter(trade) {
    setClock(`${DAY}T15:00:00Z`);
    const owner = await backend.openShop();
    const made = await trade(owner);
    setClock('2027-03-12T15:00:00Z');
    await packClosedDays(backend.database);
    expect(await packedDays(owner)).toEqual([DAY, NEXT]);
    const read = (name) => owner.ok.get(`/reports/${name}?from=${DAY}&to=${DAY}`);
    /** It holds before the day is packed again, and after. */
    async function expectReport(name, expected) {
      expect(await read(name)).toMatchObject(expected);
      await packClosedDays(backend.database);
      expect(await packedDays(owner)).toEqual([DAY, NEXT]);
      expect(await read(name)).toMatchObject(expected);
    }
    return { owner, made, expectReport };
  }

  test('follows a merge of customers, though the next one gets the rowid that was freed', async () => {
    const { owner, made, expectReport } = await packedAfter(async (owner) => [
      (await addOrder(owner)).customer_id,
      (await addOrder(owner)).customer_id,
    ]);
    await owner.ok.post(`/customers/${made[0]}/merge`, { from_id: made[1] });
    await addCustomer(owner);
    await expectReport('customers', { rows: [{ customer_id: made[0], orders: 2, spend: 39600 }] });
  });

  test('follows a walk-in sale that is given a name', async () => {
    const { owner, made, expectReport } = await packedAfter(addWalkIn);
    const { id } = await addCustomer(owner);
    await owner.ok.post(`/orders/${made.id}/customer`, { customer_id: id });
    await expectReport('customers', {
      rows: [{ customer_id: id, spend: 2200 }],
      walk_ins: { orders: 0, spend: 0 },
    });
  });

  test('follows a payment that is entered late, and one that is voided', async () => {
    const { owner, made, expectReport } = await packedAfter((owner) =>
      addOrder(owner, { advance: { amount: 5000, method: 'card' } }),
    );
    const late = { amount: 700, method: 'transfer', paid_at: DAY };
    await owner.ok.post(`/orders/${made.id}/payments`, late);
    expect(await packedDays(owner)).toEqual([NEXT]);
    await expectReport('sales', { totals: { collected: 5700 } });
    await owner.ok.post(`/payments/${made.payments[0].id}/void`, { reason: 'Declined' });
    await expectReport('sales', { totals: { collected: 700 } });
  });

  test('misses no payment that is entered while it is being packed', async () => {
    const { owner, made, expectReport } = await packedAfter(addOrder);
    const pay = () =>
      owner.ok.post(`/orders/${made.id}/payments`, { amount: 100, method: 'cash', paid_at: DAY });
    for (let round = 1; round <= 5; round++) {
      await pay();
      await Promise.all([packClosedDays(backend.database), pay()]);
      await expectReport('sales', { totals: { collected: 200 * round } });
    }
  });

  test('follows an item to its new category and brand', async () => {
    const { owner, made, expectReport } = await packedAfter(async (owner) => {
      const item = await addItem(owner, { brand: 'Arden' });
      await addOrder(owner, { lines: [lineOf(item, 2)] });
      return item;
    });
    await owner.ok.patch(`/inventory-items/${made.id}`, { category: 'other', brand: 'Birch' });
    await expectReport('inventory', { categories: [{ category: 'other', units_sold: 2 }] });
    await expectReport('inventory/breakdown', { brands: [{ name: 'Birch', margin: 12000 }] });
  });

  test('keeps an amount beyond 32 bits, and a commission rate with decimals', async () => {
    const { expectReport } = await packedAfter(async (owner) => {
      const { id } = await addDoctor(owner, { commission_pct: 8.07 });
      const lines = [lineOf(await addItem(owner, { price: 999_999_990 }), 5)];
      await addOrder(owner, { doctor_id: id, lines });
    });
    await expectReport('inventory', { rows: [{ sales: 4_999_999_950 }] });
    await expectReport('customers', { rows: [{ spend: 5_499_999_945 }] });
    await expectReport('doctors', { totals: { revenue: 5_499_999_945, commission: 443_849_996 } });
  });

  test('takes a sale made after the clock was set back', async () => {
    const { owner, expectReport } = await packedAfter(addOrder);
    setClock(`${DAY}T16:00:00Z`);
    await addOrder(owner, { lines: [lineOf(await addItem(owner), 3)] });
    setClock('2027-03-12T16:00:00Z');
    await expectReport('inventory', { totals: { units_sold: 3 } });
  });
});
