import type { DayRange } from '@optical-shop/domain/reports';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useShopFormat } from '../../hooks/useShopFormat';
import { RANGE_SHORTCUTS, rangesUpTo } from '../../utils/day-ranges';
import { Box } from '../ui/Box';
import { Chip } from '../ui/Chip';
import { DayRangeDialog } from '../ui/DayRangeDialog';

interface Props {
  range: DayRange | undefined;
  onPick: (range: DayRange) => void;
}

export function RangeChoice({ range, onPick }: Props): ReactElement {
  const { t } = useTranslation();
  const ranges = rangesUpTo(useShopFormat().today());
  const [picking, setPicking] = useState(false);
  const [tapped, setTapped] = useState<keyof typeof ranges>('month');
  // Two shortcuts can mean the same days, as this month and this year do in January.
  const lit = [tapped, ...RANGE_SHORTCUTS].find(
    (name) => ranges[name].from === range?.from && ranges[name].to === range.to,
  );

  function pickShortcut(name: keyof typeof ranges): void {
    setTapped(name);
    onPick(ranges[name]);
  }

  return (
    <Box role="group" aria-label={t('common.range.title')} className="flex-row flex-wrap gap-2">
      {RANGE_SHORTCUTS.map((name) => (
        <Chip
          key={name}
          label={t(`common.range.${name}`)}
          selected={name === lit}
          onPress={() => pickShortcut(name)}
        />
      ))}
      <Chip
        icon="calendar-outline"
        label={t('reports.otherDates')}
        selected={!lit}
        onPress={() => setPicking(true)}
      />
      {picking && <DayRangeDialog {...range} onPick={onPick} onClose={() => setPicking(false)} />}
    </Box>
  );
}
