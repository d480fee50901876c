import type { Order, OrderLine } from '@optical-shop/domain/orders';
import type { Prescription } from '@optical-shop/domain/prescriptions';
import { onlineManager } from '@tanstack/react-query';
import { fetchCustomer } from '../../services/api/customers';
import { fetchDoctor } from '../../services/api/doctors';
import { fetchItem } from '../../services/api/inventory';
import { fetchOrder, fetchServices } from '../../services/api/orders';
import { fetchPrescriptions } from '../../services/api/prescriptions';
import { queryClient } from '../../services/query-client';
import type { ScreenParams } from '../../utils/addresses';
import { againOf, AS_WALK_IN, editOf, remakeOf, withCustomer } from '../../utils/draft/draft';
import type { Draft, Named } from '../../utils/draft/schema';
import type { TopicKey } from '../topics';
import { keepLineItem } from './lookups';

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

/** Filled in before the editor opens, so that merely opening it leaves no draft behind. */
async function newestPrescription(customerId: string): Promise<Partial<Draft>> {
  if (!onlineManager.isOnline()) return {};
  const [newest] = (await fetchPrescriptions(customerId)).items;
  if (!newest) return {};
  const doctor = await prescriberOf(newest);
  return { prescription_id: newest.id, awaits_prescription: false, doctor };
}

async function priceToday({ item_id, description }: OrderLine): Promise<number | undefined> {
  if (!item_id) {
    const { items } = await fetchServices(description.slice(0, 100));
    return items.find((service) => service.description === description)?.unit_price;
  }
  const item = await fetchItem(item_id);
  keepLineItem(item);
  return item.price;
}

function orderWithId(id: string): Promise<Order> {
  return latest(['orders', 'one', id], () => fetchOrder(id));
}

/** A new draft for what the editor's address names. */
export async function startDraft(
  params: ScreenParams<'orderEditor'>,
  blank: Draft,
): Promise<Draft> {
  const { edit, again, remake, customer } = params;
  if (edit) return editOf(await orderWithId(edit), blank);

  const repeated = remake ?? again;
  if (repeated) {
    const order = await orderWithId(repeated);
    const draft = remake
      ? remakeOf(order, blank)
      : againOf(order, blank, await Promise.all(order.lines.map(priceToday)));
    return { ...draft, doctor: await activeDoctor(order.doctor_id) };
  }

  if (!customer) return params.walk_in ? { ...blank, ...AS_WALK_IN } : blank;
  const [named, offer] = await Promise.all([
    latest(['customers', 'one', customer], () => fetchCustomer(customer)),
    newestPrescription(customer),
  ]);
  return { ...blank, ...withCustomer(named), ...offer };
}
