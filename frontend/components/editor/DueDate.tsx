import { addDays } from '@optical-shop/domain/days';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useShopFormat } from '../../hooks/useShopFormat';
import { USUAL_DAYS_TO_MAKE, type ChangeDraft } from '../../utils/draft/draft';
import { Box } from '../ui/Box';
import { Chip } from '../ui/Chip';
import { DayField } from '../ui/DayField';
import { LabelledRow } from './LabelledRow';

const SHORTCUTS = [
  { name: 'today', days: 0 },
  { name: 'threeDays', days: 3 },
  { name: 'week', days: USUAL_DAYS_TO_MAKE },
  { name: 'twoWeeks', days: 14 },
] as const;

interface Props {
  value: string | null;
  fault: string | undefined;
  change: ChangeDraft;
}

export function DueDate({ value, fault, change }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useShopFormat().today();
  return (
    <Box className="flex-row flex-wrap items-start justify-end gap-2">
      <Box className="w-64 grow">
        <LabelledRow label={t('editor.due.label')}>
          <DayField
            hideLabel
            label={t('editor.due.label')}
            value={value}
            onChange={(due_date) => change({ due_date })}
            error={fault}
            hint={value && value < today ? t('editor.due.past') : undefined}
            className="flex-1"
          />
        </LabelledRow>
      </Box>
      <Box className="max-w-full flex-row flex-wrap gap-1.5 pt-0.5">
        {SHORTCUTS.map(({ name, days }) => (
          <Chip
            key={name}
            label={t(`editor.due.${name}`)}
            selected={value === addDays(today, days)}
            onPress={() => change({ due_date: addDays(today, days) })}
          />
        ))}
      </Box>
    </Box>
  );
}
