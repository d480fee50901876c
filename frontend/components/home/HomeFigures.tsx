import type { Home } from '@optical-shop/domain/reports';
import type { ReactElement } from 'react';
import type { Tone } from '../../constants/theme';
import { useTranslation } from '../../context/wording';
import { useNavigate } from '../../hooks/navigation';
import { useReportFormat } from '../../hooks/useReportFormat';
import { addresses, type ScreenParams } from '../../utils/addresses';
import { Box } from '../ui/Box';
import { Card } from '../ui/Card';
import { FigureTile } from '../ui/FigureTile';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

const LAB_GLANCES = [
  { lab: 'to_send', icon: 'paper-plane', tone: 'amber' },
  { lab: 'at_lab', icon: 'flask', tone: 'blue' },
  { lab: 'late', icon: 'hourglass', tone: 'red' },
] as const;

export function HomeFigures({ home }: { home: Home }): ReactElement {
  const { t } = useTranslation();
  const { money, count } = useReportFormat();
  const navigate = useNavigate();
  const openPending = (filter?: ScreenParams<'orders'>) => () =>
    navigate(addresses.orders({ segment: 'pending', ...filter }));
  return (
    <>
      <Box className="flex-row flex-wrap gap-3">
        <FigureTile
          icon="receipt-outline"
          tone="blue"
          label={t('home.pending')}
          value={count(home.pending_orders)}
          onPress={openPending()}
        />
        <FigureTile
          icon="alarm-outline"
          tone="orange"
          label={t('home.dueToday')}
          value={count(home.due_today)}
          onPress={openPending({ due: 'today' })}
        />
        <FigureTile
          icon="wallet-outline"
          tone="indigo"
          label={t('home.unpaid')}
          value={money(home.unpaid_total)}
          onPress={() => navigate(addresses.payments())}
        />
      </Box>
      {home.has.orders && (
        <Box className="flex-row flex-wrap gap-3">
          <Glance
            icon="bag-check"
            tone="violet"
            label={t('home.ready')}
            value={count(home.ready)}
            note={home.untold > 0 ? t('home.untold', { total: count(home.untold) }) : undefined}
            onPress={openPending({ ready: 'true' })}
          />
          <Glance
            icon="alert-circle"
            tone={home.overdue > 0 ? 'red' : 'gray'}
            label={t('home.overdue')}
            value={count(home.overdue)}
            onPress={openPending({ due: 'overdue' })}
          />
        </Box>
      )}
      {LAB_GLANCES.some(({ lab }) => home[lab] > 0) && (
        <Box className="flex-row flex-wrap gap-3">
          {LAB_GLANCES.filter(({ lab }) => home[lab] > 0).map(({ lab, ...look }) => (
            <Glance
              key={lab}
              {...look}
              label={t(`home.${lab}`)}
              value={count(home[lab])}
              onPress={openPending({ lab })}
            />
          ))}
        </Box>
      )}
    </>
  );
}

interface GlanceProps {
  icon: IconName;
  tone: Tone;
  label: string;
  value: string;
  note?: string;
  onPress: () => void;
}

function Glance({ icon, tone, label, value, note, onPress }: GlanceProps): ReactElement {
  return (
    <Card
      accessibilityLabel={`${label}: ${value}`}
      onPress={onPress}
      className="grow basis-64 flex-row items-center gap-3"
    >
      <Icon name={icon} size={24} tone={tone} />
      <Box className="flex-1">
        <Text>{label}</Text>
        {note && (
          <Text variant="small" tone="muted">
            {note}
          </Text>
        )}
      </Box>
      <Text variant="heading" tone={tone} figure>
        {value}
      </Text>
      <Icon name="chevron-forward" tone="faint" />
    </Card>
  );
}
