import type { DayRange, Statement } from '@optical-shop/domain/reports';
import type { TFunction } from 'i18next';
import { printedPage, section, table, type Paper } from './frame';

interface StatementPaper extends Paper {
  rate: (percent: number) => string;
  range: (range: DayRange) => string;
}

export function entryName(t: TFunction, { kind, order_no }: Statement['rows'][number]): string {
  return kind === 'return' ? t('reports.statement.return', { order: order_no }) : order_no;
}

/** It leaves the shop, so it names orders and no patient. */
export function statementPage(
  paper: StatementPaper,
  { doctor, rows, rates, totals }: Statement,
  range: DayRange,
): string {
  const { t, money, day, rate } = paper;
  const figure = (heading: string): { heading: string; figure: true } => ({
    heading,
    figure: true,
  });
  const byRate = table(
    [
      { heading: t('reports.statement.rate') },
      figure(t('reports.orders')),
      figure(t('reports.revenue')),
      figure(t('reports.doctors.commission')),
    ],
    rates.map((row) => [
      rate(row.commission_pct),
      row.orders,
      money(row.revenue),
      money(row.commission),
    ]),
    [t('reports.table.total'), totals.orders, money(totals.revenue), money(totals.commission)],
  );
  const byOrder = table(
    [
      { heading: t('reports.sales.day') },
      { heading: t('reports.sales.order') },
      figure(t('reports.statement.rate')),
      figure(t('reports.statement.amount')),
    ],
    rows.map((row) => [
      day(row.day),
      entryName(t, row),
      rate(row.commission_pct),
      money(row.amount),
    ]),
    [t('reports.table.total'), '', '', money(totals.revenue)],
  );
  return printedPage(paper, {
    title: t('reports.statement.document'),
    reference: paper.range(range),
    facts: [
      [t('reports.doctors.doctor'), doctor.name],
      [t('reports.statement.clinic'), doctor.clinic],
      [t('reports.statement.registration'), doctor.registration_no],
    ],
    body: [
      section(t('reports.doctors.commission'), byRate),
      section(t('reports.doctors.referred'), byOrder),
    ],
  });
}
