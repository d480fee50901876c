import { shareOut } from '@optical-shop/domain/money';
import { sql } from 'kysely';
import type { Db } from '../database';
import { insertRows } from '../insert-rows';
import type { Migration, MigrationTools } from './migration';

const ORDERS_AT_ONCE = 2000;

/** Named rates, prices that include tax, discounts by line, and each line's own net and tax. */
export const taxByLine: Migration = async (tools) => {
  await addRatesAndSettings(tools);
  await copyTermsToOrders(tools);
  await giveLinesTheirTax(tools);
  await checkSums(tools);
};

function addRatesAndSettings({ run, types: { key } }: MigrationTools): Promise<void> {
  return run(`
    create table tax_rates (
      id ${key} not null constraint tax_rates_key primary key,
      shop_id ${key} not null constraint tax_rates_shop references shops (id),
      name text not null,
      rate double precision not null constraint tax_rates_percent check (rate between 0 and 100)
    );
    create index tax_rates_of_shop on tax_rates (shop_id, id);

    alter table shops add column prices_include_tax integer not null default 0;
    alter table shops add column tax_name text;
    alter table shops add column tax_first_half text;
    alter table shops add column tax_second_half text;
    alter table shops add column paper text not null default 'a4';
    alter table shops add column invoice_footer text;
    update shops set paper = 'letter' where country in
      ('BZ', 'CA', 'CL', 'CO', 'CR', 'GT', 'MX', 'NI', 'PA', 'PH', 'PR', 'SV', 'US', 'VE');

    alter table inventory_items add column tax_rate_id ${key}
      constraint items_tax_rate references tax_rates (id);
    alter table inventory_items add column tax_code text;
    create index items_at_rate on inventory_items (tax_rate_id) where tax_rate_id is not null;
    alter table services add column tax_rate_id ${key}
      constraint services_tax_rate references tax_rates (id) on delete set null;
    alter table customers add column address text;
    alter table customers add column tax_id text;`);
}

async function copyTermsToOrders(tools: MigrationTools): Promise<void> {
  tools.progress('Giving each order its copy of the seller, the buyer and the rate');
  await tools.run(`
    -- The books will take their place, so they are not built again with the table.
    drop index orders_counted;
    drop index orders_referred;
    alter table orders add column prices_include_tax integer not null default 0;
    alter table orders add column tax_rates text not null default '[]';
    alter table orders add column seller_name text not null default '';
    alter table orders add column seller_address text not null default '';
    alter table orders add column seller_tax_id text;
    alter table orders add column tax_name text;
    alter table orders add column tax_first_half text;
    alter table orders add column tax_second_half text;
    alter table orders add column buyer_name text not null default '';
    alter table orders add column buyer_address text;
    alter table orders add column buyer_tax_id text;`);
  await tools.rewriting(['orders'], () =>
    tools.run(`
      update orders set
        tax_rates = '[{"id":"standard","rate":' || tax_rate || '}]',
        (seller_name, seller_address, seller_tax_id) =
          (select name, address, tax_id from shops where id = orders.shop_id),
        buyer_name = (select name from customers where id = orders.customer_id);`),
  );
  await tools.replaceChecks('orders', {
    drop: { orders_check1: 'total = subtotal - discount + tax' },
    add: { orders_total: 'total = subtotal - discount + tax * (1 - prices_include_tax)' },
  });
}

async function giveLinesTheirTax(tools: MigrationTools): Promise<void> {
  const { key } = tools.types;
  await tools.run(`
    drop index lines_of_item;
    alter table order_lines drop column sold_on;
    alter table order_lines rename column net_total to net;
    alter table order_lines add column discount bigint not null default 0;
    alter table order_lines add column tax_rate_id ${key};
    alter table order_lines add column tax_rate_chosen integer not null default 0;
    alter table order_lines add column item_tax_rate_id ${key};
    alter table order_lines add column tax_code text;
    alter table order_lines add column tax_rate double precision not null default 0;
    alter table order_lines add column tax bigint not null default 0;
    create table line_taxes (id ${key}, tax_rate double precision, tax bigint);`);
  await shareTaxes(tools);
  tools.progress('Storing the tax of each line');
  await tools.rewriting(['order_lines'], () =>
    tools.run(`
      update order_lines set tax_rate = shared.tax_rate, tax = shared.tax
        from line_taxes as shared where shared.id = order_lines.id;
      drop table line_taxes;`),
  );
  await tools.replaceChecks('order_lines', {
    drop: { order_lines_check: 'line_total = qty * unit_price' },
    add: {
      lines_total: 'line_total = qty * unit_price - discount',
      lines_discount: 'discount between 0 and qty * unit_price',
    },
  });
}

interface StoredLine {
  id: string;
  order_id: string;
  net: number;
  tax_rate: number;
  order_tax: number;
}

/** Not in SQL, where the tax times a running sum can overflow in a currency such as the rupiah. */
async function shareTaxes({ db, engine, progress }: MigrationTools): Promise<void> {
  for (let [last, done] = ['', 0]; ;) {
    const { rows } = await sql<StoredLine>`
      select line.id, order_id, net, batch.tax_rate, batch.tax as order_tax
      from (
        select id, tax_rate, tax from orders where id > ${last} order by id limit ${ORDERS_AT_ONCE}
      ) as batch
      join order_lines as line on order_id = batch.id
      order by batch.id, position`.execute(db);
    if (rows.length === 0) return;
    const orders = new Map<string, StoredLine[]>();
    for (const row of rows) orders.set(row.order_id, [...(orders.get(row.order_id) ?? []), row]);
    const shared = [...orders.values()].flatMap((lines) => {
      const nets = lines.map(({ net }) => net);
      const taxes = shareOut(lines[0]?.order_tax ?? 0, nets);
      return lines.map(({ id, tax_rate }, index) => ({ id, tax_rate, tax: taxes[index] }));
    });
    await insertRows(db as unknown as Db, engine, 'line_taxes', shared);
    last = rows.at(-1)?.order_id ?? last;
    done += orders.size;
    if (done % (10 * ORDERS_AT_ONCE) === 0) progress(`Shared the tax of ${done} orders by line`);
  }
}

async function checkSums({ db }: MigrationTools): Promise<void> {
  // Not `limit 1`, for which PostgreSQL would compare every order with every other one's lines.
  const { rows } = await sql<{ order_no: string | null }>`
    select min(order_no) as order_no from orders
    left join (
      select order_id, sum(net) as net, sum(tax) as tax from order_lines group by order_id
    ) as lines on order_id = orders.id
    where coalesce(lines.tax, 0) <> orders.tax or coalesce(lines.net + lines.tax, 0) <> total`.execute(
    db,
  );
  const order = rows[0]?.order_no;
  if (order) throw new Error(`The lines of order ${order} do not add up to its total`);
}
