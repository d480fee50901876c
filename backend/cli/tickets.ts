import { text } from '@optical-shop/domain/fields';
import type { Ticket } from '@optical-shop/domain/support';
import type { Database, Db } from '../db/database';
import { OperatorError } from '../installation/operator-error';

export interface TicketRequest {
  /** With no id, tickets are listed. */
  id?: string;
  reply?: string;
  close?: boolean;
  /** Lists closed tickets too. */
  all?: boolean;
}

type TicketRow = Omit<Ticket, 'app_info'> & { app_info: string; shop: string };

/** The end of an id is its random part. */
const SHORT_ID = 8;
const LONGEST_REPLY = 5000;

/** Lists, answers or closes support tickets, and answers what to print. */
export async function runTickets({ db }: Database, request: TicketRequest): Promise<string> {
  const { id, reply, close, all } = request;
  if (id === undefined) {
    if (reply !== undefined || close) {
      throw new OperatorError('Name the ticket: optical-shop tickets ID --reply "…" or --close');
    }
    const tickets = await findTickets(db, '', all);
    return tickets.map(describe).join('\n\n') || (all ? 'No tickets.' : 'No tickets are waiting.');
  }

  const [ticket, twin] = /^[\da-f-]{8,36}$/.test(id) ? await findTickets(db, id, true) : [];
  if (!ticket)
    throw new OperatorError(`There is no ticket ${id}. List them with: optical-shop tickets --all`);
  if (twin) throw new OperatorError(`Two tickets end in ${id}. Use ${ticket.id} or ${twin.id}.`);

  const change: Partial<Pick<Ticket, 'reply' | 'status'>> = {
    ...(reply !== undefined && { reply: checkedReply(reply), status: 'answered' }),
    ...(close && { status: 'closed' }),
  };
  if (change.status) {
    await db.updateTable('support_tickets').set(change).where('id', '=', ticket.id).execute();
  }
  return describe({ ...ticket, ...change });
}

function checkedReply(reply: string): string {
  const { data } = text(LONGEST_REPLY).safeParse(reply);
  if (!data) throw new OperatorError(`A reply must have 1 to ${LONGEST_REPLY} characters.`);
  return data;
}

function findTickets(db: Db, idEnding: string, closedToo = false): Promise<TicketRow[]> {
  return db
    .selectFrom('support_tickets as tickets')
    .innerJoin('users', 'users.id', 'tickets.user_id')
    .innerJoin('shops', 'shops.id', 'tickets.shop_id')
    .selectAll('tickets')
    .select(['users.email', 'shops.name as shop'])
    .where('tickets.id', 'like', `%${idEnding}`)
    .$if(!closedToo, (query) => query.where('status', '!=', 'closed'))
    .orderBy('tickets.id')
    .execute();
}

/** Control characters in what people typed would be commands to the terminal. */
const oneLine = (typed: string): string => typed.replace(/[\p{Cc}\p{Bidi_Control}]/gu, ' ');

function describe(ticket: TicketRow): string {
  const facts = Object.entries(JSON.parse(ticket.app_info) as Ticket['app_info']);
  const quoted = (mark: string, typed: string | null): string[] =>
    typed?.split(/\r?\n/).map((line) => `  ${mark} ${line}`) ?? [];
  return [
    `${ticket.id.slice(-SHORT_ID)}  ${ticket.status}  ${ticket.subject}`,
    `  From ${ticket.email} of ${ticket.shop}, ${ticket.created_at}`,
    ...(facts.length > 0
      ? [
          `  On ${facts.map(([name, fact]) => `${name} ${typeof fact === 'object' ? JSON.stringify(fact) : fact}`).join(', ')}`,
        ]
      : []),
    ...quoted('>', ticket.message),
    ...quoted('Reply:', ticket.reply),
  ]
    .map(oneLine)
    .join('\n');
}
