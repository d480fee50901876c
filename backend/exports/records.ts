import { UNDATED } from '@optical-shop/domain/days';
// The tables that can be imported again. Ids are in the order of time, so each is oldest first.
import {
  CONTACT_LENS_COLUMNS,
  PRESCRIPTION_COLUMNS,
  SECOND_PRISM_COLUMNS,
} from '@optical-shop/domain/imports';
import { sql } from 'kysely';
import { isPerson } from '../customers/walk-in';
import { unindexedShopCheck } from '../db/scoping';
import { columnsOf, keyOf, PHONE, WITH_CONTACT, type Columns, type ExportTable } from './table';

const POWERS = ['sph', 'cyl', 'add', 'prism', 'prism2'].flatMap((name) => [
  `r_${name}`,
  `l_${name}`,
]);
const RENAMED: Columns = {
  prescription_date: ['plain', sql`nullif(rx.date, ${sql.lit(UNDATED)})`],
  prescription_notes: ['plain', sql`rx.notes`],
  prescription_kind: ['plain', sql`rx.kind`],
};

function ofPrescription(names: readonly string[]): Columns {
  return Object.fromEntries(
    names.map((name) => [name, RENAMED[name] ?? [POWERS.includes(name) ? 'power' : 'plain', 'rx']]),
  );
}

const DOCTOR: Columns = { doctor: ['plain', sql`doctors.name`] };
const WITH_DOCTOR = sql`left join doctors on doctors.id = rx.doctor_id`;
const KEYS: Columns = {
  customer_key: keyOf('customers'),
  prescription_key: keyOf('rx'),
  doctor_key: keyOf('doctors'),
};

export const customers: ExportTable = {
  columns: {
    name: ['plain', 'customers'],
    phone: PHONE,
    ...columnsOf('customers', 'plain', ['email', 'birth_date', 'gender', 'notes', 'active']),
    ...ofPrescription(PRESCRIPTION_COLUMNS),
    ...columnsOf('customers', 'plain', ['address', 'tax_id']),
    ...ofPrescription(SECOND_PRISM_COLUMNS),
    ...DOCTOR,
    do_not_contact: ['plain', 'customers'],
    ...KEYS,
  },
  // Those who hold a phone come first, so that an import finds them before their families.
  sources: ({ shop }) =>
    [sql`is null`, sql`is not null`].map((test) => ({
      from: sql`from customers ${WITH_CONTACT}
        left join prescriptions as rx on rx.id = (
          select id from prescriptions where customer_id = customers.id and kind = 'glasses'
          order by date desc, id desc limit 1
        ) ${WITH_DOCTOR}
        where ${unindexedShopCheck(shop.id, 'customers.shop_id')} and ${isPerson(shop)}
          and customers.contact_id ${test}
        order by customers.id`,
    })),
};

export const prescriptions: ExportTable = {
  columns: {
    customer: ['plain', sql`customers.name`],
    phone: PHONE,
    ...DOCTOR,
    ...ofPrescription([...PRESCRIPTION_COLUMNS, ...SECOND_PRISM_COLUMNS, ...CONTACT_LENS_COLUMNS]),
    birth_date: ['plain', 'customers'],
    ...KEYS,
  },
  sources: ({ shop }) => [
    {
      from: sql`from prescriptions as rx
        join customers on customers.id = rx.customer_id ${WITH_CONTACT} ${WITH_DOCTOR}
        where ${unindexedShopCheck(shop.id, 'rx.shop_id')} order by rx.id`,
    },
  ],
};

export const doctors: ExportTable = {
  columns: {
    ...columnsOf('doctors', 'plain', ['name', 'clinic', 'phone', 'registration_no']),
    ...columnsOf('doctors', 'plain', ['commission_pct', 'active']),
    doctor_key: keyOf('doctors'),
  },
  sources: ({ shop }) => [
    { from: sql`from doctors where ${unindexedShopCheck(shop.id)} order by id` },
  ],
};

export const items: ExportTable = {
  columns: {
    ...columnsOf('items', 'plain', ['sku', 'barcode', 'name', 'category', 'brand']),
    ...columnsOf('items', 'amount', ['cost', 'price']),
    ...columnsOf('items', 'plain', ['quantity', 'reorder_level', 'active']),
    tax_rate: ['plain', sql`coalesce(tax_rates.rate, shops.tax_rate)`],
    tax_rate_name: ['plain', sql`tax_rates.name`],
    ...columnsOf('items', 'plain', ['tax_code', 'made_to_order']),
    ...columnsOf('items', 'power', ['sph', 'cyl']),
    days_of_wear: ['plain', 'items'],
    supplier: ['plain', sql`suppliers.name`],
  },
  sources: ({ shop }) => [
    {
      from: sql`from inventory_items as items
        join shops on shops.id = items.shop_id
        left join suppliers on suppliers.id = items.supplier_id
        left join tax_rates on tax_rates.id = items.tax_rate_id
        where ${unindexedShopCheck(shop.id, 'items.shop_id')} order by items.id`,
    },
  ],
};
