import type { ShopDocument } from '@optical-shop/domain/documents/model';
import type { DayRange, Statement } from '@optical-shop/domain/reports';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { useTranslation } from '../../context/wording';
import { useStatement } from '../../hooks/reports';
import { usePrinter } from '../../hooks/usePrinter';
import { useReportFormat } from '../../hooks/useReportFormat';
import { addresses } from '../../utils/addresses';
import { accountLines, entryName, statementDocument } from '../../utils/documents/statement';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { LabelValue } from '../ui/LabelValue';
import { Loaded } from '../ui/Loaded';
import { ExportButton } from './ExportButton';
import { Table } from './Table';

interface Props {
  doctorId: string;
  range: DayRange;
  onClose: () => void;
}

export function StatementDialog({ doctorId, range, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useReportFormat();
  const { money, day, rate } = format;
  const query = useStatement(doctorId, range);
  const title = query.data
    ? t('reports.statement.of', { name: query.data.doctor.name })
    : t('reports.statement.title');
  return (
    <Dialog
      wide
      title={title}
      onClose={onClose}
      footer={query.data && <Handover statement={query.data} range={range} />}
    >
      <Loaded query={query}>
        {(statement) => (
          <>
            <View className="gap-1">
              <LabelValue label={t('common.range.title')} value={format.range(range)} />
              {accountLines({ t, day }, statement).map(({ label, amount }, at, all) => (
                <LabelValue
                  key={at}
                  label={label}
                  value={money(amount)}
                  {...(at === all.length - 1 && { tone: 'violet', strong: true })}
                />
              ))}
            </View>
            <Table
              title={title}
              subject={{
                heading: t('reports.sales.order'),
                name: (row) => entryName(t, row),
                detail: (row) => day(row.day),
              }}
              columns={[
                { heading: t('reports.statement.amount'), of: 'amount', show: money },
                { heading: t('reports.statement.rate'), of: 'commission_pct', show: rate },
              ]}
              rows={statement.rows}
              totals={{ amount: statement.totals.revenue }}
              empty={t('reports.doctors.none')}
              onOpen={({ order_id }) =>
                router.navigate(addresses.orders({ id: order_id, segment: 'all' }))
              }
            />
            <View className="gap-1">
              {statement.rates.map(({ commission_pct, revenue, commission }) => (
                <LabelValue
                  key={commission_pct}
                  label={t('reports.statement.atRate', {
                    rate: rate(commission_pct),
                    revenue: money(revenue),
                  })}
                  value={money(commission)}
                />
              ))}
            </View>
          </>
        )}
      </Loaded>
    </Dialog>
  );
}

function Handover({ statement, range }: { statement: Statement; range: DayRange }): ReactElement {
  const { t } = useTranslation();
  const { print, share } = usePrinter({ onSheet: true });
  const format = useReportFormat();
  const page = (): ShopDocument =>
    statementDocument({ ...format, t }, statement, format.range(range));
  return (
    <View className="flex-row flex-wrap gap-2">
      <ExportButton name="doctors" range={range} doctorId={statement.doctor.id} className="grow" />
      {/* In a browser the PDF is itself made by the print dialog. */}
      {Platform.OS !== 'web' && (
        <Button
          kind="outline"
          tone="emerald"
          icon="share-outline"
          label={t('reports.statement.share')}
          onPress={() => share(page)}
          className="grow"
        />
      )}
      <Button
        tone="emerald"
        icon="print"
        label={t('reports.statement.print')}
        onPress={() => print(page)}
        className="grow"
      />
    </View>
  );
}
