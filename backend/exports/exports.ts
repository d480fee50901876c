import {
  CONTACT_LENS_COLUMNS,
  PRESCRIPTION_COLUMNS,
  SECOND_PRISM_COLUMNS,
  type ExportName,
  type ImportKind,
} from '@optical-shop/domain/imports';
import { sql, type SelectQueryBuilder } from 'kysely';
import { isPerson } from '../customers/walk-in';
import { shownName } from '../db/authors';
import { unindexedShopCheck } from '../db/scoping';
import { CSV_BATCH, csvFile, csvTable } from '../http/csv';
import type { FileAnswer } from '../http/files';
import type { Scope } from '../http/scope';
import { payerOfEntry } from '../payments/takings';

const AMOUNTS =
  /^(cost|price|(sub)?total|discount|tax|paid|returned|refunded|(payer_|customer_)?balance|refund_due|(payer_)?amount)$/;

const COLUMNS: Record<ExportName, readonly string[]> = {
  customers: [
    'name',
    'phone',
    'email',
    'birth_date',
    'gender',
    'notes',
    'active',
    ...PRESCRIPTION_COLUMNS,
    'address',
    'tax_id',
    ...SECOND_PRISM_COLUMNS,
  ],
  prescriptions: [
    'customer',
    'phone',
    'doctor',
    ...PRESCRIPTION_COLUMNS,
    ...SECOND_PRISM_COLUMNS,
    ...CONTACT_LENS_COLUMNS,
  ],
  doctors: ['name', 'clinic', 'phone', 'registration_no', 'commission_pct', 'active'],
  items: [
    'sku',
    'barcode',
    'name',
    'category',
    'brand',
    'cost',
    'price',
    'quantity',
    'reorder_level',
    'active',
    'tax_rate',
    'tax_rate_name',
    'tax_code',
  ],
  orders: [
    'order_no',
    'day',
    'status',
    'customer',
    'phone',
    'doctor',
    'due_date',
    'subtotal',
    'discount',
    'tax_rate',
    'tax',
    'total',
    'paid',
    'returned',
    'refunded',
    'balance',
    'refund_due',
    'lines',
    'notes',
    'payer_name',
    'payer_reference',
    'payer_amount',
    'payer_balance',
    'customer_balance',
  ],
  payments: [
    'kind',
    'paid_at',
    'order_no',
    'customer',
    'method',
    'amount',
    'note',
    'entered_by',
    'voided_at',
    'void_reason',
    'entered_by_name',
    'method_name',
    'payer_name',
  ],
};

type Rows = AsyncIterable<object>;

/** Ids are in the order of time. The query runs once its first row is asked for. */
function oldestFirst<Schema, From extends keyof Schema, Row extends object>(
  query: SelectQueryBuilder<Schema, From, Row>,
  table: string,
): Rows {
  return query.orderBy(sql.ref(`${table}.id`)).stream(CSV_BATCH);
}

const phone = sql<string>`coalesce(customers.phone, contacts.phone)`.as('phone');
const PRESCRIPTION = [
  'rx.date as prescription_date',
  'rx.notes as prescription_notes',
  'rx.kind as prescription_kind',
] as const;

function sourcesOf({ db, shop }: Scope, name: ExportName): Rows[] {
  const customers = db
    .selectFrom('customers')
    .leftJoin('customers as contacts', 'contacts.id', 'customers.contact_id')
    .select(phone);
  switch (name) {
    case 'customers': {
      const newest = db
        .selectFrom('prescriptions')
        .select('id')
        .where('customer_id', '=', sql.ref<string>('customers.id'))
        .where('kind', '=', 'glasses')
        .orderBy('date', 'desc')
        .orderBy('id', 'desc')
        .limit(1);
      const all = customers
        .leftJoin('prescriptions as rx', (join) => join.on('rx.id', '=', newest))
        // Where a name comes twice, the later column wins.
        .selectAll('rx')
        .select([
          'customers.name',
          'customers.email',
          'customers.birth_date',
          'customers.gender',
          'customers.notes',
          'customers.address',
          'customers.tax_id',
          'customers.active',
          ...PRESCRIPTION,
        ])
        .where(isPerson(shop))
        .where(unindexedShopCheck(shop.id, 'customers.shop_id'));
      // Those who hold a phone come first, so that an import finds them before their families.
      return (['is', 'is not'] as const).map((test) =>
        oldestFirst(all.where('customers.contact_id', test, null), 'customers'),
      );
    }
    case 'prescriptions':
      return [
        oldestFirst(
          customers
            .innerJoin('prescriptions as rx', 'rx.customer_id', 'customers.id')
            .leftJoin('doctors', 'doctors.id', 'rx.doctor_id')
            .selectAll('rx')
            .select(['customers.name as customer', 'doctors.name as doctor', ...PRESCRIPTION])
            .where(unindexedShopCheck(shop.id, 'rx.shop_id')),
          'rx',
        ),
      ];
    case 'doctors':
      return [
        oldestFirst(db.selectFrom(name).selectAll().where(unindexedShopCheck(shop.id)), name),
      ];
    case 'items':
      return [
        oldestFirst(
          db
            .selectFrom('inventory_items as items')
            .leftJoin('tax_rates', 'tax_rates.id', 'items.tax_rate_id')
            .selectAll('items')
            .select(({ fn, val }) => [
              fn.coalesce('tax_rates.rate', val(shop.tax_rate)).as('tax_rate'),
              'tax_rates.name as tax_rate_name',
            ])
            .where(unindexedShopCheck(shop.id, 'items.shop_id')),
          'items',
        ),
      ];
    case 'orders': {
      const lines = sql<string>`(select string_agg(qty || ' × ' || description, '; ' order by position) from order_lines where order_id = orders.id)`;
      return [
        oldestFirst(
          customers
            .innerJoin('orders', 'orders.customer_id', 'customers.id')
            .leftJoin('doctors', 'doctors.id', 'orders.doctor_id')
            .selectAll('orders')
            .select(['customers.name as customer', 'doctors.name as doctor', lines.as('lines')])
            .where(unindexedShopCheck(shop.id, 'orders.shop_id')),
          'orders',
        ),
      ];
    }
    case 'payments':
      return (['payment', 'refund'] as const).map((kind) =>
        oldestFirst(
          db
            .selectFrom(db.dynamic.table(`${kind}s` as const).as('entries'))
            .innerJoin('orders', 'orders.id', 'entries.order_id')
            .innerJoin('customers', 'customers.id', 'orders.customer_id')
            .innerJoin('users', 'users.id', 'entries.created_by')
            .selectAll('entries')
            .select([
              sql.lit(kind).as('kind'),
              'order_no',
              payerOfEntry(kind),
              sql`case method when 'transfer' then ${shop.transfer_name} when 'other' then ${shop.other_method_name} end`.as(
                'method_name',
              ),
              'customers.name as customer',
              'users.email as entered_by',
              shownName().as('entered_by_name'),
            ])
            .where(unindexedShopCheck(shop.id, 'entries.shop_id')),
          'entries',
        ),
      );
  }
}

async function* oneAfterAnother(sources: readonly Rows[]): Rows {
  for (const rows of sources) yield* rows;
}

function kindOf(column: string): 'amount' | 'power' | 'plain' {
  if (AMOUNTS.test(column)) return 'amount';
  return /_(sph|cyl|add|prism2?)$/.test(column) ? 'power' : 'plain';
}

export function exportTable(scope: Scope, name: ExportName): Promise<FileAnswer> {
  const columns = Object.fromEntries(
    COLUMNS[name].map((column) => [column, kindOf(column)] as const),
  );
  return csvTable(name, scope.shop.currency, oneAfterAnother(sourcesOf(scope, name)), columns);
}

/** Only the header, so that no made-up row can be imported by mistake. */
export function importTemplate({ shop }: Scope, kind: ImportKind): FileAnswer {
  return csvFile(`${kind}-template`, shop.currency, [
    COLUMNS[kind].filter((column) => column !== 'active'),
  ]);
}
