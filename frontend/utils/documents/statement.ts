import { present, sums, table, type ShopDocument } from '@optical-shop/domain/documents/model';
import type { Statement } from '@optical-shop/domain/reports';
import type { TFunction } from 'i18next';

interface Wording {
  t: TFunction;
  day: (day: string) => string;
  rate: (percent: number) => string;
}

export function entryName(
  t: TFunction,
  { kind, order_no }: Pick<Statement['rows'][number], 'kind' | 'order_no'>,
): string {
  return t(`reports.statement.kinds.${kind}`, { order: order_no });
}

/** From what was owed before the range to what is owed at its end, which is the last line. */
export function accountLines(
  { t, day }: Pick<Wording, 't' | 'day'>,
  { owed_before, payouts, rounding, totals }: Statement,
): { label: string; amount: number }[] {
  return present([
    owed_before !== 0 && { label: t('doctors.owedBefore'), amount: owed_before },
    { label: t('doctors.earned'), amount: totals.commission },
    rounding !== 0 && { label: t('doctors.rounding'), amount: rounding },
    ...payouts.map(({ paid_at, amount }) => ({
      label: t('doctors.paidOn', { day: day(paid_at) }),
      amount: -amount,
    })),
    { label: t('doctors.owed'), amount: totals.owed },
  ]);
}

/** It leaves the shop, so it names orders and no patient. */
export function statementDocument(
  { t, day, rate }: Wording,
  statement: Statement,
  period: string,
): ShopDocument {
  const { doctor, rows, rates, totals } = statement;
  const account = sums(
    accountLines({ t, day }, statement).map((line, at, all) => ({
      ...line,
      strong: at === all.length - 1,
    })),
  );
  const byRate = table({
    title: t('reports.doctors.commission'),
    columns: [
      { heading: t('reports.statement.rate') },
      { heading: t('reports.orders'), kind: 'figure' },
      { heading: t('reports.revenue'), kind: 'figure' },
      { heading: t('reports.doctors.commission'), kind: 'figure' },
    ],
    rows: rates.map((row) => [
      rate(row.commission_pct),
      row.orders,
      { amount: row.revenue },
      { amount: row.commission },
    ]),
    sums: [
      t('reports.table.total'),
      totals.orders,
      { amount: totals.revenue },
      { amount: totals.commission },
    ],
  });
  const byOrder = table({
    title: t('reports.doctors.referred'),
    columns: [
      { heading: t('reports.sales.day') },
      { heading: t('reports.sales.order') },
      { heading: t('reports.statement.rate'), kind: 'figure' },
      { heading: t('reports.statement.amount'), kind: 'figure' },
    ],
    rows: rows.map((row) => [
      day(row.day),
      entryName(t, row),
      { figure: rate(row.commission_pct) },
      { amount: row.amount },
    ]),
    sums: [t('reports.table.total'), null, null, { amount: totals.revenue }],
  });
  return {
    title: t('reports.statement.document'),
    reference: period,
    subject: doctor.name,
    facts: [
      [t('reports.doctors.doctor'), doctor.name],
      [t('reports.statement.clinic'), doctor.clinic],
      [t('reports.statement.registration'), doctor.registration_no],
    ],
    blocks: present([byRate, account, byOrder]),
  };
}
