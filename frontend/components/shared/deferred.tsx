import { useCallback, useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { useOnline } from '../../context/connection';
import { InViewProvider } from '../../context/in-view';
import { useTranslation } from '../../context/wording';
import { Loading, NotLoaded } from '../ui/Loaded';
import { laterScreensIfLoaded, loadLaterScreens, type Screens } from './later-script';
import { Screen } from './Screen';

type ScreenName = Exclude<keyof Screens, 'unfinishedNames'>;

/** Not React's `lazy`, which holds a screen back for a moment even after its script has come. */
export function deferred(name: ScreenName): ComponentType {
  return function DeferredScreen(): ReactElement {
    const online = useOnline();
    const [screens, setScreens] = useState(laterScreensIfLoaded);
    const [failed, setFailed] = useState(false);
    const load = useCallback(() => loadLaterScreens().then(setScreens, () => setFailed(true)), []);
    // Asked offline too, since the browser may have kept the script, and again on reconnecting.
    useEffect(() => void load(), [load, online]);
    const Loaded = screens?.[name];
    if (Loaded)
      return (
        <InViewProvider>
          <Loaded />
        </InViewProvider>
      );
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
