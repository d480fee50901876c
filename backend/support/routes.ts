import { pageOf, pageQuery } from '@optical-shop/domain/fields';
import { newTicketSchema, ticketSchema } from '@optical-shop/domain/support';
import { shopRoute, type Route } from '../http/route';
import { listTickets, openTicket } from './tickets';

export const supportRoutes: Route[] = [
  shopRoute({
    method: 'POST',
    url: '/support-tickets',
    summary: 'Ask whoever runs the server for help',
    access: 'member',
    body: newTicketSchema,
    answer: ticketSchema,
    run: (scope, { body }) => openTicket(scope, body),
  }),
  shopRoute({
    method: 'GET',
    url: '/support-tickets',
    summary: 'Tickets, newest first: the shop’s for an owner, their own for staff',
    access: 'member',
    query: pageQuery,
    answer: pageOf(ticketSchema),
    run: (scope, { query }) => listTickets(scope, query),
  }),
];
