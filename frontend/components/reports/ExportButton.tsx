import type { DayRange, ReportName } from '@optical-shop/domain/reports';
import { useState, type ReactElement } from 'react';
import { useOnline } from '../../context/connection';
import { useTranslation } from '../../context/wording';
import { exportReport } from '../../services/api/reports';
import { showFailure } from '../../services/toasts';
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
  const [busy, setBusy] = useState(false);

  function send(): void {
    setBusy(true);
    void exportReport(name, range, doctorId)
      .catch(showFailure)
      .finally(() => setBusy(false));
  }

  return (
    <Button
      kind="outline"
      tone="emerald"
      icon="download-outline"
      label={t('reports.exportCsv')}
      busy={busy}
      disabled={!online}
      onPress={send}
      className={className}
    />
  );
}
