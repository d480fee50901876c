import { useEffect, useInsertionEffect, useRef, useState } from 'react';

const isField = (element: unknown): element is HTMLElement =>
  element instanceof HTMLElement && element.matches('input, textarea');

function handBack(opener: Element | null): void {
  const dialogOf = (element: Element | null): unknown => element?.closest('[aria-modal]');
  const { activeElement } = document;
  const movedOn =
    isField(activeElement) ||
    (activeElement !== document.body && dialogOf(activeElement) !== dialogOf(opener));
  if (!movedOn && opener instanceof HTMLElement) opener.focus({ preventScroll: true });
}

/**
 * Mends what react-native-web's focus trap gets wrong about a field with `autoFocus`: a dialog
 * below takes the focus away from it, and on closing the focus does not return to the opener.
 */
export function useDialogFocus(): { onShow: () => void } {
  const [opener] = useState(() => document.activeElement);
  const [shown, setShown] = useState(false);
  const focusedFirst = useRef<unknown>(undefined);

  // This kind of effect runs before `autoFocus` does.
  useInsertionEffect(() => {
    const note = ({ target }: FocusEvent): void => void (focusedFirst.current = target);
    window.addEventListener('focus', note, { capture: true, once: true });
    return () => window.removeEventListener('focus', note, { capture: true });
  }, []);

  useEffect(() => {
    if (shown && isField(focusedFirst.current)) focusedFirst.current.focus();
  }, [shown]);

  useEffect(() => () => void setTimeout(() => handBack(opener)), [opener]);

  return { onShow: () => setShown(true) };
}
