import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Box } from '../ui/Box';
import { AxisLabel } from './AxisLabel';
import { BarField } from './BarField';
import { widthOf, type LabelledPlot } from './plot';

const LANE_HEIGHT = 36;
const MOST_FOR_NAMES = 0.36;

/** A ranking: the names are down the side, where long ones have room. */
export function SidewaysPlot({ width, showTick, ...plot }: LabelledPlot): ReactElement {
  const { bars, scale } = plot;
  const ticks = scale.ticks.map((tick) => ({ tick, label: showTick(tick) }));
  const labelWidth = widthOf(ticks.map(({ label }) => label));
  const namesWidth = Math.min(widthOf(bars.map(({ name }) => name)) + 16, width * MOST_FOR_NAMES);
  const step = (width - namesWidth - labelWidth / 2) / (ticks.length - 1);
  const every = Math.max(1, Math.ceil(labelWidth / step));
  return (
    <Box className="flex-row" style={{ paddingRight: labelWidth / 2 - 8 }}>
      <Box className="pr-2" style={{ width: namesWidth }}>
        {bars.map(({ key, name }) => (
          <Box key={key} className="justify-center" style={{ height: LANE_HEIGHT }}>
            <AxisLabel lines={2}>{name}</AxisLabel>
          </Box>
        ))}
      </Box>
      <Box className="flex-1">
        <Box style={{ height: bars.length * LANE_HEIGHT }}>
          <BarField {...plot} sideways />
        </Box>
        <Box className="relative h-6">
          {ticks
            .filter((_, index) => index % every === 0)
            .map(({ tick, label }) => (
              <View
                key={tick}
                className="absolute top-2 items-center"
                style={{
                  left: `${scale.percent(tick)}%`,
                  width: labelWidth,
                  marginLeft: -labelWidth / 2,
                }}
              >
                <AxisLabel>{label}</AxisLabel>
              </View>
            ))}
        </Box>
      </Box>
    </Box>
  );
}
