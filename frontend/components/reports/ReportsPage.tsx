import { describeIssue } from '@optical-shop/domain/messages';
import { dayRangeSchema, REPORT_NAMES } from '@optical-shop/domain/reports';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { goBack } from '../../hooks/navigation';
import { useLanguage } from '../../hooks/useLanguage';
import { useScreenParams } from '../../hooks/useScreenParams';
import { useReportFormat } from '../../hooks/useReportFormat';
import { rangesUpTo } from '../../utils/day-ranges';
import { Screen } from '../shared/Screen';
import { Box } from '../ui/Box';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { CustomerFigures } from './CustomerFigures';
import { DoctorFigures } from './DoctorFigures';
import { ExportButton } from './ExportButton';
import { RangeChoice } from './RangeChoice';
import { ReportCards } from './ReportCards';
import { SalesFigures } from './SalesFigures';
import { StockFigures } from './StockFigures';

const FIGURES = {
  sales: SalesFigures,
  inventory: StockFigures,
  doctors: DoctorFigures,
  customers: CustomerFigures,
};

export function ReportsPage(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const format = useReportFormat();
  const [params, setParams] = useScreenParams('reports');
  const name = REPORT_NAMES.find((known) => known === params.name) ?? 'sales';
  const { month } = rangesUpTo(format.today());
  const { data: range, error } = dayRangeSchema.safeParse(
    { from: params.from ?? month.from, to: params.to ?? month.to },
    { error: (issue) => describeIssue(issue, language) },
  );
  const Figures = FIGURES[name];
  return (
    <Screen
      title={t('common.menu.reports')}
      subtitle={range && format.range(range)}
      tone="emerald"
      onBack={goBack}
      scroll
    >
      <RangeChoice range={range} onPick={setParams} />
      {range ? (
        <>
          <ReportCards range={range} open={name} onOpen={(next) => setParams({ name: next })} />
          <Box className="mt-2 flex-row flex-wrap items-center justify-between gap-3">
            <Text variant="heading" heading className="shrink">
              {t(`reports.titles.${name}`)}
            </Text>
            <ExportButton name={name} range={range} />
          </Box>
          <Figures key={`${range.from} ${range.to}`} range={range} />
        </>
      ) : (
        <Notice message={error.issues[0]?.message ?? ''} />
      )}
    </Screen>
  );
}
