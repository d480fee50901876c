import { share, shareOut, sumOf } from '@optical-shop/domain/money';
import { sql } from 'kysely';
import type { Db } from '../../database';
import { insertRows } from '../../insert-rows';
import type { MigrationTools } from '../migration';

interface StoredLine {
  return_id: string;
  line_id: string;
  qty: number;
  amount: number;
  sold_qty: number;
  sold_net: number;
}

/** A return keeps its amount. Its net is what the inventory report took off, and the rest is tax. */
export async function splitReturns({ db, engine, types, run }: MigrationTools): Promise<void> {
  const { rows } = await sql<StoredLine>`
    select return_id, line_id, back.qty, amount, line.qty as sold_qty, line.net as sold_net
    from returned_lines as back
    join order_returns on order_returns.id = return_id
    join order_lines as line on line.id = line_id
    order by position`.execute(db);
  const returns = new Map<string, StoredLine[]>();
  for (const row of rows) returns.set(row.return_id, [...(returns.get(row.return_id) ?? []), row]);

  const split = [...returns.values()].flatMap((lines) => {
    const nets = lines.map(({ sold_net, qty, sold_qty }) => share(sold_net, qty, sold_qty));
    const weights = sumOf(nets) > 0 ? nets : lines.map(({ qty }) => qty);
    const taxes = shareOut((lines[0]?.amount ?? 0) - sumOf(nets), weights);
    return lines.map(({ return_id, line_id }, at) => ({
      return_id,
      line_id,
      net: nets[at],
      tax: taxes[at],
    }));
  });

  await run(
    `create table split (return_id ${types.key}, line_id ${types.key}, net bigint, tax bigint)`,
  );
  await insertRows(db as unknown as Db, engine, 'split', split);
  await run(`
    update returned_lines set net = split.net, tax = split.tax from split
      where split.return_id = returned_lines.return_id and split.line_id = returned_lines.line_id;
    drop table split;
    update order_lines
      set restocked_qty = back.restocked, returned_net = back.net, returned_tax = back.tax
      from (
        select line_id, sum(qty * restock) as restocked, sum(net) as net, sum(tax) as tax
        from returned_lines join order_returns on order_returns.id = return_id
        group by line_id
      ) as back
      where back.line_id = order_lines.id;`);
}
