import { onlineManager } from '@tanstack/react-query';

const LOOK_EVERY_MS = 15 * 60_000;

let isReady = false;
const listeners = new Set<() => void>();

/**
 * The worker keeps the app's files for a reload offline. Plain HTTP has no service workers.
 * By itself a browser looks for a new one only at a page load, or once a day, and an open tab goes
 * on running the old app even then.
 */
export function watchReleases(): void {
  const workers = navigator.serviceWorker as ServiceWorkerContainer | undefined;
  if (__DEV__ || !workers) return;
  let hadWorker = workers.controller !== null;
  workers.addEventListener('controllerchange', () => {
    isReady = hadWorker;
    hadWorker = true;
    listeners.forEach((listener) => listener());
  });
  const register = (): Promise<ServiceWorkerRegistration> =>
    workers.register(`${process.env.EXPO_BASE_URL}/sw.js`);
  function look(): void {
    if (!onlineManager.isOnline()) return;
    // Registering again costs nothing, and makes up for a first try that failed.
    register()
      .then((registration) => registration.update())
      .catch(() => undefined);
  }
  register().catch(() => undefined);
  setInterval(look, LOOK_EVERY_MS);
  // An upgrade stops the server for a while.
  onlineManager.subscribe(look);
}

export function onNewRelease(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const isNewReleaseReady = (): boolean => isReady;

export function openNewRelease(): void {
  location.reload();
}
