import type { OwnName } from '@optical-shop/domain/accounts';
import type {
  LockScreen,
  NewSharedDevice,
  PinChange,
  PinSignIn,
  SharedDevice,
} from '@optical-shop/domain/shared-devices';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { reloadMe, sendSignOut, signIn } from '../services/account';
import { saveOwnName } from '../services/api/accounts';
import {
  fetchLockScreen,
  fetchSharedDevices,
  savePin,
  sendPin,
  shareThisDevice,
  withdrawDevice,
} from '../services/api/shared-devices';
import { afterWrite } from './topics';
import { useLiveOptions, useLiveQuery } from './useLiveQuery';
import { useWrite, type Write, type WriteHandlers } from './useWrite';

export function useSharedDevices(): UseQueryResult<SharedDevice[]> {
  return useLiveQuery(['shop', 'shared-devices'], fetchSharedDevices);
}

export function useShareThisDevice(handlers: WriteHandlers): Write<NewSharedDevice> {
  return useWrite({
    ...handlers,
    send: (device: NewSharedDevice) => shareThisDevice(device).then(reloadMe),
    refresh: ['shop'],
  });
}

export function useWithdrawDevice(onDone: () => void): Write<string> {
  return useWrite({
    send: withdrawDevice,
    refresh: ['shop'],
    onDone() {
      onDone();
      // It fails, and ends the sign-in, when the device was this one.
      reloadMe().catch(() => undefined);
    },
  });
}

export function useLockScreen(): UseQueryResult<LockScreen> {
  return useQuery({
    queryKey: ['lock-screen'],
    queryFn: fetchLockScreen,
    ...useLiveOptions(),
    gcTime: 0,
  });
}

export function usePinSignIn(onRefused: () => void): Write<PinSignIn> {
  return useWrite({
    async send(attempt: PinSignIn) {
      await sendSignOut();
      await signIn(await sendPin(attempt));
    },
    onRefused() {
      onRefused();
      return true;
    },
  });
}

export function useSavePin(handlers: WriteHandlers): Write<PinChange & OwnName> {
  return useWrite({
    ...handlers,
    async send({ name, ...change }: PinChange & OwnName) {
      if (name) await saveOwnName({ name });
      await savePin(change);
      await reloadMe();
    },
    refresh: afterWrite.member,
  });
}
