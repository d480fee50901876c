import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Box } from '../ui/Box';
import { AxisLabel } from './AxisLabel';
import { BarField } from './BarField';
import { widthOf, type LabelledPlot } from './plot';

const HEIGHT = 180;
/** The last label may reach this far into the card's padding. */
const OVERHANG = 8;

/** Time runs along the bottom, with as many labels as fit. */
export function UprightPlot({ width, showTick, ...plot }: LabelledPlot): ReactElement {
  const { bars, scale } = plot;
  const ticks = scale.ticks.map(showTick).reverse();
  const names = bars.map(({ name, shortName }) => shortName ?? name);
  const axisWidth = widthOf(ticks);
  const nameWidth = widthOf(names);
  const lane = (width - axisWidth) / bars.length;
  const every = Math.ceil(nameWidth / lane);
  const labels = names
    .map((name, index) => ({ name, index, left: axisWidth + (index + 0.5) * lane - nameWidth / 2 }))
    .filter(
      ({ index, left }) => lane > 0 && index % every === 0 && left + nameWidth <= width + OVERHANG,
    );
  return (
    <Box className="pt-2">
      <Box className="flex-row" style={{ height: HEIGHT }}>
        <Box className="-my-2 items-end justify-between pr-2" style={{ width: axisWidth }}>
          {ticks.map((tick) => (
            <AxisLabel key={tick}>{tick}</AxisLabel>
          ))}
        </Box>
        <BarField {...plot} />
      </Box>
      <Box className="relative h-6">
        {labels.map(({ name, index, left }) => (
          <View
            key={index}
            className="absolute top-2 items-center"
            style={{ left, width: nameWidth }}
          >
            <AxisLabel>{name}</AxisLabel>
          </View>
        ))}
      </Box>
    </Box>
  );
}
