import type { SupplierOrder } from '../suppliers';
import { paragraphs, present, table, wordsFor, type Reader, type ShopDocument } from './model';

export function supplierOrderDocument(reader: Reader, order: SupplierOrder): ShopDocument {
  const word = wordsFor(reader);
  const { supplier } = order;
  const goods = table({
    columns: [
      { heading: word('doc_description') },
      { heading: word('doc_brand_of_goods'), kind: 'aside' },
      { heading: word('doc_sku') },
      { heading: word('doc_barcode'), optional: true },
      { heading: word('doc_qty'), kind: 'figure' },
      { heading: word('doc_unit_price'), kind: 'figure' },
      { heading: word('doc_amount'), kind: 'figure' },
    ],
    rows: order.lines.map(({ item, qty, unit_cost }) => [
      item.name,
      item.brand && !item.name.includes(item.brand) ? item.brand : null,
      item.sku,
      item.barcode,
      qty,
      { amount: unit_cost },
      { amount: qty * unit_cost },
    ]),
    sums: [word('doc_total'), null, null, null, order.units, null, { amount: order.total }],
  });
  return {
    title: word('doc_supplier_order'),
    reference: order.order_no,
    subject: supplier.name,
    facts: [
      [word('doc_supplier'), supplier.name],
      [word('doc_phone'), supplier.phone],
      [word('doc_supplier_email'), supplier.email],
      [word('doc_date'), reader.day(order.day)],
    ],
    blocks: present([goods, paragraphs(word('doc_notes'), [order.note])]),
  };
}
