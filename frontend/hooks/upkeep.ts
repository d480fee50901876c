import { downloadName, type BackupStatus } from '@optical-shop/domain/backups';
import type { Clock } from '@optical-shop/domain/clock';
import { dayIn } from '@optical-shop/domain/days';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { UseFormReturn } from 'react-hook-form';
import { confirmClock, downloadBackup, fetchBackups, fetchClock } from '../services/api/upkeep';
import { useLiveQuery } from './useLiveQuery';
import { useTimeZone } from './useTimeZone';
import { useWrite, type Write } from './useWrite';

const ASK_EVERY_MS = 60_000;

/** The device's day is taken with the answer, so that one stored days ago raises no alarm. */
export function useClock(): (Clock & { device_today: string }) | undefined {
  const zone = useTimeZone();
  return useQuery({
    queryKey: ['shop', 'clock'],
    queryFn: async () => ({ ...(await fetchClock()), device_today: dayIn(zone) }),
    // A clock that has fallen back makes every stored answer look new.
    staleTime: ({ state }) => (state.dataUpdatedAt > Date.now() ? 0 : ASK_EVERY_MS),
    refetchInterval: ASK_EVERY_MS,
  }).data;
}

export function useConfirmClock(onDone: () => void): Write<string> {
  return useWrite({ send: confirmClock, refresh: ['shop'], onDone });
}

export function useBackups(): UseQueryResult<BackupStatus> {
  return useLiveQuery(['shop', 'backups'], fetchBackups);
}

export function useBackupDownload(
  form: UseFormReturn<{ password: string }>,
  onDone: () => void,
): Write<string> {
  const zone = useTimeZone();
  return useWrite({
    send: (password: string) => downloadBackup(password, downloadName(dayIn(zone))),
    refresh: ['shop'],
    form,
    onDone,
  });
}
