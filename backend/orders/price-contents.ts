import type { LabStanding } from '@optical-shop/domain/lab';
import { showAmount } from '@optical-shop/domain/money';
import type { LineRequest, OrderContents } from '@optical-shop/domain/order-requests';
import type { OrderLine } from '@optical-shop/domain/orders';
import { priceOrder } from '@optical-shop/domain/pricing';
import {
  findRate,
  prescriptionRateFor,
  prescriptionRateOf,
  rateIdOf,
  STANDARD_RATE,
  type RateFigure,
} from '@optical-shop/domain/tax-rates';
import { totalsProblem, type Totals } from '@optical-shop/domain/totals';
import { bit, newId, type Authored, type ShopRow } from '../db/columns';
import { preparedQuery, type Parameter } from '../db/prepared-query';
import { unindexedShopCheck } from '../db/scoping';
import { isAmong, packIds, type PackedIds } from '../db/searching';
import { found, invalidField, Refusal } from '../http/refusal';
import { newEntry, type Scope } from '../http/scope';
import type { ItemRow } from '../inventory/tables';
import { rateGone, taxRatesOf } from '../taxes/tax-rates';
import { formPairs, heightColumns, pairColumns, pairsOf } from './pairs';
import { refuseInactive } from './parties';
import type { LineRow, OrderRow } from './tables';

/** What an order brings to its pricing. */
type Terms = Pick<
  OrderRow,
  | 'id'
  | 'prices_include_tax'
  | 'tax_rate'
  | 'tax_rates'
  | 'prescription_id'
  | 'prescription_tax_rate_id'
  | 'pairs'
>;

/** A new order has the shop's switch and rate, and no copies. */
export function newTerms(scope: Scope, prescription_id: string | null): Terms & ShopRow & Authored {
  return {
    prices_include_tax: bit(scope.shop.prices_include_tax),
    tax_rate: scope.shop.tax_rate,
    tax_rates: '[]',
    prescription_id,
    prescription_tax_rate_id: null,
    pairs: '[]',
    ...newEntry(scope),
  };
}

interface PricedContents {
  columns: Totals &
    LabStanding &
    Pick<
      OrderRow,
      | 'tax_rate'
      | 'tax_rates'
      | 'prescription_tax_rate_id'
      | 'pairs'
      | `${'r' | 'l'}_fitting_height`
    >;
  lines: LineRow[];
  /** Each line's item, as far as an answer names it. */
  labels: Pick<OrderLine, 'sku' | 'category'>[];
}

/** Works out an order's pairs, lines and money, in place of its `earlier` lines. It writes nothing. */
export async function priceContents(
  scope: Scope,
  order: Terms,
  contents: OrderContents,
  earlier: readonly LineRow[] = [],
): Promise<PricedContents> {
  const items = await itemsOn(scope, contents.lines);
  const labels = items.map((item) => ({
    sku: item?.sku ?? null,
    category: item?.category ?? null,
  }));
  const saved = { ...order, pairs: pairsOf(order) };
  const { pairs, ofLine } = formPairs(
    contents,
    labels.map(({ category }) => category),
    saved.pairs,
  );
  const prescription_tax_rate_id = prescriptionRateOf(scope.shop, saved);
  const hasPrescription = Boolean(contents.prescription_id);
  const described = contents.lines.map((request, position) => {
    const pair = ofLine[position] ?? null;
    const use = pair === null ? null : pairs[pair]?.use;
    const pairRate = prescriptionRateFor({ hasPrescription, use }, prescription_tax_rate_id);
    return describeLine(request, { position, pair, pairRate }, items[position], earlier);
  });
  const rates = await ratesFor(scope, order, described);
  const { lines, subtotal, discount, tax, total } = priceOrder({
    lines: described.map((line) => ({
      id: newId(),
      shop_id: scope.shop.id,
      order_id: order.id,
      tax_rate: found(findRate(rates, line.tax_rate_id)).rate,
      returned_qty: 0,
      restocked_qty: 0,
      returned_net: 0,
      returned_tax: 0,
      ...line,
    })),
    discount: contents.discount,
    prices_include_tax: order.prices_include_tax === 1,
  });
  const tax_rate = findRate(rates, STANDARD_RATE)?.rate ?? order.tax_rate;
  return {
    columns: {
      subtotal,
      discount,
      tax,
      total,
      tax_rate,
      tax_rates: JSON.stringify(rates),
      prescription_tax_rate_id,
      ...pairColumns(pairs),
      ...heightColumns(pairs, contents),
    },
    lines,
    labels,
  };
}

/** A total that differs from the one shown is named before an advance that no longer fits it. */
export function checkTotals(
  { shop, language }: Scope,
  totals: Totals,
  expected: number | null | undefined,
  advance?: number,
  payerAmount?: number,
): void {
  const { total } = totals;
  if ((expected ?? total) !== total && !totalsProblem(totals)) {
    const values = { amount: showAmount(total, shop.currency, language) };
    throw new Refusal(409, 'total_changed', { values, details: { total } });
  }
  const problem = totalsProblem(totals, advance, payerAmount);
  if (problem) throw invalidField(problem.field, problem);
}

const ITEM_COLUMNS = [
  'id',
  'sku',
  'name',
  'category',
  'cost',
  'made_to_order',
  'active',
  'tax_rate_id',
  'tax_code',
] as const;
type ItemOnLine = Pick<ItemRow, (typeof ITEM_COLUMNS)[number]>;

const itemsAmong = preparedQuery((db, parameter: Parameter<{ ids: PackedIds; shop_id: string }>) =>
  db
    .selectFrom('inventory_items')
    .select(ITEM_COLUMNS)
    .where(isAmong('id', parameter('ids')))
    .where(unindexedShopCheck(parameter('shop_id'))),
);

/** The item of each line that names one. */
async function itemsOn(
  { db, shop }: Scope,
  requests: readonly LineRequest[],
): Promise<(ItemOnLine | undefined)[]> {
  const ids = requests.flatMap(({ item_id }) => item_id ?? []);
  const { rows } =
    ids.length > 0 ? await itemsAmong(db, { ids: packIds(ids), shop_id: shop.id }) : { rows: [] };
  const items = new Map(rows.map((item) => [item.id, item]));
  return requests.map(({ item_id }, position) =>
    item_id ? found(items.get(item_id), `lines.${position}.item_id`) : undefined,
  );
}

type DescribedLine = Pick<
  LineRow,
  | 'position'
  | 'item_id'
  | 'description'
  | 'qty'
  | 'unit_price'
  | 'discount'
  | 'eye'
  | 'pair'
  | 'made_to_order'
  | 'unit_cost'
  | 'tax_code'
  | 'tax_rate_id'
  | 'tax_rate_chosen'
  | 'item_tax_rate_id'
>;

function describeLine(
  request: LineRequest,
  { position, pair, pairRate }: Pick<LineRow, 'position' | 'pair'> & { pairRate: string | null },
  item: ItemOnLine | undefined,
  earlier: readonly LineRow[],
): DescribedLine {
  // An item that the order already has keeps its name, cost and rate, even if now inactive.
  const kept = item && earlier.find((line) => line.item_id === item.id);
  if (item && !kept) refuseInactive(`lines.${position}.item_id`, item.name, item.active);
  const item_tax_rate_id = kept ? kept.item_tax_rate_id : (item?.tax_rate_id ?? null);
  return {
    position,
    item_id: item?.id ?? null,
    description: request.description ?? kept?.description ?? item?.name ?? '',
    qty: request.qty,
    unit_price: request.unit_price,
    discount: request.discount ?? 0,
    eye: request.eye ?? null,
    pair,
    made_to_order: (kept ?? item)?.made_to_order ?? 0,
    unit_cost: (kept ? kept.unit_cost : item?.cost) ?? 0,
    tax_code: kept?.tax_code ?? item?.tax_code ?? null,
    tax_rate_id: rateIdOf({
      chosen: request.tax_rate_id,
      prescription: pairRate,
      item: item_tax_rate_id,
    }),
    tax_rate_chosen: bit(Boolean(request.tax_rate_id)),
    item_tax_rate_id,
  };
}

/** The order's copies of the rates that it has used, and today's figure for each one new to it. */
async function ratesFor(
  scope: Scope,
  order: Terms,
  lines: readonly DescribedLine[],
): Promise<RateFigure[]> {
  const copies = JSON.parse(order.tax_rates) as RateFigure[];
  // Most orders need no other rate, and so no query.
  let today: readonly RateFigure[] = [{ id: STANDARD_RATE, rate: scope.shop.tax_rate }];
  for (const { tax_rate_id, position } of lines) {
    if (findRate(copies, tax_rate_id)) continue;
    if (!findRate(today, tax_rate_id)) today = await taxRatesOf(scope);
    const figure = findRate(today, tax_rate_id);
    if (!figure) throw rateGone(`lines.${position}.tax_rate_id`);
    copies.push({ id: figure.id, rate: figure.rate });
  }
  return copies;
}
