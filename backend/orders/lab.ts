import { daysBetween } from '@optical-shop/domain/days';
import type { Page } from '@optical-shop/domain/fields';
import { foldText } from '@optical-shop/domain/folding';
import type { Lab } from '@optical-shop/domain/lab';
import { checkLenses } from '@optical-shop/domain/lens-check';
import { madeTo } from '@optical-shop/domain/made-to';
import { say } from '@optical-shop/domain/messages';
import { isOpen } from '@optical-shop/domain/order-status';
import type { Order } from '@optical-shop/domain/orders';
import {
  pairLabSchema,
  type CheckOutcome,
  type LabStep,
  type NewReadings,
  type Pair,
} from '@optical-shop/domain/pairs';
import { parseCopy } from '@optical-shop/domain/prescriptions';
import { sql } from 'kysely';
import { isDeepStrictEqual } from 'node:util';
import { found, invalidField, Refusal } from '../http/refusal';
import { refuseFutureDay, type Scope } from '../http/scope';
import { changeOrder } from './change-order';
import { recordHappening } from './history';
import { pairColumns, pairsOf } from './pairs';
import { barredBy, stepBack } from './status';
import type { OrderRow } from './tables';

interface Place {
  id: string;
  index: number;
}

/** It leaves the order's version alone: an edit under way keeps these steps, and so cannot undo one. */
function changePair(
  scope: Scope,
  { id, index }: Place,
  seenId: string | null | undefined,
  decide: (pair: Pair, order: OrderRow) => Promise<[Pair, Partial<OrderRow>?]>,
): Promise<Order> {
  return changeOrder(scope, id, async (order) => {
    const pairs = pairsOf(order);
    if (seenId && seenId !== pairs[index]?.id) throw new Refusal(409, 'changed_meanwhile');
    const pair = found(pairs[index]);
    if (!isOpen(order.status)) throw barredBy(scope, order.status);
    const [changed, columns] = await decide(pair, order);
    return { ...columns, ...pairColumns(pairs.map((one) => (one === pair ? changed : one))) };
  });
}

export function recordLabStep(
  scope: Scope,
  place: Place,
  { pair_id, ...step }: LabStep,
): Promise<Order> {
  return changePair(scope, place, pair_id, async (pair) => {
    const before = pairLabSchema.parse(pair);
    const after = { ...before, ...step };
    for (const field of ['sent_on', 'received_on'] as const) {
      const day = after[field];
      if (day && day !== before[field]) refuseFutureDay(scope, field, day);
    }
    if (after.sent_on && after.received_on && after.received_on < after.sent_on) {
      throw invalidField(step.received_on ? 'received_on' : 'sent_on', {
        key: 'received_before_sent',
      });
    }
    if (!isDeepStrictEqual(before, after))
      await recordHappening(scope, place.id, { kind: 'lab', pair: place.index, before, after });
    return [{ ...pair, ...after }];
  });
}

export function checkPair(
  scope: Scope,
  place: Place,
  { pair_id, ...readings }: NewReadings,
): Promise<Order> {
  return changePair(scope, place, pair_id, async (pair, order) => {
    const written = parseCopy(order.prescription);
    if (!written) throw new Refusal(409, 'nothing_to_check_against');
    const result = checkLenses(madeTo(written, pair).powers, pair.use, readings);
    const check = { ...result, readings, outcome: null, reason: null };
    await recordHappening(scope, place.id, { kind: 'check', pair: place.index, check });
    return [{ ...pair, check }];
  });
}

/** A pair that goes back is at the lab again from today, and its order is no longer ready. */
export function settleFailedCheck(
  scope: Scope,
  place: Place,
  { pair_id, outcome, reason = null }: CheckOutcome,
): Promise<Order> {
  return changePair(scope, place, pair_id, async (pair, order) => {
    if (!pair.check || pair.check.passed || pair.check.outcome === outcome)
      throw new Refusal(409, 'no_failed_check');
    const check = { ...pair.check, outcome, reason };
    await recordHappening(scope, place.id, { kind: 'check', pair: place.index, check });
    if (outcome === 'accepted') return [{ ...pair, check }];
    const away = { ...pair, check, sent_on: scope.today, expected_on: null, received_on: null };
    if (order.status !== 'ready') return [away];
    return [away, await stepBack(scope, order, reason ?? say(scope.language, 'failed_its_check'))];
  });
}

const LATEST_ORDERS = 200;
const LABS_SHOWN = 6;

/** The labs of the latest orders, the newest first. */
export async function recentLabs({ db, shop }: Scope): Promise<Page<Lab>> {
  const orders = await db
    .selectFrom('orders')
    .select('pairs')
    .where('shop_id', '=', shop.id)
    .orderBy('number', 'desc')
    .limit(sql.lit(LATEST_ORDERS))
    .execute();
  const labs = new Map<string, Lab>();
  for (const { lab, sent_on, expected_on } of orders.flatMap(pairsOf)) {
    if (!lab) continue;
    const known = labs.get(foldText(lab)) ?? { name: lab, days: null };
    if (sent_on && expected_on && sent_on <= expected_on)
      known.days ??= daysBetween(sent_on, expected_on);
    labs.set(foldText(lab), known);
  }
  return { items: [...labs.values()].slice(0, LABS_SHOWN), next_cursor: null };
}
