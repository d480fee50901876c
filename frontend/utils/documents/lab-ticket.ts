import { EYES, type Order, type OrderLine } from '@optical-shop/domain/orders';
import { barcode, fitsBarcode } from './barcode';
import { printedPage, section, table, typed, warning, type Paper } from './frame';
import { html, type Content } from './markup';
import { prescriptionTable } from './prescription-table';

/** It may leave the shop, so it has no prices and no phone number. */
export function labTicketHtml(paper: Paper, order: Order): string {
  const { t, day } = paper;
  const { prescription, remake } = order;
  const frames = order.lines.filter(({ category }) => category === 'frame');
  const notes = [remake?.reason, order.notes, prescription?.notes].filter(Boolean);
  return printedPage(paper, {
    title: t('documents.labTicket'),
    reference: order.order_no,
    mark: orderBarcode(order.order_no, paper.shop.invoice_prefix),
    facts: [
      [t('documents.customer'), order.customer_name],
      [t('documents.date'), day(order.day)],
      [t('documents.dueDate'), day(order.due_date)],
      [t('documents.doctor'), order.doctor_name],
      [t('documents.remakeOf'), remake?.order_no],
    ],
    body: [
      order.status === 'cancelled' && warning(t('documents.cancelled')),
      order.prescription_changed && warning(t('documents.prescriptionChanged')),
      section(
        t('documents.prescription'),
        prescription
          ? html`<div class="large">${prescriptionTable(paper, prescription)}</div>`
          : t('documents.noPrescription'),
      ),
      fittingHeights(paper, order),
      goods(paper, t('common.categories.frame'), frames),
      goods(
        paper,
        t('documents.lenses'),
        byEye(order.lines.filter((line) => !frames.includes(line))),
      ),
      notes.length > 0 &&
        section(
          t('documents.notes'),
          notes.map((note) => html`<p>${typed(note)}</p>`),
        ),
    ],
  });
}

/** Code 128 holds ASCII only. With a prefix such as "Nº", the digits alone find the order. */
function orderBarcode(orderNo: string, prefix: string): Content {
  if (fitsBarcode(orderNo)) return barcode(orderNo);
  const digits = orderNo.slice(prefix.length);
  return orderNo.startsWith(prefix) && /^\d+$/.test(digits) && barcode(digits);
}

function fittingHeights({ t }: Paper, order: Order): Content {
  const heights = { right: order.r_fitting_height, left: order.l_fitting_height };
  const given = EYES.filter((eye) => heights[eye] !== null).map(
    (eye) => `${t(`documents.eyes.${eye}`)} ${heights[eye]} mm`,
  );
  return given.length > 0 && section(t('documents.fittingHeight'), given.join(' · '));
}

function byEye(lines: OrderLine[]): OrderLine[] {
  return [...EYES, null].flatMap((eye) => lines.filter((line) => line.eye === eye));
}

function goods({ t }: Paper, title: string, lines: OrderLine[]): Content {
  if (lines.length === 0) return null;
  const hasEyes = lines.some(({ eye }) => eye);
  const columns = [
    { heading: t('documents.eye') },
    { heading: t('documents.description') },
    { heading: t('documents.sku') },
    { heading: t('documents.qty'), figure: true },
  ];
  const rows = lines.map(({ eye, description, sku, qty }) => [
    eye && html`<b>${t(`documents.eyes.${eye}`)}</b>`,
    description,
    sku,
    qty,
  ]);
  const from = hasEyes ? 0 : 1;
  return section(
    title,
    table(
      columns.slice(from),
      rows.map((row) => row.slice(from)),
    ),
  );
}
