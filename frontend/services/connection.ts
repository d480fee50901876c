import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { serverAddress } from './api/server-address';
import { transport } from './api/transport';
import { onNetworkChange } from './network-changes';

const PROBE_EVERY_MS = 1500;

let probing = false;

// Left alone, react-query would trust the browser's own guess.
onlineManager.setEventListener(() => undefined);

/** The transport notes the outcome, as it does for every request. */
async function probe(): Promise<void> {
  if (probing || !serverAddress()) return;
  probing = true;
  await transport.get('/health').catch(() => undefined);
  probing = false;
}

/** Online means that our server answers. Asks it when the network changes, and while it is silent. */
export function watchConnection(): () => void {
  const timer = setInterval(() => {
    if (!onlineManager.isOnline()) void probe();
  }, PROBE_EVERY_MS);
  const stopListening = onNetworkChange(() => void probe());
  const appState = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  return () => {
    clearInterval(timer);
    stopListening();
    appState.remove();
  };
}
