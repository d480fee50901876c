import type { Page, PageQuery } from '@optical-shop/domain/fields';
import type { NewTicket, Ticket } from '@optical-shop/domain/support';
import { newId } from '../db/columns';
import { fetchPage, mapPage } from '../http/paging';
import type { Scope } from '../http/scope';

export async function openTicket(
  { db, shop, user, now }: Scope,
  { app_info, ...asked }: NewTicket,
): Promise<Ticket> {
  const ticket = {
    ...asked,
    id: newId(),
    shop_id: shop.id,
    user_id: user.id,
    status: 'open' as const,
    reply: null,
    created_at: now,
  };
  await db
    .insertInto('support_tickets')
    .values({ ...ticket, app_info: JSON.stringify(app_info) })
    .execute();
  return { ...ticket, app_info, email: user.email };
}

/** Staff see their own, since an owner's message may quote costs or be about them. */
export async function listTickets(
  { db, shop, user }: Scope,
  page: PageQuery,
): Promise<Page<Ticket>> {
  const tickets = db
    .selectFrom('support_tickets')
    .innerJoin('users', 'users.id', 'user_id')
    .selectAll('support_tickets')
    .select('email')
    .where('shop_id', '=', shop.id)
    .$if(user.role !== 'owner', (query) => query.where('user_id', '=', user.id));
  const rows = await fetchPage(
    tickets,
    { by: { 'support_tickets.id': 'text' }, direction: 'desc' },
    page,
  );
  return mapPage(rows, (row) => ({
    ...row,
    app_info: JSON.parse(row.app_info) as Ticket['app_info'],
  }));
}
