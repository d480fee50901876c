import { UNDATED } from '@optical-shop/domain/days';
import { showPower } from '@optical-shop/domain/prescription-figures';
import { lensOf, sphericalEquivalent } from '@optical-shop/domain/prescription-optics';
import { SIDES, type Prescription } from '@optical-shop/domain/prescriptions';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Polyline, Text as Label } from 'react-native-svg';
import { fonts, inkOf, palette, tones } from '../../constants/theme';
import { useTranslation } from '../../context/wording';
import { useShopFormat } from '../../hooks/useShopFormat';
import { Box } from '../ui/Box';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

const HEIGHT = 150;
const PLOT = { left: 52, right: 10, top: 10, bottom: HEIGHT - 28 };
const LABEL = { fontSize: 12, fontFamily: fonts.regular, fill: inkOf('muted') };

/** The left eye is dashed and hollow, so that it shows without colour and where the two coincide. */
const LOOKS = {
  r: { tone: 'blue', dashes: undefined, radius: 3.5, fill: tones.blue.strong, mark: '●' },
  l: { tone: 'orange', dashes: '5 4', radius: 5.5, fill: 'none', mark: '○' },
} as const;

/** Each eye's spherical equivalent over time, from prescriptions that come newest first. */
export function SightChart({ prescriptions }: { prescriptions: Prescription[] }): ReactElement {
  const { t } = useTranslation();
  const { day } = useShopFormat();
  const [width, setWidth] = useState(0);
  const history = [...prescriptions].reverse();
  const [first = '', last = ''] = [history[0]?.date, history.at(-1)?.date];
  // An undated one has no place in time, so then they are spaced evenly.
  const span = first === UNDATED ? 0 : Date.parse(last) - Date.parse(first);
  const eyes = SIDES.map((side) => ({
    side,
    points: history.flatMap((prescription, at) => {
      const lens = lensOf(prescription, side);
      const when =
        span > 0
          ? (Date.parse(prescription.date) - Date.parse(first)) / span
          : at / (history.length - 1);
      return lens ? { when, power: sphericalEquivalent(lens) } : [];
    }),
  })).filter(({ points }) => points.length > 0);

  const powers = eyes.flatMap(({ points }) => points.map(({ power }) => power));
  const low = Math.floor(Math.min(...powers) * 2 - 0.1) / 2;
  const high = Math.ceil(Math.max(...powers) * 2 + 0.1) / 2;
  const x = (when: number): number => PLOT.left + when * (width - PLOT.left - PLOT.right);
  const y = (power: number): number =>
    PLOT.bottom - ((power - low) / (high - low)) * (PLOT.bottom - PLOT.top);

  return (
    <Card title={t('prescriptions.chart.title')}>
      <View
        aria-hidden
        style={{ height: HEIGHT }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && (
          <Svg width={width} height={HEIGHT}>
            {[low, (low + high) / 2, high].map((power) => (
              <G key={power}>
                <Line x1={x(0)} x2={x(1)} y1={y(power)} y2={y(power)} stroke={palette.gray[200]} />
                <Label {...LABEL} x={PLOT.left - 10} y={y(power) + 4} textAnchor="end">
                  {showPower(power)}
                </Label>
              </G>
            ))}
            <Label {...LABEL} x={x(0)} y={HEIGHT - 6}>
              {day(first)}
            </Label>
            <Label {...LABEL} x={x(1)} y={HEIGHT - 6} textAnchor="end">
              {day(last)}
            </Label>
            {eyes.map(({ side, points }) => {
              const { tone, dashes, radius, fill } = LOOKS[side];
              const line = points.map(({ when, power }) => `${x(when)},${y(power)}`).join(' ');
              return (
                <G key={side} stroke={tones[tone].strong} strokeWidth={2}>
                  <Polyline points={line} fill="none" strokeDasharray={dashes} />
                  {points.map(({ when, power }, at) => (
                    <Circle key={at} cx={x(when)} cy={y(power)} r={radius} fill={fill} />
                  ))}
                </G>
              );
            })}
          </Svg>
        )}
      </View>
      <Box className="flex-row flex-wrap gap-x-6">
        {eyes.map(({ side, points }) => {
          const [from, to] = [points[0], points.at(-1)].map((point) =>
            showPower(point?.power ?? 0),
          );
          return (
            <Text key={side} variant="small" tone={LOOKS[side].tone} figure>
              {LOOKS[side].mark}{' '}
              {t('prescriptions.chart.reading', { eye: t(`prescriptions.eyes.${side}`), from, to })}
            </Text>
          );
        })}
      </Box>
    </Card>
  );
}
