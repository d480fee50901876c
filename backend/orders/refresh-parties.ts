import { isDeepStrictEqual } from 'node:util';
import type { Order } from '@optical-shop/domain/orders';
import type { Scope } from '../http/scope';
import { changeOrder } from './change-order';
import { recordHappening } from './history';
import { partyColumns } from './parties';
import { partiesOf } from './present';

/** "Use today's details". The history keeps what the invoice said before. */
export function refreshParties(scope: Scope, id: string): Promise<Order> {
  return changeOrder(scope, id, async (order) => {
    const customer = await scope.db
      .selectFrom('customers')
      .select(['name', 'address', 'tax_id'])
      .where('id', '=', order.customer_id)
      .executeTakeFirstOrThrow();
    const columns = partyColumns(scope.shop, customer);
    const [before, after] = [partiesOf(order), partiesOf(columns)];
    if (!isDeepStrictEqual(before, after)) {
      await recordHappening(scope, id, { kind: 'details_refreshed', before, after });
    }
    return columns;
  });
}
