import type { TaxNames } from '@optical-shop/domain/order-history';
import type { NewOrder } from '@optical-shop/domain/order-requests';
import type { Shop } from '@optical-shop/domain/shops';
import type { CustomerRow } from '../customers/tables';
import { walkInName } from '../customers/walk-in';
import type { Bit, ShopRow } from '../db/columns';
import { preparedQuery, type Parameter } from '../db/prepared-query';
import { found, invalidField } from '../http/refusal';
import type { Scope } from '../http/scope';
import { CUSTOMER_ON_ORDER } from './customer-on-order';
import { pairsOf } from './pairs';
import type { CustomerOnOrder, OrderHead } from './present';
import type { OrderRow } from './tables';

export function refuseInactive(field: string, name: string, active: Bit): void {
  if (!active) throw invalidField(field, { key: 'inactive', values: { name } });
}

const customerOnOrder = preparedQuery((db, parameter: Parameter<ShopRow>) =>
  db
    .selectFrom('customers')
    .leftJoin('customers as contacts', 'contacts.id', 'customers.contact_id')
    .select([...CUSTOMER_ON_ORDER, 'customers.active', 'customers.address', 'customers.tax_id'])
    .where('customers.id', '=', parameter('id'))
    .where('customers.shop_id', '=', parameter('shop_id')),
);

type Buyer = Pick<CustomerRow, 'address' | 'tax_id'> & CustomerOnOrder;

export async function orderingCustomer({ db, shop }: Scope, id: string): Promise<Buyer> {
  const [row] = (await customerOnOrder(db, { id, shop_id: shop.id })).rows;
  const { active, ...customer } = found(row, 'customer_id');
  refuseInactive('customer_id', customer.customer_name, active);
  return customer;
}

export async function walkInBuyer(scope: Scope): Promise<Buyer> {
  const customer_name = await walkInName(scope);
  return { customer_name, customer_phone: null, phone_key: null, address: null, tax_id: null };
}

type Party = Pick<CustomerRow, 'name' | 'address' | 'tax_id'>;
export type PartyColumns = Pick<OrderRow, `${'seller' | 'buyer'}_${keyof Party}`> & TaxNames;

/** The order's own copy of whom its invoice names, and of what it calls the tax. */
export function partyColumns(
  seller: Pick<Shop, keyof Party> & Partial<TaxNames>,
  buyer: Party,
): PartyColumns {
  return {
    seller_name: seller.name,
    seller_address: seller.address,
    seller_tax_id: seller.tax_id,
    tax_name: seller.tax_name ?? null,
    tax_first_half: seller.tax_first_half ?? null,
    tax_second_half: seller.tax_second_half ?? null,
    buyer_name: buyer.name,
    buyer_address: buyer.address,
    buyer_tax_id: buyer.tax_id,
  };
}

/** The doctor, and the commission as it stands today, which the order keeps. */
export async function referral(
  { db, shop }: Scope,
  doctorId: string | null,
): Promise<Pick<OrderRow, 'doctor_id' | 'commission_pct'> & Pick<OrderHead, 'doctor_name'>> {
  if (doctorId === null) return { doctor_id: null, doctor_name: null, commission_pct: 0 };
  const row = await db
    .selectFrom('doctors')
    .select(['name', 'commission_pct', 'active'])
    .where('id', '=', doctorId)
    .where('shop_id', '=', shop.id)
    .executeTakeFirst();
  const { name, commission_pct, active } = found(row, 'doctor_id');
  refuseInactive('doctor_id', name, active);
  return { doctor_id: doctorId, doctor_name: name, commission_pct };
}

export async function remakeLink(
  { db, shop }: Scope,
  remake: NewOrder['remake'],
  customerId: string,
): Promise<Pick<OrderHead, 'remake_of' | 'remake_of_no' | 'remake_reason' | 'remake_pair'>> {
  if (!remake)
    return { remake_of: null, remake_pair: null, remake_of_no: null, remake_reason: null };
  const row = await db
    .selectFrom('orders')
    .select(['order_no', 'customer_id', 'pairs'])
    .where('id', '=', remake.order_id)
    .where('shop_id', '=', shop.id)
    .executeTakeFirst();
  const first = found(row, 'remake.order_id');
  if (first.customer_id !== customerId)
    throw invalidField('remake.order_id', { key: 'remake_of_another' });
  const { pair = null } = remake;
  if (pair !== null && !pairsOf(first)[pair])
    throw invalidField('remake.pair', { key: 'no_such_pair' });
  return {
    remake_of: remake.order_id,
    remake_pair: pair,
    remake_of_no: first.order_no,
    remake_reason: remake.reason,
  };
}
