import type { NewTicket, Ticket } from '@optical-shop/domain/support';
import { fetchTickets, sendTicket } from '../services/api/support';
import { usePagedList, type Paged } from './usePagedList';
import { useWrite, type Write, type WriteHandlers } from './useWrite';

export function useTickets(): Paged<Ticket> {
  return usePagedList(['support', 'tickets'], fetchTickets);
}

export function useSendTicket(handlers: WriteHandlers): Write<NewTicket> {
  return useWrite({ ...handlers, send: sendTicket, refresh: ['support'] });
}
