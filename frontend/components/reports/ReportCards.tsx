import { REPORT_NAMES, type DayRange, type ReportName } from '@optical-shop/domain/reports';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useReport } from '../../hooks/reports';
import { useReportFormat, type ReportFormat } from '../../hooks/useReportFormat';
import type { Reports } from '../../services/api/reports';
import { Box, Tappable } from '../ui/Box';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const ICONS = {
  sales: 'trending-up',
  inventory: 'cube',
  doctors: 'medkit',
  customers: 'people',
} as const;

const HEADLINES: { [Name in ReportName]: (report: Reports[Name], format: ReportFormat) => string } =
  {
    sales: ({ totals }, { money }) => money(totals.revenue),
    inventory: ({ totals }, { money }) => money(totals.stock_value),
    doctors: ({ totals }, { money }) => money(totals.commission),
    customers: ({ totals }, { count }) => count(totals.new_customers),
  };

interface Props {
  range: DayRange;
  open: ReportName;
  onOpen: (name: ReportName) => void;
}

export function ReportCards({ range, open, onOpen }: Props): ReactElement {
  // The server works through reports one by one, so the open one is asked for first.
  // Not `isPending`, which a failed report returns to each time that it is asked for again.
  const answered = useReport(open, range).isFetched;
  return (
    <Box role="tablist" className="flex-row flex-wrap gap-3">
      {REPORT_NAMES.map((name) => (
        <ReportCard
          key={name}
          name={name}
          range={range}
          enabled={answered}
          selected={name === open}
          onPress={() => onOpen(name)}
        />
      ))}
    </Box>
  );
}

interface CardProps<Name> {
  name: Name;
  range: DayRange;
  enabled: boolean;
  selected: boolean;
  onPress: () => void;
}

function ReportCard<Name extends ReportName>({
  name,
  range,
  enabled,
  selected,
  onPress,
}: CardProps<Name>): ReactElement {
  const { t } = useTranslation();
  const format = useReportFormat();
  const { data } = useReport(name, range, enabled);
  const key: ReportName = name;
  const [ink, muted] = selected ? (['white', 'white'] as const) : [undefined, 'muted' as const];
  return (
    <Tappable
      role="tab"
      aria-selected={selected}
      onPress={() => onPress()}
      className={`grow basis-36 rounded-xl border p-3 shadow-sm active:opacity-80 ${selected ? 'border-emerald-700 bg-emerald-700' : 'border-gray-200 bg-white'}`}
    >
      <Box className="mb-1 flex-row flex-wrap items-center gap-x-2">
        <Icon name={ICONS[name]} tone={ink ?? 'emerald'} />
        <Text variant="row" tone={ink} className="shrink">
          {t(`reports.names.${key}`)}
        </Text>
      </Box>
      <Text weight="bold" tone={ink} figure>
        {data ? HEADLINES[name](data, format) : '…'}
      </Text>
      <Text variant="caption" tone={muted}>
        {t(`reports.headlines.${key}`)}
      </Text>
    </Tappable>
  );
}
