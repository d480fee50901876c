import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '../../constants/theme';
import { useTranslation } from '../../context/wording';
import { useReportFormat } from '../../hooks/useReportFormat';
import { scaleFor } from '../../utils/reports/scale';
import { Box } from '../ui/Box';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import type { Bar } from './plot';
import { SidewaysPlot } from './SidewaysPlot';
import { UprightPlot } from './UprightPlot';

interface Props {
  /** What the bars measure, for those who cannot see them. */
  title: string;
  bars: readonly Bar[];
  /** Shown in place of bars that would all be zero. */
  empty: string;
  unit?: 'money' | 'count';
  tone?: Tone;
  /** For a ranking of names, of which the first ten are drawn. */
  sideways?: boolean;
}

const STEPS = 4;
const RANKED = 10;

export function BarChart({
  title,
  bars: all,
  empty,
  unit = 'money',
  tone = 'emerald',
  sideways,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useReportFormat();
  const [width, setWidth] = useState(0);
  const [chosenKey, choose] = useState<string>();
  const bars = sideways ? all.slice(0, RANKED) : all;

  if (bars.every(({ value }) => value === 0)) {
    return (
      <Box className="min-h-40 grow items-center justify-center gap-2">
        <Icon name="bar-chart-outline" size={40} tone="faint" />
        <Text variant="small" tone="muted" className="text-center">
          {empty}
        </Text>
      </Box>
    );
  }

  const show = format[unit];
  const scale = scaleFor(
    bars.map(({ value }) => value),
    STEPS,
    unit === 'money' ? format.wholeUnit : 1,
  );
  const chosen = bars.find(({ key }) => key === chosenKey);
  const read = chosen ?? bars.reduce((highest, bar) => (bar.value > highest.value ? bar : highest));
  const Plot = sideways ? SidewaysPlot : UprightPlot;
  return (
    <Box className="gap-2">
      <Box accessible testID="chart-reading">
        <Text variant="small" tone="muted" numberOfLines={1}>
          {chosen ? read.name : t('chart.highest', { name: read.name })}
        </Text>
        <Text variant="row" tone={read.value < 0 ? 'red' : tone} figure>
          {show(read.value)}
          {read.detail ? <Text variant="small" tone="muted">{` · ${read.detail}`}</Text> : null}
        </Text>
      </Box>
      <View
        accessible
        role="img"
        aria-label={`${title}. ${bars.map(({ name, value }) => `${name}: ${show(value)}`).join('; ')}`}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <Plot
          bars={bars}
          scale={scale}
          tone={tone}
          width={width}
          chosen={chosen?.key}
          onChoose={choose}
          showTick={unit === 'money' ? format.roundMoney : show}
        />
      </View>
    </Box>
  );
}
