import type { Engine } from '../database';
import type { Migration } from './migration';

/** The tables that a day is packed from, and the column that holds the day. */
const SOURCES = { sums_by_order: 'day', payments: 'paid_at' };
const CHANGES = [
  ['insert', 'new'],
  ['update', 'old'],
  ['update', 'new'],
  ['delete', 'old'],
];

/** PostgreSQL's run once for a statement, since once for a row would slow a bulk load. */
function unpackOnChange(engine: Engine, table: string, day: string): string {
  const triggers = CHANGES.map(([event, side]) => {
    const start = `create trigger ${table}_${event}_${side} after ${event} on ${table}`;
    return engine === 'sqlite'
      ? `${start} begin
          delete from packed_days where shop_id = ${side}.shop_id and day = ${side}.${day};
        end;`
      : `${start} referencing ${side} table as changed execute function unpack_${table}();`;
  }).join('\n');
  if (engine === 'sqlite') return triggers;
  return `
    create function unpack_${table}() returns trigger language plpgsql as $$ begin
      delete from packed_days where (shop_id, day) in (select shop_id, ${day} from changed);
      return null;
    end $$;
    ${triggers}`;
}

const NUMBER_REFERRALS = `
  update sums_by_order
    set (referred_number, referred_no) = (select number, order_no from orders where id = order_id)
    where doctor_id is not null`;

/** Days packed for the reports, and a doctor's statement from one index. */
export const packedDays: Migration = async ({ engine, types: { key }, run, rewriting }) => {
  // Every SQLite table has this column already.
  if (engine === 'postgres') {
    for (const table of ['customers', 'doctors', 'inventory_items']) {
      await run(`alter table ${table} add column rowid bigint generated always as identity
        constraint ${table}_rowid unique`);
    }
  }
  await run(`
    drop index items_in_category;
    create index items_in_category on inventory_items
      (shop_id, category, brand, supplier_id, ${engine === 'sqlite' ? 'id' : 'rowid'}, quantity, cost);

    drop index refunds_by_day;
    create index refunds_by_day on refunds (shop_id, paid_at, method, voided_at, amount);

    drop index sums_of_doctor;
    alter table sums_by_order add column referred_number bigint;
    alter table sums_by_order add column referred_no text;`);
  await rewriting(['sums_by_order'], () => run(NUMBER_REFERRALS));
  await run(`
    create index sums_of_doctor on sums_by_order (
      shop_id, doctor_id, commission_pct, day, referred_number, referred_no, order_id, kind,
      posting_id, orders, amount
    ) where doctor_id is not null;

    create table packed_days (
      shop_id ${key} not null constraint packed_days_shop references shops (id),
      day ${key} not null,
      payments text not null,
      doctors text not null,
      customers text not null,
      items text not null,
      constraint packed_days_key primary key (shop_id, day)
    );`);
  // Decompressing a year of these would take as long as all the rest of reading them.
  if (engine === 'postgres') {
    await run(`alter table packed_days
      alter customers set storage external, alter items set storage external`);
  }
  for (const [table, day] of Object.entries(SOURCES)) await run(unpackOnChange(engine, table, day));
};
