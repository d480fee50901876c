import { gtinOf } from '@optical-shop/domain/barcodes';

const SHORTEST_CODE = 3;
/** The mean time for a key, up to and including Enter, that a person does not keep up. */
const SCANNER_PACE_MS = 80;
/** For a short code in a field, which a quick hand could also have meant as its text. */
const SURE_PACE_MS = 50;

/** One word with a digit in it. */
export function isLikeACode(text: string): boolean {
  return /^\S*\d\S*$/.test(text.trim());
}

/** Keys that came in quick succession and ended in Enter. */
export interface Burst {
  text: string;
  /** From the first key to Enter. */
  tookMs: number;
  /** What had the cursor. A date counts as a figure. */
  into: 'nothing' | 'figure' | 'text';
}

/** Whether a scanner typed this. `covered` is in a dialog whose fields may be meant to take a code. */
export function isScan({ text, tookMs, into }: Burst, covered: boolean): boolean {
  const pace = tookMs / text.length;
  if (text.length < SHORTEST_CODE || pace > SCANNER_PACE_MS) return false;
  if (into === 'nothing') return true;
  if (covered) return into === 'figure' && gtinOf(text) !== null;
  if (gtinOf(text) !== null) return true;
  const isDecimal = /^\d*[.,]\d{1,3}$/.test(text);
  const fits = into === 'figure' ? !isDecimal : isLikeACode(text);
  return fits && pace < SURE_PACE_MS;
}
