import type { Page } from '@optical-shop/domain/fields';
import type { NewTicket, Ticket } from '@optical-shop/domain/support';
import { api } from './client';

export const fetchTickets = (cursor?: string): Promise<Page<Ticket>> =>
  api.get('/support-tickets', { cursor });

export const sendTicket = (ticket: NewTicket, key: string): Promise<Ticket> =>
  api.post('/support-tickets', ticket, key);
