import { gtinOf } from '@optical-shop/domain/barcodes';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

/** A scanner types faster than this, and a person does not. */
const KEY_GAP_MS = 80;
const SHORTEST_CODE = 3;
const SHORTEST_CODE_IN_A_FIELD = 12;

type Field = HTMLInputElement | HTMLTextAreaElement;

interface Burst {
  text: string;
  lastKeyAt: number;
  /** The field that the keys went into, and what it held before. */
  field?: Field;
  before?: string;
}

function startBurst({ target, timeStamp }: KeyboardEvent): Burst {
  const isField = target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement;
  return {
    text: '',
    lastKeyAt: timeStamp,
    ...(isField && { field: target, before: target.value }),
  };
}

/** In a field only a product's number is taken for a scan, since other text may be meant for it. */
function isScan({ text, field }: Burst): boolean {
  if (!field) return text.length >= SHORTEST_CODE;
  return text.length >= SHORTEST_CODE_IN_A_FIELD && gtinOf(text) !== null;
}

/** Sets the value past React's own setter, which would hide the change from it. */
function takeOutOfField({ field, before }: Burst): void {
  if (!field) return;
  Reflect.set(Object.getPrototypeOf(field) as object, 'value', before, field);
  field.dispatchEvent(new Event('input', { bubbles: true }));
}

/**
 * Hears a USB or Bluetooth scanner that types a code and Enter, while the screen is in view and
 * has `dialogsOpen` dialogs over it.
 */
export function useKeyScanner(onCode: (code: string) => void, dialogsOpen: number): void {
  const focused = useIsFocused();
  const report = useEffectEvent(onCode);

  useEffect(() => {
    if (!focused) return;
    let burst: Burst | undefined;
    function hear(event: KeyboardEvent): void {
      if (burst && event.timeStamp - burst.lastKeyAt > KEY_GAP_MS) burst = undefined;
      if (event.key === 'Enter') {
        const uncovered = document.querySelectorAll('[aria-modal="true"]').length === dialogsOpen;
        if (burst && uncovered && isScan(burst)) {
          event.preventDefault();
          event.stopPropagation();
          takeOutOfField(burst);
          report(burst.text);
        }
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
  }, [focused, dialogsOpen]);
}
