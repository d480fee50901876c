import type { ExportName, ImportKind } from '@optical-shop/domain/imports';
import type { DayRange, ReportName } from '@optical-shop/domain/reports';
import { useMutation } from '@tanstack/react-query';
import { shareExport, shareTemplate } from '../services/api/imports';
import { exportSalesByMember, exportReport, exportSalesBook } from '../services/api/reports';
import { showFailure } from '../services/toasts';

interface Download {
  start: () => void;
  pending: boolean;
}

function useDownload(mutationFn: () => Promise<void>): Download {
  const { mutate, isPending } = useMutation({ mutationFn, onError: (error) => showFailure(error) });
  return { start: () => mutate(), pending: isPending };
}

export const useExport = (name: ExportName, range?: DayRange): Download =>
  useDownload(() => shareExport(name, range));

export const useSalesByMemberExport = (range: DayRange): Download =>
  useDownload(() => exportSalesByMember(range));

export const useTemplate = (kind: ImportKind): Download => useDownload(() => shareTemplate(kind));

export const useSalesBook = (range: DayRange): Download =>
  useDownload(() => exportSalesBook(range));

export const useReportExport = (name: ReportName, range: DayRange, doctorId?: string): Download =>
  useDownload(() => exportReport(name, range, doctorId));
