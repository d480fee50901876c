import type { Order, OrderLine } from '@optical-shop/domain/orders';
import type { Refund } from '@optical-shop/domain/payments';
import { printedPage, section, table, typed, warning, type Paper } from './frame';
import { html, type Content, type Markup } from './markup';
import { prescriptionTable } from './prescription-table';

export function invoiceHtml(paper: Paper, order: Order): string {
  const { t, day } = paper;
  return printedPage(paper, {
    title: t('documents.invoice'),
    reference: order.order_no,
    facts: [
      [t('documents.customer'), order.customer_name],
      [t('documents.phone'), order.customer_phone],
      [t('documents.date'), day(order.day)],
      [t('documents.dueDate'), day(order.due_date)],
      [t('documents.remakeOf'), order.remake?.order_no],
    ],
    body: [
      order.status === 'cancelled' && warning(t('documents.cancelled')),
      html`<section>${linesTable(paper, order.lines)}</section>`,
      totals(paper, order),
      history(paper, order),
      order.prescription &&
        section(t('documents.prescription'), prescriptionTable(paper, order.prescription)),
    ],
  });
}

function linesTable({ t, money }: Paper, lines: OrderLine[]): Markup {
  const columns = [
    { heading: t('documents.description') },
    { heading: t('documents.qty'), figure: true },
    { heading: t('documents.unitPrice'), figure: true },
    { heading: t('documents.amount'), figure: true },
  ];
  const rows = lines.map((line) => {
    const aside = [line.eye && t(`documents.eyes.${line.eye}`), line.sku].filter(Boolean);
    return [
      html`${typed(line.description)} <span class="quiet">${typed(aside.join(' · '))}</span>`,
      line.qty,
      money(line.unit_price),
      money(line.line_total),
    ];
  });
  return table(columns, rows);
}

/** Read from the top, the figures add up to the last one. */
function totals({ t, money, locale }: Paper, order: Order): Markup {
  const row = (label: string, amount: number, look = ''): Markup =>
    html`<tr class="${look}"><td>${label}</td><td class="figure">${money(amount)}</td></tr>`;
  const unlessZero = (label: string, amount: number): Content => amount !== 0 && row(label, amount);
  const rows = [
    row(t('documents.subtotal'), order.subtotal),
    unlessZero(t('documents.discount'), -order.discount),
    row(t('documents.tax', { rate: order.tax_rate.toLocaleString(locale) }), order.tax),
    row(t('documents.total'), order.total, 'sum'),
    order.status === 'cancelled' && unlessZero(t('common.statuses.cancelled'), -order.total),
    unlessZero(t('documents.returned'), -order.returned),
    unlessZero(t('documents.paid'), -order.paid),
    unlessZero(t('documents.refunded'), order.refunded),
    order.refund_due > 0
      ? row(t('documents.refundDue'), order.refund_due, 'sum')
      : row(t('documents.balance'), order.balance, 'sum'),
  ];
  return html`<table class="totals together">${rows}</table>`;
}

/** A voided payment was the shop's own slip, so the customer's copy leaves it out. */
function history({ t, money, day }: Paper, order: Order): Content {
  const moneyEntry = (kind: 'payment' | 'refund') => (entry: Refund) => ({
    ...entry,
    day: entry.paid_at,
    kind: t(`documents.${kind}`),
    detail: t(`common.methods.${entry.method}`),
  });
  const nameOf = (id: string): string | undefined =>
    order.lines.find((line) => line.id === id)?.description;
  const entries = [
    ...order.payments.filter(({ voided_at }) => !voided_at).map(moneyEntry('payment')),
    ...order.returns.map((entry) => ({
      ...entry,
      kind: t('documents.return'),
      detail: entry.lines.map(
        ({ line_id, qty }) => html`<p>${qty} × ${typed(nameOf(line_id))}</p>`,
      ),
    })),
    ...order.refunds.map(moneyEntry('refund')),
  ].sort((one, other) => (one.day + one.created_at < other.day + other.created_at ? -1 : 1));
  if (entries.length === 0) return null;

  const columns = [
    { heading: t('documents.date') },
    { heading: t('documents.entry') },
    { heading: t('documents.details') },
    { heading: t('documents.amount'), figure: true },
  ];
  const rows = entries.map((entry) => [
    day(entry.day),
    entry.kind,
    entry.detail,
    money(entry.amount),
  ]);
  const title = order.returns.length > 0 ? 'documents.paymentsAndReturns' : 'documents.payments';
  return section(t(title), table(columns, rows));
}
