import type { ReactElement } from 'react';
import { View } from 'react-native';
import { tones, type Tone } from '../../constants/theme';
import { Text } from './Text';

export function Badge({ label, tone = 'gray' }: { label: string; tone?: Tone }): ReactElement {
  return (
    <View className="flex-row">
      <View
        className="shrink rounded-2xl px-2.5 py-1"
        style={{ backgroundColor: tones[tone].soft }}
      >
        <Text variant="caption" weight="semibold" tone={tone}>
          {label}
        </Text>
      </View>
    </View>
  );
}
