import { EYES, type Order, type OrderLine } from '../orders';
import {
  paragraphs,
  present,
  table,
  warning,
  wordsFor,
  type Block,
  type Reader,
  type ShopDocument,
} from './model';
import { prescriptionTable } from './prescription';

/** It may leave the shop, so it has no prices and no phone number. */
export function labTicket(reader: Reader, order: Order): ShopDocument {
  const word = wordsFor(reader);
  const { prescription, remake } = order;
  const frames = order.lines.filter(({ category }) => category === 'frame');
  const others = order.lines.filter((line) => !frames.includes(line));
  return {
    title: word('doc_lab_ticket'),
    reference: order.order_no,
    subject: order.customer_name,
    barcode: orderBarcode(order.order_no, reader.shop.invoice_prefix),
    facts: [
      [word('doc_customer'), order.customer_name],
      [word('doc_date'), reader.day(order.day)],
      [word('doc_due_date'), reader.day(order.due_date)],
      [word('doc_doctor'), order.doctor_name],
      [word('doc_remake_of'), remake?.order_no],
    ],
    blocks: present([
      order.status === 'cancelled' && warning(word('doc_was_cancelled')),
      order.prescription_changed && warning(word('doc_prescription_changed')),
      prescription
        ? prescriptionTable(reader, prescription, { title: word('doc_prescription'), large: true })
        : paragraphs(word('doc_prescription'), [word('doc_no_prescription')]),
      fittingHeights(reader, order),
      goods(reader, word('doc_frame'), frames),
      goods(reader, word('doc_lenses'), byEye(others)),
      paragraphs(word('doc_notes'), [remake?.reason, order.notes, prescription?.notes]),
    ]),
  };
}

/** Code 128 holds ASCII only. With a prefix such as "Nº", the digits alone find the order. */
function orderBarcode(orderNo: string, prefix: string): string | undefined {
  if (/^[ -~]+$/.test(orderNo)) return orderNo;
  const digits = orderNo.slice(prefix.length);
  return orderNo.startsWith(prefix) && /^\d+$/.test(digits) ? digits : undefined;
}

function fittingHeights(reader: Reader, order: Order): Block | null {
  const word = wordsFor(reader);
  const heights = { right: order.r_fitting_height, left: order.l_fitting_height };
  const given = EYES.filter((eye) => heights[eye] !== null).map(
    (eye) => `${word(`doc_${eye}`)} ${heights[eye]} mm`,
  );
  return paragraphs(word('doc_fitting_height'), [given.join(' · ')]);
}

function byEye(lines: OrderLine[]): OrderLine[] {
  return [...EYES, null].flatMap((eye) => lines.filter((line) => line.eye === eye));
}

function goods(reader: Reader, title: string, lines: OrderLine[]): Block | null {
  const word = wordsFor(reader);
  return table({
    title,
    columns: [
      { heading: word('doc_eye'), optional: true },
      { heading: word('doc_description') },
      { heading: word('doc_sku'), optional: true },
      { heading: word('doc_qty'), kind: 'figure' },
    ],
    rows: lines.map(({ eye, description, sku, qty }) => [
      eye && word(`doc_${eye}`),
      description,
      sku,
      qty,
    ]),
  });
}
