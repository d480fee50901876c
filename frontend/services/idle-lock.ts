import { IDLE_LOCK_MS, REPORT_USE_EVERY_MS } from '@optical-shop/domain/shared-devices';
import { AppState } from 'react-native';
import { lock, onAccountChange, whoIsSignedIn } from './account';
import { onActivity } from './activity';
import { reportActivity } from './api/shared-devices';
import { i18n } from './language';
import { hideErrorToast, showErrorToast } from './toasts';
import { readStored, userStorage } from './user-storage';

/** Stored, so that neither a reload nor a forgotten second tab counts by its own clock. */
const USED_AT = 'used-at';
const TICK_MS = 1000;
const WARN_AFTER_MS = IDLE_LOCK_MS - 15_000;

let usedAt = 0;
let reportedAt = 0;
let warned = false;

const holder = (): string | undefined => {
  const me = whoIsSignedIn();
  return me?.device_id ? me.user_id : undefined;
};

/** A clock that is set back must not keep the device open. */
const since = (instant: number): number => Math.abs(Date.now() - instant);

async function lockIfIdle(): Promise<void> {
  if (!holder() || since(usedAt) < WARN_AFTER_MS) return;
  const stored = await readStored<number>(USED_AT);
  usedAt = Math.max(usedAt, stored ?? 0);
  if (!holder()) return;
  if (since(usedAt) >= IDLE_LOCK_MS) return lock();
  if (warned || since(usedAt) < WARN_AFTER_MS) return;
  warned = true;
  showErrorToast(i18n.t('sharing.aboutToLock'));
}

function restartWait(): void {
  usedAt = Date.now();
  warned = false;
  void userStorage.setItem(USED_AT, String(usedAt));
}

async function countAsUse(): Promise<void> {
  if (!holder() || since(usedAt) < TICK_MS) return;
  // No timer runs while a tablet sleeps, and the touch that wakes it comes too late.
  await lockIfIdle();
  if (!holder()) return;
  if (warned) hideErrorToast();
  restartWait();
  if (since(reportedAt) < REPORT_USE_EVERY_MS) return;
  reportedAt = Date.now();
  await reportActivity().catch(() => undefined);
}

/** Locks a shared device that is left alone. One that is overdue locks before anything is drawn. */
export async function watchIdleness(): Promise<() => void> {
  usedAt = 0;
  await lockIfIdle();
  let last = holder();
  const timer = setInterval(() => void lockIfIdle(), TICK_MS);
  const appState = AppState.addEventListener('change', () => void lockIfIdle());
  const listeners = [
    onActivity(() => void countAsUse()),
    onAccountChange(() => {
      if (holder() && holder() !== last) restartWait();
      last = holder();
    }),
  ];
  return () => {
    clearInterval(timer);
    appState.remove();
    listeners.forEach((stop) => stop());
  };
}
