import type { Me } from '@optical-shop/domain/accounts';
import type { Shop } from '@optical-shop/domain/shops';
import { useState, useSyncExternalStore } from 'react';
import { onAccountChange, reloadMe, signOut, whoIsSignedIn } from '../services/account';

interface Account {
  me: Me | null;
  reloadMe: typeof reloadMe;
  signOut: typeof signOut;
}

export function useAccount(): Account {
  return { me: useSyncExternalStore(onAccountChange, whoIsSignedIn), reloadMe, signOut };
}

/** For the screens behind the guard. */
export function useShop(): Shop {
  const current = useAccount().me?.shop;
  // A screen may draw once more between a sign-out and its removal.
  const [first] = useState(current);
  const shop = current ?? first;
  if (!shop) throw new Error('useShop was called on a screen that needs no shop');
  return shop;
}

export function useIsOwner(): boolean {
  return useAccount().me?.role === 'owner';
}
