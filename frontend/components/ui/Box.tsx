import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { BoxProps, TappableProps } from './box-props';

// For what a screen draws by the dozen. In a browser these are bare elements, and much quicker.
export const Box = (props: BoxProps): ReactElement => <View {...props} />;
export const Tappable = (props: TappableProps): ReactElement => <Pressable {...props} />;
