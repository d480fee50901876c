import { labStageOf, sendingTo, type Lab, type LabStage } from '@optical-shop/domain/lab';
import type { Telling } from '@optical-shop/domain/order-history';
import type { StatusUndo } from '@optical-shop/domain/order-requests';
import type { Order } from '@optical-shop/domain/orders';
import type { CheckOutcome, LabStep, NewReadings, Pair } from '@optical-shop/domain/pairs';
import { meaningOf } from '../services/api/codes';
import {
  fetchLabs,
  patchPair,
  postCheck,
  postOutcome,
  postTold,
  undoStatus,
} from '../services/api/course';
import { fetchOrder, moveOrder } from '../services/api/orders';
import { keepOrder, useOrderWrite } from './orders';
import { afterWrite, refreshTopics } from './topics';
import { useLiveQuery } from './useLiveQuery';
import type { Write, WriteHandlers } from './useWrite';

export interface OnePair {
  order: Order;
  pair: Pair;
}

const indexOf = ({ order, pair }: OnePair): number =>
  order.pairs.findIndex(({ id }) => id === pair.id);

/** The labs of the latest orders, the newest first. */
export function useLabs(): Lab[] {
  return useLiveQuery(['orders', 'labs'], fetchLabs).data?.items ?? [];
}

const saveStep = (of: OnePair, step: LabStep): Promise<Order> =>
  patchPair(of.order.id, indexOf(of), { ...step, pair_id: of.pair.id });

export function useLabStep(of: OnePair, handlers?: WriteHandlers<Order>): Write<LabStep> {
  return useOrderWrite<LabStep>({ ...handlers, send: (step) => saveStep(of, step) });
}

const saveOutcome = (of: OnePair, outcome: CheckOutcome, key: string): Promise<Order> =>
  postOutcome(of.order.id, indexOf(of), { ...outcome, pair_id: of.pair.id }, key);

export function useCheckOutcome(of: OnePair, handlers?: WriteHandlers<Order>): Write<CheckOutcome> {
  return useOrderWrite<CheckOutcome>({
    ...handlers,
    send: (outcome, key) => saveOutcome(of, outcome, key),
  });
}

interface Checking {
  readings: NewReadings;
  outcome?: CheckOutcome;
  markReady: boolean;
}

export function useCheckPair(of: OnePair, handlers: WriteHandlers<Order>): Write<Checking> {
  const { id } = of.order;
  return useOrderWrite<Checking>({
    ...handlers,
    async send({ readings, outcome, markReady }, key) {
      const checked = await postCheck(id, indexOf(of), { ...readings, pair_id: of.pair.id }, key);
      // The server's verdict counts: the prescription may have changed since it was shown.
      const hasPassed = checked.pairs[indexOf(of)]?.check?.passed;
      if (!hasPassed && !outcome) return checked;
      const settled = !hasPassed && outcome ? await saveOutcome(of, outcome, key) : checked;
      return markReady ? moveOrder(id, { to: 'ready' }, key) : settled;
    },
  });
}

export function useUndoStatus(
  order: Order,
  handlers?: WriteHandlers<Order>,
): Write<Pick<StatusUndo, 'reason'>> {
  return useOrderWrite<Pick<StatusUndo, 'reason'>>({
    ...handlers,
    send: ({ reason }, key) => undoStatus(order.id, { reason, from: order.status }, key),
  });
}

export function useCustomerTold(id: string): Write<Telling> {
  return useOrderWrite<Telling>({ send: (telling, key) => postTold(id, telling, key) });
}

export type WaitingStage = Exclude<LabStage, 'received'>;

export type ScanResult =
  { came: 'unknown' } | { came: 'done' | 'nothing' | 'choose'; order: Order; pair: number | null };

/** Takes the pair of a scanned ticket one step on from `stage`. A second scan finds nothing to do. */
export async function stepByTicket(
  code: string,
  stage: WaitingStage,
  today: string,
  lab?: Lab,
): Promise<ScanResult> {
  const meaning = await meaningOf(code);
  if (meaning.kind !== 'order') return { came: 'unknown' };
  const order = await fetchOrder(meaning.orderId);
  const found = { order, pair: meaning.pair };
  if (meaning.pair === null && order.pairs.length > 1) return { ...found, came: 'choose' };
  const pair = order.pairs[meaning.pair ?? 0];
  if (!pair || order.status !== 'pending' || labStageOf(pair) !== stage)
    return { ...found, came: 'nothing' };
  const step = stage === 'to_send' ? sendingTo(pair, lab, today) : { received_on: today };
  keepOrder(await saveStep({ order, pair }, step));
  refreshTopics(afterWrite.order);
  return { ...found, came: 'done' };
}
