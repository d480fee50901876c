import type { DayRange, Home, ReportName, Statement } from '@optical-shop/domain/reports';
import type { StockBreakdown } from '@optical-shop/domain/stock-breakdown';
import type { UseQueryResult } from '@tanstack/react-query';
import {
  fetchReport,
  fetchStatement,
  fetchStockBreakdown,
  fetchStockView,
  type Reports,
  type StockRow,
  type StockView,
} from '../services/api/reports';
import { homeRead } from './counter-queries';
import { useLiveQuery } from './useLiveQuery';
import { usePagedList, type Paged } from './usePagedList';

/** A report can read years of orders, so it is asked for again less often than a list. */
const UNHURRIED = { refetchInterval: 60_000, staleTime: 10_000 };

export function useHome(): UseQueryResult<Home> {
  return useLiveQuery(...homeRead);
}

export function useReport<Name extends ReportName>(
  name: Name,
  range: DayRange,
  enabled = true,
): UseQueryResult<Reports[Name]> {
  return useLiveQuery(['reports', name, range], () => fetchReport(name, range), {
    ...UNHURRIED,
    enabled,
  });
}

export function useStockView(view: StockView, range: DayRange): Paged<StockRow> {
  return usePagedList(['reports', view, range], (cursor) => fetchStockView(view, range, cursor));
}

export function useStockBreakdown(range: DayRange): UseQueryResult<StockBreakdown> {
  return useLiveQuery(['reports', 'breakdown', range], () => fetchStockBreakdown(range), UNHURRIED);
}

export function useStatement(doctorId: string, range: DayRange): UseQueryResult<Statement> {
  return useLiveQuery(
    ['reports', 'statement', doctorId, range],
    () => fetchStatement(doctorId, range),
    UNHURRIED,
  );
}
