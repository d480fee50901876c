import type { MigrationTools } from '../migration';

/** Each order and each return is one posting, under its own id. A cancelled order gets none. */
export async function enterStoredOrders({ run, progress }: MigrationTools): Promise<void> {
  progress('Entering the orders and returns in the books');
  await run(`
    insert into book_entries
    select orders.id, position, orders.shop_id, orders.id, day, day, 'order',
      item_id, line.tax_rate, doctor_id, commission_pct,
      case when position = 0 then 1 else 0 end,
      qty, net, line.tax, qty * unit_cost, line_total - net
    from orders join order_lines as line on order_id = orders.id
    where status <> 'cancelled';

    insert into book_entries
    select return_id, row_number() over (partition by return_id order by position) - 1,
      orders.shop_id, orders.id, orders.day, order_returns.day, 'return',
      item_id, line.tax_rate, doctor_id, commission_pct,
      0, -back.qty, -back.net, -back.tax, -back.qty * unit_cost * restock, 0
    from returned_lines as back
    join order_returns on order_returns.id = return_id
    join order_lines as line on line.id = line_id
    join orders on orders.id = line.order_id;`);

  progress('Adding up the books');
  await run(`
    insert into sums_by_day
    select shop_id, day, tax_rate, taken_by, sum(orders),
      sum(case when kind = 'order' then net + tax else 0 end), 0,
      sum(case when kind = 'return' then -net - tax else 0 end),
      sum(net), sum(tax), sum(discount),
      sum(case when item_id is null then 0 else net end), sum(cost)
    from book_entries
    join (select id, created_by as taken_by from orders) as taken on taken.id = order_id
    group by shop_id, day, tax_rate, taken_by;

    insert into sums_by_order
    select entries.posting_id, 0, entries.shop_id, order_id, customer_id, entries.day, kind,
      entries.doctor_id, entries.commission_pct, sums.orders, sums.amount
    from (
      select posting_id, sum(orders) as orders, sum(net + tax) as amount
      from book_entries group by posting_id
    ) as sums
    join book_entries as entries on entries.posting_id = sums.posting_id and position = 0
    join orders as taken on taken.id = order_id;`);
}
