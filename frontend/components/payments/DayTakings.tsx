import { addDays } from '@optical-shop/domain/days';
import { day as daySchema } from '@optical-shop/domain/fields';
import type { Takings } from '@optical-shop/domain/till';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useTakings } from '../../hooks/till';
import { useMethodName } from '../../hooks/useMethodName';
import { useShopFormat } from '../../hooks/useShopFormat';
import { Page } from '../shared/Page';
import { TillCard } from '../till/TillCard';
import { AfterFirstPaint } from '../ui/AfterFirstPaint';
import { Box } from '../ui/Box';
import { Card } from '../ui/Card';
import { DayField } from '../ui/DayField';
import { EmptyState } from '../ui/EmptyState';
import { FigureTile } from '../ui/FigureTile';
import { IconButton } from '../ui/IconButton';
import { LabelValue } from '../ui/LabelValue';
import { Loaded } from '../ui/Loaded';
import { METHOD_ICONS } from '../ui/MethodTiles';
import { DayEntries } from './DayEntries';

/** What should be in the till for a day: today, unless `day` says otherwise. */
export function DayTakings({
  day,
  onDay,
}: {
  day?: string;
  onDay: (day?: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const today = useShopFormat().today();
  const asked = daySchema.safeParse(day).data;
  const takings = useTakings(asked);
  // Offline, the stored “today” may be an earlier day.
  const shown = asked ?? takings.data?.day ?? today;
  return (
    <Page>
      <Box className="flex-row items-center gap-1 self-center">
        <IconButton
          icon="chevron-back"
          label={t('payments.takings.dayBefore')}
          onPress={() => onDay(addDays(shown, -1))}
        />
        <DayField
          hideLabel
          label={t('payments.date')}
          className="w-52"
          value={shown}
          max={today}
          onChange={(next) => next && daySchema.safeParse(next).success && onDay(next)}
        />
        <IconButton
          icon="chevron-forward"
          label={t('payments.takings.dayAfter')}
          disabled={shown >= today}
          onPress={() => onDay(addDays(shown, 1))}
        />
      </Box>
      <Loaded query={takings}>
        {(figures) => <Figures key={figures.day} takings={figures} onDay={onDay} />}
      </Loaded>
    </Page>
  );
}

function Figures({
  takings,
  onDay,
}: {
  takings: Takings;
  onDay: (day: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { money } = useShopFormat();
  const nameOf = useMethodName();
  const hasEntries = takings.entries.length > 0;
  return (
    <>
      {hasEntries && (
        <>
          <Box className="flex-row flex-wrap gap-3">
            {takings.methods.map(({ method, net }) => (
              <FigureTile
                key={method}
                tone="indigo"
                icon={METHOD_ICONS[method]}
                label={nameOf(method)}
                value={money(net)}
              />
            ))}
          </Box>
          <Card>
            <LabelValue label={t('payments.takings.collected')} value={money(takings.collected)} />
            <LabelValue label={t('payments.refunded')} value={money(-takings.refunded)} />
            <LabelValue
              strong
              testID="takings-net"
              tone="emerald"
              label={t('payments.takings.net')}
              value={money(takings.net)}
            />
          </Card>
        </>
      )}
      <TillCard takings={takings} onDay={onDay} />
      {hasEntries ? (
        <AfterFirstPaint>
          <DayEntries takings={takings} />
        </AfterFirstPaint>
      ) : (
        <EmptyState icon="cash" title={t('payments.takings.none')} />
      )}
    </>
  );
}
