import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

export type Screens = typeof import('./later-screens');

let loaded: Screens | undefined;

export const laterScreensIfLoaded = (): Screens | undefined => loaded;

/** The first script has the way in and Home. Every other screen is in a second one. */
export async function loadLaterScreens(): Promise<Screens> {
  return (loaded ??= await import('./later-screens'));
}

/** Fetches them as soon as the first screen is drawn, so that they open at once, and offline. */
export function useLaterScreens(): void {
  useEffect(() => {
    const fetchAhead = (): void => void loadLaterScreens().catch(() => undefined);
    fetchAhead();
    return onlineManager.subscribe((online) => online && fetchAhead());
  }, []);
}
