import { madeTo } from '@optical-shop/domain/made-to';
import type { OrderChange } from '@optical-shop/domain/order-history';
import type { OrderLine } from '@optical-shop/domain/orders';
import { isLensLine, type Pair } from '@optical-shop/domain/pairs';
import { BLANK_REFRACTION, parseCopy } from '@optical-shop/domain/prescriptions';
import { isDeepStrictEqual } from 'node:util';
import type { Scope } from '../http/scope';
import { recordHappening } from './history';
import { pairColumns, pairsOf } from './pairs';
import { haveSameCopy } from './prescription-copies';
import type { OrderRow } from './tables';

/** An order on one side of an edit. */
export interface Version {
  order: OrderRow;
  lines: readonly OrderLine[];
}

/** Writes an edit into the history, and answers the pairs without the checks that it outdates. */
export async function noteEdit(
  scope: Scope,
  before: Version,
  after: Version,
): Promise<Partial<OrderRow>> {
  const changes = [...lineChanges(before.lines, after.lines), ...otherChanges(before, after)];
  if (changes.length > 0) {
    const totals = { old_total: before.order.total, new_total: after.order.total };
    await recordHappening(scope, before.order.id, { kind: 'edited', ...totals, changes });
  }
  const isSameJob = ({ id }: Pair): boolean =>
    isDeepStrictEqual(lensesOf(before, id), lensesOf(after, id));
  return pairColumns(
    pairsOf(after.order).map((pair) => (isSameJob(pair) ? pair : { ...pair, check: null })),
  );
}

const goodsOf = (line: OrderLine): string => `${line.item_id} ${line.eye} ${line.description}`;
const countedGoods = (lines: readonly OrderLine[]): string[] =>
  lines.map((line) => `${line.qty} ${goodsOf(line)}`).sort();

/** All that a pair's check vouches for. */
function lensesOf({ order, lines }: Version, pairId: string): unknown {
  const pairs = pairsOf(order);
  const index = pairs.findIndex(({ id }) => id === pairId);
  const [pair, written] = [pairs[index], parseCopy(order.prescription)];
  if (!pair || !written) return null;
  const { powers } = madeTo(written, pair);
  return [
    pair.use === 'progressive',
    (Object.keys(BLANK_REFRACTION) as (keyof typeof powers)[]).map((field) => powers[field]),
    countedGoods(lines.filter((line) => line.pair === index && isLensLine(line))),
  ];
}

type LineChange = Extract<OrderChange, { what: 'line' }>;

function figuresOf(line: OrderLine | undefined): LineChange['before'] {
  if (!line) return null;
  const { qty, unit_price, discount, tax_rate } = line;
  return { qty, unit_price, discount, tax_rate };
}

/** An edit writes the lines anew, so they are matched by what they sell, unchanged ones first. */
function lineChanges(before: readonly OrderLine[], after: readonly OrderLine[]): LineChange[] {
  const left = [...before];
  function take(matches: (old: OrderLine) => boolean): OrderLine | undefined {
    const index = left.findIndex(matches);
    return index < 0 ? undefined : left.splice(index, 1)[0];
  }
  const change = (named: OrderLine, old?: OrderLine, line?: OrderLine): LineChange => ({
    what: 'line',
    description: named.description,
    eye: named.eye,
    before: figuresOf(old),
    after: figuresOf(line),
  });
  const isTwin = (line: OrderLine, old: OrderLine): boolean =>
    goodsOf(old) === goodsOf(line) && isDeepStrictEqual(figuresOf(old), figuresOf(line));
  const changed = after
    .filter((line) => !take((old) => isTwin(line, old)))
    .map((line) =>
      change(
        line,
        take((old) => goodsOf(old) === goodsOf(line)),
        line,
      ),
    );
  return [...left.map((old) => change(old, old)), ...changed];
}

/** What the lab is told of each pair, besides its lines. */
function designsOf({ order }: Version): unknown {
  return pairsOf(order).map((pair) => [
    ...[pair.use, pair.own_frame, pair.intermediate_add],
    ...[pair.r_fitting_height, pair.l_fitting_height],
  ]);
}

/** Whether any goods that stay have gone from one pair to another. */
function hasMovedLine(before: Version, after: Version): boolean {
  return after.lines.some((line) => {
    const twins = before.lines.filter((old) => goodsOf(old) === goodsOf(line));
    return twins.length > 0 && twins.every((old) => old.pair !== line.pair);
  });
}

function otherChanges(before: Version, after: Version): OrderChange[] {
  const [old, order] = [before.order, after.order];
  const changes: (OrderChange | false)[] = [
    old.discount !== order.discount && {
      what: 'discount',
      before: old.discount,
      after: order.discount,
    },
    ...(['due_date', 'notes', 'shop_note'] as const).map(
      (what) => old[what] !== order[what] && { what, before: old[what], after: order[what] },
    ),
    old.doctor_id !== order.doctor_id && { what: 'doctor' },
    !haveSameCopy('glasses', old, order) && { what: 'prescription' },
    !haveSameCopy('contact_lenses', old, order) && { what: 'contact_prescription' },
    (!isDeepStrictEqual(designsOf(before), designsOf(after)) || hasMovedLine(before, after)) && {
      what: 'pairs',
    },
  ];
  return changes.filter((change) => change !== false);
}
