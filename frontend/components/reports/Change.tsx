import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useReportFormat } from '../../hooks/useReportFormat';
import { Box } from '../ui/Box';
import { Icon } from '../ui/Icon';
import { Note } from './Note';
import { Text } from '../ui/Text';

export function Change({ now, before }: { now: number; before: number }): ReactElement {
  const { t } = useTranslation();
  const { percent } = useReportFormat();
  if (now === before) return <Note>{t('reports.change.none')}</Note>;
  if (before === 0) return <Note>{t('reports.change.noBase')}</Note>;
  const [way, tone] = now > before ? (['up', 'emerald'] as const) : (['down', 'red'] as const);
  const size = percent(Math.abs(now - before) / before);
  return (
    <Box
      role="img"
      aria-label={t(`reports.change.${way}`, { percent: size })}
      className="flex-row items-center gap-0.5"
    >
      <Icon name={`caret-${way}`} size={14} tone={tone} />
      <Text variant="caption" weight="semibold" tone={tone} figure>
        {size}
      </Text>
    </Box>
  );
}
