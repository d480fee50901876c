import type { Language } from '@optical-shop/domain/messages';
import type { Order } from '@optical-shop/domain/orders';
import type { Refund } from '@optical-shop/domain/payments';
import type { PrescriptionValues } from '@optical-shop/domain/prescriptions';
import { csvFile, type CsvCell } from '../http/csv';
import type { FileAnswer } from '../http/files';
import type { Scope } from '../http/scope';

const ENGLISH = {
  invoice: 'Invoice',
  shop: 'Shop',
  address: 'Address',
  phone: 'Phone',
  taxId: 'Tax ID',
  date: 'Date',
  dueDate: 'Due date',
  status: 'Status',
  customer: 'Customer',
  currency: 'Currency',
  description: 'Description',
  eye: 'Eye',
  qty: 'Quantity',
  unitPrice: 'Unit price',
  amount: 'Amount',
  subtotal: 'Subtotal',
  discount: 'Discount',
  taxRate: 'Tax rate %',
  tax: 'Tax',
  total: 'Total',
  payment: 'Payment',
  return: 'Return',
  refund: 'Refund',
  paid: 'Paid',
  returned: 'Returned',
  refunded: 'Refunded',
  balance: 'Balance',
  refundDue: 'Refund due',
  prescription: 'Prescription',
  right: 'Right',
  left: 'Left',
  sph: 'SPH',
  cyl: 'CYL',
  axis: 'AXIS',
  add: 'ADD',
  pd: 'PD',
  nearPd: 'Near PD',
  prism: 'Prism',
  base: 'Base',
  up: 'Up',
  down: 'Down',
  in: 'In',
  out: 'Out',
  cash: 'Cash',
  card: 'Card',
  transfer: 'Transfer',
  other: 'Other',
  pending: 'Pending',
  ready: 'Ready',
  delivered: 'Delivered',
  cancelled: 'Cancelled',
};
type Words = typeof ENGLISH;

const WORDS: Record<Language, Words> = {
  en: ENGLISH,
  es: {
    invoice: 'Factura',
    shop: 'Tienda',
    address: 'Dirección',
    phone: 'Teléfono',
    taxId: 'NIF',
    date: 'Fecha',
    dueDate: 'Fecha de entrega',
    status: 'Estado',
    customer: 'Cliente',
    currency: 'Moneda',
    description: 'Descripción',
    eye: 'Ojo',
    qty: 'Cantidad',
    unitPrice: 'Precio unitario',
    amount: 'Importe',
    subtotal: 'Subtotal',
    discount: 'Descuento',
    taxRate: 'Impuesto %',
    tax: 'Impuesto',
    total: 'Total',
    payment: 'Pago',
    return: 'Devolución',
    refund: 'Reembolso',
    paid: 'Pagado',
    returned: 'Devuelto',
    refunded: 'Reembolsado',
    balance: 'Saldo',
    refundDue: 'Reembolso pendiente',
    prescription: 'Receta',
    right: 'Derecho',
    left: 'Izquierdo',
    sph: 'ESF',
    cyl: 'CIL',
    axis: 'EJE',
    add: 'ADD',
    pd: 'DP',
    nearPd: 'DP de cerca',
    prism: 'Prisma',
    base: 'Base',
    up: 'Superior',
    down: 'Inferior',
    in: 'Nasal',
    out: 'Temporal',
    cash: 'Efectivo',
    card: 'Tarjeta',
    transfer: 'Transferencia',
    other: 'Otro',
    pending: 'Pendiente',
    ready: 'Listo',
    delivered: 'Entregado',
    cancelled: 'Cancelado',
  },
};

const WIDTH = 8;

export function invoiceCsv({ shop, language }: Scope, order: Order): FileAnswer {
  const words = WORDS[language];
  const rows: CsvCell[][] = [
    [words.invoice, order.order_no],
    [words.shop, shop.name],
    [words.address, shop.address],
    [words.phone, shop.phone],
    [words.taxId, shop.tax_id],
    [words.date, order.day],
    [words.dueDate, order.due_date],
    [words.status, words[order.status]],
    [words.customer, order.customer_name, order.customer_phone],
    [words.currency, shop.currency],
    [],
    [words.description, words.eye, words.qty, words.unitPrice, words.amount],
    ...order.lines.map((line) => [
      line.description,
      line.eye && words[line.eye],
      line.qty,
      { amount: line.unit_price },
      { amount: line.line_total },
    ]),
    [],
    ...moneyRows(words, order),
    ...(order.prescription ? [[], ...prescriptionRows(words, order.prescription)] : []),
  ];
  // Strict readers want every row as wide as the first.
  const padded = rows.map((row) => Array.from({ length: WIDTH }, (_, cell) => row[cell] ?? null));
  return csvFile(`${words.invoice}-${order.order_no}`, shop.currency, padded);
}

/** Each amount stands in the column of the lines' amounts. */
function moneyRows(words: Words, order: Order): CsvCell[][] {
  const sum = (label: string, amount: number): CsvCell[] => [label, null, null, null, { amount }];
  const entry = (label: string, { paid_at, method, amount }: Refund): CsvCell[] => [
    label,
    paid_at,
    words[method],
    null,
    { amount },
  ];
  return [
    sum(words.subtotal, order.subtotal),
    sum(words.discount, order.discount),
    [words.taxRate, null, null, null, order.tax_rate],
    sum(words.tax, order.tax),
    sum(words.total, order.total),
    ...order.payments
      .filter(({ voided_at }) => !voided_at)
      .map((payment) => entry(words.payment, payment)),
    ...order.returns.map(({ day, reason, amount }) => [
      words.return,
      day,
      reason,
      null,
      { amount },
    ]),
    ...order.refunds.map((refund) => entry(words.refund, refund)),
    sum(words.paid, order.paid),
    sum(words.returned, order.returned),
    sum(words.refunded, order.refunded),
    sum(words.balance, order.balance),
    sum(words.refundDue, order.refund_due),
  ];
}

function prescriptionRows(words: Words, values: PrescriptionValues): CsvCell[][] {
  const figures = ['sph', 'cyl', 'axis', 'add', 'pd', 'prism'] as const;
  const eyeRow = (label: string, side: 'r' | 'l'): CsvCell[] => {
    const base = values[`${side}_base`];
    return [label, ...figures.map((figure) => values[`${side}_${figure}`]), base && words[base]];
  };
  return [
    [words.prescription, values.date],
    [words.eye, ...figures.map((figure) => words[figure]), words.base],
    eyeRow(words.right, 'r'),
    eyeRow(words.left, 'l'),
    [words.pd, values.pd],
    [words.nearPd, values.near_pd],
  ];
}
