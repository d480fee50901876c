import type { Page } from '@optical-shop/domain/fields';
import type {
  CustomersReport,
  DayRange,
  DoctorsReport,
  Home,
  InventoryReport,
  InventoryReportQuery,
  ReportName,
  SalesReport,
  Statement,
} from '@optical-shop/domain/reports';
import { shareServerFile } from '../files';
import type { StockBreakdown } from '@optical-shop/domain/stock-breakdown';
import { api } from './client';

export interface Reports {
  sales: SalesReport;
  inventory: InventoryReport;
  doctors: DoctorsReport;
  customers: CustomersReport;
}

export type StockView = NonNullable<InventoryReportQuery['view']>;
export type StockRow = InventoryReport['rows'][number];

export const fetchHome = (): Promise<Home> => api.get('/home');

export function fetchReport<Name extends ReportName>(
  name: Name,
  range: DayRange,
): Promise<Reports[Name]> {
  return api.get(`/reports/${name}`, range);
}

export async function fetchStockView(
  view: StockView,
  range: DayRange,
  cursor?: string,
): Promise<Page<StockRow>> {
  const { rows, next_cursor } = await api.get<InventoryReport>('/reports/inventory', {
    ...range,
    view,
    cursor,
    limit: 200,
  });
  return { items: rows, next_cursor };
}

export function exportSalesByMember(range: DayRange): Promise<void> {
  const file = `sales-by-member-${range.from}-${range.to}.csv`;
  return shareServerFile('/reports/sales', { ...range, format: 'csv', by: 'member' }, file);
}

export function fetchStockBreakdown(range: DayRange): Promise<StockBreakdown> {
  return api.get('/reports/inventory/breakdown', range);
}

export function fetchStatement(doctorId: string, range: DayRange): Promise<Statement> {
  return api.get(`/reports/doctors/${encodeURIComponent(doctorId)}`, range);
}

export function exportSalesBook(range: DayRange): Promise<void> {
  return shareServerFile('/exports/sales-book', range, `sales-book-${range.from}-${range.to}.csv`);
}

/** A report, or with a doctor's id their statement. */
export function exportReport(name: ReportName, range: DayRange, doctorId?: string): Promise<void> {
  const [path, file] = doctorId ? [`${name}/${doctorId}`, 'statement'] : [name, name];
  return shareServerFile(
    `/reports/${path}`,
    { ...range, format: 'csv' },
    `${file}-${range.from}-${range.to}.csv`,
  );
}
