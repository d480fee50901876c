import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from '../context/wording';
import { showErrorToast } from '../services/toasts';
import { isScan, type Burst } from '../utils/scans';

/** A shorter pause leaves the keys together, so that the end of a code never passes for a code. */
const KEY_GAP_MS = 250;

type Field = HTMLInputElement | HTMLTextAreaElement;

interface Keys {
  text: string;
  firstKeyAt: number;
  lastKeyAt: number;
  /** The field that the keys went into, and what it held before. */
  field?: Field;
  before?: string;
}

function startBurst({ target, timeStamp }: KeyboardEvent): Keys {
  const isField = target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement;
  return {
    text: '',
    firstKeyAt: timeStamp,
    lastKeyAt: timeStamp,
    ...(isField && { field: target, before: target.value }),
  };
}

function kindOf(field: Field | undefined): Burst['into'] {
  if (!field) return 'nothing';
  const isFigure = ['numeric', 'decimal'].includes(field.inputMode) || field.type === 'date';
  return isFigure ? 'figure' : 'text';
}

/** Sets the value past React's own setter, which would hide the change from it. */
function takeOutOfField({ field, before }: Keys): void {
  if (!field) return;
  Reflect.set(Object.getPrototypeOf(field) as object, 'value', before, field);
  field.dispatchEvent(new Event('input', { bubbles: true }));
}

/** For each listener, the number of dialogs that are open while a scan is its own. */
const listening = new Set<{ dialogsOpen: number }>();

/**
 * Hears a USB or Bluetooth scanner that types a code and Enter, while the screen is in view and
 * has `dialogsOpen` dialogs over it. Under any other dialog the scan is refused.
 */
export function useKeyScanner(onCode: (code: string) => void, dialogsOpen: number): void {
  const { t } = useTranslation();
  const focused = useIsFocused();

  const submit = useEffectEvent((event: KeyboardEvent, keys: Keys) => {
    const open = document.querySelectorAll('[aria-modal="true"]').length;
    const covered = open !== dialogsOpen;
    if (covered && [...listening].some((other) => other.dialogsOpen === open)) return;
    const { text } = keys;
    const tookMs = event.timeStamp - keys.firstKeyAt;
    if (!isScan({ text, tookMs, into: kindOf(keys.field) }, covered)) return;
    event.preventDefault();
    event.stopPropagation();
    takeOutOfField(keys);
    if (covered) showErrorToast(t('scanning.covered', { code: text }));
    else onCode(text);
  });

  useEffect(() => {
    if (!focused) return;
    const listener = { dialogsOpen };
    listening.add(listener);
    return () => void listening.delete(listener);
  }, [focused, dialogsOpen]);

  useEffect(() => {
    if (!focused) return;
    let burst: Keys | undefined;
    function hear(event: KeyboardEvent): void {
      if (burst && event.timeStamp - burst.lastKeyAt > KEY_GAP_MS) burst = undefined;
      if (event.key === 'Enter') {
        if (burst) submit(event, burst);
        burst = undefined;
      } else if (event.key?.length === 1 && !event.repeat) {
        burst ??= startBurst(event);
        // Ctrl+] is how a scanner types the separator inside a GS1 code.
        burst.text += event.ctrlKey && event.key === ']' ? '\u001d' : event.key;
        burst.lastKeyAt = event.timeStamp;
      } else if (event.key === 'Tab' || event.key === 'Escape') {
        burst = undefined;
      }
    }
    window.addEventListener('keydown', hear, true);
    return () => window.removeEventListener('keydown', hear, true);
  }, [focused]);
}
