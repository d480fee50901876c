import { useEffect, useState } from 'react';

/** In a browser, hands the keyboard's focus back to whatever opened a dialog. */
export function useFocusReturn(): void {
  // Read while drawing, before a field of the dialog has taken the focus.
  const [opener] = useState(() => globalThis.document?.activeElement as HTMLElement | undefined);
  useEffect(
    () => () => {
      if (opener) setTimeout(() => document.activeElement === document.body && opener.focus());
    },
    [opener],
  );
}
