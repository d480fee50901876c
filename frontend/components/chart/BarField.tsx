import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { tones } from '../../constants/theme';
import { Box } from '../ui/Box';
import type { BoxProps } from '../ui/box-props';
import type { Plot } from './plot';

/** Shares of the plot, in percent: a lone bar stays slim, and a tiny value stays visible. */
const THICKEST_COLUMN = 12;
const SHORTEST_BAR = 0.6;
const FILL = 0.66;

type Extent = number | `${number}%`;

/** The grid and the bars, which fill their parent. Each bar answers over its whole lane. */
export function BarField({
  bars,
  scale,
  tone,
  chosen,
  onChoose,
  sideways = false,
}: Plot & { sideways?: boolean }): ReactElement {
  const lane = 100 / bars.length;
  const thickness = sideways ? lane * FILL : Math.min(lane * FILL, THICKEST_COLUMN);
  const zero = scale.percent(0);

  /** From a place along the scale and one across the lanes, each with its extent. */
  function placed(start: Extent, length: Extent, side: Extent, breadth: Extent): BoxProps['style'] {
    return sideways
      ? { left: start, width: length, top: side, height: breadth }
      : { bottom: start, height: length, left: side, width: breadth };
  }

  function placeOfBar(value: number, index: number): BoxProps['style'] {
    const side = index * lane + (lane - thickness) / 2;
    const length = value === 0 ? 0 : Math.max(Math.abs(scale.percent(value) - zero), SHORTEST_BAR);
    const start = value < 0 ? zero - length : zero;
    return placed(`${start}%`, `${length}%`, `${side}%`, `${thickness}%`);
  }

  return (
    <Box className={sideways ? 'relative flex-1' : 'relative flex-1 flex-row'}>
      {scale.ticks.map((tick) => (
        <Box
          key={tick}
          className={`absolute ${tick === 0 ? 'bg-gray-400' : 'bg-gray-200'}`}
          style={placed(`${scale.percent(tick)}%`, 1, 0, '100%')}
        />
      ))}
      {bars.map(({ key, value }, index) => (
        <Box
          key={key}
          testID="bar-shape"
          className="absolute rounded-[3px]"
          style={{
            ...placeOfBar(value, index),
            backgroundColor: tones[value < 0 ? 'red' : tone].strong,
            opacity: chosen === undefined || chosen === key ? 1 : 0.4,
          }}
        />
      ))}
      {bars.map(({ key }) => (
        <Pressable
          key={key}
          testID="bar"
          tabIndex={-1}
          onPress={() => onChoose(key)}
          onHoverIn={() => onChoose(key)}
          className="flex-1"
        />
      ))}
    </Box>
  );
}
