import { dayIn } from '@optical-shop/domain/days';
import { useSyncExternalStore } from 'react';

const MINUTE_MS = 60_000;

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;
let known = { at: '', day: '' };

function watchTheClock(listener: () => void): () => void {
  listeners.add(listener);
  timer ??= setInterval(() => listeners.forEach((notify) => notify()), MINUTE_MS / 4);
  return () => {
    listeners.delete(listener);
    if (listeners.size > 0) return;
    clearInterval(timer);
    timer = undefined;
  };
}

/** Every row of a list asks, and a day only ever begins on a whole minute. */
function todayIn(timeZone: string): string {
  const at = `${timeZone} ${Math.floor(Date.now() / MINUTE_MS)}`;
  if (known.at !== at) known = { at, day: dayIn(timeZone) };
  return known.day;
}

/** The shop's day. A tablet is left on overnight, so whatever shows it is redrawn when it changes. */
export function useToday(timeZone: string): string {
  return useSyncExternalStore(watchTheClock, () => todayIn(timeZone));
}
