import type { ReactElement } from 'react';
import { View } from 'react-native';
import { tones, type Tone } from '../../constants/theme';
import { Icon } from '../ui/Icon';

export function Logo({ size = 72, tone = 'blue' }: { size?: number; tone?: Tone }): ReactElement {
  return (
    <View
      className="items-center justify-center self-center rounded-full"
      style={{ width: size, height: size, backgroundColor: tones[tone].strong }}
    >
      <Icon name="glasses-outline" size={size * 0.62} tone="white" />
    </View>
  );
}
