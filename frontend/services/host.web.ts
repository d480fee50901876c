import { followStoredAccount, onAccountChange, whoIsSignedIn } from './account';
import { noteActivity } from './activity';
import { disownHistory, watchHistory } from './browser-history';
import { i18n } from './language';

// The router starts listening when the app is first drawn, which is before `prepareHost`.
watchHistory();

function disownHistoryOnSignOut(): void {
  let wasSignedIn = whoIsSignedIn() !== null;
  onAccountChange(() => {
    const isSignedIn = whoIsSignedIn() !== null;
    if (wasSignedIn && !isSignedIn) disownHistory();
    wasSignedIn = isSignedIn;
  });
}

export function prepareHost(): void {
  disownHistoryOnSignOut();
  for (const type of ['pointerdown', 'keydown', 'input', 'wheel'])
    window.addEventListener(type, noteActivity, { capture: true, passive: true });
  const declareLanguage = (): void => void (document.documentElement.lang = i18n.language);
  declareLanguage();
  i18n.on('languageChanged', declareLanguage);
}

/** Tabs share one cookie and one storage, so they sign in and out together. */
export function followOtherTabs(): () => void {
  const follow = ({ key }: StorageEvent): void => {
    if (key === 'user.me') void followStoredAccount();
  };
  // A page that Back brings out of the browser's memory has heard nothing meanwhile.
  const wake = ({ persisted }: PageTransitionEvent): void => {
    if (persisted) void followStoredAccount();
  };
  window.addEventListener('storage', follow);
  window.addEventListener('pageshow', wake);
  return () => {
    window.removeEventListener('storage', follow);
    window.removeEventListener('pageshow', wake);
  };
}
