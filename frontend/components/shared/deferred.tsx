import { onlineManager } from '@tanstack/react-query';
import { useCallback, useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { useOnline } from '../../context/connection';
import { useTranslation } from '../../context/wording';
import { Loading, NotLoaded } from '../ui/Loaded';
import { Screen } from './Screen';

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
    const online = useOnline();
    const [screens, setScreens] = useState(loaded);
    const [failed, setFailed] = useState(false);
    const load = useCallback(() => loadLaterScreens().then(setScreens, () => setFailed(true)), []);
    // Asked offline too, since the browser may have kept the script, and again on reconnecting.
    useEffect(() => void load(), [load, online]);
    const Loaded = screens?.[name];
    if (Loaded) return <Loaded />;
    return failed ? <NoScript onRetry={load} /> : <Loading />;
  };
}

function NoScript({ onRetry }: { onRetry: () => unknown }): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const error = { message: t('common.failure.unreachable') };
  return (
    <Screen title={t('common.appName')}>
      <NotLoaded query={{ error, isPaused: !online, refetch: onRetry }} />
    </Screen>
  );
}
