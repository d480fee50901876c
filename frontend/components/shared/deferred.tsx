import { onlineManager } from '@tanstack/react-query';
import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { Loading } from '../ui/Loaded';

type Screens = typeof import('./later-screens');

let loaded: Screens | undefined;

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

/** Not React's `lazy`, which holds a screen back for a moment even after its script has come. */
export function deferred(name: keyof Screens): ComponentType {
  return function DeferredScreen(): ReactElement {
    const [screens, setScreens] = useState(loaded);
    const [failure, setFailure] = useState<Error>();
    useEffect(() => void loadLaterScreens().then(setScreens, setFailure), []);
    if (failure) throw failure;
    const Screen = screens?.[name] ?? Loading;
    return <Screen />;
  };
}
