import { todayIn } from '@optical-shop/domain/days';
import { useSyncExternalStore } from 'react';

const LOOK_EVERY_MS = 15_000;

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

function watchTheClock(listener: () => void): () => void {
  listeners.add(listener);
  timer ??= setInterval(() => listeners.forEach((notify) => notify()), LOOK_EVERY_MS);
  return () => {
    listeners.delete(listener);
    if (listeners.size > 0) return;
    clearInterval(timer);
    timer = undefined;
  };
}

/** The shop's day. A tablet is left on overnight, so whatever shows it is redrawn when it changes. */
export function useToday(timeZone: string | undefined): string {
  return useSyncExternalStore(watchTheClock, () => todayIn(timeZone));
}
