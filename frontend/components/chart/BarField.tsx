import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { palette, tones } from '../../constants/theme';
import { Box } from '../ui/Box';
import type { Plot } from './plot';

/** Shares of the plot, in percent: a lone bar stays slim, and a tiny value stays visible. */
const THICKEST_COLUMN = 12;
const SHORTEST_BAR = 0.6;
const FILL = 0.66;

/** The grid and the bars, which fill their parent. Each bar answers over its whole lane. */
export function BarField({
  bars,
  scale,
  tone,
  chosen,
  onChoose,
  sideways = false,
}: Plot & { sideways?: boolean }): ReactElement {
  // In points: on a device, shapes in percent keep their old size after a rotation.
  const [size, setSize] = useState({ width: 0, height: 0 });
  const across = (percent: number): number => (percent * size.width) / 100;
  const down = (percent: number): number => (percent * size.height) / 100;
  const lane = 100 / bars.length;
  const thickness = sideways ? lane * FILL : Math.min(lane * FILL, THICKEST_COLUMN);
  const zero = scale.percent(0);

  function boxOf(value: number, index: number): Record<'x' | 'y' | 'width' | 'height', number> {
    const side = index * lane + (lane - thickness) / 2;
    const length = value === 0 ? 0 : Math.max(Math.abs(scale.percent(value) - zero), SHORTEST_BAR);
    const start = value < 0 ? zero - length : zero;
    return sideways
      ? { x: across(start), y: down(side), width: across(length), height: down(thickness) }
      : {
          x: across(side),
          y: down(100 - start - length),
          width: across(thickness),
          height: down(length),
        };
  }

  function lineAt(tick: number): Record<'x1' | 'x2' | 'y1' | 'y2', number> {
    // Kept just inside the edges, which would cut a line in half.
    const along = Math.min(Math.max(scale.percent(tick), 0.2), 99.8);
    return sideways
      ? { x1: across(along), x2: across(along), y1: 0, y2: size.height }
      : { x1: 0, x2: size.width, y1: down(100 - along), y2: down(100 - along) };
  }

  return (
    <View
      testID="bar-field"
      className="flex-1"
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <Svg width={size.width} height={size.height} style={StyleSheet.absoluteFill}>
        {scale.ticks.map((tick) => (
          <Line key={tick} {...lineAt(tick)} stroke={palette.gray[tick === 0 ? 400 : 200]} />
        ))}
        {bars.map(({ key, value }, index) => (
          <Rect
            key={key}
            {...boxOf(value, index)}
            rx={3}
            fill={tones[value < 0 ? 'red' : tone].strong}
            opacity={chosen === undefined || chosen === key ? 1 : 0.4}
          />
        ))}
      </Svg>
      <Box className={sideways ? 'flex-1' : 'flex-1 flex-row'}>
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
    </View>
  );
}
