import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useWide } from '../../hooks/useWide';

/** Side by side in equal parts when there is room, and one under another on a phone. */
export function Columns({ children }: { children: ReactNode }): ReactElement {
  const wide = useWide();
  return (
    <View className={wide ? 'flex-row items-start gap-4' : 'gap-4'}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} className={wide ? 'flex-1' : ''}>
            {child}
          </View>
        ))}
    </View>
  );
}
