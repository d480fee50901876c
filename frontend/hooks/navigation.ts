import { router, useNavigationContainerRef } from 'expo-router';
import { useAccount } from '../context/account';
import { addresses, isTabPath, isTabRoute, type Address } from '../utils/addresses';

/** A screen or a record opens above this one. Going to a tab closes all that is above the tabs. */
export function useNavigate(): (address: Address) => void {
  const navigation = useNavigationContainerRef();
  return (address) => {
    const { name } = (navigation.getCurrentRoute() ?? {}) as { name?: string };
    if (isTabPath(address.pathname) && !isTabRoute(name)) router.dismissTo(address);
    else router.navigate(address);
  };
}

/** Closes the top screen. After a reload or a link there is none below, and Home stands in. */
export function goBack(): void {
  if (router.canDismiss()) router.dismiss();
  else router.replace(addresses.home());
}

/** Where this person starts. The guard ignores a move to a screen that is not theirs. */
export function useLandingAddress(): Address {
  const { me } = useAccount();
  if (!me) return addresses.signIn();
  return me.shop ? addresses.home() : addresses.shopSetup();
}
