import type { DayRange, SalesReport } from '@optical-shop/domain/reports';
import type { ReactElement } from 'react';
import { useOnline } from '../../context/connection';
import { useTranslation } from '../../context/wording';
import { useSalesByMemberExport } from '../../hooks/downloads';
import { useReportFormat } from '../../hooks/useReportFormat';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Table } from './Table';

interface Props {
  members: SalesReport['members'];
  range: DayRange;
}

export function SalesByMember({ members, range }: Props): ReactElement {
  const { t } = useTranslation();
  const { money, count } = useReportFormat();
  const online = useOnline();
  const download = useSalesByMemberExport(range);
  return (
    <Card title={t('reports.sales.byMember')}>
      <Table
        title={t('reports.sales.byMember')}
        subject={{ heading: t('reports.sales.member'), name: ({ name }) => name }}
        columns={[
          { heading: t('reports.orders'), of: 'orders', show: count },
          { heading: t('reports.revenue'), of: 'revenue', show: money },
          { heading: t('reports.sales.discounts'), of: 'discounts', show: money },
          { heading: t('reports.sales.returned'), of: 'returned', show: money },
        ]}
        rows={members}
        empty={t('reports.sales.none')}
      />
      <Button
        kind="plain"
        tone="emerald"
        icon="download-outline"
        label={t('reports.sales.exportByMember')}
        busy={download.pending}
        disabled={!online}
        onPress={download.start}
        className="self-end"
      />
    </Card>
  );
}
