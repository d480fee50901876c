import type { DayRange, ReportName } from '@optical-shop/domain/reports';
import type { ReactElement } from 'react';
import { useOnline } from '../../context/connection';
import { useTranslation } from '../../context/wording';
import { useReportExport } from '../../hooks/downloads';
import { Button } from '../ui/Button';

interface Props {
  name: ReportName;
  range: DayRange;
  doctorId?: string;
  className?: string;
}

export function ExportButton({ name, range, doctorId, className }: Props): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const download = useReportExport(name, range, doctorId);
  return (
    <Button
      kind="outline"
      tone="emerald"
      icon="download-outline"
      label={t('reports.exportCsv')}
      busy={download.pending}
      disabled={!online}
      onPress={download.start}
      className={className}
    />
  );
}
