import { DATED_EXPORTS, EXPORT_NAMES, type ExportName } from '@optical-shop/domain/imports';
import type { DayRange } from '@optical-shop/domain/reports';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useExport } from '../../hooks/downloads';
import { useShopFormat } from '../../hooks/useShopFormat';
import { Box } from '../ui/Box';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { DayRangeDialog } from '../ui/DayRangeDialog';
import { Text } from '../ui/Text';

const RECORDS = EXPORT_NAMES.filter((name) => !DATED_EXPORTS.includes(name));

export function ExportList(): ReactElement {
  const { t } = useTranslation();
  const { day } = useShopFormat();
  const [range, setRange] = useState<DayRange>();
  const [picking, setPicking] = useState(false);
  return (
    <>
      <Card title={t('imports.exportTitle')}>
        <Text variant="small" tone="muted">
          {t('imports.exportHint')}
        </Text>
        {RECORDS.map((name) => (
          <ExportRow key={name} name={name} />
        ))}
      </Card>
      <Card title={t('imports.exportSales')}>
        <Box role="group" aria-label={t('common.range.title')} className="flex-row flex-wrap gap-2">
          <Chip
            label={t('imports.allDates')}
            selected={!range}
            onPress={() => setRange(undefined)}
          />
          <Chip
            icon="calendar-outline"
            label={range ? `${day(range.from)} – ${day(range.to)}` : t('imports.chooseDates')}
            selected={Boolean(range)}
            onPress={() => setPicking(true)}
          />
        </Box>
        {DATED_EXPORTS.map((name) => (
          <ExportRow key={name} name={name} range={range} />
        ))}
      </Card>
      {picking && <DayRangeDialog {...range} onPick={setRange} onClose={() => setPicking(false)} />}
    </>
  );
}

function ExportRow({ name, range }: { name: ExportName; range?: DayRange }): ReactElement {
  const { t } = useTranslation();
  const download = useExport(name, range);
  const label = t(`imports.exports.${name}`);
  return (
    <Box className="flex-row items-center justify-between gap-3 border-t border-gray-200 pt-2">
      <Text className="shrink">{label}</Text>
      <Button
        kind="outline"
        icon="download"
        label="CSV"
        accessibilityLabel={t('imports.download', { name: label })}
        busy={download.pending}
        onPress={download.start}
      />
    </Box>
  );
}
