import type { Ref } from 'react';
import type { View, ViewProps, ViewStyle } from 'react-native';

type Side = 'Top' | 'Bottom' | 'Left' | 'Right';
type SameInCss =
  | 'backgroundColor'
  | 'width'
  | 'minWidth'
  | 'height'
  | 'opacity'
  | Lowercase<Side>
  | `${'padding' | 'margin'}${Side}`
  | `border${Side | ''}${'Width' | 'Color'}`;
type SameInHtml =
  'children' | 'className' | 'role' | 'tabIndex' | (`aria-${string}` & keyof ViewProps);
type OnlyOnDevices = 'accessible' | 'accessibilityState' | 'collapsable';

/**
 * What a bare element can do. Anything more, such as `onLayout`, takes React Native's `View`.
 * One that holds an `absolute` child must be `relative` itself.
 */
export interface BoxProps extends Pick<ViewProps, SameInHtml | OnlyOnDevices | 'testID'> {
  style?: Pick<ViewStyle, SameInCss>;
  ref?: Ref<View>;
}

export interface TappableProps extends BoxProps {
  role: 'button' | 'tab' | 'link' | 'radio' | 'switch' | 'checkbox';
  onPress: () => void;
  disabled?: boolean;
}
