import { router, useLocalSearchParams, useNavigationContainerRef } from 'expo-router';
import { useCallback } from 'react';
import { useAccount } from '../context/account';
import { addresses, isTabPath, isTabRoute, type Address } from '../utils/addresses';

/** Going to a tab closes the screens above the tabs, or a day's orders would pile up there. */
export function useGo(): (address: Address) => void {
  const navigation = useNavigationContainerRef();
  return useCallback(
    (address) => {
      const { name } = (navigation.getCurrentRoute() ?? {}) as { name?: string };
      if (isTabPath(address.pathname) && !isTabRoute(name)) router.dismissTo(address);
      else router.navigate(address);
    },
    [navigation],
  );
}

const NO_RECORD = 'list';

/** Opens a record above this screen and not in its place, so that Back returns here. */
export function goOver(address: Address): void {
  router.push({ ...address, params: { ...address.params, over: address.params?.id ?? NO_RECORD } });
}

/** The way back from a tab, while it still shows the record that `goOver` opened it on. */
export function useWayBack(id?: string): (() => void) | undefined {
  const { over } = useLocalSearchParams();
  return over === (id ?? NO_RECORD) ? leaveTabs : undefined;
}

function leaveTabs(): void {
  if (router.canDismiss()) router.dismiss();
  else goBack();
}

/** After a reload or a link there is nothing to go back to, and Home stands in. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace(addresses.home());
}

/** Where this person starts. The guard ignores a move to a screen that is not theirs. */
export function useLandingAddress(): Address {
  const { me } = useAccount();
  if (!me) return addresses.signIn();
  return me.shop ? addresses.home() : addresses.shopSetup();
}
