import type { Order, OrderLine } from '@optical-shop/domain/orders';
import type { Prescription } from '@optical-shop/domain/prescriptions';
import { hasLapsed } from '@optical-shop/domain/quotes';
import { onlineManager } from '@tanstack/react-query';
import { fetchCustomer } from '../../services/api/customers';
import { fetchDoctor } from '../../services/api/doctors';
import { fetchItem } from '../../services/api/inventory';
import { fetchOrder, fetchServices } from '../../services/api/orders';
import { fetchQuote } from '../../services/api/quotes';
import { asRefusal } from '../../services/api/refusal';
import { queryClient } from '../../services/query-client';
import type { ScreenParams } from '../../utils/addresses';
import { asWalkIn, editOf, withCustomer } from '../../utils/draft/draft';
import { fromQuote } from '../../utils/draft/from-quote';
import { againOf, boxesOf, keptBoxes, remakeOf } from '../../utils/draft/repeats';
import type { Draft, Named } from '../../utils/draft/schema';
import { quoteKey } from '../quotes';
import type { TopicKey } from '../topics';
import { keepLineItem } from './lookups';

const customerKey = (id: string): TopicKey => ['customers', 'one', id];
const orderKey = (id: string): TopicKey => ['orders', 'one', id];

/** The server's copy, or the stored one while offline. */
function latest<Data>(queryKey: TopicKey, queryFn: () => Promise<Data>): Promise<Data> {
  const query = { queryKey, queryFn };
  return onlineManager.isOnline()
    ? queryClient.fetchQuery(query)
    : queryClient.ensureQueryData(query);
}

/** An inactive doctor cannot be put on a new order, so none is offered. */
async function activeDoctor(id: string | null): Promise<Named | null> {
  if (!id) return null;
  const { name, active } = await latest(['doctors', 'one', id], () => fetchDoctor(id));
  return active ? { id, name } : null;
}

/** Offline, nobody can say whether the doctor is still active, and Save will tell. */
export async function prescriberOf({
  doctor_id: id,
  doctor_name: name,
}: Prescription): Promise<Named | null> {
  if (onlineManager.isOnline()) return activeDoctor(id);
  return id && name ? { id, name } : null;
}

async function priceToday({
  item_id,
  description,
}: Pick<OrderLine, 'item_id' | 'description'>): Promise<number | undefined> {
  if (!item_id) {
    const { items } = await fetchServices(description.slice(0, 100));
    return items.find((service) => service.description === description)?.unit_price;
  }
  const item = await fetchItem(item_id);
  keepLineItem(item);
  return item.price;
}

function orderWithId(id: string): Promise<Order> {
  return latest(orderKey(id), () => fetchOrder(id));
}

/** A quote may name an item or a doctor that has been deleted since. */
function unlessDeleted(error: unknown): undefined {
  if (asRefusal(error).status !== 404) throw error;
}

async function draftOfQuote(id: string, blank: Draft, today: string): Promise<Draft> {
  const quote = await latest(quoteKey(id), () => fetchQuote(id));
  const repriced = hasLapsed(quote, today) ? quote.lines : [];
  const prices = await Promise.all(repriced.map((line) => priceToday(line).catch(unlessDeleted)));
  const doctor = (await activeDoctor(quote.doctor_id).catch(unlessDeleted)) ?? null;
  return { ...fromQuote(quote, blank, prices), doctor };
}

/** A record in view asks the server twice in this time. */
const JUST_SEEN_MS = 30_000;

function justSeen<Data>(queryKey: TopicKey): Data | undefined {
  const known = queryClient.getQueryState<Data>(queryKey);
  const isRecent = known && Math.abs(Date.now() - known.dataUpdatedAt) < JUST_SEEN_MS;
  return isRecent && !known.isInvalidated && !known.error ? known.data : undefined;
}

function draftFor(named: Named | undefined, walkIn: boolean, blank: Draft): Draft {
  if (named) return { ...blank, ...withCustomer(named) };
  return walkIn ? { ...blank, ...asWalkIn(blank) } : blank;
}

/** What `startDraft` would answer, where the server need not be asked. */
export function draftAtOnce(params: ScreenParams<'orderEditor'>, blank: Draft): Draft | undefined {
  const { edit, again, remake, boxes, quote, customer, walk_in } = params;
  if (edit) {
    const order = justSeen<Order>(orderKey(edit));
    return order && editOf(order, blank);
  }
  if (again || remake || boxes || quote) return undefined;
  const named = customer ? justSeen<Named>(customerKey(customer)) : undefined;
  return customer && !named ? undefined : draftFor(named, Boolean(walk_in), blank);
}

/** A new draft for what the editor's address names. */
export async function startDraft(
  params: ScreenParams<'orderEditor'>,
  blank: Draft,
  today: string,
): Promise<Draft> {
  const { edit, again, remake, boxes, quote, customer } = params;
  if (edit) return editOf(await orderWithId(edit), blank);
  if (quote) return draftOfQuote(quote, blank, today);
  if (boxes) {
    const order = await orderWithId(boxes);
    return boxesOf(order, blank, await Promise.all(keptBoxes(order).map(priceToday)));
  }

  const repeated = remake ?? again;
  if (repeated) {
    const order = await orderWithId(repeated);
    const draft = remake
      ? remakeOf(order, blank)
      : againOf(order, blank, await Promise.all(order.lines.map(priceToday)));
    return { ...draft, doctor: await activeDoctor(order.doctor_id) };
  }

  const named = customer
    ? await latest(customerKey(customer), () => fetchCustomer(customer))
    : undefined;
  return draftFor(named, Boolean(params.walk_in), blank);
}
