import type { Author } from '@optical-shop/domain/authors';
import {
  orderSummarySchema,
  type Order,
  type OrderLine,
  type OrderSummary,
  type StatusEvent,
} from '@optical-shop/domain/orders';
import { parseCopy } from '@optical-shop/domain/prescriptions';
import { taxesOf } from '@optical-shop/domain/pricing';
import type { RateFigure } from '@optical-shop/domain/tax-rates';
import { e164Of } from '../customers/phones';
import { isWalkIn } from '../customers/walk-in';
import type { WithAuthor } from '../db/authors';
import { pairsOf } from './pairs';
import type { PartyColumns } from './parties';
import { changedPrescriptions } from './prescription-copies';
import type { LineRow, OrderRow, OrderTables, PayerColumns } from './tables';

export interface CustomerOnOrder {
  customer_name: string;
  customer_phone: string | null;
  phone_key: string | null;
}

/** An order's row, with the names that its ids stand for. */
export interface OrderHead extends OrderRow, CustomerOnOrder, Author {
  doctor_name: string | null;
  remake_of_no: string | null;
}

export type OrderParts = Pick<
  Order,
  | 'lines'
  | 'payments'
  | 'refunds'
  | 'returns'
  | 'credits'
  | 'credit_notes'
  | 'history'
  | 'status_events'
  | 'remade_as'
>;

/** The half of an order's columns that a list needs. */
export const SUMMARY_COLUMNS = [
  ...orderSummarySchema
    .omit({ customer_name: true, customer_phone: true, walk_in: true, payer: true })
    .keyof().options,
  ...(['number', 'contact_prescription_changed'] as const),
  ...(['payer_name', 'payer_amount', 'payer_reference'] as const),
];
type SummaryRow = Pick<OrderRow, (typeof SUMMARY_COLUMNS)[number]> & CustomerOnOrder;

function shownDifferently(
  row: SummaryRow,
): Pick<OrderSummary, 'customer_phone' | 'prescription_changed' | 'walk_in' | 'payer'> {
  return {
    customer_phone: row.customer_phone ?? '',
    prescription_changed: changedPrescriptions(row).length > 0,
    walk_in: isWalkIn(row),
    payer: payerOf(row),
  };
}

export function payerOf(row: Omit<PayerColumns, 'payer_key'>): Order['payer'] {
  const { payer_name: name, payer_amount: amount, payer_reference: reference } = row;
  return name === null ? null : { name, amount, reference };
}

export function presentSummary(row: SummaryRow): OrderSummary {
  return Object.assign(row, shownDifferently(row));
}

export function presentOrder(head: OrderHead, parts: OrderParts): Order {
  const { remake_of, remake_of_no, remake_reason } = head;
  return {
    customer_phone_e164: e164Of(head.phone_key),
    ...head,
    ...parts,
    ...shownDifferently(head),
    prices_include_tax: head.prices_include_tax === 1,
    tax_rates: JSON.parse(head.tax_rates) as RateFigure[],
    taxes: taxesOf(parts.lines),
    ...partiesOf(head),
    issued: JSON.parse(head.issued ?? 'null') as Order['issued'],
    prescription: parseCopy(head.prescription),
    contact_prescription: parseCopy(head.contact_prescription),
    changed_prescriptions: changedPrescriptions(head),
    pairs: pairsOf(head),
    remake: remake_of
      ? {
          order_id: remake_of,
          order_no: remake_of_no ?? '',
          reason: remake_reason ?? '',
          pair: head.remake_pair,
        }
      : null,
  };
}

export function partiesOf(row: PartyColumns): Pick<Order, 'seller' | 'buyer' | 'tax_names'> {
  const { tax_name, tax_first_half, tax_second_half } = row;
  return {
    tax_names: { tax_name, tax_first_half, tax_second_half },
    seller: { name: row.seller_name, address: row.seller_address, tax_id: row.seller_tax_id },
    buyer: { name: row.buyer_name, address: row.buyer_address, tax_id: row.buyer_tax_id },
  };
}

export function presentLine(row: LineRow, item?: Pick<OrderLine, 'sku' | 'category'>): OrderLine {
  const { sku = null, category = null } = item ?? {};
  return {
    sku,
    category,
    ...row,
    tax_rate_chosen: row.tax_rate_chosen === 1,
    made_to_order: row.made_to_order === 1,
  };
}

export function presentEvent(row: WithAuthor<OrderTables['status_events']>): StatusEvent {
  const { id, order_id, from_status: from, to_status: to } = row;
  return {
    id,
    order_id,
    from,
    to,
    reason: row.reason,
    at: row.created_at,
    by: row.created_by,
    by_email: row.created_by_email,
    by_name: row.created_by_name,
  };
}
