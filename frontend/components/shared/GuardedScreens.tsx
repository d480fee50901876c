import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAccount } from '../../context/account';
import { useWide } from '../../hooks/useWide';
import { noticesTaps } from '../../services/last-tap';
import { ModalHost } from '../ui/ModalHost';
import { useLaterScreens } from './later-script';
import { ScreenStack, StackScreen } from './ScreenStack';
import { SectionBar } from './SectionBar';

/** The one guard. Someone on a screen that is not theirs lands on the first one here that is. */
export function GuardedScreens(): ReactElement {
  const { me } = useAccount();
  const { left, right } = useSafeAreaInsets();
  const wide = useWide();
  useLaterScreens();
  const hasShop = Boolean(me?.shop);
  return (
    <View
      {...noticesTaps}
      className="flex-1 flex-row bg-gray-50"
      style={{ paddingLeft: left, paddingRight: right }}
    >
      <ModalHost>
        {wide && hasShop && <SectionBar rail />}
        <View className="flex-1">
          <ScreenStack>
            <Stack.Protected guard={hasShop}>
              <StackScreen name="(tabs)" />
              <StackScreen name="customers/[id]" />
              <StackScreen name="orders/[id]" />
              <StackScreen name="inventory/[id]" />
              <StackScreen name="order-editor" />
              <StackScreen name="stock-count" />
              <StackScreen name="shop-profile" />
              <StackScreen name="support" />
              <StackScreen name="account" />
            </Stack.Protected>
            <Stack.Protected guard={me?.role === 'owner'}>
              <StackScreen name="reports" />
              <StackScreen name="staff" />
              <StackScreen name="import" />
              <StackScreen name="stockroom" />
              <StackScreen name="supplier-order" />
            </Stack.Protected>
            <Stack.Protected guard={me !== null && !hasShop}>
              <StackScreen name="shop-setup" />
            </Stack.Protected>
            <Stack.Protected guard={me === null}>
              <StackScreen name="(auth)/sign-in" />
              <StackScreen name="(auth)/sign-up" />
              <StackScreen name="(auth)/forgot-password" />
            </Stack.Protected>
            <StackScreen name="(auth)/link" />
          </ScreenStack>
        </View>
      </ModalHost>
    </View>
  );
}
