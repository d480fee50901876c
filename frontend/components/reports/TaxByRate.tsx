import { taxLabel, taxName } from '@optical-shop/domain/documents/taxes';
import { say } from '@optical-shop/domain/messages';
import type { DayRange, SalesReport } from '@optical-shop/domain/reports';
import type { ReactElement } from 'react';
import { useOnline } from '../../context/connection';
import { useTranslation } from '../../context/wording';
import { useSalesBook } from '../../hooks/downloads';
import { useReader } from '../../hooks/useReader';
import { useReportFormat } from '../../hooks/useReportFormat';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { LabelValue } from '../ui/LabelValue';
import { Note } from './Note';

interface Props {
  taxes: SalesReport['taxes'];
  range: DayRange;
}

export function TaxByRate({ taxes, range }: Props): ReactElement {
  const { t, language } = useTranslation();
  const { money } = useReportFormat();
  const [reader, online, salesBook] = [useReader(), useOnline(), useSalesBook(range)];
  return (
    <Card title={say(language, 'doc_by_rate', { name: taxName(reader) })}>
      {taxes.map((atRate) => (
        <LabelValue
          key={atRate.rate}
          label={t('tax.on', { label: taxLabel(reader, atRate.rate), net: money(atRate.net) })}
          value={money(atRate.tax)}
        />
      ))}
      {taxes.length > 0 && <Note>{t('reports.sales.taxNote')}</Note>}
      <Button
        kind="outline"
        tone="emerald"
        icon="download-outline"
        className="self-start"
        label={t('reports.sales.accountant')}
        busy={salesBook.pending}
        disabled={!online}
        onPress={salesBook.start}
      />
      <Note>{t('reports.sales.accountantNote')}</Note>
    </Card>
  );
}
