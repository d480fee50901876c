import { taxName } from '@optical-shop/domain/documents/taxes';
import type { SalesReport } from '@optical-shop/domain/reports';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useReader } from '../../hooks/useReader';
import { useReportFormat } from '../../hooks/useReportFormat';
import { Box } from '../ui/Box';
import { Card } from '../ui/Card';
import { LabelValue } from '../ui/LabelValue';

/** Read from the top, the figures add up to the net of the tax table. */
export function SalesMakeUp({ report }: { report: SalesReport }): ReactElement {
  const { t } = useTranslation();
  const { money } = useReportFormat();
  const name = taxName(useReader());
  const { totals, changes, discounts, tax } = report;
  return (
    <Card title={t('reports.sales.makeUp')} className="gap-1">
      {changes !== 0 && (
        <>
          <LabelValue label={t('reports.sales.taken')} value={money(totals.revenue - changes)} />
          <LabelValue label={t('reports.sales.changes')} value={money(changes)} />
        </>
      )}
      <LabelValue
        label={t('reports.revenue')}
        value={money(totals.revenue)}
        tone="emerald"
        strong
      />
      <LabelValue label={t('reports.sales.returnsAndCredits')} value={money(0 - totals.returned)} />
      <LabelValue label={name} value={money(0 - tax)} />
      <LabelValue
        label={t('reports.sales.netSales')}
        value={money(totals.revenue - totals.returned - tax)}
        strong
      />
      <Box className="my-1 h-px bg-gray-200" />
      <LabelValue label={t('reports.sales.discounts')} value={money(discounts)} />
      <LabelValue label={t('reports.sales.refunded')} value={money(totals.refunded)} />
    </Card>
  );
}
