import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAccount } from '../../context/account';
import { useWide } from '../../hooks/useWide';
import { noticesTaps } from '../../services/last-tap';
import { ModalHost } from '../ui/ModalHost';
import { useLaterScreens } from './later-script';
import { SectionBar } from './SectionBar';

/** The one guard. Someone on a screen that is not theirs lands on the first one here that is. */
export function GuardedScreens(): ReactElement {
  const { me } = useAccount();
  const { left, right } = useSafeAreaInsets();
  const wide = useWide();
  useLaterScreens();
  const hasShop = Boolean(me?.shop);
  // Under a card, a browser would drop the layout of every tab, and redo it all after each order.
  const presentation = hasShop && Platform.OS === 'web' ? 'transparentModal' : undefined;
  return (
    <View
      {...noticesTaps}
      className="flex-1 flex-row bg-gray-50"
      style={{ paddingLeft: left, paddingRight: right }}
    >
      <ModalHost>
        {wide && hasShop && <SectionBar rail />}
        <View className="flex-1">
          <Stack screenOptions={{ headerShown: false, presentation }}>
            <Stack.Protected guard={hasShop}>
              <Stack.Screen name="(tabs)" />
              <Stack.Screen name="customers/[id]" />
              <Stack.Screen name="orders/[id]" />
              <Stack.Screen name="inventory/[id]" />
              <Stack.Screen name="order-editor" />
              <Stack.Screen name="stock-count" />
              <Stack.Screen name="shop-profile" />
              <Stack.Screen name="support" />
              <Stack.Screen name="account" />
            </Stack.Protected>
            <Stack.Protected guard={me?.role === 'owner'}>
              <Stack.Screen name="reports" />
              <Stack.Screen name="staff" />
              <Stack.Screen name="import" />
              <Stack.Screen name="stockroom" />
              <Stack.Screen name="supplier-order" />
            </Stack.Protected>
            <Stack.Protected guard={me !== null && !hasShop}>
              <Stack.Screen name="shop-setup" />
            </Stack.Protected>
            <Stack.Protected guard={me === null}>
              <Stack.Screen name="(auth)/sign-in" />
              <Stack.Screen name="(auth)/sign-up" />
              <Stack.Screen name="(auth)/forgot-password" />
            </Stack.Protected>
            <Stack.Screen name="(auth)/link" />
          </Stack>
        </View>
      </ModalHost>
    </View>
  );
}
