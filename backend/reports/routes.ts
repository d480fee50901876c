import { dayChangesQuery, dayChangesSchema } from '@optical-shop/domain/books';
import { idParams } from '@optical-shop/domain/fields';
import {
  customersReportSchema,
  dayRangeSchema,
  doctorsReportSchema,
  homeSchema,
  inventoryReportQuery,
  inventoryReportSchema,
  reportQuery,
  salesReportQuery,
  salesReportSchema,
  statementSchema,
  type DayRange,
} from '@optical-shop/domain/reports';
import { stockBreakdownSchema } from '@optical-shop/domain/stock-breakdown';
import { changesOfDay } from '../books/changes-of-day';
import { csvTable, type CsvColumns, type Records } from '../http/csv';
import type { FileAnswer } from '../http/files';
import { shopRoute, type Route } from '../http/route';
import type { Scope } from '../http/scope';
import { customersReport, everySpender } from './customers';
import { doctorsReport, doctorStatement } from './doctors';
import { home } from './home';
import { everyItem, inventoryReport } from './inventory';
import { salesReport } from './sales';
import { stockBreakdown } from './stock-breakdown';

const report = { method: 'GET', access: 'owner', snapshot: true } as const;

function csvOf<Row extends object>(
  name: string,
  { shop }: Scope,
  { from, to }: DayRange,
  rows: Records<Row>,
  columns: CsvColumns<NoInfer<Row>>,
): Promise<FileAnswer> {
  return csvTable(`${name}-${from}-${to}`, shop.currency, rows, columns);
}

export const reportRoutes: Route[] = [
  shopRoute({
    method: 'GET',
    url: '/home',
    summary: 'The figures and alerts on Home',
    access: 'member',
    answer: homeSchema,
    run: home,
  }),
  shopRoute({
    ...report,
    url: '/reports/sales',
    summary: 'Orders and money by day, and by who took the order',
    query: salesReportQuery,
    answer: salesReportSchema,
    async run(scope, { query }) {
      const sales = await salesReport(scope, query);
      if (query.format !== 'csv') return sales;
      if (query.by === 'member') {
        return csvOf('sales-by-member', scope, query, sales.members, {
          user_id: 'plain',
          name: 'plain',
          orders: 'plain',
          revenue: 'amount',
          returned: 'amount',
          discounts: 'amount',
        });
      }
      return csvOf('sales', scope, query, sales.rows, {
        day: 'plain',
        orders: 'plain',
        revenue: 'amount',
        returned: 'amount',
        collected: 'amount',
        refunded: 'amount',
        outstanding: 'amount',
        discounts: 'amount',
        tax: 'amount',
        changes: 'amount',
      });
    },
  }),
  shopRoute({
    ...report,
    url: '/reports/changes',
    summary: 'A day’s returns and credits, and its edits and cancellations of earlier orders',
    query: dayChangesQuery,
    answer: dayChangesSchema,
    run: async (scope, { query }) => ({ rows: await changesOfDay(scope, query.day) }),
  }),
  shopRoute({
    ...report,
    url: '/reports/inventory',
    summary: 'Stock now, and what each item sold',
    query: inventoryReportQuery,
    answer: inventoryReportSchema,
    async run(scope, { query }) {
      if (query.format !== 'csv') return inventoryReport(scope, query);
      return csvOf('inventory', scope, query, everyItem(scope, query), {
        item_id: 'plain',
        sku: 'plain',
        name: 'plain',
        quantity: 'plain',
        stock_value: 'amount',
        units_sold: 'plain',
        low_stock: 'plain',
        category: 'plain',
        sales: 'amount',
        margin: 'amount',
        reorder_level: 'plain',
      });
    },
  }),
  shopRoute({
    ...report,
    url: '/reports/inventory/breakdown',
    summary: 'Sales and margin by brand and by supplier, and the stock that was lost or found',
    query: dayRangeSchema,
    answer: stockBreakdownSchema,
    run: (scope, { query }) => stockBreakdown(scope, query),
  }),
  shopRoute({
    ...report,
    url: '/reports/doctors',
    summary: 'Referred orders, revenue, and commission earned, paid and owed',
    query: reportQuery,
    answer: doctorsReportSchema,
    async run(scope, { query }) {
      const doctors = await doctorsReport(scope, query);
      if (query.format !== 'csv') return doctors;
      return csvOf('doctors', scope, query, doctors.rows, {
        doctor_id: 'plain',
        name: 'plain',
        orders: 'plain',
        revenue: 'amount',
        commission: 'amount',
        paid: 'amount',
        owed: 'amount',
      });
    },
  }),
  shopRoute({
    ...report,
    url: '/reports/doctors/:id',
    summary: 'One doctor’s statement, order by order',
    params: idParams,
    query: reportQuery,
    answer: statementSchema,
    async run(scope, { params, query }) {
      const statement = await doctorStatement(scope, params.id, query);
      if (query.format !== 'csv') return statement;
      return csvOf('statement', scope, query, statement.rows, {
        day: 'plain',
        order_no: 'plain',
        kind: 'plain',
        amount: 'amount',
        commission_pct: 'plain',
      });
    },
  }),
  shopRoute({
    ...report,
    url: '/reports/customers',
    summary: 'Top customers, new customers and what is owed',
    query: reportQuery,
    answer: customersReportSchema,
    async run(scope, { query }) {
      if (query.format !== 'csv') return customersReport(scope, query);
      return csvOf('customers', scope, query, everySpender(scope, query), {
        customer_id: 'plain',
        name: 'plain',
        orders: 'plain',
        spend: 'amount',
      });
    },
  }),
];
