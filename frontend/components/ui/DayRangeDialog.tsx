import { day } from '@optical-shop/domain/fields';
import { describeIssue } from '@optical-shop/domain/messages';
import { dayRangeSchema, type DayRange } from '@optical-shop/domain/reports';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useLanguage } from '../../hooks/useLanguage';
import { useShopFormat } from '../../hooks/useShopFormat';
import { RANGE_SHORTCUTS, rangesUpTo } from '../../utils/day-ranges';
import { Box } from './Box';
import { Button } from './Button';
import { Chip } from './Chip';
import { Columns } from './Columns';
import { DayField } from './DayField';
import { Dialog } from './Dialog';

interface Props extends Partial<DayRange> {
  onPick: (range: DayRange) => void;
  onClose: () => void;
}

export function DayRangeDialog({ onPick, onClose, ...initial }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const ranges = rangesUpTo(useShopFormat().today());
  const [from, setFrom] = useState(initial.from ?? ranges.month.from);
  const [to, setTo] = useState(initial.to ?? ranges.month.to);
  const complete = [from, to].every((end) => day.safeParse(end).success);
  const [issue] = (complete && dayRangeSchema.safeParse({ from, to }).error?.issues) || [];
  const usable = complete && !issue;

  function pick(range: DayRange): void {
    onPick(range);
    onClose();
  }
  const apply = (): unknown => usable && pick({ from, to });

  return (
    <Dialog
      title={t('common.range.title')}
      onClose={onClose}
      onSubmit={apply}
      footer={<Button label={t('common.apply')} disabled={!usable} onPress={apply} />}
    >
      <Box className="flex-row flex-wrap gap-2">
        {RANGE_SHORTCUTS.map((name) => (
          <Chip key={name} label={t(`common.range.${name}`)} onPress={() => pick(ranges[name])} />
        ))}
      </Box>
      <Columns>
        <DayField
          label={t('common.range.from')}
          value={from}
          onChange={(next) => setFrom(next ?? '')}
        />
        <DayField
          label={t('common.range.to')}
          value={to}
          onChange={(next) => setTo(next ?? '')}
          error={issue && describeIssue(issue, language)}
        />
      </Columns>
    </Dialog>
  );
}
