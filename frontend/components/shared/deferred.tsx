import { onlineManager } from '@tanstack/react-query';
import { use, useEffect, type ComponentType, type ReactElement } from 'react';

type Screens = typeof import('./occasional-screens');

const FETCH_AFTER_MS = 1000;

let loading: Promise<Screens> | undefined;
let loaded: Screens | undefined;

/** The screens that the counter can do without are a second script, fetched after the first screen. */
export function loadOccasionalScreens(): Promise<Screens> {
  return (loading ??= Promise.resolve(import('./occasional-screens')).then(
    (screens) => (loaded = screens),
  ));
}

/** Fetches them ahead of need, so that they also open offline. */
export function useOccasionalScreens(): void {
  useEffect(() => {
    // After a failure, forget it, so that the next attempt asks again.
    const fetchAhead = (): void => void loadOccasionalScreens().catch(() => (loading = undefined));
    const timer = setTimeout(fetchAhead, FETCH_AFTER_MS);
    const stopListening = onlineManager.subscribe((online) => online && fetchAhead());
    return () => {
      clearTimeout(timer);
      stopListening();
    };
  }, []);
}

/** Not React's `lazy`, which would blank the screen for a moment even when the script is here. */
export function deferred(name: keyof Screens): ComponentType {
  return function DeferredScreen(): ReactElement {
    const Screen = (loaded ?? use(loadOccasionalScreens()))[name];
    return <Screen />;
  };
}
