/** The part of the Navigation API that is used here. Browsers from before 2026 may lack it. */
interface Entries {
  currentEntry: { id: string } | null;
  entries: () => { id: string }[];
}

const SIGNED_OUT_OF = 'history.signed-out-of';

const holds = new Set<{ state: unknown; address: string; onBack: () => void }>();

const tabHistory = (): Entries | undefined => (window as { navigation?: Entries }).navigation;
const signInAddress = (): string => `${process.env.EXPO_BASE_URL}/sign-in`;

/** Until the answer is called, Back and Forward run `onBack` instead, and the browser asks before a reload. */
export function holdPage(onBack: () => void): () => void {
  const hold = { state: history.state as unknown, address: location.href, onBack };
  holds.add(hold);
  return () => void holds.delete(hold);
}

/** A page cannot delete its history, whose addresses hold search words, so it notes what to skip. */
export function disownHistory(): void {
  const ids = tabHistory()
    ?.entries()
    .map(({ id }) => id);
  try {
    sessionStorage.setItem(SIGNED_OUT_OF, String(ids));
  } catch {
    // Full storage must not stop a sign-out.
  }
}

function isDisowned(): boolean {
  const id = tabHistory()?.currentEntry?.id;
  return Boolean(id && sessionStorage.getItem(SIGNED_OUT_OF)?.includes(id));
}

function beforeRouterFollows(event: PopStateEvent): void {
  const hold = [...holds].at(-1);
  if (hold) {
    // The browser has moved already, so the entry that it left is put back.
    event.stopImmediatePropagation();
    history.pushState(hold.state, '', hold.address);
    hold.onBack();
  } else if (isDisowned()) history.replaceState(null, '', signInAddress());
}

/** Call it before the router starts, so that it hears of each move first. */
export function watchHistory(): void {
  if (isDisowned()) location.replace(signInAddress());
  window.addEventListener('popstate', beforeRouterFollows);
  window.addEventListener('beforeunload', (event) => holds.size > 0 && event.preventDefault());
}
