import { sumOf } from '@optical-shop/domain/money';
import type { ReactElement } from 'react';
import { tones, type Tone } from '../../constants/theme';
import { useReportFormat } from '../../hooks/useReportFormat';
import { Box } from '../ui/Box';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { Note } from './Note';

interface Props {
  title: string;
  parts: { label: string; amount: number; detail?: string; tone?: Tone }[];
}

/** An amount split into its parts, each with its share of the whole. */
export function Breakdown({ title, parts }: Props): ReactElement {
  const { money, percent } = useReportFormat();
  // Returns can leave a part below zero, and it then has no share.
  const whole = sumOf(parts.map(({ amount }) => Math.max(amount, 0)));
  return (
    <Card title={title} className="gap-3">
      {parts.map(({ label, amount, detail, tone = 'emerald' }) => {
        const share = amount > 0 ? amount / whole : 0;
        return (
          <Box key={label} accessible testID="part" className="gap-1">
            <Box className="flex-row items-baseline gap-2">
              <Text variant="small" className="flex-1">
                {label}
              </Text>
              <Note>{percent(share)}</Note>
              <Text variant="small" weight="semibold" figure>
                {money(amount)}
              </Text>
            </Box>
            <Box className="h-1.5 overflow-hidden rounded-full bg-gray-100">
              <Box
                className="h-full"
                style={{ width: `${share * 100}%`, backgroundColor: tones[tone].strong }}
              />
            </Box>
            {detail ? <Note>{detail}</Note> : null}
          </Box>
        );
      })}
    </Card>
  );
}
