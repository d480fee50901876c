import { sql } from 'kysely';
import type { MigrationTools } from '../migration';

const LIVE = "from orders where status <> 'cancelled'";

/** Each query gives the books' figures and, negated, the stored ones: every key must come to 0. */
const COMPARISONS = {
  day: `
    select shop_id || ' ' || day as key, orders as a, revenue as b, discounts as c, returned as d
      from sums_by_day
    union all select shop_id || ' ' || day, -1, -total, -discount, 0 ${LIVE}
    union all select shop_id || ' ' || day, 0, 0, 0, -amount from order_returns`,
  order: `
    select order_id as key, orders as a, amount as b, 0 as c, 0 as d from sums_by_order
    union all select id, -1, returned - total, -returned, 0 ${LIVE}
    union all select order_id, 0, 0, returned_net + returned_tax, 0 from order_lines
      where returned_qty > 0`,
  shop: `
    select shop_id as key, sum(units) as a, sum(net) as b, sum(tax) as c, sum(cost) as d
      from book_entries group by shop_id
    union all select shop_id, sum(returned_qty - qty), sum(returned_net - net),
      sum(returned_tax - tax), sum((restocked_qty - qty) * unit_cost)
      from order_lines where order_id not in (select id from orders where status = 'cancelled')
      group by shop_id`,
};

export async function checkSums({ db }: MigrationTools): Promise<void> {
  for (const [name, figures] of Object.entries(COMPARISONS)) {
    const { rows } = await sql<{ key: string }>`
      select key from (${sql.raw(figures)}) as figures group by key
      having sum(a) <> 0 or sum(b) <> 0 or sum(c) <> 0 or sum(d) <> 0
      limit 1`.execute(db);
    if (rows[0]) throw new Error(`The books differ from the orders for ${name} ${rows[0].key}`);
  }
}
